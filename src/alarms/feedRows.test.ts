import assert from 'node:assert/strict';
import { test } from 'node:test';

import { buildFeedRows, toggleGroup } from './feedRows';

const NONE_EXPANDED = new Set();

function createAlarm(id, localTime) {
  return { id, deviceId: id, type: 'offline', raisedAt: new Date(localTime).getTime() };
}

const createOutage = (ids) => ids.map((id) => createAlarm(id, '2027-01-08T10:00:00'));
const listRowTypes = (alarms, expandedIds) =>
  buildFeedRows(alarms, expandedIds).map((row) => row.type);
const getFirstGroup = (alarms) => buildFeedRows(alarms, NONE_EXPANDED)[1].group;

test("each day in the phone's time zone starts with a heading", () => {
  const alarms = [
    createAlarm('a', '2027-01-08T09:00:00'),
    createAlarm('b', '2027-01-08T00:00:00'),
    createAlarm('c', '2027-01-07T23:59:59'),
  ];
  assert.deepEqual(listRowTypes(alarms, NONE_EXPANDED), ['day', 'alarm', 'alarm', 'day', 'alarm']);
});

test('a collapsed group is one row', () => {
  assert.deepEqual(listRowTypes(createOutage(['a', 'b', 'c']), NONE_EXPANDED), ['day', 'group']);
});

test('an expanded group is followed by its alarms', () => {
  const alarms = createOutage(['a', 'b', 'c']);
  const expandedIds = toggleGroup(getFirstGroup(alarms), NONE_EXPANDED);
  assert.deepEqual(listRowTypes(alarms, expandedIds), ['day', 'group', 'alarm', 'alarm', 'alarm']);
});

test('a group stays expanded when it grows at both ends', () => {
  const expandedIds = toggleGroup(getFirstGroup(createOutage(['b', 'c', 'd'])), NONE_EXPANDED);
  const [, groupRow] = buildFeedRows(createOutage(['a', 'b', 'c', 'd', 'e']), expandedIds);
  assert.equal(groupRow.isExpanded, true);
});

test('a group that grew while expanded collapses', () => {
  const expandedIds = toggleGroup(getFirstGroup(createOutage(['b', 'c', 'd'])), NONE_EXPANDED);
  const grownGroup = getFirstGroup(createOutage(['a', 'b', 'c', 'd']));
  assert.equal(toggleGroup(grownGroup, expandedIds).size, 0);
});
