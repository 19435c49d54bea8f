import { AppError } from '@/shared/errors';
import { getIdentifierKind } from '@/shared/validation/identifier';

import type { Handler } from '../api/handler';
import type { MemberContext } from '../context';
import { checkCode, consumeCode, type CodeScope } from './codes';
import { assignLoginAddress, freeIdentifier } from './freeIdentifier';
import { findUserId, getIdentifierRef } from './identifiers';
import { assertOwnPassword } from './passwords';
import { sendCode } from './sendCode';

function getCodeScope({ userId }: MemberContext, identifier: string): CodeScope {
  return { purpose: 'changeIdentifier', identifier, userId };
}

function replaceIdentifier(context: MemberContext, identifier: string): Promise<void> {
  const { db, collections, userId } = context;
  const kind = getIdentifierKind(identifier);
  return db.runTransaction(async (transaction) => {
    const profile = await transaction.get(collections.users.doc(userId));
    const record = await transaction.get(getIdentifierRef(context, identifier));
    if (record.exists) throw new AppError('identifier-taken');

    const previousIdentifier = profile.data()?.[kind];
    if (previousIdentifier) transaction.delete(getIdentifierRef(context, previousIdentifier));
    transaction.create(record.ref, { userId });
    transaction.update(profile.ref, { [kind]: identifier });
  });
}

export const requestIdentifierChange: Handler<'requestIdentifierChange'> = async (
  context,
  { identifier, password, language },
) => {
  const { userId } = context;
  await assertOwnPassword(context, password);
  if ((await findUserId(context, identifier)) === userId)
    throw new AppError('identifier-unchanged');
  await sendCode(context, getCodeScope(context, identifier), { language, requester: userId });
};

export const changeIdentifier: Handler<'changeIdentifier'> = async (
  context,
  { identifier, code },
) => {
  const scope = getCodeScope(context, identifier);
  await checkCode(context, scope, code);
  await freeIdentifier(context, identifier);

  await consumeCode(context, scope, code);
  await replaceIdentifier(context, identifier);
  if (getIdentifierKind(identifier) === 'email') {
    await assignLoginAddress(context, context.userId, identifier);
  }
};
