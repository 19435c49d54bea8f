import type { DocumentReference, Timestamp } from 'firebase-admin/firestore';
import { logger } from 'firebase-functions/logger';

import { AppError } from '@/shared/errors';

import { getTimestamp, type DatabaseContext } from '../context';
import { getCollection } from '../database/collections';
import { retryOnConflict } from '../database/writeConflicts';
import { hashText } from '../security/hashing';

export const API_TIMEOUT_SECONDS = 60;

const RESULT_RETENTION_MS = 24 * 60 * 60 * 1000;
const POLL_INTERVAL_MS = 200;
const MAX_POLL_COUNT = 50;

interface RequestRecord {
  /** Null while the first attempt runs. */
  resultJson: string | null;
  expiresAt: Timestamp;
}

type RequestRef = DocumentReference<RequestRecord, RequestRecord>;

/** Returns the record of an earlier attempt, or null if this attempt now holds the request. */
function claimRequest(context: DatabaseContext, ref: RequestRef): Promise<RequestRecord | null> {
  return retryOnConflict(async () => {
    const snapshot = await ref.get();
    const record = snapshot.data();
    if (record && record.expiresAt.toMillis() > context.clock.now()) return record;

    const expiresAt = getTimestamp(context, API_TIMEOUT_SECONDS * 1000);
    const claim = { resultJson: null, expiresAt };
    await (record ? ref.update(claim, { lastUpdateTime: snapshot.updateTime }) : ref.create(claim));
    return null;
  });
}

async function executeAndRecord(
  context: DatabaseContext,
  ref: RequestRef,
  execute: () => Promise<unknown>,
): Promise<unknown> {
  const result = await execute().catch(async (error: unknown) => {
    await ref.delete();
    throw error;
  });
  const record = {
    resultJson: JSON.stringify(result ?? null),
    expiresAt: getTimestamp(context, RESULT_RETENTION_MS),
  };
  // The operation has succeeded, so the caller gets its result in any case.
  await ref.set(record).catch((error: unknown) => logger.error('Cannot store a result', error));
  return result;
}

/** Runs `execute` once per caller and `requestKey`. A repeat returns the first successful result. */
export async function deduplicateRequest(
  context: DatabaseContext & { userId: string },
  requestKey: string,
  execute: () => Promise<unknown>,
): Promise<unknown> {
  const requests = getCollection<RequestRecord>(context.db, 'requests');
  const ref = requests.doc(hashText(`${context.userId}:${requestKey}`));

  for (let pollCount = 0; pollCount < MAX_POLL_COUNT; pollCount++) {
    const earlierAttempt = await claimRequest(context, ref);
    if (!earlierAttempt) return executeAndRecord(context, ref, execute);
    if (earlierAttempt.resultJson !== null) return JSON.parse(earlierAttempt.resultJson);
    await context.clock.sleep(POLL_INTERVAL_MS);
  }
  throw new AppError('not-confirmed');
}
