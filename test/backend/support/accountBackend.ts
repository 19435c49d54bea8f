import { createFakeClock } from './fakeClock';
import { createTestBackend } from './testBackend';

export const EMAIL = 'engineer@example.com';
export const PHONE = '+491711234567';
export const PASSWORD = 'test-password-1';
export const PROFILE = { username: 'Service Engineer', language: 'en' };

export function getWrongCode(code) {
  return code === '000000' ? '000001' : '000000';
}

/** Returns the user whom a custom token signs in. The emulator's tokens are not signed. */
export function getTokenUserId({ customToken }) {
  return JSON.parse(Buffer.from(customToken.split('.')[1], 'base64url').toString()).uid;
}

/** Returns each call's error code, or 'ok', in sorted order. */
export async function listOutcomes(calls) {
  const results = await Promise.allSettled(calls);
  return results.map(({ status, reason }) => (status === 'fulfilled' ? 'ok' : reason.code)).sort();
}

/** Creates a backend on a fake clock. `call` makes `api` requests as a signed-out user. */
export function createAccountBackend(adapters = {}) {
  const clock = createFakeClock();
  const backend = createTestBackend({ clock, adapters });
  const call = backend.createCaller();

  function readLatestCode(identifier) {
    const { sms, mail } = backend.outbox;
    return [...sms, ...mail].findLast(({ to }) => to === identifier).text.match(/\d{6}/)[0];
  }

  async function requestCode(identifier, purpose) {
    await call('requestCode', { identifier, purpose, language: 'en' });
    return readLatestCode(identifier);
  }

  /** Returns the id of the signed-in user. */
  async function signIn(identifier, password = PASSWORD) {
    return getTokenUserId(await call('signInWithPassword', { identifier, password }));
  }

  return { ...backend, clock, call, readLatestCode, requestCode, signIn };
}
