import { groupBy, sortBy } from 'es-toolkit';

import { getNaturalSortKey } from '@/lib/textKeys';
import type { Group, GroupMember } from '@/shared/documents/group';
import type { WithId } from '@/shared/documents/withId';

export interface GroupDocuments {
  groups: WithId<Group>[];
  members: GroupMember[];
}

export interface DeviceGroup {
  id: string;
  name: string;
  deviceIds: ReadonlySet<string>;
}

/** Returns the groups with their members, sorted by name. */
export function buildGroups({ groups, members }: GroupDocuments): DeviceGroup[] {
  const membersByGroupId = groupBy(members, (member) => member.groupId);
  return sortBy(groups, [(group) => getNaturalSortKey(group.name)]).map(({ id, name }) => ({
    id,
    name,
    deviceIds: new Set(membersByGroupId[id]?.map((member) => member.deviceId)),
  }));
}
