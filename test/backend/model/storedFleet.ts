import assert from 'node:assert/strict';

import { keyBy, mapValues, zipObject } from 'es-toolkit';

const COLLECTION_NAMES = [
  'devices',
  'shares',
  'units',
  'groupMembers',
  'groupMemberIndexes',
  'alarms',
];

export async function readStoredFleet(backend) {
  return zipObject(
    COLLECTION_NAMES,
    await Promise.all(COLLECTION_NAMES.map(backend.readCollection)),
  );
}

function assertSameElements(actual, expected, message) {
  assert.deepEqual(actual.toSorted(), expected.toSorted(), message);
}

export function assertInvariants({ devices, shares, units, groupMembers, groupMemberIndexes }) {
  assertSameElements(
    shares.map(({ deviceId, ownerId, guestId }) => `${deviceId} ${ownerId} ${guestId}`),
    devices.flatMap(({ id, ownerId, guestIds }) =>
      guestIds.map((guestId) => `${id} ${ownerId} ${guestId}`),
    ),
    "guestIds must equal the shares, and each share must name the device's one owner",
  );
  assert.ok(
    shares.every(({ ownerId, guestId }) => ownerId !== guestId),
    'an owner must not be a guest',
  );
  assertSameElements(
    units.filter(({ deviceId }) => deviceId).map(({ id, deviceId }) => `${id} ${deviceId}`),
    devices.filter(({ ownerId }) => ownerId).map(({ id, serial }) => `${serial} ${id}`),
    'owned devices and bound units must correspond one to one',
  );
  for (const { deviceId, userId } of groupMembers) {
    const { ownerId, guestIds } = devices.find(({ id }) => id === deviceId);
    assert.ok([ownerId, ...guestIds].includes(userId), 'a group member must have access');
  }
  assertSameElements(
    groupMemberIndexes.flatMap(({ id, members }) =>
      members.map(({ groupId }) => `${groupId}_${id}`),
    ),
    groupMembers.map(({ id }) => id),
    'groupMemberIndexes must list exactly the group members',
  );
}

/** Returns the stored devices and alarms in the form of the model. */
export function projectToModel({ devices, shares, groupMembers, alarms }) {
  const projectDevice = ({ id, serial, ownerId }) => {
    const isOfDevice = ({ deviceId }) => deviceId === id;
    const sharesByGuestId = keyBy(shares.filter(isOfDevice), ({ guestId }) => guestId);
    return {
      serial,
      ownerId,
      shares: mapValues(sharesByGuestId, ({ canOperate, expiresAt }) => ({
        canOperate,
        expiresAt: expiresAt?.toMillis() ?? null,
      })),
      groupUserIds: groupMembers
        .filter(isOfDevice)
        .map(({ userId }) => userId)
        .sort(),
    };
  };
  const projectAlarm = ({ recipientIds, acknowledgement }) => ({
    recipientIds: recipientIds.toSorted(),
    acknowledgement: acknowledgement && { userId: acknowledgement.userId },
  });
  const mapById = (documents, project) =>
    mapValues(
      keyBy(documents, ({ id }) => id),
      project,
    );
  const ownedDevices = devices.filter(({ ownerId }) => ownerId);
  return { devices: mapById(ownedDevices, projectDevice), alarms: mapById(alarms, projectAlarm) };
}
