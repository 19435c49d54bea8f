import assert from 'node:assert/strict';
import { test } from 'node:test';

import { freeUnit } from '../../functions/src/devices/freeUnit';
import { createSharedDevice } from './support/sharedDevice';

test('the same label adds a new device', async () => {
  const { owner, guest, device } = await createSharedDevice();
  await owner.call('deleteDevice', { deviceId: device.id });
  const { deviceId } = await guest.call('addDevice', device);
  assert.notEqual(deviceId, device.id);
});

test("a freed unit keeps neither the previous owner's position nor their addresses", async () => {
  const { backend, owner, device } = await createSharedDevice();
  const reportedFields = { lat: 48, lng: 11, vnc: { hosts: ['192.0.2.10'] } };
  await backend.context.collections.units.doc(device.serial).update(reportedFields);
  await owner.call('deleteDevice', { deviceId: device.id });
  const { lat, lng, vnc } = await backend.readDocument(`units/${device.serial}`);
  assert.deepEqual([lat, lng, vnc], [null, null, null]);
});

test('a deleted device keeps neither its owner nor the text that they entered', async () => {
  const { backend, owner, device } = await createSharedDevice();
  await backend.context.collections.devices.doc(device.id).update({ notes: 'Cabinet 4' });
  await owner.call('deleteDevice', { deviceId: device.id });
  const { ownerId, name, notes } = await backend.readDocument(`devices/${device.id}`);
  assert.deepEqual({ ownerId, name, notes }, { ownerId: null, name: '', notes: '' });
});

test('a deleted device keeps no position', async () => {
  const { backend, owner, device } = await createSharedDevice();
  await backend.context.collections.devices.doc(device.id).update({ lat: 48, lng: 11 });
  await owner.call('deleteDevice', { deviceId: device.id });
  const { lat, lng } = await backend.readDocument(`devices/${device.id}`);
  assert.deepEqual([lat, lng], [null, null]);
});

test("a second deletion does not unbind the unit from the next owner's device", async () => {
  const { backend, owner, guest, device } = await createSharedDevice();
  await owner.call('deleteDevice', { deviceId: device.id });
  const { deviceId } = await guest.call('addDevice', device);
  await assert.rejects(owner.call('deleteDevice', { deviceId: device.id }), { code: 'not-owner' });
  assert.equal((await backend.readDocument(`units/${device.serial}`)).deviceId, deviceId);
});

test('freeUnit reports whether the unit was bound', async () => {
  const { backend, device } = await createSharedDevice();
  assert.equal(await freeUnit(backend.context, device.serial), true);
  assert.equal(await freeUnit(backend.context, device.serial), false);
});

test('freeUnit refuses an unknown serial', async () => {
  const { backend } = await createSharedDevice();
  await assert.rejects(freeUnit(backend.context, 'UNKNOWN1'), { code: 'unknown-serial' });
});
