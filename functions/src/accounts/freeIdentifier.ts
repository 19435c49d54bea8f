import { AppError } from '@/shared/errors';

import {
  createRandomLoginAddress,
  deleteAuthUser,
  findAuthUser,
  findByLoginAddress,
  isMember,
  type AuthContext,
} from './authUsers';
import { eraseAccount } from './eraseAccount';
import { findUserId } from './identifiers';

/**
 * Throws `identifier-taken` if a member has `identifier`. Otherwise erases what an interrupted
 * registration left on it. Call this only after the caller has entered a right code for it.
 */
export async function freeIdentifier(context: AuthContext, identifier: string): Promise<void> {
  const holderId = await findUserId(context, identifier);
  if (holderId === null) return;
  const holder = await findAuthUser(context, holderId);
  if (holder && isMember(holder)) throw new AppError('identifier-taken');
  await eraseAccount(context, holderId);
}

/**
 * Takes the login address `email` from any account but `ownerId`. A member who held it without
 * having verified it keeps the account, and signs in with a verified identifier.
 */
export async function freeLoginAddress(
  context: AuthContext,
  email: string,
  ownerId?: string,
): Promise<void> {
  const holder = await findByLoginAddress(context, email);
  if (!holder || holder.uid === ownerId) return;
  if (!isMember(holder)) return deleteAuthUser(context, holder.uid);
  await context.auth.updateUser(holder.uid, { email: createRandomLoginAddress() });
}

/** Makes the verified `email`, or else a random address, the login address. This ends all sessions. */
export async function assignLoginAddress(
  context: AuthContext,
  userId: string,
  email: string | null,
): Promise<void> {
  if (email !== null) await freeLoginAddress(context, email, userId);
  await context.auth.updateUser(userId, { email: email ?? createRandomLoginAddress() });
}
