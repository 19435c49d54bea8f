import assert from 'node:assert/strict';
import { test } from 'node:test';

import { pick } from 'es-toolkit';

import { createConnectedPanel } from './support/connectedPanel';
import { shareDevice } from './support/sharedDevice';

const VNC = { hosts: ['192.0.2.10'], port: 5900, name: 'Panel', password: 'operate1', epoch: 1 };
const METERS_PER_DEGREE = 111_320;
const PINNED = { pinned: true, lat: 10, lng: 20 };

const getPositionNorth = (meters) => ({ lat: meters / METERS_PER_DEGREE, lng: 30 });
const pickPosition = (device) => pick(device, ['lat', 'lng']);

test('the first heartbeat brings the device online', async () => {
  const { sendHeartbeat, readDevice, clock } = await createConnectedPanel();
  await sendHeartbeat();
  const { online, onlineSince } = await readDevice();
  assert.deepEqual([online, onlineSince.toMillis()], [true, clock.now()]);
});

test('concurrent first heartbeats raise one online alarm', async () => {
  const { sendHeartbeat, readAlarms } = await createConnectedPanel();
  const responses = await Promise.all([sendHeartbeat(), sendHeartbeat(), sendHeartbeat()]);
  assert.deepEqual(
    responses.map(({ status }) => status),
    [200, 200, 200],
  );
  assert.deepEqual(
    (await readAlarms()).map(({ type }) => type),
    ['online'],
  );
});

test('a heartbeat that changes nothing costs one read and one write', async () => {
  const { sendHeartbeat, measureOperations, clock } = await createConnectedPanel();
  await sendHeartbeat({ ...getPositionNorth(0), vnc: VNC });
  clock.advance(30_000);
  const counts = await measureOperations(() => sendHeartbeat({ ...getPositionNorth(5), vnc: VNC }));
  assert.deepEqual(counts, { reads: 1, writes: 1 });
});

test('the reported VNC access is stored on the unit', async () => {
  const { sendHeartbeat, backend, panel } = await createConnectedPanel();
  await sendHeartbeat({ vnc: { ...VNC, viewPassword: '' } });
  const { vnc } = await backend.readDocument(`units/${panel.serial}`);
  assert.deepEqual(vnc, { ...VNC, viewPassword: null });
});

test('a move of 49 m leaves the device where it is', async () => {
  const { sendHeartbeat, readDevice } = await createConnectedPanel();
  await sendHeartbeat(getPositionNorth(0));
  await sendHeartbeat(getPositionNorth(49));
  assert.deepEqual(pickPosition(await readDevice()), getPositionNorth(0));
});

test('small moves that add up to 51 m move the device', async () => {
  const { sendHeartbeat, readDevice } = await createConnectedPanel();
  for (const meters of [0, 20, 40, 51]) await sendHeartbeat(getPositionNorth(meters));
  assert.deepEqual(pickPosition(await readDevice()), getPositionNorth(51));
});

test('a heartbeat without a position keeps the last one', async () => {
  const { sendHeartbeat, readDevice } = await createConnectedPanel();
  await sendHeartbeat({ ...getPositionNorth(100), vnc: { ...VNC, epoch: 0 } });
  await sendHeartbeat({ vnc: VNC });
  assert.deepEqual(pickPosition(await readDevice()), getPositionNorth(100));
});

test('a pinned device does not follow its panel', async () => {
  const { sendHeartbeat, readDevice, context, panel } = await createConnectedPanel();
  await context.collections.devices.doc(panel.id).update(PINNED);
  await sendHeartbeat(getPositionNorth(100));
  assert.deepEqual(pickPosition(await readDevice()), pickPosition(PINNED));
});

test("unpinning restores the panel's position", async () => {
  const { sendHeartbeat, readDevice, context, panel, owner } = await createConnectedPanel();
  await context.collections.devices.doc(panel.id).update(PINNED);
  await sendHeartbeat(getPositionNorth(100));
  await owner.call('unpinDevice', { deviceId: panel.id });
  const device = await readDevice();
  assert.deepEqual([device.pinned, pickPosition(device)], [false, getPositionNorth(100)]);
});

test('a guest cannot unpin a device', async () => {
  const { backend, panel, owner } = await createConnectedPanel();
  const guest = await backend.addMember('Guest');
  await shareDevice(owner, panel, guest);
  await assert.rejects(guest.call('unpinDevice', { deviceId: panel.id }), { code: 'not-owner' });
});

test('a revocation stays pending while the panel reports the previous epoch', async () => {
  const { sendHeartbeat, readDevice } = await createConnectedPanel();
  await sendHeartbeat({ vnc: { ...VNC, epoch: 0 } });
  assert.equal((await readDevice()).revocationPending, true);
});

test('a revocation ends when the panel reports the new epoch', async () => {
  const { sendHeartbeat, readDevice } = await createConnectedPanel();
  const { body } = await sendHeartbeat({ vnc: { ...VNC, epoch: 0 } });
  await sendHeartbeat({ vnc: { ...VNC, epoch: body.epoch } });
  assert.equal((await readDevice()).revocationPending, false);
});

test('a revocation ends at the next heartbeat of a panel without VNC', async () => {
  const { sendHeartbeat, readDevice, backend, owner, panel } = await createConnectedPanel();
  await sendHeartbeat();
  await shareDevice(owner, panel, await backend.addMember('Guest'));
  await owner.call('releaseDevice', { deviceId: panel.id });
  await sendHeartbeat();
  assert.equal((await readDevice()).revocationPending, false);
});

test('after Replace, the previous unit does not change the device or raise alarms', async () => {
  const { backend, owner, panel, ...connected } = await createConnectedPanel();
  const { serial, key } = await backend.addUnit();
  await owner.call('replaceDevice', { deviceId: panel.id, serial, key });
  const expectedDevice = await connected.readDevice();

  assert.equal((await connected.sendHeartbeat(getPositionNorth(100))).status, 200);
  assert.equal((await connected.sendAlarm('From the workshop')).status, 200);

  assert.deepEqual(await connected.readDevice(), expectedDevice);
  assert.deepEqual(await connected.readAlarms(), []);
});

test('after Replace, the new unit brings the device online', async () => {
  const { backend, owner, panel, gateway, readDevice } = await createConnectedPanel();
  const newUnit = await backend.addUnit();
  await owner.call('replaceDevice', { deviceId: panel.id, ...newUnit });
  await gateway.post('heartbeat', newUnit);
  assert.equal((await readDevice()).online, true);
});
