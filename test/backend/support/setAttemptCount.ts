import { getTimestamp } from '../../../functions/src/context';
import { getCounterRef } from '../../../functions/src/security/rateLimit';

/** Stores the counter that `attemptCount` attempts by `subject` would leave, in one write. */
export function setAttemptCount({ context }, limit, subject, attemptCount) {
  const expiresAt = getTimestamp(context, limit.windowMs);
  return getCounterRef(context, limit, subject).set({ attemptCount, expiresAt });
}
