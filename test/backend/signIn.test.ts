import assert from 'node:assert/strict';
import { test } from 'node:test';

import { range } from 'es-toolkit';

import { LOOPBACK_HOST } from '../../dev/config';
import {
  PASSWORD_TRIES_PER_ACCOUNT,
  PASSWORD_TRIES_PER_IP,
} from '../../functions/src/accounts/passwords';
import { authenticateMember } from '../../functions/src/api/authenticate';
import {
  createAccountBackend,
  EMAIL,
  getTokenUserId,
  listOutcomes,
  PHONE,
} from './support/accountBackend';
import { setRemainingAttempts } from './support/setRemainingAttempts';

const NEW_PASSWORD = 'new-password-2';
const WRONG_CREDENTIALS = { code: 'wrong-credentials' };
const MAX_TRIES = PASSWORD_TRIES_PER_ACCOUNT.maxAttempts;

async function createBackendWithMember() {
  const backend = createAccountBackend();
  const member = await backend.addMember('Owner', { email: EMAIL, phone: PHONE });
  return { backend, member };
}

async function resetPassword({ call, requestCode }, identifier) {
  const code = await requestCode(identifier, 'resetPassword');
  await call('resetPassword', { identifier, code, password: NEW_PASSWORD });
}

async function signInWithCode({ call, requestCode }) {
  const code = await requestCode(PHONE, 'signIn');
  return getTokenUserId(await call('signInWithCode', { identifier: PHONE, code }));
}

function tryWrongPasswords(backend, tryCount) {
  return listOutcomes(range(tryCount).map(() => backend.signIn(PHONE, 'wrong-password-1')));
}

test('a mobile number signs in with a code', async () => {
  const { backend, member } = await createBackendWithMember();
  assert.equal(await signInWithCode(backend), member.id);
});

test('a mobile number signs in with its password, however the number is written', async () => {
  const { backend, member } = await createBackendWithMember();
  assert.equal(await backend.signIn('+49 (171) 123-4567'), member.id);
});

test('a disabled account cannot sign in with a code', async () => {
  const { backend, member } = await createBackendWithMember();
  await backend.context.auth.updateUser(member.id, { disabled: true });
  await assert.rejects(signInWithCode(backend), { code: 'account-disabled' });
});

test('only the receiver of a code learns that a number has no account', async () => {
  const backend = createAccountBackend();
  await assert.rejects(signInWithCode(backend), { code: 'not-registered' });
  assert.equal(backend.outbox.sms.length, 1);
});

test('a wrong password and an unknown identifier get the same error', async () => {
  const { backend } = await createBackendWithMember();
  await assert.rejects(backend.signIn(PHONE, 'wrong-password-1'), WRONG_CREDENTIALS);
  await assert.rejects(backend.signIn('+491717654321'), WRONG_CREDENTIALS);
});

test('an unverified login address is not an identifier', async () => {
  const { backend, member } = await createBackendWithMember();
  await backend.context.auth.updateUser(member.id, { email: 'unverified@example.com' });
  await assert.rejects(backend.signIn('unverified@example.com'), WRONG_CREDENTIALS);
});

test('parallel password tries cannot exceed the limit of an account', async () => {
  const { backend } = await createBackendWithMember();
  assert.deepEqual(await tryWrongPasswords(backend, MAX_TRIES + 3), [
    ...Array(3).fill('rate-limited'),
    ...Array(MAX_TRIES).fill('wrong-credentials'),
  ]);
});

test('the right password is refused until the window of the limit ends', async () => {
  const { backend, member } = await createBackendWithMember();
  await tryWrongPasswords(backend, MAX_TRIES);
  await assert.rejects(backend.signIn(PHONE), { code: 'rate-limited' });
  backend.clock.advance(PASSWORD_TRIES_PER_ACCOUNT.windowMs);
  assert.equal(await backend.signIn(PHONE), member.id);
});

test('successful sign-ins do not count towards the limit', async () => {
  const { backend, member } = await createBackendWithMember();
  await Promise.all(range(MAX_TRIES).map(() => backend.signIn(PHONE)));
  assert.equal(await backend.signIn(PHONE), member.id);
});

test('the wrong passwords of one IP address are limited across accounts', async () => {
  const backend = createAccountBackend();
  await setRemainingAttempts(backend, PASSWORD_TRIES_PER_IP, LOOPBACK_HOST, 1);
  await assert.rejects(backend.signIn('guest@example.com'), WRONG_CREDENTIALS);
  await assert.rejects(backend.signIn(EMAIL), { code: 'rate-limited' });
});

for (const identifier of [EMAIL, PHONE]) {
  test(`a reset through ${identifier} replaces the password`, async () => {
    const { backend, member } = await createBackendWithMember();
    await resetPassword(backend, identifier);
    await assert.rejects(backend.signIn(identifier), WRONG_CREDENTIALS);
    assert.equal(await backend.signIn(identifier, NEW_PASSWORD), member.id);
  });
}

test('a password reset ends earlier sessions', async (t) => {
  const { backend, member } = await createBackendWithMember();
  const { auth } = backend.context;
  const signInTime = Date.parse((await auth.getUser(member.id)).tokensValidAfterTime);
  const token = { uid: member.id, member: true, auth_time: signInTime / 1000 };
  await assert.doesNotReject(authenticateMember(backend.context, token));

  // Revocation times have a resolution of 1 s.
  t.mock.timers.enable({ apis: ['Date'], now: Date.now() + 1000 });
  await resetPassword(backend, EMAIL);
  await assert.rejects(authenticateMember(backend.context, token), { code: 'unauthenticated' });
});

test('a password reset restores the verified address as the login address', async () => {
  const { backend, member } = await createBackendWithMember();
  await backend.context.auth.updateUser(member.id, { email: 'unverified@example.com' });
  await resetPassword(backend, PHONE);
  assert.equal((await backend.context.auth.getUser(member.id)).email, EMAIL);
});

test('a password reset lifts the limit that the forgotten password caused', async () => {
  const { backend, member } = await createBackendWithMember();
  await tryWrongPasswords(backend, MAX_TRIES);
  await resetPassword(backend, PHONE);
  assert.equal(await backend.signIn(PHONE, NEW_PASSWORD), member.id);
});
