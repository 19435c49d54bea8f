import { FieldValue, type Transaction } from 'firebase-admin/firestore';

import { getGroupMemberId, type GroupMember } from '@/shared/documents/group';

import type { DatabaseContext } from '../context';
import { getCollection } from '../database/collections';

/**
 * `groupMemberIndexes/{deviceId}`: all users' `groupMembers` of one device. A transaction that ends
 * a user's access finds the members here by id, without the range lock of a query.
 */
export interface GroupMemberIndex {
  members: GroupMember[];
}

export function getMemberIndexRef({ db }: DatabaseContext, deviceId: string) {
  return getCollection<GroupMemberIndex>(db, 'groupMemberIndexes').doc(deviceId);
}

export function getMemberRef({ collections }: DatabaseContext, groupId: string, deviceId: string) {
  return collections.groupMembers.doc(getGroupMemberId(groupId, deviceId));
}

export function writeMember(
  context: DatabaseContext,
  transaction: Transaction,
  member: GroupMember,
): void {
  const indexRef = getMemberIndexRef(context, member.deviceId);
  transaction.set(getMemberRef(context, member.groupId, member.deviceId), member);
  transaction.set(indexRef, { members: FieldValue.arrayUnion(member) }, { merge: true });
}

/** `member` must have been read in `transaction`, which proves that its index exists. */
export function deleteMember(
  context: DatabaseContext,
  transaction: Transaction,
  member: GroupMember,
): void {
  const indexRef = getMemberIndexRef(context, member.deviceId);
  transaction.delete(getMemberRef(context, member.groupId, member.deviceId));
  transaction.update(indexRef, { members: FieldValue.arrayRemove(member) });
}
