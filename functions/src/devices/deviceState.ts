import { groupBy } from 'es-toolkit';
import type { Timestamp, Transaction } from 'firebase-admin/firestore';

import type { Device } from '@/shared/documents/device';
import type { GroupMember } from '@/shared/documents/group';
import { getShareId, type Share } from '@/shared/documents/share';

import type { DatabaseContext } from '../context';
import { readDocuments } from '../database/transactions';
import { getMemberIndexRef } from '../groups/groupMembers';

/** A device with the documents that must change together with it. */
export interface DeviceState {
  deviceId: string;
  device: Device<Timestamp>;
  shares: Share<Timestamp>[];
  groupMembers: GroupMember[];
}

/** Returns the state of each device, by device id. Unknown and deleted devices are left out. */
export async function readDeviceStates(
  context: DatabaseContext,
  transaction: Transaction,
  deviceIds: string[],
): Promise<Map<string, DeviceState>> {
  const { collections } = context;
  const deviceRefs = deviceIds.map((deviceId) => collections.devices.doc(deviceId));
  const documents = await readDocuments(transaction, deviceRefs);
  const devices = [...documents].filter(([, device]) => device.ownerId !== null);

  const shareRefs = devices.flatMap(([deviceId, { guestIds }]) =>
    guestIds.map((guestId) => collections.shares.doc(getShareId(deviceId, guestId))),
  );
  const indexRefs = devices.map(([deviceId]) => getMemberIndexRef(context, deviceId));
  const [shares, memberIndexes] = await Promise.all([
    readDocuments(transaction, shareRefs),
    readDocuments(transaction, indexRefs),
  ]);
  const sharesByDeviceId = groupBy([...shares.values()], (share) => share.deviceId);

  return new Map(
    devices.map(([deviceId, device]) => [
      deviceId,
      {
        deviceId,
        device,
        shares: sharesByDeviceId[deviceId] ?? [],
        groupMembers: memberIndexes.get(deviceId)?.members ?? [],
      },
    ]),
  );
}
