import assert from 'node:assert/strict';
import { test } from 'node:test';

import { eraseAccount } from '../../functions/src/accounts/eraseAccount';
import { LINK_REQUESTS_PER_USER } from '../../functions/src/messaging/handlers';
import { createMessagingBackend } from './support/messagingBackend';

const WEBHOOK_URL = 'https://chat.example.com/hooks/Token';

test('an account is linked only after the posted code is confirmed', async () => {
  const { owner, requestCode, isLinked } = await createMessagingBackend();
  const code = await requestCode(owner, WEBHOOK_URL);
  assert.equal(await isLinked(owner), false);
  await owner.call('linkMessaging', { url: WEBHOOK_URL, code });
  assert.equal(await isLinked(owner), true);
});

test('a wrong code links nothing', async () => {
  const { owner, requestCode, isLinked } = await createMessagingBackend();
  const code = (await requestCode(owner, WEBHOOK_URL)) === '000000' ? '000001' : '000000';
  await assert.rejects(owner.call('linkMessaging', { url: WEBHOOK_URL, code }), {
    code: 'code-wrong',
  });
  assert.equal(await isLinked(owner), false);
});

test('a code is valid only for its URL and its user', async () => {
  const { backend, owner, requestCode } = await createMessagingBackend();
  const guest = await backend.addMember('Guest');
  const code = await requestCode(owner, WEBHOOK_URL);
  const expected = { code: 'code-expired' };
  await assert.rejects(owner.call('linkMessaging', { url: `${WEBHOOK_URL}2`, code }), expected);
  await assert.rejects(guest.call('linkMessaging', { url: WEBHOOK_URL, code }), expected);
});

test('an HTTP URL is refused', async () => {
  const { owner, requestCode } = await createMessagingBackend();
  await assert.rejects(requestCode(owner, 'http://chat.example.com/'), { code: 'invalid-input' });
});

test('failed link requests are reported, and count towards the rate limit', async () => {
  const { owner, requestCode, errorsByUrl } = await createMessagingBackend();
  errorsByUrl.set(WEBHOOK_URL, new Error('Connection refused'));
  for (let attempt = 0; attempt < LINK_REQUESTS_PER_USER.maxAttempts; attempt++) {
    await assert.rejects(requestCode(owner, WEBHOOK_URL), { code: 'webhook-failed' });
  }
  await assert.rejects(requestCode(owner, `${WEBHOOK_URL}2`), { code: 'rate-limited' });
});

test('unlinking clears the flag and deletes the URL', async () => {
  const { backend, owner, linkWebhook, isLinked } = await createMessagingBackend();
  await linkWebhook(owner);
  await owner.call('unlinkMessaging');
  assert.equal(await isLinked(owner), false);
  assert.deepEqual(await backend.readCollection('messagingLinks'), []);
});

test('deleting the account deletes the URL', async () => {
  const { backend, owner, linkWebhook } = await createMessagingBackend();
  await linkWebhook(owner);
  await eraseAccount(backend.context, owner.id);
  assert.deepEqual(await backend.readCollection('messagingLinks'), []);
});
