import { groupBy } from 'es-toolkit';
import type { Query } from 'firebase-admin/firestore';

import type { GroupMember } from '@/shared/documents/group';

import type { Handler } from '../api/handler';
import type { DatabaseContext } from '../context';
import { assertGroupOwner, removeDevices } from './editMembers';

async function removeQueriedMembers(
  context: DatabaseContext,
  query: Query<GroupMember, GroupMember>,
): Promise<void> {
  const members = (await query.get()).docs.map((snapshot) => snapshot.data());
  const membersByGroupId = groupBy(members, ({ groupId }) => groupId);
  for (const [groupId, groupMembers] of Object.entries(membersByGroupId)) {
    const deviceIds = groupMembers.map(({ deviceId }) => deviceId);
    await removeDevices(context, groupId, deviceIds);
  }
}

/**
 * Deletes the group first, so that no member can be added afterwards. A group that is already
 * gone is accepted, so that a retry removes the members that an interrupted call left.
 */
export const deleteGroup: Handler<'deleteGroup'> = async (context, { groupId }) => {
  const { collections, userId } = context;
  const snapshot = await collections.groups.doc(groupId).get();
  if (snapshot.exists) {
    assertGroupOwner(userId, snapshot.data());
    await snapshot.ref.delete();
  }
  const ownMembers = collections.groupMembers.where('userId', '==', userId);
  await removeQueriedMembers(context, ownMembers.where('groupId', '==', groupId));
};

/** Deletes every group of `userId` with its members. Safe to repeat. */
export async function deleteAllGroups(context: DatabaseContext, userId: string): Promise<void> {
  const { collections } = context;
  const groups = await collections.groups.where('userId', '==', userId).get();
  await Promise.all(groups.docs.map(({ ref }) => ref.delete()));
  await removeQueriedMembers(context, collections.groupMembers.where('userId', '==', userId));
}
