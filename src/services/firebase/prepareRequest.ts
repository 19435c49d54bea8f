import { withTimeout } from 'es-toolkit';

import { AppError } from '@/shared/errors';

import { assertReachable } from '../server/reachability';
import { getConnection } from './connection';

export const REQUEST_TIMEOUT_MS = 15_000;

/**
 * Throws `offline` unless a request can be sent now. The SDKs wait for an ID token without a
 * timeout, and would otherwise send a request long after the user was told that it failed.
 */
export async function prepareRequest(): Promise<void> {
  assertReachable();
  const { auth } = getConnection();
  try {
    await withTimeout(async () => {
      await auth.authStateReady();
      await auth.currentUser?.getIdToken();
    }, REQUEST_TIMEOUT_MS);
  } catch (cause) {
    throw new AppError('offline', {}, { cause });
  }
}
