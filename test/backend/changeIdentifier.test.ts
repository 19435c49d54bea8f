import assert from 'node:assert/strict';
import { test } from 'node:test';

import { range } from 'es-toolkit';

import { findUserId } from '../../functions/src/accounts/identifiers';
import { PASSWORD_TRIES_PER_ACCOUNT } from '../../functions/src/accounts/passwords';
import {
  createAccountBackend,
  EMAIL,
  getWrongCode,
  listOutcomes,
  PASSWORD,
  PHONE,
} from './support/accountBackend';

const NEW_EMAIL = 'new-address@example.com';
const NEW_PHONE = '+8613800138000';

async function createBackendWithMember(identifiers = { email: EMAIL, phone: PHONE }) {
  const backend = createAccountBackend();
  return { backend, member: await backend.addMember('Owner', identifiers) };
}

/** Returns the code that was sent to `identifier`. */
async function requestChange(backend, member, identifier, password = PASSWORD) {
  await member.call('requestIdentifierChange', { identifier, password, language: 'en' });
  return backend.readLatestCode(identifier);
}

async function changeIdentifier(backend, member, identifier) {
  const code = await requestChange(backend, member, identifier);
  await member.call('changeIdentifier', { identifier, code });
}

for (const [kind, identifier] of Object.entries({ email: NEW_EMAIL, phone: NEW_PHONE })) {
  test(`a change of ${kind} replaces only that field of the profile`, async () => {
    const { backend, member } = await createBackendWithMember();
    await changeIdentifier(backend, member, identifier);
    const { email, phone } = await backend.readDocument(`users/${member.id}`);
    assert.deepEqual({ email, phone }, { email: EMAIL, phone: PHONE, [kind]: identifier });
  });

  test(`after a change of ${kind}, the new one signs in and the previous one is free`, async () => {
    const { backend, member } = await createBackendWithMember();
    await changeIdentifier(backend, member, identifier);
    assert.equal(await backend.signIn(identifier), member.id);
    assert.equal(await findUserId(backend.context, member[kind]), null);
  });
}

test('a phone account that adds an e-mail address signs in with both', async () => {
  const { backend, member } = await createBackendWithMember({ email: undefined, phone: PHONE });
  await changeIdentifier(backend, member, NEW_EMAIL);
  assert.equal((await backend.context.auth.getUser(member.id)).email, NEW_EMAIL);
  assert.equal(await backend.signIn(PHONE), member.id);
});

test('an account made without a code does not block a change to its address', async () => {
  const { backend, member } = await createBackendWithMember();
  await backend.context.auth.createUser({ email: NEW_EMAIL });
  await changeIdentifier(backend, member, NEW_EMAIL);
  assert.equal((await backend.context.auth.getUserByEmail(NEW_EMAIL)).uid, member.id);
});

test('no code is sent without the current password', async () => {
  const { backend, member } = await createBackendWithMember();
  const request = requestChange(backend, member, NEW_EMAIL, 'wrong-password-1');
  await assert.rejects(request, { code: 'wrong-password' });
  assert.deepEqual(backend.outbox.mail, []);
});

test("a member's tries of the current password are limited", async () => {
  const { backend, member } = await createBackendWithMember();
  await listOutcomes(
    range(PASSWORD_TRIES_PER_ACCOUNT.maxAttempts).map(() =>
      requestChange(backend, member, NEW_EMAIL, 'wrong-password-1'),
    ),
  );
  await assert.rejects(requestChange(backend, member, NEW_EMAIL), { code: 'rate-limited' });
});

test('a wrong code changes nothing', async () => {
  const { backend, member } = await createBackendWithMember();
  const code = getWrongCode(await requestChange(backend, member, NEW_PHONE));
  const change = member.call('changeIdentifier', { identifier: NEW_PHONE, code });
  await assert.rejects(change, { code: 'code-wrong' });
  assert.equal((await backend.readDocument(`users/${member.id}`)).phone, PHONE);
});

test('a code that one member requested fails for another member', async () => {
  const { backend, member } = await createBackendWithMember();
  const otherMember = await backend.addMember('Guest');
  const code = await requestChange(backend, otherMember, NEW_PHONE);
  const change = member.call('changeIdentifier', { identifier: NEW_PHONE, code });
  await assert.rejects(change, { code: 'code-expired' });
});

test("another member's identifier is refused", async () => {
  const { backend, member } = await createBackendWithMember();
  const { email } = await backend.addMember('Guest');
  await assert.rejects(changeIdentifier(backend, member, email), { code: 'identifier-taken' });
});

test("the member's current identifier is refused", async () => {
  const { backend, member } = await createBackendWithMember();
  await assert.rejects(requestChange(backend, member, EMAIL), { code: 'identifier-unchanged' });
});

test('one of two members who confirm the same number in parallel gets it', async () => {
  const { backend, member } = await createBackendWithMember();
  const otherMember = await backend.addMember('Guest');
  const code = await requestChange(backend, member, NEW_PHONE);
  const otherCode = await requestChange(backend, otherMember, NEW_PHONE);
  const outcomes = await listOutcomes([
    member.call('changeIdentifier', { identifier: NEW_PHONE, code }),
    otherMember.call('changeIdentifier', { identifier: NEW_PHONE, code: otherCode }),
  ]);
  assert.deepEqual(outcomes, ['identifier-taken', 'ok']);
});
