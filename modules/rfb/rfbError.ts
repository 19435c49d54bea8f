import type { VncError, VncErrorCode } from '../../src/platform/vncClient';

export class RfbError extends Error implements VncError {
  override readonly name = 'VncError';
  readonly code: VncErrorCode;

  constructor(code: VncErrorCode, message: string, cause?: unknown) {
    super(message, { cause });
    this.code = code;
  }
}
