import { z } from 'zod';

import { ACCOUNT_ERROR_CODES } from './api/accountOperations';
import { ALARM_ERROR_CODES } from './api/alarmOperations';
import { CONTROL_ERROR_CODES } from './api/controlOperations';
import { DEVICE_ERROR_CODES } from './api/deviceOperations';
import { GROUP_ERROR_CODES } from './api/groupOperations';
import { MESSAGING_ERROR_CODES } from './api/messagingOperations';

export const ERROR_CODES = [
  'unauthenticated',
  'permission-denied',
  'invalid-input',
  'rate-limited',
  'internal',
  // The app raises the next two: the request was not sent, or its response did not arrive.
  'offline',
  'not-confirmed',
  ...ACCOUNT_ERROR_CODES,
  ...DEVICE_ERROR_CODES,
  ...GROUP_ERROR_CODES,
  ...CONTROL_ERROR_CODES,
  ...ALARM_ERROR_CODES,
  ...MESSAGING_ERROR_CODES,
] as const;

export type ErrorCode = (typeof ERROR_CODES)[number];

/** Values for the localised message, such as `retryAfterSeconds`. */
export type ErrorParams = Record<string, string | number>;

/** An expected failure. The functions send `code` and `params`, and the app localises them. */
export class AppError extends Error {
  override readonly name = 'AppError';
  readonly code: ErrorCode;
  readonly params: ErrorParams;

  constructor(code: ErrorCode, params: ErrorParams = {}, options?: ErrorOptions) {
    super(code, options);
    this.code = code;
    this.params = params;
  }
}

export function hasErrorCode(error: unknown, ...codes: ErrorCode[]): error is AppError {
  return error instanceof AppError && codes.includes(error.code);
}

const apiErrorSchema = z.object({
  details: z.object({
    code: z.enum(ERROR_CODES),
    params: z.record(z.string(), z.union([z.string(), z.number()])),
  }),
});

/** Returns the `AppError` fields that the `api` function sent, if it sent any. */
export function getApiErrorDetails(error: unknown) {
  return apiErrorSchema.safeParse(error).data?.details;
}
