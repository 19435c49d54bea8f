import type { ErrorRequestHandler } from 'express';
import { logger } from 'firebase-functions/logger';

const STATUS_BY_CODE = {
  'invalid-body': 400,
  unauthorized: 401,
  'not-found': 404,
  'body-too-large': 413,
  'rate-limited': 429,
  internal: 500,
} as const;

/** A failure that the gateway sends as `{ error: code, message }`. */
export class GatewayError extends Error {
  override readonly name = 'GatewayError';
  readonly code: keyof typeof STATUS_BY_CODE;

  constructor(code: GatewayError['code'], message: string) {
    super(message);
    this.code = code;
  }
}

function convertToGatewayError(error: unknown): GatewayError {
  if (error instanceof GatewayError) return error;
  logger.error('Gateway request failed', error);
  return new GatewayError('internal', 'The server failed. Repeat the request.');
}

export const sendError: ErrorRequestHandler = (error, _request, response, _next) => {
  const { code, message } = convertToGatewayError(error);
  if (code === 'unauthorized') response.set('WWW-Authenticate', 'Basic realm="panelhand"');
  response.status(STATUS_BY_CODE[code]).json({ error: code, message });
};
