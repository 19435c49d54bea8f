import { withTimeout } from 'es-toolkit';
import { runTransaction, type Transaction } from 'firebase/firestore';

import { getConnection } from './connection';
import { convertError } from './convertError';
import { prepareRequest, REQUEST_TIMEOUT_MS } from './prepareRequest';

/**
 * Commits writes to the user's own documents, or rejects with an `AppError`. It uses a transaction
 * because `setDoc` and `updateDoc` queue while offline and apply later without the user's knowledge.
 */
export async function commitWrites(addWrites: (transaction: Transaction) => void): Promise<void> {
  await prepareRequest();
  const { firestore } = getConnection();
  const commit = () =>
    runTransaction(firestore, async (transaction) => addWrites(transaction), { maxAttempts: 1 });
  try {
    await withTimeout(commit, REQUEST_TIMEOUT_MS);
  } catch (error) {
    throw convertError(error);
  }
}
