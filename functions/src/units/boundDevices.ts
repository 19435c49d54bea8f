import { compact, groupBy } from 'es-toolkit';
import type { Timestamp } from 'firebase-admin/firestore';

import type { Device } from '@/shared/documents/device';
import { getShareId, type Share } from '@/shared/documents/share';

import type { DatabaseContext } from '../context';
import { getExisting, type Snapshot } from '../database/snapshots';
import type { UnitSnapshot } from './unit';

export interface BoundDevice {
  snapshot: Snapshot<Device<Timestamp>>;
  deviceId: string;
  device: Device<Timestamp>;
  shares: Share<Timestamp>[];
}

/**
 * Reads the devices that `units` are bound to, keyed by each device's current serial. A unit that
 * Replace or Delete has unbound since it was read therefore has no entry.
 */
export async function readBoundDevices(
  { db, collections }: DatabaseContext,
  units: UnitSnapshot[],
): Promise<Map<string, BoundDevice>> {
  const deviceIds = compact(units.map((unit) => unit.data().deviceId));
  const deviceRefs = deviceIds.map((deviceId) => collections.devices.doc(deviceId));
  const devices = (await getExisting(db, deviceRefs)).filter((device) => device.data().ownerId);

  const shareRefs = devices.flatMap((device) =>
    device.data().guestIds.map((guestId) => collections.shares.doc(getShareId(device.id, guestId))),
  );
  const shares = (await getExisting(db, shareRefs)).map((share) => share.data());
  const sharesByDeviceId = groupBy(shares, (share) => share.deviceId);

  return new Map(
    devices.map((snapshot) => [
      snapshot.data().serial,
      {
        snapshot,
        deviceId: snapshot.id,
        device: snapshot.data(),
        shares: sharesByDeviceId[snapshot.id] ?? [],
      },
    ]),
  );
}

export async function readBoundDevice(
  context: DatabaseContext,
  unit: UnitSnapshot,
): Promise<BoundDevice | undefined> {
  return (await readBoundDevices(context, [unit])).get(unit.id);
}
