import assert from 'node:assert/strict';
import { test } from 'node:test';

import { resolveDeviceFilter } from './deviceFilter';

const DEVICES = [
  { id: 'a', role: 'owner' },
  { id: 'b', role: 'guest' },
  { id: 'c', role: 'owner' },
];
const GROUPS = [{ id: 'north', name: 'North', deviceIds: new Set(['b', 'c']) }];

for (const [filterId, expectedIds] of [
  ['owned', ['a', 'c']],
  ['shared', ['b']],
  ['north', ['b', 'c']],
]) {
  test(`the filter ${filterId} keeps the devices ${expectedIds}`, () => {
    const { predicate } = resolveDeviceFilter(filterId, GROUPS);
    const deviceIds = DEVICES.filter(predicate).map(({ id }) => id);
    assert.deepEqual(deviceIds, expectedIds);
  });
}

test('the filter of a deleted group becomes the filter for all devices', () => {
  assert.deepEqual(resolveDeviceFilter('south', GROUPS), { id: 'all' });
});
