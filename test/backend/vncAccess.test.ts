import assert from 'node:assert/strict';
import { test } from 'node:test';

import { ALL_RIGHTS, NO_RIGHTS } from '@/shared/rights';

import { WATCH_LOG_INTERVAL_MS } from '../../functions/src/control/getVncAccess';
import { createSharedDevice, VIEW_ONLY } from './support/sharedDevice';

const REPORTED_VNC = {
  hosts: ['192.0.2.10', '198.51.100.10'],
  port: 5900,
  name: 'Panel',
  password: 'operate1',
  viewPassword: 'viewing1',
  epoch: 1,
};

async function createReportingDevice({ rights = ALL_RIGHTS, expiry = undefined, vnc = {} } = {}) {
  const sharedDevice = await createSharedDevice({ rights, expiry });
  const { backend, device } = sharedDevice;
  await backend.context.collections.units
    .doc(device.serial)
    .update({ vnc: vnc && { ...REPORTED_VNC, ...vnc } });
  const getAccess = (user, serial = device.serial) =>
    user.call('getVncAccess', { deviceId: device.id, serial });
  return { ...sharedDevice, getAccess };
}

test('the operate right gets the reported addresses, name and password', async () => {
  const { guest, getAccess } = await createReportingDevice();
  assert.deepEqual(await getAccess(guest), {
    addresses: REPORTED_VNC.hosts.map((host) => ({ host, port: 5900 })),
    name: 'Panel',
    password: 'operate1',
  });
});

test('the view right gets only the view password', async () => {
  const { guest, getAccess } = await createReportingDevice({ rights: VIEW_ONLY });
  const access = await getAccess(guest);
  assert.equal(access.password, 'viewing1');
  assert.doesNotMatch(JSON.stringify(access), /operate1/);
});

test('a view-only guest cannot watch a panel that has a password but no view password', async () => {
  const vnc = { viewPassword: null };
  const { guest, getAccess } = await createReportingDevice({ rights: VIEW_ONLY, vnc });
  await assert.rejects(getAccess(guest), { code: 'no-view-password' });
});

test('a view-only guest can watch a panel that has no password', async () => {
  const vnc = { password: null, viewPassword: null };
  const { guest, getAccess } = await createReportingDevice({ rights: VIEW_ONLY, vnc });
  assert.equal((await getAccess(guest)).password, null);
});

test('a guest who only receives alarms gets no access', async () => {
  const rights = { ...NO_RIGHTS, canReceiveAlarms: true };
  const { guest, getAccess } = await createReportingDevice({ rights });
  await assert.rejects(getAccess(guest), { code: 'permission-denied' });
});

test('an expired share gets no access even before it is removed', async () => {
  const expiry = { type: 'after', durationMs: 60_000 };
  const { clock, guest, getAccess } = await createReportingDevice({ expiry });
  clock.advance(60_000);
  await assert.rejects(getAccess(guest), { code: 'permission-denied' });
});

test('a serial other than the one bound to the device gets no access', async () => {
  const { backend, owner, getAccess } = await createReportingDevice();
  const { serial } = await backend.addUnit({ vnc: REPORTED_VNC });
  await assert.rejects(getAccess(owner, serial), { code: 'unit-replaced' });
});

test("the owner's vncAddress replaces the reported addresses", async () => {
  const { backend, owner, device, getAccess } = await createReportingDevice();
  const vncAddress = { host: 'site.example.com', port: 15900 };
  await backend.context.collections.devices.doc(device.id).update({ vncAddress });
  assert.deepEqual((await getAccess(owner)).addresses, [vncAddress]);
});

test('a panel that has reported no VNC server gives vnc-not-reported', async () => {
  const { owner, getAccess } = await createReportingDevice({ vnc: null });
  await assert.rejects(getAccess(owner), { code: 'vnc-not-reported' });
});

test('repeated access is logged as watched once per interval', async () => {
  const { backend, clock, guest, getAccess } = await createReportingDevice();
  await getAccess(guest);
  await getAccess(guest);
  clock.advance(WATCH_LOG_INTERVAL_MS);
  await getAccess(guest);

  const activity = await backend.readCollection('activity');
  assert.deepEqual(
    activity.filter(({ type }) => type === 'watched').map(({ actorName }) => actorName),
    ['Guest', 'Guest'],
  );
});
