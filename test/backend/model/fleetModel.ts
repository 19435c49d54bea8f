import { noop, pickBy, union, without } from 'es-toolkit';

import { LEASE_DURATION_MS } from '@/shared/api/controlOperations';

/**
 * Returns the expected state of an empty fleet:
 * - `devices` by id: `{ serial, ownerId, shares: { [guestId]: { canOperate, expiresAt } }, groupUserIds }`
 * - `alarms` by id: `{ recipientIds, acknowledgement: { userId } | null }`
 * - `leases` by serial: `{ userId, expiresAt }` of the phone that was last told it may send input
 */
export function createModel(now) {
  return { now, devices: {}, alarms: {}, leases: {} };
}

function findBySerial(model, serial) {
  return Object.values(model.devices).find((device) => device.serial === serial);
}

function hasActiveShare(model, device, userId) {
  return userId in device.shares && (device.shares[userId].expiresAt ?? Infinity) > model.now;
}

function canOperate(model, device, userId) {
  if (device.ownerId === userId) return true;
  return hasActiveShare(model, device, userId) && device.shares[userId].canOperate;
}

function removeShare(device, guestId) {
  if (!(guestId in device.shares)) return 'not-guest';
  delete device.shares[guestId];
  device.groupUserIds = without(device.groupUserIds, guestId);
}

/** Wraps a transition that only the owner of `input.deviceId` may cause. */
function requireOwner(transition) {
  return (model, userId, input) => {
    const device = model.devices[input.deviceId];
    return device?.ownerId === userId ? transition(model, device, input) : 'not-owner';
  };
}

/** The server may refuse control for many reasons. The model checks only that a grant is safe. */
function recordGrant(model, userId, { deviceId, serial }, output) {
  if (!output?.isGranted) return;
  const device = model.devices[deviceId];
  if (device?.serial !== serial || !canOperate(model, device, userId)) return 'permission-denied';

  const lease = model.leases[serial];
  if (lease?.expiresAt > model.now && lease.userId !== userId) return 'occupied';
  model.leases[serial] = { userId, expiresAt: model.now + LEASE_DURATION_MS };
}

function endLease(model, userId, { serial }) {
  if (model.leases[serial]?.userId === userId) delete model.leases[serial];
}

/**
 * By command name: `(model, callerId, input, output)` changes `model` in place, or returns the code
 * with which the server must refuse the command.
 */
export const TRANSITIONS = {
  addDevice(model, userId, { serial }, output) {
    const device = findBySerial(model, serial);
    if (device) return device.ownerId === userId ? undefined : 'already-owned';
    model.devices[output?.deviceId] = { serial, ownerId: userId, shares: {}, groupUserIds: [] };
  },

  shareDevice: requireOwner((model, device, { guestId, rights, expiry }) => {
    const expiresAt = expiry.type === 'never' ? null : model.now + expiry.durationMs;
    device.shares[guestId] = { canOperate: rights.canOperate, expiresAt };
  }),

  transferDevice: requireOwner((model, device, { guestId }) => {
    if (!hasActiveShare(model, device, guestId)) return 'not-guest';
    delete device.shares[guestId];
    device.shares[device.ownerId] = { canOperate: true, expiresAt: null };
    device.ownerId = guestId;
  }),

  replaceDevice: requireOwner((model, device, { serial }) => {
    if (device.serial === serial) return 'same-unit';
    if (findBySerial(model, serial)) return 'already-owned';
    device.serial = serial;
  }),

  removeGuest: requireOwner((model, device, { guestId }) => removeShare(device, guestId)),

  releaseDevice: requireOwner((model, device) => {
    for (const guestId of Object.keys(device.shares)) removeShare(device, guestId);
  }),

  deleteDevice: requireOwner((model, device, { deviceId }) => {
    delete model.devices[deviceId];
  }),

  leaveDevice(model, userId, { deviceId }) {
    const device = model.devices[deviceId];
    return device ? removeShare(device, userId) : 'not-guest';
  },

  addGroupMembers(model, userId, { deviceId }) {
    const device = model.devices[deviceId];
    if (device && (device.ownerId === userId || userId in device.shares)) {
      device.groupUserIds = union(device.groupUserIds, [userId]).sort();
    }
  },

  removeGroupMembers(model, userId, { deviceId }) {
    const device = model.devices[deviceId];
    if (device) device.groupUserIds = without(device.groupUserIds, userId);
  },

  expireShares(model) {
    for (const device of Object.values(model.devices)) {
      for (const guestId of Object.keys(device.shares)) {
        if (!hasActiveShare(model, device, guestId)) removeShare(device, guestId);
      }
    }
  },

  acquireControl: recordGrant,
  renewControl: recordGrant,
  releaseControl: endLease,
  // None of these ends the lease: its holder may be cut off from the server and still sending input.
  requestControl: noop,
  declineControlRequest: noop,
  takeOverControl: noop,

  raiseAlarm(model, userId, { serial }, { alarmId }) {
    const device = findBySerial(model, serial);
    const guestIds = Object.keys(device.shares).filter((id) => hasActiveShare(model, device, id));
    const recipientIds = [device.ownerId, ...guestIds].sort();
    model.alarms[alarmId] = { recipientIds, acknowledgement: null };
  },

  acknowledgeAlarm(model, userId, { alarmId }) {
    const alarm = model.alarms[alarmId];
    if (!alarm?.recipientIds.includes(userId)) return 'alarm-not-found';
    alarm.acknowledgement ??= { userId };
  },

  deleteAccount(model, userId) {
    model.devices = pickBy(model.devices, ({ ownerId }) => ownerId !== userId);
    for (const device of Object.values(model.devices)) removeShare(device, userId);
    for (const alarm of Object.values(model.alarms)) {
      alarm.recipientIds = without(alarm.recipientIds, userId);
      if (alarm.acknowledgement?.userId === userId) alarm.acknowledgement = { userId: null };
    }
    model.alarms = pickBy(model.alarms, ({ recipientIds }) => recipientIds.length > 0);
  },
};
