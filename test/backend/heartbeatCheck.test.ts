import assert from 'node:assert/strict';
import { test } from 'node:test';

import { range } from 'es-toolkit';
import { WriteBatch } from 'firebase-admin/firestore';
import { logger } from 'firebase-functions/logger';

import { getTimestamp } from '../../functions/src/context';
import { checkHeartbeats } from '../../functions/src/heartbeatCheck/checkHeartbeats';
import { findUnitsDueBy } from '../../functions/src/heartbeatCheck/deadlines';
import { markOffline } from '../../functions/src/heartbeatCheck/markOffline';
import { UNIT_SHARD_COUNT } from '../../functions/src/units/unit';
import { writeFleet } from '../support/writeFleet';
import { createConnectedPanel } from './support/connectedPanel';
import { simulateSchedule } from './support/simulateSchedule';

const SITE_REPORT = {
  lat: 48,
  lng: 11,
  vnc: { hosts: ['192.0.2.10'], port: 5900, name: 'Panel', epoch: 1 },
};

/** Creates a panel that sent a heartbeat at second 0. */
async function createOnlinePanel() {
  const connected = await createConnectedPanel();
  const { context, clock } = connected;
  const startTime = clock.now();
  await connected.sendHeartbeat();

  return {
    ...connected,
    runChecks: (seconds, actions) => simulateSchedule(checkHeartbeats, context, seconds, actions),
    findOverdueUnits: () => findUnitsDueBy(context, clock.now(), 100),
    readOfflineSeconds: async () =>
      (await connected.readAlarms())
        .filter(({ type }) => type === 'offline')
        .map(({ raisedAt }) => (raisedAt.toMillis() - startTime) / 1000),
  };
}

test('a silent panel is online at 89 s and offline at 91 s', async () => {
  const { runChecks, readDevice } = await createOnlinePanel();
  const states = [];
  const recordState = async () => states.push((await readDevice()).online);
  await runChecks(91, { 89: recordState, 91: recordState });
  assert.deepEqual(states, [true, false]);
});

for (const offsetMs of [0, 24_900, 25_100, 30_000, 30_500, 59_900]) {
  test(`one alarm is raised at 90–92 s if the runs start at ${offsetMs} ms`, async () => {
    const { runChecks, readOfflineSeconds, clock } = await createOnlinePanel();
    clock.advance(offsetMs);
    await runChecks(240);
    const seconds = await readOfflineSeconds();
    assert.equal(seconds.length, 1);
    assert.ok(seconds[0] >= 90 && seconds[0] <= 92, `raised at ${seconds[0]} s`);
  });
}

test('a heartbeat at 89 s restarts the timeout', async () => {
  const { runChecks, readOfflineSeconds, sendHeartbeat } = await createOnlinePanel();
  await runChecks(200, { 89: sendHeartbeat });
  assert.deepEqual(await readOfflineSeconds(), [179]);
});

test('a run with no unit due ends at once', async () => {
  const { context, clock } = await createOnlinePanel();
  const startTime = clock.now();
  await checkHeartbeats(context);
  assert.equal(clock.now(), startTime);
});

/** Runs `action` just before the next commit is sent. */
function runBeforeNextCommit(t, action) {
  const commit = t.mock.method(WriteBatch.prototype, 'commit', async function () {
    commit.mock.restore();
    await action();
    return this.commit();
  });
}

test('a heartbeat between the read and the commit of the check wins', async (t) => {
  const { context, clock, backend, panel, ...online } = await createOnlinePanel();
  clock.advance(91_000);
  runBeforeNextCommit(t, online.sendHeartbeat);
  await markOffline(context, await online.findOverdueUnits());

  const unit = await backend.readDocument(`units/${panel.serial}`);
  assert.deepEqual([unit.online, unit.lastHeartbeatAt.toMillis()], [true, clock.now()]);
  assert.deepEqual(await online.readOfflineSeconds(), []);
});

test('one racing heartbeat does not delay the other units of its commit', async (t) => {
  const { context, clock, backend, owner, gateway, ...online } = await createOnlinePanel();
  for (let count = 0; count < 2; count++) {
    await gateway.post('heartbeat', await backend.addDevice(owner));
  }
  clock.advance(91_000);
  runBeforeNextCommit(t, online.sendHeartbeat);
  await markOffline(context, await online.findOverdueUnits());
  assert.deepEqual(await online.readOfflineSeconds(), [91, 91]);
});

