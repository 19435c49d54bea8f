import { compact, groupBy } from 'es-toolkit';
import type { Timestamp, WriteBatch } from 'firebase-admin/firestore';

import type { Device } from '@/shared/documents/device';
import { getShareId, type Share } from '@/shared/documents/share';

import type { DatabaseContext } from '../context';
import { getExisting } from '../database/snapshots';
import type { UnitSnapshot } from './unit';

interface BoundDevice {
  deviceId: string;
  device: Device<Timestamp>;
  shares: Share<Timestamp>[];
  updateTime: Timestamp;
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
  const ownedDevices = (await getExisting(db, deviceRefs))
    .map((snapshot) => ({
      deviceId: snapshot.id,
      device: snapshot.data(),
      updateTime: snapshot.updateTime,
    }))
    .filter(({ device }) => device.ownerId !== null);

  const shareRefs = ownedDevices.flatMap(({ deviceId, device }) =>
    device.guestIds.map((guestId) => collections.shares.doc(getShareId(deviceId, guestId))),
  );
  const shares = (await getExisting(db, shareRefs)).map((share) => share.data());
  const sharesByDeviceId = groupBy(shares, (share) => share.deviceId);

  return new Map(
    ownedDevices.map((owned) => [
      owned.device.serial,
      { ...owned, shares: sharesByDeviceId[owned.deviceId] ?? [] },
    ]),
  );
}

export async function readBoundDevice(
  context: DatabaseContext,
  unit: UnitSnapshot,
): Promise<BoundDevice | undefined> {
  return (await readBoundDevices(context, [unit])).get(unit.id);
}

/** The commit of `batch` fails with a write conflict if the device has changed since it was read. */
export function updateBoundDevice(
  { collections }: DatabaseContext,
  batch: WriteBatch,
  { deviceId, updateTime }: BoundDevice,
  fields: Partial<Device<Timestamp>>,
): void {
  batch.update(collections.devices.doc(deviceId), fields, { lastUpdateTime: updateTime });
}
