import assert from 'node:assert/strict';
import { test } from 'node:test';

import { fetchHealth } from './fetchHealth';

const ADDRESS = { host: 'hmi.example.com', port: 443, useTls: true };
const FIREBASE = {
  projectId: 'demo-plant',
  apiKey: 'plant-key',
  appId: '1:2:web:b',
  region: 'europe-west1',
};
const HEALTH = { service: 'panelhand', apiVersion: 1, firebase: FIREBASE };

async function getStatus(t, response, finalUrl = 'https://hmi.example.com/health') {
  t.mock.method(globalThis, 'fetch', async () =>
    Object.defineProperty(response, 'url', { value: finalUrl }),
  );
  return (await fetchHealth(ADDRESS, 1000)).status;
}

test("a Panelhand server's answer is accepted", async (t) => {
  assert.equal(await getStatus(t, Response.json(HEALTH)), 'ok');
});

test('a web page is not a Panelhand server', async (t) => {
  assert.equal(await getStatus(t, new Response('<html></html>')), 'not-panelhand');
});

test('an answer with a URL as its region is refused', async (t) => {
  const health = { ...HEALTH, firebase: { ...FIREBASE, region: 'https://other.example.com' } };
  assert.equal(await getStatus(t, Response.json(health)), 'not-panelhand');
});

test('an answer after a redirect from HTTPS to HTTP is refused', async (t) => {
  const status = await getStatus(t, Response.json(HEALTH), 'http://hmi.example.com/health');
  assert.equal(status, 'not-panelhand');
});
