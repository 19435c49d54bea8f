import { AppError } from '@/shared/errors';

import type { DatabaseContext, MemberContext } from '../context';
import type { NamedUser } from './buildActivity';

export async function findNamedUser(
  { collections }: DatabaseContext,
  userId: string,
): Promise<NamedUser | null> {
  const user = (await collections.users.doc(userId).get()).data();
  return user ? { id: userId, name: user.username } : null;
}

/** Returns the caller as the actor of a change. */
export async function readActor(context: MemberContext): Promise<NamedUser> {
  const actor = await findNamedUser(context, context.userId);
  if (!actor) throw new AppError('unauthenticated');
  return actor;
}
