import { TimeoutError } from 'es-toolkit';
import { FirebaseError } from 'firebase/app';
import { z } from 'zod';

import { AppError, ERROR_CODES, type ErrorCode, type ErrorParams } from '@/shared/errors';

/** The Functions SDK reports a failed connection as `internal`, so its outcome is unknown. */
const ERROR_CODE_BY_FIREBASE_CODE: Record<string, ErrorCode> = {
  'functions/unauthenticated': 'unauthenticated',
  'functions/deadline-exceeded': 'not-confirmed',
  'functions/unavailable': 'not-confirmed',
  'functions/unknown': 'not-confirmed',
  'functions/internal': 'not-confirmed',
  'functions/resource-exhausted': 'rate-limited',
  unauthenticated: 'unauthenticated',
  'permission-denied': 'permission-denied',
  'deadline-exceeded': 'not-confirmed',
  unavailable: 'not-confirmed',
  unknown: 'not-confirmed',
};

const apiErrorSchema = z.object({
  details: z.object({
    code: z.enum(ERROR_CODES),
    params: z.record(z.string(), z.union([z.string(), z.number()])),
  }),
});

function getErrorCode(error: unknown): ErrorCode {
  if (error instanceof TimeoutError) return 'not-confirmed';
  if (error instanceof FirebaseError) return ERROR_CODE_BY_FIREBASE_CODE[error.code] ?? 'internal';
  return 'internal';
}

/** Returns the `AppError` fields that the `api` function sent, if it sent any. */
export function getApiErrorDetails(error: unknown) {
  return apiErrorSchema.safeParse(error).data?.details;
}

/** Converts the error of a callable or a Firestore request. */
export function convertError(error: unknown, params: ErrorParams = {}): AppError {
  const details = getApiErrorDetails(error);
  const code = details?.code ?? getErrorCode(error);
  return new AppError(code, { ...params, ...details?.params }, { cause: error });
}
