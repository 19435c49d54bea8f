import assert from 'node:assert/strict';

import { compact, difference, keyBy, mapValues, zipObject } from 'es-toolkit';

const COLLECTION_NAMES = [
  'devices',
  'shares',
  'units',
  'groupMembers',
  'groupMemberIndexes',
  'alarms',
  'users',
  'activity',
  'vncSessions',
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

/** Checks that the activity log explains each owned device, and names no deleted account. */
export function assertActivityInvariants({ devices, users, activity, vncSessions }) {
  for (const { id, serial, ownerId, guestIds } of devices.filter((device) => device.ownerId)) {
    const entries = activity.filter(({ deviceId }) => deviceId === id);
    const countEntries = (...types) => entries.filter(({ type }) => types.includes(type)).length;
    assert.equal(countEntries('added'), 1, 'a device must be added once');
    assert.equal(
      countEntries('shared') - countEntries('guestRemoved', 'guestLeft', 'shareExpired'),
      guestIds.length,
      'each added and each removed guest must have one entry',
    );
    assert.ok(
      entries.some((entry) => entry.serial === serial),
      'the current unit must have an entry',
    );
    assert.ok(
      entries.some(
        ({ type, actorId, subjectId }) =>
          (type === 'added' && actorId === ownerId) ||
          (type === 'transferred' && subjectId === ownerId),
      ),
      'the current owner must have an entry',
    );
  }
  const namedUserIds = [
    ...activity.flatMap(({ actorId, subjectId }) => [actorId, subjectId]),
    ...vncSessions.map(({ occupantId }) => occupantId),
  ];
  const existingUserIds = users.map(({ id }) => id);
  assert.deepEqual(difference(compact(namedUserIds), existingUserIds), []);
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
