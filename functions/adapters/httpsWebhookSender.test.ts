import assert from 'node:assert/strict';
import { Agent } from 'node:https';
import { test } from 'node:test';

import { startWebhook } from '../../test/support/startWebhook';
import { createHttpsWebhookSender } from './httpsWebhookSender';

const BODY = { text: '油温 "high"', alarmId: 'alarm-1' };

/** Returns a webhook, and a sender that trusts its certificate and may connect to loopback. */
async function connectWebhook(t, { respond, timeoutMs } = {}) {
  const webhook = await startWebhook(respond);
  t.after(webhook.close);
  const agent = new Agent({ ca: webhook.certificate });
  return { webhook, sender: createHttpsWebhookSender({ agent, timeoutMs }) };
}

const respondWith = (status, headers) => (response) => response.writeHead(status, headers).end();

test('the body is posted as JSON', async (t) => {
  const { webhook, sender } = await connectWebhook(t);
  await sender.postJson(webhook.url, BODY);
  const [{ headers, ...request }] = webhook.requests;
  assert.deepEqual(request, { method: 'POST', path: '/hooks/secret-token', body: BODY });
  assert.match(headers['content-type'], /^application\/json/);
});

test('a redirect is not followed', async (t) => {
  const respond = respondWith(307, { Location: '/other' });
  const { webhook, sender } = await connectWebhook(t, { respond });
  await assert.rejects(sender.postJson(webhook.url, BODY), /status 307/);
  assert.equal(webhook.requests.length, 1);
});

for (const [status, isPermanent] of [
  [404, true],
  [429, false],
  [503, false],
]) {
  test(`status ${status} is a ${isPermanent ? 'permanent' : 'transient'} failure`, async (t) => {
    const { webhook, sender } = await connectWebhook(t, { respond: respondWith(status) });
    await assert.rejects(sender.postJson(webhook.url, BODY), { isPermanent });
  });
}

test("an error does not contain the webhook's secret path", async (t) => {
  const { webhook, sender } = await connectWebhook(t, { respond: respondWith(500) });
  await assert.rejects(
    sender.postJson(webhook.url, BODY),
    ({ stack }) => !stack.includes('secret'),
  );
});

test('a webhook that does not respond times out', async (t) => {
  const { webhook, sender } = await connectWebhook(t, { respond: () => {}, timeoutMs: 200 });
  await assert.rejects(sender.postJson(webhook.url, BODY), { name: 'AbortError' });
});

test('a response body that never ends is not awaited', async (t) => {
  const { webhook, sender } = await connectWebhook(t, {
    respond: (response) => response.write('.'),
  });
  await assert.doesNotReject(sender.postJson(webhook.url, BODY));
});

test('an untrusted certificate is refused', async (t) => {
  const { webhook } = await connectWebhook(t);
  const sender = createHttpsWebhookSender({ agent: new Agent() });
  await assert.rejects(sender.postJson(webhook.url, BODY), /self-signed/);
});

test('an HTTP URL is refused', async (t) => {
  const { webhook, sender } = await connectWebhook(t);
  const httpUrl = webhook.url.replace('https:', 'http:');
  await assert.rejects(sender.postJson(httpUrl, BODY), { code: 'ERR_INVALID_PROTOCOL' });
});

// Each is a notation of the test's own loopback server.
for (const host of ['127.0.0.1', 'localhost', '2130706433', '[::ffff:127.0.0.1]']) {
  test(`by default, the non-public host ${host} is refused without a connection`, async (t) => {
    const { webhook } = await connectWebhook(t);
    const url = webhook.url.replace('127.0.0.1', host);
    await assert.rejects(createHttpsWebhookSender().postJson(url, BODY), /is not allowed/);
    assert.equal(webhook.connections.length, 0);
  });
}
