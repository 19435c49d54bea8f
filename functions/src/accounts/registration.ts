import { compact } from 'es-toolkit';

import type { User } from '@/shared/documents/user';
import { AppError } from '@/shared/errors';

import type { Handler } from '../api/handler';
import { getTimestamp } from '../context';
import { createRandomLoginAddress, findAuthUser, isMember, type AuthContext } from './authUsers';
import { checkCode, consumeCode } from './codes';
import { freeIdentifier, freeLoginAddress } from './freeIdentifier';
import { getIdentifierRef } from './identifiers';

export type NewProfile = Pick<User, 'username' | 'language'> &
  Partial<Pick<User, 'email' | 'phone' | 'company'>>;

/** Grants the claim last: until then the account has no rights and its identifiers count as free. */
async function grantMembership(
  context: AuthContext,
  userId: string,
  { username, language, email = null, phone = null, company = null }: NewProfile,
): Promise<void> {
  const batch = context.db.batch();
  batch.create(context.collections.users.doc(userId), {
    username,
    email,
    phone,
    company,
    language,
    messagingLinked: false,
    alarmsReadUntil: null,
    createdAt: getTimestamp(context),
  });
  for (const identifier of compact([email, phone])) {
    batch.create(getIdentifierRef(context, identifier), { userId });
  }
  await batch.commit();
  await context.auth.setCustomUserClaims(userId, { member: true });
}

/** Creates a member whose identifiers are verified and free. Returns the user id. */
export async function createMemberAccount(
  context: AuthContext,
  profile: NewProfile,
  password: string,
): Promise<string> {
  const email = profile.email ?? createRandomLoginAddress();
  const { uid } = await context.auth.createUser({ email, password });
  await grantMembership(context, uid, profile);
  return uid;
}

export const prepareEmailRegistration: Handler<'prepareEmailRegistration'> = async (
  context,
  { identifier, code },
) => {
  await checkCode(context, { purpose: 'register', identifier }, code);
  await freeIdentifier(context, identifier);
  await freeLoginAddress(context, identifier);
};

export const completeEmailRegistration: Handler<'completeEmailRegistration'> = async (
  context,
  { identifier, code, userId, username, language },
) => {
  const scope = { purpose: 'register', identifier } as const;
  await checkCode(context, scope, code);
  await freeIdentifier(context, identifier);
  const user = await findAuthUser(context, userId);
  if (user?.email !== identifier || isMember(user)) throw new AppError('registration-incomplete');

  await consumeCode(context, scope, code);
  await grantMembership(context, userId, { username, language, email: identifier });
};

export const registerPhone: Handler<'registerPhone'> = async (
  context,
  { identifier, code, username, password, language },
) => {
  const scope = { purpose: 'register', identifier } as const;
  await checkCode(context, scope, code);
  await freeIdentifier(context, identifier);

  await consumeCode(context, scope, code);
  const profile = { username, language, phone: identifier };
  const userId = await createMemberAccount(context, profile, password);
  return { customToken: await context.auth.createCustomToken(userId) };
};
