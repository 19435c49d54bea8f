import assert from 'node:assert/strict';
import { test } from 'node:test';

import { DEV_FIREBASE_CONFIG } from '../../dev/config';
import { fetchFirebaseConfig } from './fetchFirebaseConfig';

const HEALTH = { service: 'panelhand', apiVersion: 1, firebase: DEV_FIREBASE_CONFIG };

const mockFetch = (t, body) => t.mock.method(globalThis, 'fetch', async () => Response.json(body));

test('a bare host name is asked for its Firebase project over HTTPS', async (t) => {
  const { mock } = mockFetch(t, HEALTH);
  assert.deepEqual(await fetchFirebaseConfig('hmi.example.com:8443'), DEV_FIREBASE_CONFIG);
  assert.equal(mock.calls[0].arguments[0].href, 'https://hmi.example.com:8443/health');
});

test('an HTTP server, or none, is refused without a request', async (t) => {
  const { mock } = mockFetch(t, HEALTH);
  await assert.rejects(fetchFirebaseConfig('http://hmi.example.com'), /HTTPS address/);
  await assert.rejects(fetchFirebaseConfig(), /HTTPS address/);
  assert.equal(mock.callCount(), 0);
});

test('another service is refused', async (t) => {
  mockFetch(t, { status: 'ok' });
  await assert.rejects(fetchFirebaseConfig('hmi.example.com'), /No Panelhand server/);
});
