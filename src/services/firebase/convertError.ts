import { TimeoutError } from 'es-toolkit';
import { FirebaseError } from 'firebase/app';

import { AppError, getApiErrorDetails, type ErrorCode, type ErrorParams } from '@/shared/errors';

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

function getErrorCode(error: unknown): ErrorCode {
  if (error instanceof TimeoutError) return 'not-confirmed';
  if (error instanceof FirebaseError) return ERROR_CODE_BY_FIREBASE_CODE[error.code] ?? 'internal';
  return 'internal';
}

/** Converts the error of a callable or a Firestore request. */
export function convertError(error: unknown, params: ErrorParams = {}): AppError {
  const details = getApiErrorDetails(error);
  const code = details?.code ?? getErrorCode(error);
  return new AppError(code, { ...params, ...details?.params }, { cause: error });
}
