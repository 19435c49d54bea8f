import assert from 'node:assert/strict';
import { test } from 'node:test';

import { buildDeviceIndex, updateDeviceIndex } from './deviceIndex';
import { queryDevices } from './queryDevices';

const DEVICES = [
  { name: 'Line 10', serial: 'PH7A0002', online: true, createdAt: 1, role: 'owner' },
  { name: 'Kühlhaus Süd', serial: 'PH9C0300', online: false, createdAt: 3, role: 'guest' },
  { name: 'line 2', serial: 'PH1B0450', online: true, createdAt: 2, role: 'owner' },
  { name: '灌装线 3', serial: 'PH5D0999', online: false, createdAt: 4, role: 'guest' },
];

function listNames(query, index = buildDeviceIndex(DEVICES)) {
  return queryDevices(index, query).map((device) => device.name);
}

function changeFirstDevice(index, fields) {
  return updateDeviceIndex(index, DEVICES.with(0, { ...DEVICES[0], ...fields }));
}

for (const [sortOrder, expectedNames] of Object.entries({
  name: ['Kühlhaus Süd', 'line 2', 'Line 10', '灌装线 3'],
  serial: ['line 2', '灌装线 3', 'Line 10', 'Kühlhaus Süd'],
  onlineFirst: ['line 2', 'Line 10', 'Kühlhaus Süd', '灌装线 3'],
  dateAdded: ['灌装线 3', 'Kühlhaus Süd', 'line 2', 'Line 10'],
})) {
  test(`the sort order ${sortOrder} lists ${expectedNames.join(', ')}`, () => {
    assert.deepEqual(listNames({ sortOrder }), expectedNames);
  });
}

for (const [searchText, expectedName] of [
  ['KUHL', 'Kühlhaus Süd'],
  [' süd  kühl ', 'Kühlhaus Süd'],
  ['line10', 'Line 10'],
  ['ｌｉｎｅ　１０', 'Line 10'],
  ['灌装', '灌装线 3'],
  ['ph-1b 0450', 'line 2'],
  ['0300', 'Kühlhaus Süd'],
]) {
  test(`the search "${searchText}" finds only ${expectedName}`, () => {
    assert.deepEqual(listNames({ searchText }), [expectedName]);
  });
}

test('the number in a searched name does not match the serial of another device', () => {
  assert.deepEqual(listNames({ searchText: 'Line 2' }), ['line 2']);
});

test('pattern characters in a search are plain text', () => {
  assert.deepEqual(listNames({ searchText: '.*' }), []);
});

test('a search applies within the filter', () => {
  const filter = (device) => device.role === 'guest';
  assert.deepEqual(listNames({ searchText: 'l', filter }), ['Kühlhaus Süd']);
});

test('a status change reuses the sorted order', () => {
  const index = buildDeviceIndex(DEVICES);
  assert.equal(changeFirstDevice(index, { online: false }).getNameOrder(), index.getNameOrder());
});

test('a status change moves the device in the online-first order', () => {
  const index = changeFirstDevice(buildDeviceIndex(DEVICES), { online: false });
  assert.equal(listNames({ sortOrder: 'onlineFirst' }, index).indexOf('Line 10'), 2);
});

test('a renamed device is sorted by its new name', () => {
  const index = changeFirstDevice(buildDeviceIndex(DEVICES), { name: 'Annealer' });
  assert.equal(listNames({}, index)[0], 'Annealer');
});
