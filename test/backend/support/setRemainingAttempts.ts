import { getTimestamp } from '../../../functions/src/context';
import { getCounterRef } from '../../../functions/src/security/rateLimit';

/** Writes the counter of `subject` directly, which is faster than making the earlier attempts. */
export function setRemainingAttempts({ context }, limit, subject, remainingCount) {
  const attemptCount = limit.maxAttempts - remainingCount;
  const expiresAt = getTimestamp(context, limit.windowMs);
  return getCounterRef(context, limit, subject).set({ attemptCount, expiresAt });
}
