import assert from 'node:assert/strict';
import { test } from 'node:test';

import { evaluateHealth } from './evaluateHealth';

const HTTP = { host: 'hmi.example.com', port: 80, useTls: false };
const HTTPS = { host: 'hmi.example.com', port: 443, useTls: true };
const BUILT_IN = {
  projectId: 'demo-maker',
  apiKey: 'maker-key',
  appId: '1:1:web:a',
  region: 'us-central1',
};
const OTHER = {
  projectId: 'demo-plant',
  apiKey: 'plant-key',
  appId: '1:2:web:b',
  region: 'europe-west1',
};

function evaluateResponse(address, firebase) {
  return evaluateHealth(address, { status: 'ok', firebase, serverTime: null }, BUILT_IN);
}

for (const field of ['projectId', 'apiKey']) {
  test(`an answer with the built-in ${field} selects the whole built-in config`, () => {
    assert.deepEqual(evaluateResponse(HTTP, { ...OTHER, [field]: BUILT_IN[field] }), {
      status: 'ok',
      server: { ...HTTP, firebase: BUILT_IN },
      isOtherProject: false,
    });
  });
}

test('another project is refused over plain HTTP', () => {
  assert.deepEqual(evaluateResponse(HTTP, OTHER), { status: 'tls-required' });
});

test('another project over HTTPS is marked for confirmation', () => {
  assert.deepEqual(evaluateResponse(HTTPS, OTHER), {
    status: 'ok',
    server: { ...HTTPS, firebase: OTHER },
    isOtherProject: true,
  });
});
