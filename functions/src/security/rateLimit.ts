import { FieldValue, type Timestamp } from 'firebase-admin/firestore';

import { AppError } from '@/shared/errors';

import { getTimestamp, type DatabaseContext } from '../context';
import { getCollection } from '../database/collections';
import { retryOnConflict } from '../database/writeConflicts';
import { hashText } from './hashing';

/** Allows `maxAttempts` per subject within `windowMs` of the subject's first attempt. */
export interface RateLimit {
  name: string;
  maxAttempts: number;
  windowMs: number;
}

interface RateLimitCounter {
  attemptCount: number;
  expiresAt: Timestamp;
}

export function getCounterRef({ db }: DatabaseContext, limit: RateLimit, subject: string) {
  const counters = getCollection<RateLimitCounter>(db, 'rateLimits');
  return counters.doc(hashText(`${limit.name}:${subject}`));
}

/** Counts one attempt by `subject`, or throws `rate-limited` if none is left. */
export async function consumeAttempt(
  context: DatabaseContext,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  const counterRef = getCounterRef(context, limit, subject);
  await retryOnConflict(async () => {
    const snapshot = await counterRef.get();
    const counter = snapshot.data();
    const newWindow = { attemptCount: 1, expiresAt: getTimestamp(context, limit.windowMs) };
    if (!counter) return counterRef.create(newWindow);

    const precondition = { lastUpdateTime: snapshot.updateTime };
    const remainingMs = counter.expiresAt.toMillis() - context.clock.now();
    if (remainingMs <= 0) return counterRef.update(newWindow, precondition);
    if (counter.attemptCount >= limit.maxAttempts) {
      throw new AppError('rate-limited', { retryAfterSeconds: Math.ceil(remainingMs / 1000) });
    }
    return counterRef.update({ attemptCount: counter.attemptCount + 1 }, precondition);
  });
}

/** Reverts `consumeAttempt` for an attempt whose outcome `limit` does not count. */
export async function refundAttempt(
  context: DatabaseContext,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  await getCounterRef(context, limit, subject).update({ attemptCount: FieldValue.increment(-1) });
}

/** Forgets the attempts of `subject`, so that its next attempt starts a new window. */
export async function resetAttempts(
  context: DatabaseContext,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  await getCounterRef(context, limit, subject).delete();
}
