import assert from 'node:assert/strict';
import { test } from 'node:test';

import { parseFirebaseConfig } from './settings';

test('each missing or invalid Firebase setting is named', () => {
  const environment = {
    FIREBASE_PROJECT_ID: ' demo-maker ',
    FIREBASE_API_KEY: 'test-api-key',
    FIREBASE_REGION: 'Europe',
  };
  assert.throws(() => parseFirebaseConfig(environment), /: FIREBASE_APP_ID, FIREBASE_REGION\./);
});
