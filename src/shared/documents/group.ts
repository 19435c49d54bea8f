/** `groups/{uuid}` */
export interface Group {
  userId: string;
  name: string;
}

/** `groupMembers/{groupId_deviceId}` */
export interface GroupMember {
  groupId: string;
  deviceId: string;
  userId: string;
}

export function getGroupMemberId(groupId: string, deviceId: string): string {
  return `${groupId}_${deviceId}`;
}
