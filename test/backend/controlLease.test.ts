import assert from 'node:assert/strict';
import { test } from 'node:test';

import { range } from 'es-toolkit';

import { runMinuteJob } from '../../functions/src/jobs/runMinuteJob';
import { connectOperator, createOccupiedDevice } from './support/controlledDevice';
import { createSharedDevice, shareDevice, VIEW_ONLY } from './support/sharedDevice';

async function canAcquire(user, device) {
  return (await connectOperator(user, device).acquire()).isGranted;
}

test('the session names the occupant', async () => {
  const { guest, readSession } = await createOccupiedDevice();
  const { occupiedBy, occupantId, state } = await readSession();
  assert.deepEqual([occupiedBy, occupantId, state], ['Guest', guest.id, 'occupied']);
});

test('of 20 users who take one panel at once, exactly one gets it', async () => {
  const { backend, owner, device } = await createSharedDevice();
  const users = await Promise.all(range(20).map((index) => backend.addMember(`Guest ${index}`)));
  for (const user of users) await shareDevice(owner, device, user);

  const results = await Promise.all(users.map((user) => canAcquire(user, device)));
  const { occupiedBy } = await backend.readDocument(`vncSessions/${device.id}`);
  const winners = users.filter((_, index) => results[index]).map(({ username }) => username);
  assert.deepEqual(winners, [occupiedBy]);
});

test("the occupant's second connection is refused", async () => {
  const { guest, device } = await createOccupiedDevice();
  assert.equal(await canAcquire(guest, device), false);
});

test('a repeated acquire by the same connection is granted', async () => {
  const { holder } = await createOccupiedDevice();
  assert.equal((await holder.acquire()).isGranted, true);
});

test('a renewal keeps others out for another 30 s', async () => {
  const { clock, owner, device, holder } = await createOccupiedDevice();
  clock.advance(10_000);
  await holder.renew();
  clock.advance(29_999);
  assert.equal(await canAcquire(owner, device), false);
});

test('a release frees the panel at once', async () => {
  const { owner, device, holder, readSession } = await createOccupiedDevice();
  await holder.release();
  assert.equal((await readSession()).occupiedBy, null);
  assert.equal(await canAcquire(owner, device), true);
});

test('a repeated release logs who operated, and for how long, once', async () => {
  const { clock, holder, readActivity } = await createOccupiedDevice();
  clock.advance(10_000);
  await holder.renew();
  clock.advance(25_000);
  await holder.release();
  await holder.release();

  const entries = await readActivity('operated');
  assert.deepEqual(
    entries.map(({ actorName, durationMs }) => [actorName, durationMs]),
    [['Guest', 35_000]],
  );
});

test('T6: another user can operate 30 s after the operating phone died', async () => {
  const { clock, owner, device } = await createOccupiedDevice();
  clock.advance(30_000);
  assert.equal(await canAcquire(owner, device), true);
});

test('T6: the late renewal and release of a returning phone leave the new occupant in control', async () => {
  const { clock, owner, device, holder, readSession } = await createOccupiedDevice();
  clock.advance(30_000);
  const successor = connectOperator(owner, device);
  await successor.acquire();

  assert.deepEqual(await holder.renew(), { isGranted: false, reason: 'expired' });
  await holder.release();
  assert.equal((await readSession()).occupiedBy, 'Owner');
  assert.equal((await successor.renew()).isGranted, true);
});

test("the minute job closes a dead phone's session and logs its duration", async () => {
  const { backend, clock, readSession, readActivity } = await createOccupiedDevice();
  clock.advance(50_000);
  await runMinuteJob(backend.context);

  assert.equal((await readSession()).occupiedBy, null);
  const entries = await readActivity('operated');
  assert.deepEqual(
    entries.map(({ durationMs }) => durationMs),
    [30_000],
  );
});

test('the entry of an occupant whose account is gone is anonymous', async () => {
  const { backend, clock, guest, readActivity } = await createOccupiedDevice();
  await backend.context.collections.users.doc(guest.id).delete();
  clock.advance(30_000);
  await runMinuteJob(backend.context);

  const [{ actorId, actorName }] = await readActivity('operated');
  assert.deepEqual([actorId, actorName], [null, null]);
});

test('a renewal shows the current username', async () => {
  const { backend, guest, holder, readSession } = await createOccupiedDevice();
  await backend.context.collections.users.doc(guest.id).update({ username: 'Night Shift' });
  await holder.renew();
  assert.equal((await readSession()).occupiedBy, 'Night Shift');
});

test('revocation refuses the renewal, and only the release frees the lease', async () => {
  const { owner, guest, device, holder } = await createOccupiedDevice();
  await owner.call('updateShare', { deviceId: device.id, guestId: guest.id, rights: VIEW_ONLY });

  await assert.rejects(holder.renew(), { code: 'permission-denied' });
  assert.equal(await canAcquire(owner, device), false);
  await holder.release();
  assert.equal(await canAcquire(owner, device), true);
});

test('a view-only guest cannot acquire control', async () => {
  const { guest, device } = await createSharedDevice({ rights: VIEW_ONLY });
  await assert.rejects(canAcquire(guest, device), { code: 'permission-denied' });
});

test("after Replace, the old unit's lease is not renewed and does not affect the new unit", async () => {
  const { backend, owner, device, holder, readSession } = await createOccupiedDevice();
  const { serial, key } = await backend.addUnit();
  await owner.call('replaceDevice', { deviceId: device.id, serial, key });

  await assert.rejects(holder.renew(), { code: 'unit-replaced' });
  assert.equal(await canAcquire(owner, { ...device, serial }), true);
  await holder.release();
  assert.equal((await readSession()).occupiedBy, 'Owner');
});

test("after Delete, the unit's next owner waits for the lease and learns no name", async () => {
  const { backend, clock, owner, engineer, device } = await createOccupiedDevice();
  await owner.call('deleteDevice', { deviceId: device.id });
  const { deviceId } = await engineer.call('addDevice', device);
  const nextOwner = connectOperator(engineer, { ...device, id: deviceId });

  await nextOwner.takeOver();
  assert.equal((await nextOwner.acquire()).isGranted, false);
  const documents = await Promise.all(['activity', 'vncSessions'].map(backend.readCollection));
  const visibleDocuments = documents.flat().filter((document) => document.deviceId === deviceId);
  assert.doesNotMatch(JSON.stringify(visibleDocuments), /Guest/);

  clock.advance(30_000);
  assert.equal((await nextOwner.acquire()).isGranted, true);
});
