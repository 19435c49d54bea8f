import type { DeviceGroup } from './deviceGroup';
import type { DeviceQuery } from './queryDevices';

export const ROLE_FILTER_IDS = ['all', 'owned', 'shared'] as const;

interface DeviceFilter {
  /** One of `ROLE_FILTER_IDS`, or the id of a group. */
  id: string;
  predicate?: DeviceQuery['filter'];
}

/** Falls back to all devices if `id` is that of a deleted group. */
export function resolveDeviceFilter(id: string, groups: DeviceGroup[]): DeviceFilter {
  if (id === 'owned') return { id, predicate: (device) => device.role === 'owner' };
  if (id === 'shared') return { id, predicate: (device) => device.role === 'guest' };
  const deviceIds = groups.find((group) => group.id === id)?.deviceIds;
  return deviceIds ? { id, predicate: (device) => deviceIds.has(device.id) } : { id: 'all' };
}
