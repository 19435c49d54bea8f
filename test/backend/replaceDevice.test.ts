import assert from 'node:assert/strict';
import { test } from 'node:test';

import { pick } from 'es-toolkit';
import { Timestamp } from 'firebase-admin/firestore';

import { addGroup, createSharedDevice } from './support/sharedDevice';

async function createFixture(unitFields = {}) {
  const fixture = await createSharedDevice();
  const { backend, owner, device } = fixture;
  return {
    ...fixture,
    newUnit: await backend.addUnit(unitFields),
    readDevice: () => backend.readDocument(`devices/${device.id}`),
    editDevice: (fields) => backend.context.collections.devices.doc(device.id).update(fields),
    replaceUnit: ({ serial, key }) =>
      owner.call('replaceDevice', { deviceId: device.id, serial, key }),
  };
}

test('only the serial of the device changes', async () => {
  const { newUnit, readDevice, editDevice, replaceUnit } = await createFixture();
  await editDevice({ notes: 'Cabinet 4', pushEnabled: false, lat: 48, lng: 11 });
  const previousDevice = await readDevice();
  await replaceUnit(newUnit);
  assert.deepEqual(await readDevice(), { ...previousDevice, serial: newUnit.serial });
});

test('shares and group members are unchanged', async () => {
  const { backend, guest, device, newUnit, replaceUnit } = await createFixture();
  await addGroup(backend, guest, [device]);
  const readDocuments = () => Promise.all(['shares', 'groupMembers'].map(backend.readCollection));
  const previousDocuments = await readDocuments();
  await replaceUnit(newUnit);
  assert.deepEqual(await readDocuments(), previousDocuments);
});

test('the binding moves to the new unit, and both epochs are incremented', async () => {
  const { backend, device, newUnit, replaceUnit } = await createFixture();
  await replaceUnit(newUnit);
  const readBinding = async ({ serial }) =>
    pick(await backend.readDocument(`units/${serial}`), ['deviceId', 'epoch']);
  assert.deepEqual(await readBinding(device), { deviceId: null, epoch: 2 });
  assert.deepEqual(await readBinding(newUnit), { deviceId: device.id, epoch: 1 });
});

test("the device copies the new unit's online state and location", async () => {
  const state = { online: true, onlineSince: Timestamp.fromMillis(5000), lat: 0, lng: 11.5 };
  const { newUnit, readDevice, replaceUnit } = await createFixture(state);
  await replaceUnit(newUnit);
  assert.deepEqual(pick(await readDevice(), Object.keys(state)), state);
});

test("a pinned location overrides the new unit's", async () => {
  const { newUnit, readDevice, editDevice, replaceUnit } = await createFixture({ lat: 1, lng: 2 });
  await editDevice({ pinned: true, lat: 48, lng: 11 });
  await replaceUnit(newUnit);
  assert.deepEqual(pick(await readDevice(), ['lat', 'lng']), { lat: 48, lng: 11 });
});

test('the log holds both serials', async () => {
  const { backend, device, newUnit, replaceUnit } = await createFixture();
  await replaceUnit(newUnit);
  const entries = await backend.readCollection('activity');
  const { previousSerial, serial } = entries.find(({ type }) => type === 'replaced');
  assert.deepEqual([previousSerial, serial], [device.serial, newUnit.serial]);
});

test("the unit of the owner's other device is refused", async () => {
  const { backend, owner, replaceUnit } = await createFixture();
  await assert.rejects(replaceUnit(await backend.addDevice(owner)), { code: 'already-owned' });
});

test("the device's current unit is refused", async () => {
  const { device, replaceUnit } = await createFixture();
  await assert.rejects(replaceUnit(device), { code: 'same-unit' });
});

test('a wrong key is refused', async () => {
  const { newUnit, replaceUnit } = await createFixture();
  await assert.rejects(replaceUnit({ ...newUnit, key: 'WRONGKEY1' }), { code: 'wrong-key' });
});

test('replacing an offline unit with an online one raises an online alarm', async () => {
  const { backend, newUnit, replaceUnit } = await createFixture({ online: true });
  await replaceUnit(newUnit);
  const alarms = await backend.readCollection('alarms');
  assert.deepEqual(
    alarms.map(({ type, serial }) => [type, serial]),
    [['online', newUnit.serial]],
  );
});
