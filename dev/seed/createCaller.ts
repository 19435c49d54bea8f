import { randomUUID } from 'node:crypto';

import type { OperationInput, OperationName, OperationOutput } from '@/shared/api/operations';

import type { CallerToken } from '../../functions/src/api/authenticate';
import { dispatchRequest } from '../../functions/src/api/dispatch';
import type { Context } from '../../functions/src/context';
import { LOOPBACK_HOST } from '../config';

/** Returns a function that runs `api` operations in this process. No `token` means signed out. */
export function createCaller(context: Context, token?: CallerToken, clientIp = LOOPBACK_HOST) {
  return <Name extends OperationName>(
    operation: Name,
    input?: OperationInput<Name>,
    requestId: string = randomUUID(),
  ) => {
    const request = { operation, input: input ?? {}, requestId };
    return dispatchRequest(context, { token, clientIp }, request) as Promise<OperationOutput<Name>>;
  };
}

/** Returns a caller for the member `userId`, who has just signed in. */
export function createMemberCaller(context: Context, userId: string) {
  const token = { uid: userId, member: true, auth_time: Math.floor(Date.now() / 1000) };
  return createCaller(context, token);
}
