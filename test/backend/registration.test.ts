import assert from 'node:assert/strict';
import { test } from 'node:test';

import { omit, uniq } from 'es-toolkit';

import { operations } from '@/shared/api/operations';

import {
  createAccountBackend,
  EMAIL,
  getTokenUserId,
  getWrongCode,
  listOutcomes,
  PASSWORD,
  PHONE,
  PROFILE,
} from './support/accountBackend';

/** Makes the app's three requests, and returns the new user id. */
async function registerEmail({ call, context, requestCode }) {
  const request = { identifier: EMAIL, code: await requestCode(EMAIL, 'register') };
  await call('prepareEmailRegistration', request);
  const { uid } = await context.auth.createUser({ email: EMAIL, password: PASSWORD });
  await call('completeEmailRegistration', { ...request, ...PROFILE, userId: uid });
  return uid;
}

async function registerPhone({ call, requestCode }) {
  const request = { identifier: PHONE, code: await requestCode(PHONE, 'register') };
  const response = await call('registerPhone', { ...request, ...PROFILE, password: PASSWORD });
  return getTokenUserId(response);
}

async function listUserIds({ context }) {
  return (await context.auth.listUsers()).users.map(({ uid }) => uid);
}

const KINDS = [
  { kind: 'email', identifier: EMAIL, register: registerEmail },
  { kind: 'phone', identifier: PHONE, register: registerPhone },
];

for (const { kind, identifier, register } of KINDS) {
  test(`registration by ${kind} creates the profile`, async () => {
    const backend = createAccountBackend();
    const profile = await backend.readDocument(`users/${await register(backend)}`);
    assert.deepEqual(omit(profile, ['createdAt']), {
      ...PROFILE,
      email: null,
      phone: null,
      [kind]: identifier,
      company: null,
      messagingLinked: false,
      alarmsReadUntil: null,
    });
  });

  test(`registration by ${kind} grants the member claim`, async () => {
    const backend = createAccountBackend();
    const user = await backend.context.auth.getUser(await register(backend));
    assert.deepEqual(user.customClaims, { member: true });
  });

  test(`a member's ${kind} cannot be registered again`, async () => {
    const backend = createAccountBackend();
    const userId = await register(backend);
    await assert.rejects(register(backend), { code: 'identifier-taken' });
    assert.equal(await backend.signIn(identifier), userId);
  });

  test(`a registration by ${kind} that failed before the claim can be started again`, async (t) => {
    const backend = createAccountBackend();
    const failRequest = () => Promise.reject(new Error('unavailable'));
    t.mock.method(backend.context.auth, 'setCustomUserClaims', failRequest, { times: 1 });
    await assert.rejects(register(backend), /unavailable/);

    const userId = await register(backend);
    assert.deepEqual(await listUserIds(backend), [userId]);
    assert.equal((await backend.readCollection('users')).length, 1);
  });

  test(`the ${kind} of an account deleted in Firebase Authentication is free`, async () => {
    const backend = createAccountBackend();
    await backend.context.auth.deleteUser(await register(backend));
    const userId = await register(backend);
    assert.equal(await backend.signIn(identifier), userId);
  });
}

test('a phone account gets a login address that does not contain the number', async () => {
  const backend = createAccountBackend();
  const user = await backend.context.auth.getUser(await registerPhone(backend));
  assert.match(user.email, /^[\da-f-]{36}@phone\.invalid$/);
});

test('an account made without a code can call no member operation', async () => {
  const backend = createAccountBackend();
  const { uid } = await backend.context.auth.createUser({ email: EMAIL });
  const call = backend.createCaller({ uid, auth_time: Math.ceil(Date.now() / 1000) });
  const names = Object.keys(operations).filter((name) => operations[name].access === 'member');
  assert.deepEqual(uniq(await listOutcomes(names.map((name) => call(name)))), ['unauthenticated']);
});

test("an account made without a code does not block the address's owner", async () => {
  const backend = createAccountBackend();
  await backend.context.auth.createUser({ email: EMAIL, password: 'other-password-1' });
  const userId = await registerEmail(backend);
  assert.deepEqual(await listUserIds(backend), [userId]);
});

test("a member who set another's address as their login address does not block it", async () => {
  const backend = createAccountBackend();
  const otherMember = await backend.addMember('Guest');
  await backend.context.auth.updateUser(otherMember.id, { email: EMAIL });

  const userId = await registerEmail(backend);
  assert.equal(await backend.signIn(EMAIL), userId);
  assert.equal(await backend.signIn(otherMember.email), otherMember.id);
});

test('a wrong code removes no account', async () => {
  const backend = createAccountBackend();
  const { uid } = await backend.context.auth.createUser({ email: EMAIL });
  const code = getWrongCode(await backend.requestCode(EMAIL, 'register'));
  const preparation = backend.call('prepareEmailRegistration', { identifier: EMAIL, code });
  await assert.rejects(preparation, { code: 'code-wrong' });
  assert.deepEqual(await listUserIds(backend), [uid]);
});

test('a wrong code grants no claim', async () => {
  const { call, context, requestCode } = createAccountBackend();
  const { uid } = await context.auth.createUser({ email: EMAIL });
  const code = getWrongCode(await requestCode(EMAIL, 'register'));
  const input = { ...PROFILE, identifier: EMAIL, code, userId: uid };
  await assert.rejects(call('completeEmailRegistration', input), { code: 'code-wrong' });
  assert.equal((await context.auth.getUser(uid)).customClaims, undefined);
});

test('a right code grants no claim to an account on another address', async () => {
  const { call, context, requestCode } = createAccountBackend();
  const { uid } = await context.auth.createUser({ email: 'other@example.com' });
  const code = await requestCode(EMAIL, 'register');
  const input = { ...PROFILE, identifier: EMAIL, code, userId: uid };
  await assert.rejects(call('completeEmailRegistration', input), {
    code: 'registration-incomplete',
  });
  assert.equal((await context.auth.getUser(uid)).customClaims, undefined);
});

test('the server refuses a password without a digit', async () => {
  const { call, requestCode } = createAccountBackend();
  const code = await requestCode(PHONE, 'register');
  const input = { ...PROFILE, identifier: PHONE, code, password: 'only-letters' };
  await assert.rejects(call('registerPhone', input), { code: 'invalid-input' });
});
