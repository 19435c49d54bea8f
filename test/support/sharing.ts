import { randomUUID } from 'node:crypto';

import { ALL_RIGHTS, NO_RIGHTS } from '@/shared/rights';

export const VIEW_ONLY = { ...NO_RIGHTS, canView: true };

export function shareDevice(owner, device, guest, { rights = ALL_RIGHTS, expiry } = {}) {
  const identifier = guest.email;
  return owner.call('shareDevice', { deviceId: device.id, identifier, rights, expiry });
}

/** Creates a group of `user` that holds `devices`, and returns its id. */
export async function addGroup(backend, user, devices = []) {
  const groupId = randomUUID();
  await backend.context.collections.groups.doc(groupId).create({ userId: user.id, name: 'Site' });
  if (devices.length > 0) {
    await user.call('addGroupMembers', { groupId, deviceIds: devices.map(({ id }) => id) });
  }
  return groupId;
}
