import {
  buildDeviceIndex,
  createDeviceLookup,
  updateDeviceIndex,
  type DeviceIndex,
  type DeviceLookup,
} from '@/fleet/deviceIndex';
import { buildFleet, type FleetDevice } from '@/fleet/fleetDevice';
import { queryDevices, type DeviceQuery } from '@/fleet/queryDevices';
import { watchDevices } from '@/services/devices/watchDevices';

import { createUserStore } from './createUserStore';

const EMPTY_INDEX = buildDeviceIndex([]);

interface DeviceState {
  /** False until the saved copy or the server's first result arrives. */
  isLoaded: boolean;
  devices: FleetDevice[];
  devicesById: DeviceLookup;
  index: DeviceIndex;
}

export const [useDeviceStore, subscribeToDevices] = createUserStore<DeviceState>(
  { isLoaded: false, devices: [], devicesById: new Map(), index: EMPTY_INDEX },
  (userId) => watchDevices(userId, (documents) => setDevices(buildFleet(documents))),
);

/** The id of a deleted device is never used again. */
const deletedIds = new Set<string>();

function setDevices(fleet: FleetDevice[]): void {
  const devices = fleet.filter(({ id }) => !deletedIds.has(id));
  const index = updateDeviceIndex(useDeviceStore.getState().index, devices);
  useDeviceStore.setState({
    isLoaded: true,
    devices,
    devicesById: createDeviceLookup(index),
    index,
  });
}

/** Shows deletions that the server has confirmed, without waiting for the listener. */
export function removeDeletedDevices(deviceIds: string[]): void {
  for (const deviceId of deviceIds) deletedIds.add(deviceId);
  const { isLoaded, devices } = useDeviceStore.getState();
  if (isLoaded) setDevices(devices);
}

export function useDevice(deviceId: string): FleetDevice | undefined {
  return useDeviceStore((state) => state.devicesById.get(deviceId));
}

/** Returns the user's devices that match `query`, sorted by name unless it says otherwise. */
export function useDeviceQuery(query: DeviceQuery): FleetDevice[] {
  const index = useDeviceStore((state) => state.index);
  return queryDevices(index, query);
}

/**
 * Settles like `request`, but resolves as soon as the listener delivers a device (or its absence)
 * that satisfies `isApplied`. The listener is usually first, and also confirms a lost response.
 */
export function waitForDeviceChange(
  request: Promise<void>,
  deviceId: string,
  isApplied: (device: FleetDevice | undefined) => boolean,
): Promise<void> {
  const showsChange = ({ isLoaded, devicesById }: DeviceState) =>
    isLoaded && isApplied(devicesById.get(deviceId));
  return new Promise((resolve, reject) => {
    const unsubscribe = useDeviceStore.subscribe((state, previousState) => {
      if (showsChange(state) && !showsChange(previousState)) resolve();
    });
    void request.then(resolve, reject).finally(unsubscribe);
  });
}