test('the silence of a replaced unit does not take the device offline', async () => {
  const { context, clock, backend, owner, gateway, panel, ...online } = await createOnlinePanel();
  const newUnit = await backend.addUnit();
  clock.advance(91_000);
  await gateway.post('heartbeat', newUnit);
  await owner.call('replaceDevice', { deviceId: panel.id, ...newUnit });
  await checkHeartbeats(context);

  assert.equal((await backend.readDocument(`units/${panel.serial}`)).online, false);
  assert.equal((await online.readDevice()).online, true);
  assert.deepEqual(await online.readOfflineSeconds(), []);
});

test('the next owner does not learn the site that a panel reported after its deletion', async () => {
  const { context, clock, backend, owner, panel, sendHeartbeat } = await createOnlinePanel();
  await owner.call('deleteDevice', { deviceId: panel.id });
  await sendHeartbeat(SITE_REPORT);
  clock.advance(90_000);
  await checkHeartbeats(context);

  const nextOwner = await backend.addMember('Next Owner');
  const { deviceId } = await nextOwner.call('addDevice', panel);
  assert.equal((await backend.readDocument(`devices/${deviceId}`)).lat, null);
  await assert.rejects(nextOwner.call('getVncAccess', { deviceId, serial: panel.serial }), {
    code: 'vnc-not-reported',
  });
});

test('an owned panel keeps its VNC address when it goes offline', async () => {
  const { context, clock, owner, panel, sendHeartbeat } = await createOnlinePanel();
  await sendHeartbeat(SITE_REPORT);
  clock.advance(90_000);
  await checkHeartbeats(context);

  const access = await owner.call('getVncAccess', { deviceId: panel.id, serial: panel.serial });
  assert.deepEqual(access.addresses, [{ host: '192.0.2.10', port: 5900 }]);
});

test('A3: panels that stop together get one alarm each, in every shard', async () => {
  const { context, clock, owner, readAlarms } = await createConnectedPanel();
  const panels = await writeFleet(context, owner.id, UNIT_SHARD_COUNT);
  const lastHeartbeatAt = getTimestamp(context);
  const batch = context.db.batch();
  for (const [shard, { serial }] of panels.entries()) {
    batch.update(context.collections.units.doc(serial), { shard, online: true, lastHeartbeatAt });
  }
  await batch.commit();
  clock.advance(90_000);
  await checkHeartbeats(context);

  const offlineAlarms = (await readAlarms()).filter(({ type }) => type === 'offline');
  const getSerials = (items) => items.map(({ serial }) => serial).sort();
  assert.deepEqual(getSerials(offlineAlarms), getSerials(panels));
});

test('A3: every change of a panel that goes off and on ten times is stored', async () => {
  const { context, clock, findOverdueUnits, sendHeartbeat, readAlarms } = await createOnlinePanel();
  for (let count = 0; count < 10; count++) {
    clock.advance(91_000);
    await markOffline(context, await findOverdueUnits());
    clock.advance(1000);
    await sendHeartbeat();
  }
  const expectedTypes = ['online', ...range(10).flatMap(() => ['offline', 'online'])];
  assert.deepEqual(
    (await readAlarms()).map(({ type }) => type),
    expectedTypes,
  );
});

test('fault: a run of the heartbeat check that is delivered twice raises one alarm', async () => {
  const { context, clock, readOfflineSeconds } = await createOnlinePanel();
  clock.advance(91_000);
  await Promise.all([checkHeartbeats(context), checkHeartbeats(context)]);
  await checkHeartbeats(context);
  assert.equal((await readOfflineSeconds()).length, 1);
});

test('fault: a gateway that is down for two minutes raises no alarm for a healthy panel', async (t) => {
  t.mock.method(logger, 'error', () => {});
  const { runChecks, gateway, sendHeartbeat, readOfflineSeconds } = await createOnlinePanel();
  const heartbeats = range(150, 400, 30).map((second) => [second, sendHeartbeat]);
  await runChecks(360, {
    5: gateway.stop,
    125: gateway.restart,
    ...Object.fromEntries(heartbeats),
  });
  assert.deepEqual(await readOfflineSeconds(), []);
});

test('fault: a panel that stopped during a gateway outage goes offline 90 s after it', async (t) => {
  t.mock.method(logger, 'error', () => {});
  const { runChecks, gateway, readOfflineSeconds } = await createOnlinePanel();
  await runChecks(300, { 5: gateway.stop, 125: gateway.restart });
  const [seconds] = await readOfflineSeconds();
  assert.ok(Math.abs(seconds - (125 + 90)) <= 2, `raised at ${seconds} s`);
});

test('fault: after missed runs, the heartbeat check marks nobody offline for 90 s', async () => {
  const { runChecks, context, clock, readOfflineSeconds } = await createOnlinePanel();
  await checkHeartbeats(context);
  clock.advance(300_000);
  await runChecks(120);
  assert.deepEqual(await readOfflineSeconds(), [390]);
});
