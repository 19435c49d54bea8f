import { randomUUID } from 'node:crypto';

import { getIdentifierRef } from '../../functions/src/accounts/identifiers';
import { getTimestamp, type Context, type DatabaseContext } from '../../functions/src/context';

export interface MemberDetails {
  username: string;
  password: string;
  email?: string;
  phone?: string;
  company?: string;
}

/** Creates a member account as registration leaves it, and returns its user id. */
export async function createMember(
  context: DatabaseContext & Pick<Context, 'auth'>,
  { username, password, email, phone, company }: MemberDetails,
): Promise<string> {
  const loginAddress = email ?? `${randomUUID()}@phone.invalid`;
  const { uid } = await context.auth.createUser({ email: loginAddress, password });

  const batch = context.db.batch();
  batch.create(context.collections.users.doc(uid), {
    username,
    email: email ?? null,
    phone: phone ?? null,
    company: company ?? null,
    language: 'en',
    messagingLinked: false,
    alarmsReadUntil: null,
    createdAt: getTimestamp(context),
  });
  for (const identifier of [email, phone]) {
    if (identifier) batch.create(getIdentifierRef(context, identifier), { userId: uid });
  }
  await batch.commit();
  await context.auth.setCustomUserClaims(uid, { member: true });
  return uid;
}
