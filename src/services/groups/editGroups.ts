import { chunk } from 'es-toolkit';

import { MAX_DEVICES_PER_CALL } from '@/shared/api/ids';
import type { Group } from '@/shared/documents/group';

import { callApi } from '../firebase/callApi';
import { commitWrites } from '../firebase/commitWrites';
import { getWriteRef } from '../firebase/documents';

/** A repeat with the same `groupId` creates no second group. */
export function createGroup(groupId: string, group: Group): Promise<void> {
  return commitWrites((transaction) => transaction.set(getWriteRef('groups', groupId), group));
}

export function renameGroup(groupId: string, name: string): Promise<void> {
  return commitWrites((transaction) =>
    transaction.update(getWriteRef('groups', groupId), { name }),
  );
}

/** Returns the number of devices that were skipped because the user has lost access to them. */
export async function addGroupMembers(groupId: string, allDeviceIds: string[]): Promise<number> {
  let skippedCount = 0;
  for (const deviceIds of chunk(allDeviceIds, MAX_DEVICES_PER_CALL)) {
    const { skippedDeviceIds } = await callApi('addGroupMembers', { groupId, deviceIds });
    skippedCount += skippedDeviceIds.length;
  }
  return skippedCount;
}

export async function removeGroupMembers(groupId: string, allDeviceIds: string[]): Promise<void> {
  for (const deviceIds of chunk(allDeviceIds, MAX_DEVICES_PER_CALL)) {
    await callApi('removeGroupMembers', { groupId, deviceIds });
  }
}
