import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { mutateDevices } from '../../functions/src/devices/mutateDevices';
import { writeFleet } from '../support/writeFleet';
import { createSharedDevice, shareDevice, VIEW_ONLY } from './support/sharedDevice';

/** Each action, and the device fields that it sets. */
const ACTIONS = {
  share: ({ guest, stranger }) => ({
    action: { type: 'share', identifier: stranger.email, rights: VIEW_ONLY },
    fields: { guestIds: [guest.id, stranger.id] },
  }),
  transfer: ({ owner, guest }) => ({
    action: { type: 'transfer', guestId: guest.id },
    fields: { ownerId: guest.id, guestIds: [owner.id] },
  }),
  release: () => ({ action: { type: 'release' }, fields: { guestIds: [] } }),
  delete: () => ({ action: { type: 'delete' }, fields: { ownerId: null, guestIds: [], name: '' } }),
  push: () => ({ action: { type: 'push', pushEnabled: false }, fields: { pushEnabled: false } }),
};

async function runBulkAction(user, devices, action, requestId?) {
  const deviceIds = devices.map(({ id }) => id);
  const { results } = await user.call('runBulkAction', { deviceIds, action }, requestId);
  return results.map(({ error }) => error);
}

for (const [type, describeAction] of Object.entries(ACTIONS)) {
  test(`bulk ${type} changes the owned device and skips the shared one`, async () => {
    const { backend, owner, guest, device } = await createSharedDevice();
    const stranger = await backend.addMember('Stranger');
    const devices = [await backend.addDevice(guest), device];
    await shareDevice(guest, devices[0], owner);
    const readDevices = () =>
      Promise.all(devices.map(({ id }) => backend.readDocument(`devices/${id}`)));
    const [sharedDevice, ownedDevice] = await readDevices();
    const { action, fields } = describeAction({ owner, guest, stranger });

    assert.deepEqual(await runBulkAction(owner, devices, action), ['not-owner', null]);
    assert.deepEqual(await readDevices(), [sharedDevice, { ...ownedDevice, ...fields }]);
  });

  test(`fault: a bulk ${type} that ended before it stored its result is retried safely`, async () => {
    const { backend, owner, guest, device } = await createSharedDevice();
    const stranger = await backend.addMember('Stranger');
    const { action } = describeAction({ owner, guest, stranger });
    const { db } = backend.context;
    const requestId = randomUUID();
    await runBulkAction(owner, [device], action, requestId);
    await db.recursiveDelete(db.collection('requests'));
    const entries = await backend.readCollection('activity');

    assert.deepEqual(await runBulkAction(owner, [device], action, requestId), [null]);
    assert.deepEqual(await backend.readCollection('activity'), entries);
  });
}

test('bulk transfer skips a device that the target is not a guest of', async () => {
  const { backend, owner, guest, device } = await createSharedDevice();
  const devices = [await backend.addDevice(owner), device];
  const errors = await runBulkAction(owner, devices, { type: 'transfer', guestId: guest.id });
  assert.deepEqual(errors, ['not-guest', null]);
});

test('bulk share gives all devices one expiry, across transactions', async () => {
  const expiry = { type: 'after', durationMs: 60_000 };
  const { backend, clock, owner, guest } = await createSharedDevice({ expiry });
  const devices = await writeFleet(backend.context, owner.id, 120);
  const action = { type: 'share', identifier: guest.email, rights: VIEW_ONLY, expiry };
  await runBulkAction(owner, devices, action);
  const times = (await backend.readCollection('shares')).map((share) => share.expiresAt.toMillis());
  assert.deepEqual(times, Array(121).fill(clock.now() + expiry.durationMs));
});

test('bulk share with an unknown account fails as a whole', async () => {
  const { owner, device } = await createSharedDevice();
  const action = { type: 'share', identifier: 'unknown@example.com', rights: VIEW_ONLY };
  await assert.rejects(runBulkAction(owner, [device], action), { code: 'account-not-found' });
});

test('a repeated device id has one result', async () => {
  const { owner, device } = await createSharedDevice();
  assert.deepEqual(await runBulkAction(owner, [device, device], { type: 'delete' }), [null]);
});

test('a device whose commit fails stops no other in its transaction', async () => {
  const { backend, owner } = await createSharedDevice();
  const devices = await writeFleet(backend.context, owner.id, 3);
  await backend.context.collections.units.doc(devices[1].serial).delete();
  const deviceIds = devices.map(({ id }) => id);
  const results = await mutateDevices(backend.context, deviceIds, () => ({
    fields: { ownerId: null },
  }));
  assert.deepEqual(
    results.map(({ error }) => error === null),
    [true, false, true],
  );
});
