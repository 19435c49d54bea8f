import { once } from 'es-toolkit';

import { foldText, getNaturalSortKey } from '@/lib/textKeys';
import { removeSeparators } from '@/shared/validation/text';

import type { FleetDevice } from './fleetDevice';

/** The search keys and sort orders of `devices`. An order is a list of indexes into `devices`. */
export interface DeviceIndex {
  devices: FleetDevice[];
  searchNames: string[];
  getNameOrder(): number[];
  getSerialOrder(): number[];
  getNewestFirstOrder(): number[];
}

function sortIndexes<Key extends string | number>(keys: Key[]): number[] {
  return [...keys.keys()].sort((left, right) => {
    if (keys[left] === keys[right]) return left - right;
    return keys[left]! < keys[right]! ? -1 : 1;
  });
}

export function buildDeviceIndex(devices: FleetDevice[]): DeviceIndex {
  return {
    devices,
    searchNames: devices.map(({ name }) => removeSeparators(foldText(name))),
    getNameOrder: once(() => sortIndexes(devices.map(({ name }) => getNaturalSortKey(name)))),
    getSerialOrder: once(() => sortIndexes(devices.map(({ serial }) => serial))),
    getNewestFirstOrder: once(() => sortIndexes(devices.map(({ createdAt }) => -createdAt))),
  };
}

function hasSameKeys(device: FleetDevice, other: FleetDevice | undefined): boolean {
  return (
    device.name === other?.name &&
    device.serial === other.serial &&
    device.createdAt === other.createdAt
  );
}

/** Reuses the keys and orders of `index` unless a device was added, removed, renamed or replaced. */
export function updateDeviceIndex(index: DeviceIndex, devices: FleetDevice[]): DeviceIndex {
  const previous = index.devices;
  const isReusable =
    devices.length === previous.length &&
    devices.every((device, i) => device === previous[i] || hasSameKeys(device, previous[i]));
  return isReusable ? { ...index, devices } : buildDeviceIndex(devices);
}
