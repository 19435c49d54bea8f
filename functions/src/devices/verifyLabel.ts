import { AppError } from '@/shared/errors';
import type { Label } from '@/shared/validation/label';

import type { MemberContext } from '../context';
import { matchesHash } from '../security/hashing';
import { consumeAttempt, refundAttempt, type RateLimit } from '../security/rateLimit';

/** Counted per user: a limit per serial would let a stranger lock out the panel's buyer. */
export const WRONG_LABEL_LIMIT: RateLimit = {
  name: 'wrong-label',
  maxAttempts: 20,
  windowMs: 10 * 60 * 1000,
};

/** Throws `unknown-serial` or `wrong-key` unless the label is that of a unit. */
export async function verifyLabel(context: MemberContext, { serial, key }: Label): Promise<void> {
  const [snapshot] = await Promise.all([
    context.collections.units.doc(serial).get(),
    consumeAttempt(context, WRONG_LABEL_LIMIT, context.userId),
  ]);
  const unit = snapshot.data();
  if (!unit) throw new AppError('unknown-serial');
  if (!matchesHash(key, unit.keyHash)) throw new AppError('wrong-key');
  await refundAttempt(context, WRONG_LABEL_LIMIT, context.userId);
}
