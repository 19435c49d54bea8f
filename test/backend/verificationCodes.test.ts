import assert from 'node:assert/strict';
import { test } from 'node:test';

import { range } from 'es-toolkit';

import { LOOPBACK_HOST } from '../../dev/config';
import {
  CODES_PER_IDENTIFIER,
  CODES_PER_REQUESTER,
  SMS_PER_SERVER,
} from '../../functions/src/accounts/sendCode';
import {
  createAccountBackend,
  EMAIL,
  getWrongCode,
  listOutcomes,
  PASSWORD,
  PHONE,
} from './support/accountBackend';
import { setRemainingAttempts } from './support/setRemainingAttempts';

const SIGN_IN_REQUEST = { identifier: PHONE, purpose: 'signIn', language: 'en' };

/** Creates a member with a mobile number, and sends them a sign-in code. */
async function sendSignInCode() {
  const backend = createAccountBackend();
  await backend.addMember('Owner', { phone: PHONE });
  const code = await backend.requestCode(PHONE, 'signIn');
  const tryCode = (typedCode) =>
    backend.call('signInWithCode', { identifier: PHONE, code: typedCode });
  return { backend, code, wrongCode: getWrongCode(code), tryCode };
}

function failSmsSends(t, { context }, times) {
  t.mock.method(context.smsSender, 'sendSms', () => Promise.reject(new Error('status 503')), {
    times,
  });
}

test('a code is valid until just before 10 minutes', async () => {
  const { backend, code, tryCode } = await sendSignInCode();
  backend.clock.advance(10 * 60_000 - 1);
  await assert.doesNotReject(tryCode(code));
});

test('a code expires after 10 minutes', async () => {
  const { backend, code, tryCode } = await sendSignInCode();
  backend.clock.advance(10 * 60_000);
  await assert.rejects(tryCode(code), { code: 'code-expired' });
});

test('a code cannot be reused', async () => {
  const { code, tryCode } = await sendSignInCode();
  await tryCode(code);
  await assert.rejects(tryCode(code), { code: 'code-used' });
});

test('exactly one of several parallel uses of a code succeeds', async () => {
  const { code, tryCode } = await sendSignInCode();
  const outcomes = await listOutcomes(range(8).map(() => tryCode(code)));
  assert.deepEqual(outcomes, [...Array(7).fill('code-used'), 'ok']);
});

test('the right code succeeds on the fifth try', async () => {
  const { code, wrongCode, tryCode } = await sendSignInCode();
  await listOutcomes(range(4).map(() => tryCode(wrongCode)));
  await assert.doesNotReject(tryCode(code));
});

test('the right code fails on the sixth try', async () => {
  const { code, wrongCode, tryCode } = await sendSignInCode();
  await listOutcomes(range(5).map(() => tryCode(wrongCode)));
  await assert.rejects(tryCode(code), { code: 'code-exhausted' });
});

test('only five of twenty parallel tries are answered', async () => {
  const { wrongCode, tryCode } = await sendSignInCode();
  const outcomes = await listOutcomes(range(20).map(() => tryCode(wrongCode)));
  assert.deepEqual(outcomes, [...Array(15).fill('code-exhausted'), ...Array(5).fill('code-wrong')]);
});

test('a code fails for another purpose', async () => {
  const { backend, code } = await sendSignInCode();
  const reset = backend.call('resetPassword', { identifier: PHONE, code, password: PASSWORD });
  await assert.rejects(reset, { code: 'code-expired' });
});

test('a code fails for another identifier', async () => {
  const { backend, code } = await sendSignInCode();
  const { phone } = await backend.addMember('Guest', { phone: '+491717654321' });
  const signIn = backend.call('signInWithCode', { identifier: phone, code });
  await assert.rejects(signIn, { code: 'code-expired' });
});

test('neither the code nor the identifier is stored as text', async () => {
  const { backend, code } = await sendSignInCode();
  const [{ id, codeHash, ...otherFields }] = await backend.readCollection('codes');
  assert.match(`${id} ${codeHash}`, /^[\da-f]{64} [\da-f]{64}$/);
  assert.ok(!Object.values(otherFields).some((value) => value === code || value === PHONE));
});

test('a resend within 60 s is refused with the remaining time', async () => {
  const { backend } = await sendSignInCode();
  backend.clock.advance(59_000);
  await assert.rejects(backend.requestCode(PHONE, 'signIn'), {
    code: 'code-cooldown',
    params: { retryAfterSeconds: 1 },
  });
});

