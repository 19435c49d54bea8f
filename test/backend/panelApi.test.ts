import assert from 'node:assert/strict';
import { test } from 'node:test';

import { countBy } from 'es-toolkit';

import { healthSchema } from '@/shared/health';

import { createConnectedPanel } from './support/connectedPanel';

const VNC = { hosts: ['192.0.2.10'], port: 5900, name: 'Panel', password: 'operate1', epoch: 1 };

const INVALID_HEARTBEATS = [
  ['a latitude above 90', { lat: 91, lng: 0 }, /^lat:/],
  ['a latitude without a longitude', { lat: 1 }, /lat and lng/],
  ['a port as text', { vnc: { ...VNC, port: '5900' } }, /^vnc\.port:/],
  ['a URL as a host', { vnc: { ...VNC, hosts: ['vnc://panel'] } }, /^vnc\.hosts\.0:/],
  ['equivalent passwords', { vnc: { ...VNC, viewPassword: 'operate12' } }, /^vnc\.viewPassword:/],
  ['an array as its body', [], /^body:/],
];

async function repeatRequest(count, sendRequest) {
  const responses = [];
  for (let index = 0; index < count; index++) responses.push(await sendRequest(index));
  return responses;
}

test('/health names the Firebase project', async () => {
  const { gateway, backend } = await createConnectedPanel();
  const health = healthSchema.parse(await (await fetch(`${gateway.url}/health`)).json());
  assert.equal(health.firebase.projectId, backend.projectId);
});

test('an unknown path gets 404 as JSON', async () => {
  const { gateway } = await createConnectedPanel();
  const response = await fetch(`${gateway.url}/v1/panel/heartbeat`);
  assert.equal(response.status, 404);
  assert.equal((await response.json()).error, 'not-found');
});

test('a heartbeat is answered with the interval and the epoch', async () => {
  const { sendHeartbeat } = await createConnectedPanel();
  assert.deepEqual((await sendHeartbeat()).body, { intervalSeconds: 30, epoch: 1 });
});

test('the serial may be in lower case and contain dashes', async () => {
  const { gateway, panel } = await createConnectedPanel();
  const serial = panel.serial.toLowerCase().replace('ph', 'ph-');
  assert.equal((await gateway.post('heartbeat', { ...panel, serial })).status, 200);
});

test("the label's key is not accepted as the secret", async () => {
  const { gateway, panel, readDevice } = await createConnectedPanel();
  const response = await gateway.post('heartbeat', { ...panel, secret: panel.key });
  assert.equal(response.status, 401);
  assert.equal((await readDevice()).online, false);
});

test('an unknown serial gets the same answer as a wrong secret', async () => {
  const { gateway, panel } = await createConnectedPanel();
  const unknownSerial = await gateway.post('heartbeat', { ...panel, serial: 'PH0000' });
  const wrongSecret = await gateway.post('heartbeat', { ...panel, secret: 'wrong' });
  assert.deepEqual([unknownSerial.status, unknownSerial.body], [401, wrongSecret.body]);
});

test('a serial that is a document path gets 401', async () => {
  const { gateway, panel } = await createConnectedPanel();
  assert.equal((await gateway.post('heartbeat', { ...panel, serial: 'a/b' })).status, 401);
});

test('a request without credentials gets 401 and a challenge', async () => {
  const { gateway } = await createConnectedPanel();
  const response = await fetch(`${gateway.url}/v1/panel/alarms`, { method: 'POST' });
  assert.equal(response.status, 401);
  assert.match(response.headers.get('WWW-Authenticate'), /^Basic/);
});

for (const [description, body, expectedMessage] of INVALID_HEARTBEATS) {
  test(`a heartbeat with ${description} gets 400, which names the field`, async () => {
    const { sendHeartbeat } = await createConnectedPanel();
    const response = await sendHeartbeat(body);
    assert.equal(response.status, 400);
    assert.match(response.body.message, expectedMessage);
  });
}

for (const contentType of ['application/json', 'text/plain']) {
  test(`malformed JSON sent as ${contentType} gets 400`, async (t) => {
    t.mock.method(console, 'error', () => {});
    const { gateway, panel } = await createConnectedPanel();
    assert.equal((await gateway.post('heartbeat', panel, '{"lat":', contentType)).status, 400);
  });
}

test("JSON sent with curl's default content type is accepted", async () => {
  const { gateway, panel } = await createConnectedPanel();
  const contentType = 'application/x-www-form-urlencoded';
  assert.equal((await gateway.post('heartbeat', panel, {}, contentType)).status, 200);
});

test('a body of 16,000 bytes is accepted, and one more byte gets 413', async () => {
  const { sendHeartbeat } = await createConnectedPanel();
  assert.equal((await sendHeartbeat('{}'.padEnd(16_000))).status, 200);
  assert.equal((await sendHeartbeat('{}'.padEnd(16_001))).status, 413);
});

test('the 61st heartbeat in a minute gets 429 with Retry-After', async () => {
  const { sendHeartbeat } = await createConnectedPanel();
  const responses = await repeatRequest(61, () => sendHeartbeat());
  assert.deepEqual({ ...countBy(responses, ({ status }) => status) }, { 200: 60, 429: 1 });
  assert.ok(Number(responses.at(-1).headers.get('Retry-After')) > 0);
});

test('a rate-limited request costs no Firestore operation', async () => {
  const { sendAlarm, measureOperations } = await createConnectedPanel();
  await repeatRequest(60, () => sendAlarm(''));
  assert.deepEqual(await measureOperations(() => sendAlarm('Jam')), { reads: 0, writes: 0 });
});

test('a flood of alarms does not block heartbeats', async () => {
  const { sendAlarm, sendHeartbeat } = await createConnectedPanel();
  await repeatRequest(61, () => sendAlarm(''));
  assert.equal((await sendHeartbeat()).status, 200);
});

test('a flood with a wrong secret from the same address does not lock the panel out', async () => {
  const { gateway, panel, sendHeartbeat } = await createConnectedPanel();
  const flood = await repeatRequest(61, () => gateway.post('heartbeat', { ...panel, secret: 'x' }));
  assert.equal(flood.at(-1).status, 429);
  assert.equal((await sendHeartbeat()).status, 200);
});
