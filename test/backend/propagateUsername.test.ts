import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { propagateUsername } from '../../functions/src/accounts/propagateUsername';
import { createSharedDevice } from './support/sharedDevice';

async function renameUser({ context }, user, username) {
  await context.collections.users.doc(user.id).update({ username });
  await propagateUsername(context, user.id);
}

async function readShareNames(backend) {
  const [{ ownerName, guestName }] = await backend.readCollection('shares');
  return { ownerName, guestName };
}

test("a share follows its guest's username", async () => {
  const { backend, guest } = await createSharedDevice();
  await renameUser(backend, guest, 'Shift Lead');
  assert.deepEqual(await readShareNames(backend), { ownerName: 'Owner', guestName: 'Shift Lead' });
});

test("a share follows its owner's username", async () => {
  const { backend, owner } = await createSharedDevice();
  await renameUser(backend, owner, 'Shift Lead');
  assert.deepEqual(await readShareNames(backend), { ownerName: 'Shift Lead', guestName: 'Guest' });
});

test("an occupancy follows its occupant's username", async () => {
  const { backend, guest, device } = await createSharedDevice();
  const lease = { deviceId: device.id, serial: device.serial, leaseId: randomUUID() };
  await guest.call('acquireControl', lease);
  await renameUser(backend, guest, 'Shift Lead');
  assert.equal((await backend.readDocument(`vncSessions/${device.id}`)).occupiedBy, 'Shift Lead');
});
