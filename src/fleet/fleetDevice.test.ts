import assert from 'node:assert/strict';
import { test } from 'node:test';

import { ALL_RIGHTS } from '@/shared/rights';

import { buildFleet } from './fleetDevice';

const NO_DOCUMENTS = { ownedDevices: [], sharedDevices: [], shares: [] };
const VIEW_ONLY = { canView: true, canOperate: false, canReceiveAlarms: false };

function buildSharedDevice(device, rights) {
  const shares = [{ deviceId: device.id, ...rights }];
  return buildFleet({ ...NO_DOCUMENTS, sharedDevices: [device], shares })[0];
}

test('the owner has every right', () => {
  const [device] = buildFleet({ ...NO_DOCUMENTS, ownedDevices: [{ id: 'a' }] });
  assert.deepEqual([device.role, device.rights], ['owner', ALL_RIGHTS]);
});

test('a guest has the rights of the share', () => {
  const device = buildSharedDevice({ id: 'a' }, VIEW_ONLY);
  assert.deepEqual([device.role, device.rights], ['guest', VIEW_ONLY]);
});

test('a changed share updates the rights on an unchanged device', () => {
  const document = { id: 'a' };
  buildSharedDevice(document, ALL_RIGHTS);
  assert.deepEqual(buildSharedDevice(document, VIEW_ONLY).rights, VIEW_ONLY);
});

test('an unchanged device keeps its object identity', () => {
  const documents = { ...NO_DOCUMENTS, ownedDevices: [{ id: 'a' }] };
  assert.equal(buildFleet(documents)[0], buildFleet(documents)[0]);
});
