import type { DecodedIdToken, UserRecord } from 'firebase-admin/auth';

import { AppError } from '@/shared/errors';

import { findAuthUser } from '../accounts/authUsers';
import type { Context, MemberContext } from '../context';

export type CallerToken = Pick<DecodedIdToken, 'uid' | 'auth_time'> & { member?: unknown };

function isTokenRevoked(user: UserRecord, authenticatedAt: number): boolean {
  return authenticatedAt < new Date(user.tokensValidAfterTime ?? 0).getTime();
}

/**
 * Throws `unauthenticated` unless `token` belongs to a current member. A callable accepts the token
 * of a disabled, deleted or revoked account until it expires, so the account is read on every call.
 */
export async function authenticateMember(
  context: Context,
  token: CallerToken | undefined,
): Promise<MemberContext> {
  if (token?.member !== true) throw new AppError('unauthenticated');

  const authenticatedAt = token.auth_time * 1000;
  const user = await findAuthUser(context, token.uid);
  if (!user || user.disabled || isTokenRevoked(user, authenticatedAt)) {
    throw new AppError('unauthenticated');
  }
  return { ...context, userId: token.uid };
}
