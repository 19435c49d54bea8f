import { randomUUID } from 'node:crypto';

import { ALL_RIGHTS, NO_RIGHTS } from '@/shared/rights';

import { createFakeClock } from './fakeClock';
import { createTestBackend } from './testBackend';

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

/** Creates a backend on a fake clock, in which `owner` has shared `device` with `guest`. */
export async function createSharedDevice(shareOptions = {}) {
  const clock = createFakeClock();
  const backend = createTestBackend({ clock });
  const [owner, guest] = await Promise.all([
    backend.addMember('Owner'),
    backend.addMember('Guest'),
  ]);
  const device = await backend.addDevice(owner);
  await shareDevice(owner, device, guest, shareOptions);
  return { backend, clock, owner, guest, device };
}
