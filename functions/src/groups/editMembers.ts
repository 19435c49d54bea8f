import { partition, uniq } from 'es-toolkit';

import type { Group } from '@/shared/documents/group';
import { AppError } from '@/shared/errors';

import type { Handler } from '../api/handler';
import type { DatabaseContext, MemberContext } from '../context';
import { mapChunks, readDocuments } from '../database/transactions';
import { hasAccess } from '../devices/access';
import { deleteMember, getMemberRef, writeMember } from './groupMembers';

export function assertGroupOwner(userId: string, group: Group | undefined): void {
  if (group?.userId !== userId) throw new AppError('group-not-found');
}

/**
 * Returns the ids of the devices that the caller cannot access. The group and the devices are read
 * in the transaction, so no member outlives a concurrent loss of access or deletion of the group.
 */
function addAccessibleDevices(context: MemberContext, groupId: string, deviceIds: string[]) {
  const { db, collections, userId } = context;
  const deviceRefs = deviceIds.map((deviceId) => collections.devices.doc(deviceId));

  return db.runTransaction(async (transaction) => {
    assertGroupOwner(userId, (await transaction.get(collections.groups.doc(groupId))).data());
    const devices = await readDocuments(transaction, deviceRefs);
    const [accessibleIds, skippedIds] = partition(deviceIds, (deviceId) => {
      const device = devices.get(deviceId);
      return device !== undefined && hasAccess(userId, device);
    });
    for (const deviceId of accessibleIds) {
      writeMember(context, transaction, { groupId, deviceId, userId });
    }
    return skippedIds;
  });
}

/** Removes the devices from the group. A device that is not a member is ignored. */
export async function removeDevices(
  context: DatabaseContext,
  groupId: string,
  deviceIds: string[],
): Promise<void> {
  const memberRefs = deviceIds.map((deviceId) => getMemberRef(context, groupId, deviceId));
  await mapChunks(memberRefs, (chunkRefs) =>
    context.db.runTransaction(async (transaction) => {
      const members = await readDocuments(transaction, chunkRefs);
      members.forEach((member) => deleteMember(context, transaction, member));
    }),
  );
}

export const addGroupMembers: Handler<'addGroupMembers'> = async (context, input) => {
  const skippedIds = await mapChunks(uniq(input.deviceIds), (deviceIds) =>
    addAccessibleDevices(context, input.groupId, deviceIds),
  );
  return { skippedDeviceIds: skippedIds.flat() };
};

export const removeGroupMembers: Handler<'removeGroupMembers'> = async (context, input) => {
  const group = (await context.collections.groups.doc(input.groupId).get()).data();
  assertGroupOwner(context.userId, group);
  await removeDevices(context, input.groupId, uniq(input.deviceIds));
};
