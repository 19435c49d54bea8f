import { FirebaseError } from 'firebase/app';
import { AuthErrorCodes } from 'firebase/auth';

import { AppError, hasErrorCode, type ErrorCode } from '@/shared/errors';

const ERROR_CODE_BY_AUTH_CODE: Record<string, ErrorCode> = {
  [AuthErrorCodes.INVALID_LOGIN_CREDENTIALS]: 'wrong-credentials',
  [AuthErrorCodes.INVALID_PASSWORD]: 'wrong-credentials',
  [AuthErrorCodes.USER_DELETED]: 'wrong-credentials',
  // Reauthentication reports an unknown login address with this code.
  [AuthErrorCodes.USER_MISMATCH]: 'wrong-credentials',
  [AuthErrorCodes.USER_DISABLED]: 'account-disabled',
  [AuthErrorCodes.EMAIL_EXISTS]: 'registration-incomplete',
  [AuthErrorCodes.INVALID_EMAIL]: 'invalid-input',
  [AuthErrorCodes.TOKEN_EXPIRED]: 'unauthenticated',
  [AuthErrorCodes.TOO_MANY_ATTEMPTS_TRY_LATER]: 'rate-limited',
  [AuthErrorCodes.NETWORK_REQUEST_FAILED]: 'not-confirmed',
};

/** Throws an error of Firebase Authentication as an `AppError`. */
export function throwAuthError(error: unknown): never {
  if (!(error instanceof FirebaseError)) throw error;
  throw new AppError(ERROR_CODE_BY_AUTH_CODE[error.code] ?? 'internal', {}, { cause: error });
}

/** Returns a rejection handler that throws an `AppError` with code `from` under the code `to`. */
export function replaceErrorCode(from: ErrorCode, to: ErrorCode) {
  return (error: unknown): never => {
    throw hasErrorCode(error, from) ? new AppError(to, {}, { cause: error }) : error;
  };
}
