import assert from 'node:assert/strict';
import { test } from 'node:test';

import { seedDatabase } from '../../dev/seed/seedDatabase';
import { createTestBackend } from './support/testBackend';

test('the dev seed adds ten devices, of which one is offline', async () => {
  const backend = createTestBackend();

  await seedDatabase(backend.context);

  const devices = await backend.readCollection('devices');
  const offlineNames = devices.filter(({ online }) => !online).map(({ name }) => name);
  assert.equal(devices.length, 10);
  assert.deepEqual(offlineNames, ['Booster station']);
});
