import {
  HttpsError,
  type CallableRequest,
  type FunctionsErrorCode,
} from 'firebase-functions/https';
import { logger } from 'firebase-functions/logger';

import { AppError, type ErrorCode } from '@/shared/errors';

import type { Context } from '../context';
import { getClientIp } from '../security/clientIp';
import { dispatchRequest } from './dispatch';

const STATUS_BY_ERROR_CODE: Partial<Record<ErrorCode, FunctionsErrorCode>> = {
  unauthenticated: 'unauthenticated',
  'permission-denied': 'permission-denied',
  'not-owner': 'permission-denied',
  'invalid-input': 'invalid-argument',
  'rate-limited': 'resource-exhausted',
  internal: 'internal',
};

/** The app takes an error without `details` for a lost response, so an exception gets them too. */
function convertToAppError(error: unknown): AppError {
  if (error instanceof AppError) return error;
  logger.error('The api call failed', error);
  return new AppError('internal');
}

/** Serves the `api` callable. An `AppError` reaches the app in the `details` of an `HttpsError`. */
export async function handleCall(context: Context, request: CallableRequest): Promise<unknown> {
  const caller = { token: request.auth?.token, clientIp: getClientIp(request.rawRequest) };
  try {
    return await dispatchRequest(context, caller, request.data);
  } catch (error) {
    const { code, params } = convertToAppError(error);
    const status = STATUS_BY_ERROR_CODE[code] ?? 'failed-precondition';
    throw new HttpsError(status, code.replaceAll('-', ' '), { code, params });
  }
}
