import { randomUUID } from 'node:crypto';

import { range } from 'es-toolkit';
import fc from 'fast-check';

import { ALL_RIGHTS } from '@/shared/rights';

const SHARE_DURATION_MS = 16_000;

/** The relative frequency of each command. */
const WEIGHTS = {
  addDevice: 5,
  shareDevice: 10,
  transferDevice: 3,
  replaceDevice: 2,
  removeGuest: 1,
  releaseDevice: 1,
  leaveDevice: 1,
  deleteDevice: 1,
  addGroupMembers: 6,
  removeGroupMembers: 1,
  expireShares: 3,
  acquireControl: 8,
  renewControl: 2,
  releaseControl: 3,
  requestControl: 2,
  declineControlRequest: 1,
  takeOverControl: 2,
  raiseAlarm: 2,
  acknowledgeAlarm: 3,
  deleteAccount: 1,
};

const WEIGHTED_NAMES = Object.entries(WEIGHTS).flatMap(([name, weight]) =>
  Array(weight).fill(name),
);

/** Account deletion is several transactions, so no serial order describes it beside others. */
const ATOMIC_NAMES = WEIGHTED_NAMES.filter(
  (name) => !['deleteAccount', 'raiseAlarm'].includes(name),
);

/** Returns a function that picks an element of an array, reproducibly for `seed`. */
export function createPicker(seed) {
  const numbers = fc.sample(fc.noBias(fc.nat()), { seed, numRuns: 40_000 }).values();
  return (items) => items[numbers.next().value % items.length];
}

/** Prefers a caller and a target for whom the command can succeed, but sometimes takes anyone. */
function generateCommand(pick, { model, users, units }, name, deviceId) {
  const device = model.devices[deviceId];
  const pickUser = (preferredIds) => {
    const preferredUsers = users.filter(({ id }) => preferredIds.includes(id));
    return pick(preferredUsers.length > 0 && pick(range(6)) > 0 ? preferredUsers : users);
  };
  const guestIds = Object.keys(device?.shares ?? {});
  const owner = pickUser([device?.ownerId]);
  const guest = pickUser(guestIds);
  const member = pickUser([device?.ownerId, ...guestIds]);
  const holder = pickUser([model.leases[device?.serial]?.userId]);
  const invitee = pick(users.filter((user) => user !== owner));
  const { serial, key } = pick(units);

  const [user, input] = {
    addDevice: [pick(users), { serial, key, name: 'Line 1' }],
    shareDevice: [
      owner,
      {
        guestId: invitee.id,
        identifier: invitee.email,
        rights: { ...ALL_RIGHTS, canOperate: pick([true, true, false]) },
        expiry: pick([{ type: 'never' }, { type: 'after', durationMs: SHARE_DURATION_MS }]),
      },
    ],
    transferDevice: [owner, { guestId: guest.id }],
    replaceDevice: [owner, { serial, key }],
    removeGuest: [owner, { guestId: guest.id }],
    releaseDevice: [owner],
    leaveDevice: [guest],
    deleteDevice: [owner],
    addGroupMembers: [member, { groupId: member.groupId, deviceIds: [deviceId] }],
    removeGroupMembers: [member, { groupId: member.groupId, deviceIds: [deviceId] }],
    renewControl: [holder],
    releaseControl: [holder],
    declineControlRequest: [holder, { requesterId: member.id }],
    takeOverControl: [owner],
    acknowledgeAlarm: [member, { alarmId: pick(Object.keys(model.alarms)) ?? randomUUID() }],
    deleteAccount: [member, { password: member.password }],
  }[name] ?? [member];
  return {
    name,
    user,
    input: { deviceId, serial: device?.serial, leaseId: user.leaseId, ...input },
  };
}

/** Returns `commandCount` commands that all concern one device, to be run at once. */
export function generateStep(pick, fleet, commandCount) {
  const deviceId = pick(Object.keys(fleet.model.devices));
  const names = commandCount > 1 ? ATOMIC_NAMES : WEIGHTED_NAMES;
  return range(commandCount).map(() =>
    generateCommand(pick, fleet, deviceId ? pick(names) : 'addDevice', deviceId),
  );
}
