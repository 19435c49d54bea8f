import type { Device } from '@/shared/documents/device';
import type { Share } from '@/shared/documents/share';
import type { WithId } from '@/shared/documents/withId';
import { ALL_RIGHTS, pickRights, type Rights } from '@/shared/rights';

export interface FleetDocuments {
  ownedDevices: WithId<Device>[];
  sharedDevices: WithId<Device>[];
  /** The shares in which the signed-in user is the guest. */
  shares: WithId<Share>[];
}

/** A device together with the signed-in user's access to it. */
export interface FleetDevice extends WithId<Device> {
  role: 'owner' | 'guest';
  rights: Rights;
  /** Null for the owner. */
  share: Share | null;
}

/** Preserves the identity of unchanged entries, so that one change renders one row. */
const fleetDeviceCache = new WeakMap<Device, FleetDevice>();

function getFleetDevice(device: WithId<Device>, share: Share | null): FleetDevice {
  const cachedDevice = fleetDeviceCache.get(device);
  if (cachedDevice?.share === share) return cachedDevice;

  const fleetDevice: FleetDevice = share
    ? { ...device, role: 'guest', rights: pickRights(share), share }
    : { ...device, role: 'owner', rights: ALL_RIGHTS, share };
  fleetDeviceCache.set(device, fleetDevice);
  return fleetDevice;
}

export function buildFleet({ ownedDevices, sharedDevices, shares }: FleetDocuments): FleetDevice[] {
  const sharesByDeviceId = new Map(shares.map((share) => [share.deviceId, share]));
  const fleet = ownedDevices.map((device) => getFleetDevice(device, null));
  for (const device of sharedDevices) {
    const share = sharesByDeviceId.get(device.id);
    if (share) fleet.push(getFleetDevice(device, share));
  }
  return fleet;
}
