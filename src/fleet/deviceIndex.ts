import { once } from 'es-toolkit';

import { foldText, getNaturalSortKey } from '@/lib/textKeys';
import { removeSeparators } from '@/shared/validation/text';

import type { FleetDevice } from './fleetDevice';

/** The search keys and sort orders of `devices`. An order is a list of indexes into `devices`. */
export interface DeviceIndex {
  devices: FleetDevice[];
  indexesById: ReadonlyMap<string, number>;
  searchNames: string[];
  getNameOrder(): number[];
  getSerialOrder(): number[];
  getNewestFirstOrder(): number[];
}

export type DeviceLookup = Pick<ReadonlyMap<string, FleetDevice>, 'get' | 'has'>;

/** Folding the names costs more than sorting them, so a new index folds only the changed ones. */
const nameKeyCache = new WeakMap<FleetDevice, { searchName: string; sortName: string }>();

function getNameKeys(device: FleetDevice) {
  const cachedKeys = nameKeyCache.get(device);
  if (cachedKeys) return cachedKeys;
  const keys = {
    searchName: removeSeparators(foldText(device.name)),
    sortName: getNaturalSortKey(device.name),
  };
  nameKeyCache.set(device, keys);
  return keys;
}

function sortIndexes<Key extends string | number>(keys: Key[]): number[] {
  const indexes = keys.map((_key, index) => index);
  return indexes.sort((left, right) => {
    const leftKey = keys[left]!;
    const rightKey = keys[right]!;
    if (leftKey < rightKey) return -1;
    return leftKey === rightKey ? left - right : 1;
  });
}

export function buildDeviceIndex(devices: FleetDevice[]): DeviceIndex {
  const nameKeys = devices.map(getNameKeys);
  return {
    devices,
    indexesById: new Map(devices.map(({ id }, index) => [id, index])),
    searchNames: nameKeys.map(({ searchName }) => searchName),
    getNameOrder: once(() => sortIndexes(nameKeys.map(({ sortName }) => sortName))),
    getSerialOrder: once(() => sortIndexes(devices.map(({ serial }) => serial))),
    getNewestFirstOrder: once(() => sortIndexes(devices.map(({ createdAt }) => -createdAt))),
  };
}

function hasSameKeys(device: FleetDevice, other: FleetDevice | undefined): boolean {
  return device.id === other?.id && device.name === other.name && device.serial === other.serial;
}

/** Reuses the keys and orders of `index` unless a device was added, removed, renamed or replaced. */
export function updateDeviceIndex(index: DeviceIndex, devices: FleetDevice[]): DeviceIndex {
  const previous = index.devices;
  const isReusable =
    devices.length === previous.length &&
    devices.every((device, i) => device === previous[i] || hasSameKeys(device, previous[i]));
  return isReusable ? { ...index, devices } : buildDeviceIndex(devices);
}

export function createDeviceLookup({ devices, indexesById }: DeviceIndex): DeviceLookup {
  return { get: (id) => devices[indexesById.get(id) ?? -1], has: (id) => indexesById.has(id) };
}
