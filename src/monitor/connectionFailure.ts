import type { VncError, VncErrorCode } from '@/platform/vncClient';
import { hasErrorCode } from '@/shared/errors';

const REASON_BY_VNC_ERROR = {
  unreachable: 'unreachable',
  timeout: 'connectionLost',
  'connection-lost': 'connectionLost',
  'connection-rejected': 'rejected',
  'not-rfb': 'wrongMachine',
  'password-not-requested': 'wrongMachine',
  'password-required': 'passwordRequired',
  'wrong-password': 'wrongPassword',
  'unsupported-security': 'unsupportedSecurity',
  'protocol-violation': 'invalidData',
  'size-limit-exceeded': 'invalidData',
} as const satisfies Record<VncErrorCode, string>;

/** `noAccess`: the address or password could not be obtained, and `cause` says why. */
export type FailureReason = (typeof REASON_BY_VNC_ERROR)[VncErrorCode] | 'noAccess';

export interface ConnectionFailure {
  reason: FailureReason;
  cause?: unknown;
}

function isVncError(error: unknown): error is VncError {
  return error instanceof Error && error.name === 'VncError';
}

export function convertVncError(cause: unknown): ConnectionFailure {
  return { reason: isVncError(cause) ? REASON_BY_VNC_ERROR[cause.code] : 'connectionLost', cause };
}

export function isPasswordFailure(
  failure: ConnectionFailure,
): failure is { reason: 'wrongPassword' | 'passwordRequired' } {
  return failure.reason === 'wrongPassword' || failure.reason === 'passwordRequired';
}

/** Returns true if a request failed without a decision by the server. */
export function isServerOutage(error: unknown): boolean {
  return hasErrorCode(error, 'offline', 'not-confirmed');
}

/** Returns true if the same attempt may succeed later. */
export function isTransient({ reason, cause }: ConnectionFailure): boolean {
  return reason === 'unreachable' || reason === 'connectionLost' || isServerOutage(cause);
}
