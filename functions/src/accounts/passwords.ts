import type { UserRecord } from 'firebase-admin/auth';

import { AppError } from '@/shared/errors';

import type { Context, MemberContext } from '../context';
import { consumeAttempt, refundAttempt, type RateLimit } from '../security/rateLimit';
import { createRandomLoginAddress, findAuthUser } from './authUsers';

const WINDOW_MS = 15 * 60 * 1000;

/** Both limits count only wrong passwords. */
export const PASSWORD_TRIES_PER_ACCOUNT: RateLimit = {
  name: 'password-tries-per-account',
  maxAttempts: 10,
  windowMs: WINDOW_MS,
};

export const PASSWORD_TRIES_PER_IP: RateLimit = {
  name: 'password-tries-per-ip',
  maxAttempts: 50,
  windowMs: WINDOW_MS,
};

/** Makes the request for a missing `user` too, so that the response takes about as long. */
export function isRightPassword(
  { passwordVerifier }: Context,
  user: UserRecord | null,
  password: string,
): Promise<boolean> {
  return passwordVerifier.verifyPassword(user?.email ?? createRandomLoginAddress(), password);
}

/** Throws `wrong-password` unless `password` is the caller's. */
export async function assertOwnPassword(context: MemberContext, password: string): Promise<void> {
  await consumeAttempt(context, PASSWORD_TRIES_PER_ACCOUNT, context.userId);
  const user = await findAuthUser(context, context.userId);
  if (!(await isRightPassword(context, user, password))) throw new AppError('wrong-password');
  await refundAttempt(context, PASSWORD_TRIES_PER_ACCOUNT, context.userId);
}
