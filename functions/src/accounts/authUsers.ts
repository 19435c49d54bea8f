import { randomUUID } from 'node:crypto';

import { FirebaseAuthError, type UserRecord } from 'firebase-admin/auth';

import type { Context, DatabaseContext } from '../context';
import { findUserId } from './identifiers';

export type AuthContext = DatabaseContext & Pick<Context, 'auth'>;

function ignoreMissingUser(error: unknown): null {
  if (error instanceof FirebaseAuthError && error.code === 'auth/user-not-found') return null;
  throw error;
}

export function findAuthUser({ auth }: AuthContext, userId: string): Promise<UserRecord | null> {
  return auth.getUser(userId).catch(ignoreMissingUser);
}

/** The login address is Firebase Authentication's `email`. A client can set it, so it proves nothing. */
export function findByLoginAddress(
  { auth }: AuthContext,
  loginAddress: string,
): Promise<UserRecord | null> {
  return auth.getUserByEmail(loginAddress).catch(ignoreMissingUser);
}

export async function deleteAuthUser({ auth }: AuthContext, userId: string): Promise<void> {
  await auth.deleteUser(userId).catch(ignoreMissingUser);
}

/** Firebase Authentication stores a password only together with an e-mail address. */
export function createRandomLoginAddress(): string {
  return `${randomUUID()}@phone.invalid`;
}

export function isMember(user: UserRecord): boolean {
  return user.customClaims?.member === true;
}

/** Returns the member who verified `identifier`, or null. */
export async function findMember(
  context: AuthContext,
  identifier: string,
): Promise<UserRecord | null> {
  const userId = await findUserId(context, identifier);
  const user = userId === null ? null : await findAuthUser(context, userId);
  return user && isMember(user) ? user : null;
}
