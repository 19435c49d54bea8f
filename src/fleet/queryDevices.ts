import { partition } from 'es-toolkit';

import { foldText } from '@/lib/textKeys';
import { removeSeparators } from '@/shared/validation/text';

import type { DeviceIndex } from './deviceIndex';
import type { FleetDevice } from './fleetDevice';

export const SORT_ORDERS = ['name', 'serial', 'onlineFirst', 'dateAdded'] as const;
export type SortOrder = (typeof SORT_ORDERS)[number];

export interface DeviceQuery {
  /** Matches a name that contains every word, or a serial that contains the whole text. */
  searchText?: string;
  sortOrder?: SortOrder;
  filter?: (device: FleetDevice) => boolean;
}

function getOrder(index: DeviceIndex, sortOrder: SortOrder): number[] {
  if (sortOrder === 'serial') return index.getSerialOrder();
  return sortOrder === 'dateAdded' ? index.getNewestFirstOrder() : index.getNameOrder();
}

function includesAll(text: string, words: string[]): boolean {
  for (const word of words) {
    if (!text.includes(word)) return false;
  }
  return true;
}

/** Returns the matching devices in order. A search ignores case, accents, spaces and dashes. */
export function queryDevices(
  index: DeviceIndex,
  { searchText = '', sortOrder = 'name', filter }: DeviceQuery,
): FleetDevice[] {
  const { devices, searchNames } = index;
  const words = foldText(searchText).split(/\s+/).map(removeSeparators).filter(Boolean);
  const serialPart = words.join('').toUpperCase();

  const matches: FleetDevice[] = [];
  for (const deviceIndex of getOrder(index, sortOrder)) {
    const device = devices[deviceIndex]!;
    if (filter && !filter(device)) continue;
    if (includesAll(searchNames[deviceIndex]!, words) || device.serial.includes(serialPart)) {
      matches.push(device);
    }
  }
  if (sortOrder !== 'onlineFirst') return matches;
  const [online, offline] = partition(matches, (device) => device.online);
  return online.concat(offline);
}
