import assert from 'node:assert/strict';
import { test } from 'node:test';

import { orderBy, range } from 'es-toolkit';
import fc from 'fast-check';

import { ALARM_TYPES } from '@/shared/documents/alarm';

import { countDevices, foldAlarms } from './foldAlarms';

function createAlarm(deviceId, type, seconds) {
  return { deviceId, type, raisedAt: seconds * 1000 };
}

function createOutage(deviceCount, startSeconds = 0) {
  return range(deviceCount).map((index) =>
    createAlarm(`panel-${index}`, 'offline', startSeconds + index * 1.5),
  );
}

function createFlaps(deviceId, cycleCount) {
  return range(cycleCount).flatMap((cycle) => [
    createAlarm(deviceId, 'offline', cycle * 120),
    createAlarm(deviceId, 'online', cycle * 120 + 20),
  ]);
}

const sortNewestFirst = (alarms) => orderBy(alarms, ['raisedAt'], ['desc']);

function summarizeGroups(alarms) {
  return foldAlarms(sortNewestFirst(alarms)).map((group) => `${group.kind} ${group.alarms.length}`);
}

test('A3: twenty panels that stop together fold into one group', () => {
  assert.deepEqual(summarizeGroups(createOutage(20)), ['offline 20']);
});

test('A3: a panel that goes off and on ten times folds into one group', () => {
  assert.deepEqual(summarizeGroups(createFlaps('mixer', 10)), ['flapping 20']);
});

test('A3: a panel that flaps during an outage stays out of the outage group', () => {
  const alarms = [...createFlaps('mixer', 10), ...createOutage(20, 230)];
  assert.deepEqual(summarizeGroups(alarms), ['flapping 20', 'offline 20']);
});

test('panels that flap together fold into one group', () => {
  const alarms = range(5).flatMap((index) => createFlaps(`panel-${index}`, 3));
  assert.deepEqual(foldAlarms(sortNewestFirst(alarms)).map(countDevices), [5]);
});

test('a single restart is not folded', () => {
  assert.deepEqual(summarizeGroups(createFlaps('mixer', 1)), ['online 1', 'offline 1']);
});

test('two panels that stop together are not folded', () => {
  assert.deepEqual(summarizeGroups(createOutage(2)), ['offline 1', 'offline 1']);
});

test('an outage and its recovery are separate groups', () => {
  const recovery = createOutage(3, 10).map((alarm) => ({ ...alarm, type: 'online' }));
  assert.deepEqual(summarizeGroups([...createOutage(3), ...recovery]), ['online 3', 'offline 3']);
});

test('outages an hour apart are separate groups', () => {
  const alarms = [...createOutage(3), ...createOutage(4, 3600)];
  assert.deepEqual(summarizeGroups(alarms), ['offline 4', 'offline 3']);
});

test('custom alarms are never folded', () => {
  const alarms = range(4).map((seconds) => createAlarm('mixer', 'custom', seconds));
  assert.deepEqual(summarizeGroups(alarms), Array(4).fill('custom 1'));
});

test('a custom alarm during an outage does not split its group', () => {
  const alarms = [...createOutage(20), createAlarm('mixer', 'custom', 10)];
  assert.deepEqual(summarizeGroups(alarms), ['offline 20', 'custom 1']);
});

const feedArbitrary = fc
  .array(fc.tuple(fc.nat(5).map(String), fc.constantFrom(...ALARM_TYPES), fc.nat(600)), {
    size: 'medium',
  })
  .map((tuples) => sortNewestFirst(tuples.map((tuple) => createAlarm(...tuple))));

test('every alarm of any feed is in exactly one group', () => {
  fc.assert(
    fc.property(feedArbitrary, (alarms) => {
      const foldedAlarms = foldAlarms(alarms).flatMap((group) => group.alarms);
      assert.equal(foldedAlarms.length, alarms.length);
      assert.equal(new Set(foldedAlarms).size, alarms.length);
    }),
  );
});

test('the groups of any feed, and the alarms in each, are newest first', () => {
  fc.assert(
    fc.property(feedArbitrary, (alarms) => {
      const groups = foldAlarms(alarms);
      const lists = [groups.map((group) => group.newest), ...groups.map((group) => group.alarms)];
      for (const list of lists) assert.deepEqual(list, sortNewestFirst(list));
    }),
  );
});
