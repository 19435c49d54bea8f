import { attempt } from 'es-toolkit';
import type { Request } from 'express';
import type { z } from 'zod';

import { GatewayError } from './gatewayError';

const MAX_BODY_BYTES = 16_000;

function formatIssues({ issues }: z.ZodError): string {
  return issues.map(({ path, message }) => `${path.join('.') || 'body'}: ${message}`).join('; ');
}

/** Firestore refuses a lone surrogate, which firmware produces by truncating UTF-16 text. */
function replaceLoneSurrogates(_key: string, value: unknown): unknown {
  return typeof value === 'string' ? value.toWellFormed() : value;
}

/** Cloud Functions has already consumed the request stream, and provides it as `rawBody`. */
export function parseBody<Output>(
  { rawBody }: Request & { rawBody?: Buffer },
  schema: z.ZodType<Output>,
): Output {
  if (!rawBody) {
    throw new GatewayError('invalid-body', 'Send a body with Content-Type: application/json.');
  }
  if (rawBody.length > MAX_BODY_BYTES) {
    const message = `The body has ${rawBody.length} bytes; the maximum is ${MAX_BODY_BYTES}.`;
    throw new GatewayError('body-too-large', message);
  }

  const [syntaxError, json] = attempt((): unknown =>
    JSON.parse(rawBody.toString(), replaceLoneSurrogates),
  );
  if (syntaxError) throw new GatewayError('invalid-body', 'The body is not valid JSON.');

  const result = schema.safeParse(json);
  if (!result.success) throw new GatewayError('invalid-body', formatIssues(result.error));
  return result.data;
}
