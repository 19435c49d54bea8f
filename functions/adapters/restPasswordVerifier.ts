import { z } from 'zod';

import { AppError } from '@/shared/errors';

import type { PasswordVerifier } from '../src/adapters';

const TIMEOUT_MS = 10_000;
const REFUSAL_REASONS = [
  'INVALID_LOGIN_CREDENTIALS',
  'INVALID_PASSWORD',
  'EMAIL_NOT_FOUND',
  'USER_DISABLED',
];

const errorBodySchema = z.object({ error: z.object({ message: z.string() }) });

/** Checks a password with Firebase Authentication's REST API, since the Admin SDK cannot. */
export function createRestPasswordVerifier(
  apiKey: string,
  baseUrl = 'https://identitytoolkit.googleapis.com',
): PasswordVerifier {
  return {
    async verifyPassword(email, password) {
      const response = await fetch(`${baseUrl}/v1/accounts:signInWithPassword?key=${apiKey}`, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify({ email, password, returnSecureToken: true }),
        signal: AbortSignal.timeout(TIMEOUT_MS),
      });
      const body: unknown = await response.json();
      if (response.ok) return true;

      const reason = errorBodySchema.parse(body).error.message;
      if (REFUSAL_REASONS.includes(reason)) return false;
      if (reason.startsWith('TOO_MANY_ATTEMPTS_TRY_LATER')) throw new AppError('rate-limited');
      throw new Error(`signInWithPassword returned status ${response.status}: ${reason}`);
    },
  };
}
