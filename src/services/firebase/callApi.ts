import { withTimeout } from 'es-toolkit';
import { randomUUID } from 'expo-crypto';
import { signOut } from 'firebase/auth';
import { httpsCallable } from 'firebase/functions';

import type { OperationDefinition } from '@/shared/api/defineOperation';
import {
  operations,
  type ApiRequest,
  type OperationInput,
  type OperationName,
  type OperationOutput,
} from '@/shared/api/operations';
import { getApiErrorDetails } from '@/shared/errors';

import { formatServerAddress } from '../server/serverConfig';
import { getConnection } from './connection';
import { convertError } from './convertError';
import { prepareRequest, REQUEST_TIMEOUT_MS } from './prepareRequest';
import { createRequestIdTracker } from './requestIds';

interface CallOptions {
  /** For a caller that sends several requests and tracks their retries itself. */
  requestId?: string;
  timeoutMs?: number;
}

const requestIds = createRequestIdTracker(randomUUID, () => performance.now());

/** After this call, a repeat of the last unconfirmed request is a new action and not its retry. */
export const forgetUnconfirmedRequest = requestIds.reset;

function assignRequestId(operation: OperationName, input: unknown): string {
  const { deduplicated }: OperationDefinition = operations[operation];
  return deduplicated ? requestIds.getRequestId(JSON.stringify([operation, input])) : randomUUID();
}

/** Calls one operation of the `api` function. Rejects with an `AppError`. */
export async function callApi<Name extends OperationName>(
  operation: Name,
  input: OperationInput<Name>,
  options: CallOptions = {},
): Promise<OperationOutput<Name>> {
  const { timeoutMs = REQUEST_TIMEOUT_MS, requestId = assignRequestId(operation, input) } = options;
  await prepareRequest();

  const { auth, functions, server } = getConnection();
  const sendRequest = httpsCallable<ApiRequest<Name>, OperationOutput<Name>>(functions, 'api');
  try {
    const result = await withTimeout(() => sendRequest({ operation, input, requestId }), timeoutMs);
    requestIds.confirmRequest(requestId);
    return result.data;
  } catch (cause) {
    const error = convertError(cause, { server: formatServerAddress(server) });
    if (error.code !== 'not-confirmed') requestIds.confirmRequest(requestId);
    if (getApiErrorDetails(cause)?.code === 'unauthenticated') await signOut(auth);
    throw error;
  }
}