test('a resend after 60 s replaces the stored code', async () => {
  const { backend, tryCode } = await sendSignInCode();
  backend.clock.advance(60_000);
  const newCode = await backend.requestCode(PHONE, 'signIn');
  assert.equal((await backend.readCollection('codes')).length, 1);
  await assert.doesNotReject(tryCode(newCode));
});

test('parallel requests send one code', async () => {
  const backend = createAccountBackend();
  await listOutcomes(range(6).map(() => backend.call('requestCode', SIGN_IN_REQUEST)));
  assert.equal(backend.outbox.sms.length, 1);
});

test('a used code ends its cooldown', async () => {
  const { backend, code, tryCode } = await sendSignInCode();
  await tryCode(code);
  await assert.doesNotReject(backend.requestCode(PHONE, 'signIn'));
});

test('a failed send is reported and starts no cooldown', async (t) => {
  const backend = createAccountBackend();
  failSmsSends(t, backend, 1);
  await assert.rejects(backend.requestCode(PHONE, 'register'), { code: 'code-not-sent' });
  await assert.doesNotReject(backend.requestCode(PHONE, 'register'));
});

test('a failed resend leaves the previous code valid', async (t) => {
  const { backend, code, tryCode } = await sendSignInCode();
  backend.clock.advance(60_000);
  failSmsSends(t, backend, 1);
  await assert.rejects(backend.requestCode(PHONE, 'signIn'), { code: 'code-not-sent' });
  await assert.doesNotReject(tryCode(code));
});

test('a server without an SMS sender still offers e-mail', async () => {
  const backend = createAccountBackend({ smsSender: undefined });
  await assert.rejects(backend.requestCode(PHONE, 'register'), { code: 'sms-not-offered' });
  await assert.doesNotReject(backend.requestCode(EMAIL, 'register'));
});

test('a server without a mail sender still offers SMS', async () => {
  const backend = createAccountBackend({ mailSender: undefined });
  await assert.rejects(backend.requestCode(EMAIL, 'register'), { code: 'mail-not-offered' });
  await assert.doesNotReject(backend.requestCode(PHONE, 'register'));
});

test('the message is in the requested language', async () => {
  const backend = createAccountBackend();
  await backend.call('requestCode', { identifier: EMAIL, purpose: 'register', language: 'zh' });
  assert.match(backend.outbox.mail[0].text, /验证码 \d{6}，用于注册/);
});

test('the codes for one identifier are limited across purposes and IP addresses', async () => {
  const backend = createAccountBackend();
  for (const index of range(CODES_PER_IDENTIFIER.maxAttempts)) {
    await backend.createCaller(undefined, `192.0.2.${index}`)('requestCode', SIGN_IN_REQUEST);
    backend.clock.advance(60_000);
  }
  await assert.rejects(backend.requestCode(PHONE, 'resetPassword'), { code: 'rate-limited' });
});

test('the codes that one IP address requests are limited across identifiers', async () => {
  const backend = createAccountBackend();
  await setRemainingAttempts(backend, CODES_PER_REQUESTER, LOOPBACK_HOST, 1);
  await backend.requestCode('guest@example.com', 'register');
  await assert.rejects(backend.requestCode(EMAIL, 'register'), { code: 'rate-limited' });
});

test('SMS codes are limited across numbers and IP addresses', async () => {
  const backend = createAccountBackend();
  await setRemainingAttempts(backend, SMS_PER_SERVER, 'server', 1);
  await backend.createCaller(undefined, '192.0.2.1')('requestCode', SIGN_IN_REQUEST);
  await assert.rejects(backend.requestCode('+491717654321', 'register'), { code: 'rate-limited' });
  assert.equal(backend.outbox.sms.length, 1);
});

test("a failed send does not count against the server's SMS limit", async (t) => {
  const backend = createAccountBackend();
  await setRemainingAttempts(backend, SMS_PER_SERVER, 'server', 1);
  failSmsSends(t, backend, 1);
  await assert.rejects(backend.requestCode(PHONE, 'register'), { code: 'code-not-sent' });
  await assert.doesNotReject(backend.requestCode(PHONE, 'register'));
});

test('e-mail codes are sent while the SMS limit is reached', async () => {
  const backend = createAccountBackend();
  await setRemainingAttempts(backend, SMS_PER_SERVER, 'server', 0);
  await assert.doesNotReject(backend.requestCode(EMAIL, 'register'));
});
