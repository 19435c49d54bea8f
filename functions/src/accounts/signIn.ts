import { compact } from 'es-toolkit';

import { AppError } from '@/shared/errors';

import type { Handler } from '../api/handler';
import { consumeAttempt, refundAttempt, resetAttempts } from '../security/rateLimit';
import { findMember, type AuthContext } from './authUsers';
import { checkCode, consumeCode, type CodeScope } from './codes';
import { assignLoginAddress } from './freeIdentifier';
import { isRightPassword, PASSWORD_TRIES_PER_ACCOUNT, PASSWORD_TRIES_PER_IP } from './passwords';

/** Returns the member's user id. Only a right code reveals that an identifier has no account. */
async function authenticateByCode(
  context: AuthContext,
  scope: CodeScope,
  code: string,
): Promise<string> {
  await checkCode(context, scope, code);
  const member = await findMember(context, scope.identifier);
  if (!member) throw new AppError('not-registered');
  if (member.disabled) throw new AppError('account-disabled');
  await consumeCode(context, scope, code);
  return member.uid;
}

export const signInWithCode: Handler<'signInWithCode'> = async (context, { identifier, code }) => {
  const userId = await authenticateByCode(context, { purpose: 'signIn', identifier }, code);
  return { customToken: await context.auth.createCustomToken(userId) };
};

export const signInWithPassword: Handler<'signInWithPassword'> = async (
  context,
  { identifier, password },
) => {
  await consumeAttempt(context, PASSWORD_TRIES_PER_IP, context.clientIp);
  await consumeAttempt(context, PASSWORD_TRIES_PER_ACCOUNT, identifier);
  const member = await findMember(context, identifier);
  const isRight = await isRightPassword(context, member, password);
  if (!member || !isRight) throw new AppError('wrong-credentials');

  await refundAttempt(context, PASSWORD_TRIES_PER_IP, context.clientIp);
  await refundAttempt(context, PASSWORD_TRIES_PER_ACCOUNT, identifier);
  return { customToken: await context.auth.createCustomToken(member.uid) };
};

export const resetPassword: Handler<'resetPassword'> = async (
  context,
  { identifier, code, password },
) => {
  const userId = await authenticateByCode(context, { purpose: 'resetPassword', identifier }, code);
  const profile = (await context.collections.users.doc(userId).get()).data();
  if (!profile) throw new AppError('not-registered');

  // Whoever had a session may have set a login address of their own, to get Firebase's reset mail.
  await assignLoginAddress(context, userId, profile.email);
  await context.auth.updateUser(userId, { password });
  await context.auth.revokeRefreshTokens(userId);
  for (const subject of compact([profile.email, profile.phone, userId])) {
    await resetAttempts(context, PASSWORD_TRIES_PER_ACCOUNT, subject);
  }
};
