import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { pick, range } from 'es-toolkit';
import { Timestamp } from 'firebase-admin/firestore';

import { WRONG_LABEL_LIMIT } from '../../functions/src/devices/verifyLabel';
import { setRemainingAttempts } from './support/setRemainingAttempts';
import { createTestBackend } from './support/testBackend';

const WRONG_KEY = 'WRONGKEY1';

async function createFreeUnit(unitFields = {}) {
  const backend = createTestBackend();
  const owner = await backend.addMember('Owner');
  const { serial, key } = await backend.addUnit(unitFields);
  return { backend, owner, input: { serial, key, name: 'Line 1' } };
}

test('the account that adds a panel becomes its owner', async () => {
  const { backend, owner, input } = await createFreeUnit();
  const { deviceId } = await owner.call('addDevice', input);
  const device = await backend.readDocument(`devices/${deviceId}`);
  assert.deepEqual(pick(device, ['ownerId', 'serial', 'name', 'guestIds']), {
    ownerId: owner.id,
    serial: input.serial,
    name: 'Line 1',
    guestIds: [],
  });
});

test("a new device copies its unit's online state and location", async () => {
  const state = { online: true, onlineSince: Timestamp.fromMillis(5000), lat: 0, lng: 11.5 };
  const { backend, owner, input } = await createFreeUnit(state);
  const { deviceId } = await owner.call('addDevice', input);
  const device = await backend.readDocument(`devices/${deviceId}`);
  assert.deepEqual(pick(device, Object.keys(state)), state);
});

test('adding binds the unit and increments its epoch', async () => {
  const { backend, owner, input } = await createFreeUnit();
  const { deviceId } = await owner.call('addDevice', input);
  const unit = await backend.readDocument(`units/${input.serial}`);
  assert.deepEqual(pick(unit, ['deviceId', 'epoch']), { deviceId, epoch: 1 });
});

test('an unknown serial is refused', async () => {
  const { owner, input } = await createFreeUnit();
  await assert.rejects(owner.call('addDevice', { ...input, serial: 'UNKNOWN1' }), {
    code: 'unknown-serial',
  });
});

test('a wrong key is refused', async () => {
  const { owner, input } = await createFreeUnit();
  await assert.rejects(owner.call('addDevice', { ...input, key: WRONG_KEY }), {
    code: 'wrong-key',
  });
});

test('a second account is told that the panel is already owned', async () => {
  const { backend, owner, input } = await createFreeUnit();
  const stranger = await backend.addMember('Stranger');
  await owner.call('addDevice', input);
  await assert.rejects(stranger.call('addDevice', input), { code: 'already-owned' });
});

test('a wrong key does not reveal that the panel is owned', async () => {
  const { backend, owner, input } = await createFreeUnit();
  const stranger = await backend.addMember('Stranger');
  await owner.call('addDevice', input);
  await assert.rejects(stranger.call('addDevice', { ...input, key: WRONG_KEY }), {
    code: 'wrong-key',
  });
});

test('F1: five scans of one code at once make one claim, and all succeed', async () => {
  const { backend, owner, input } = await createFreeUnit();
  const results = await Promise.all(range(5).map(() => owner.call('addDevice', input)));
  const deviceIds = (await backend.readCollection('devices')).map(({ id }) => id);
  assert.equal(deviceIds.length, 1);
  assert.deepEqual([...new Set(results.map(({ deviceId }) => deviceId))], deviceIds);
});

test('F1: a retry after a lost reply returns the first result', async () => {
  const { owner, input } = await createFreeUnit();
  const requestId = randomUUID();
  const firstResult = await owner.call('addDevice', input, requestId);
  assert.deepEqual(await owner.call('addDevice', input, requestId), firstResult);
});

test("F1: the owner's later scan returns the existing device", async () => {
  const { owner, input } = await createFreeUnit();
  const { deviceId } = await owner.call('addDevice', input);
  assert.deepEqual(await owner.call('addDevice', input), { deviceId, alreadyAdded: true });
});

test('of several accounts that add one panel at once, exactly one succeeds', async () => {
  const { backend, input } = await createFreeUnit();
  const users = await Promise.all(range(4).map(() => backend.addMember('Engineer')));
  const results = await Promise.allSettled(users.map((user) => user.call('addDevice', input)));
  const outcomes = results.map(({ reason }) => reason?.code ?? 'added').sort();
  assert.deepEqual(outcomes, ['added', 'already-owned', 'already-owned', 'already-owned']);
});

test('after too many wrong keys even the right key is rate-limited', async () => {
  const { backend, owner, input } = await createFreeUnit();
  await setRemainingAttempts(backend, WRONG_LABEL_LIMIT, owner.id, 1);
  await assert.rejects(owner.call('addDevice', { ...input, key: WRONG_KEY }), {
    code: 'wrong-key',
  });
  await assert.rejects(owner.call('addDevice', input), { code: 'rate-limited' });
});

test('panels added with the right key do not count towards the rate limit', async () => {
  const { backend, owner, input } = await createFreeUnit();
  await setRemainingAttempts(backend, WRONG_LABEL_LIMIT, owner.id, 1);
  await backend.addDevice(owner);
  await assert.doesNotReject(owner.call('addDevice', input));
});
