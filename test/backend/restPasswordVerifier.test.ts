import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';

import { DEV_FIREBASE_CONFIG, EMULATOR_ENV, IDENTITY_TOOLKIT_URL } from '../../dev/config';
import { createRestPasswordVerifier } from '../../functions/adapters/restPasswordVerifier';

const PASSWORD = 'test-password-1';

Object.assign(process.env, EMULATOR_ENV);

const auth = getAuth(initializeApp({ projectId: DEV_FIREBASE_CONFIG.projectId }));
const verifier = createRestPasswordVerifier(DEV_FIREBASE_CONFIG.apiKey, IDENTITY_TOOLKIT_URL);

function createUser(fields = {}) {
  return auth.createUser({ email: `${randomUUID()}@phone.invalid`, password: PASSWORD, ...fields });
}

test('the right password is accepted', async () => {
  const { email } = await createUser();
  assert.equal(await verifier.verifyPassword(email, PASSWORD), true);
});

test('a wrong password is refused', async () => {
  const { email } = await createUser();
  assert.equal(await verifier.verifyPassword(email, 'wrong-password-1'), false);
});

test('an unknown address is refused', async () => {
  assert.equal(await verifier.verifyPassword('unknown@example.com', PASSWORD), false);
});

test('a disabled account is refused', async () => {
  const { email } = await createUser({ disabled: true });
  assert.equal(await verifier.verifyPassword(email, PASSWORD), false);
});

test('a missing API key is an error, not a wrong password', async () => {
  const { email } = await createUser();
  const misconfiguredVerifier = createRestPasswordVerifier('', IDENTITY_TOOLKIT_URL);
  await assert.rejects(misconfiguredVerifier.verifyPassword(email, PASSWORD), /status 40\d/);
});
