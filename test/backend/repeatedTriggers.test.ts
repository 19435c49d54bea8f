import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { propagateUsername } from '../../functions/src/accounts/propagateUsername';
import { runDailyCleanup } from '../../functions/src/jobs/runDailyCleanup';
import { runMinuteJob } from '../../functions/src/jobs/runMinuteJob';
import { createSharedDevice } from './support/sharedDevice';

const deliverTwice = (runTrigger) => Promise.all([runTrigger(), runTrigger()]);

async function countActivity(backend, type) {
  return (await backend.readCollection('activity')).filter((entry) => entry.type === type).length;
}

test('fault: a minute job that is delivered twice logs the expiry of a share once', async () => {
  const expiry = { type: 'after', durationMs: 60_000 };
  const { backend, clock } = await createSharedDevice({ expiry });
  clock.advance(expiry.durationMs);
  await deliverTwice(() => runMinuteJob(backend.context));
  assert.equal(await countActivity(backend, 'shareExpired'), 1);
});

test('fault: a minute job that is delivered twice logs an expired lease once', async () => {
  const { backend, clock, guest, device } = await createSharedDevice();
  const lease = { deviceId: device.id, serial: device.serial, leaseId: randomUUID() };
  await guest.call('acquireControl', lease);
  clock.advance(60_000);
  await deliverTwice(() => runMinuteJob(backend.context));
  assert.equal(await countActivity(backend, 'operated'), 1);
});

test('fault: a profile trigger that is delivered twice changes only the name in a share', async () => {
  const { backend, guest } = await createSharedDevice();
  const [share] = await backend.readCollection('shares');
  await backend.context.collections.users.doc(guest.id).update({ username: 'Shift Lead' });
  await deliverTwice(() => propagateUsername(backend.context, guest.id));
  assert.deepEqual(await backend.readCollection('shares'), [{ ...share, guestName: 'Shift Lead' }]);
});

test('fault: a clean-up that is delivered twice removes only the deleted device', async () => {
  const { backend, owner, device } = await createSharedDevice();
  await owner.call('deleteDevice', { deviceId: (await backend.addDevice(owner)).id });
  await deliverTwice(() => runDailyCleanup(backend.context));
  assert.deepEqual(
    (await backend.readCollection('devices')).map(({ id }) => id),
    [device.id],
  );
});
