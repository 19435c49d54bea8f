import { buildFleet, type FleetDevice } from '@/fleet/fleetDevice';
import { watchDevices } from '@/services/devices/watchDevices';

import { createUserStore } from './createUserStore';

interface DeviceState {
  /** False until the saved copy or the server's first result arrives. */
  isLoaded: boolean;
  devices: FleetDevice[];
  devicesById: ReadonlyMap<string, FleetDevice>;
}

export const [useDeviceStore, subscribeToDevices] = createUserStore<DeviceState>(
  { isLoaded: false, devices: [], devicesById: new Map() },
  (userId, setState) =>
    watchDevices(userId, (documents) => {
      const devices = buildFleet(documents);
      const devicesById = new Map(devices.map((device) => [device.id, device]));
      setState({ isLoaded: true, devices, devicesById });
    }),
);

export function useDevice(deviceId: string): FleetDevice | undefined {
  return useDeviceStore((state) => state.devicesById.get(deviceId));
}
