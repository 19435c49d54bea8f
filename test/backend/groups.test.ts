import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { deleteAllGroups } from '../../functions/src/groups/deleteGroups';
import { writeFleet } from '../support/writeFleet';
import { addGroup, createSharedDevice } from './support/sharedDevice';

async function readMemberDeviceIds(backend) {
  return (await backend.readCollection('groupMembers')).map(({ deviceId }) => deviceId);
}

test('devices without access are skipped, and the others are added', async () => {
  const { backend, owner, guest, device } = await createSharedDevice();
  const inaccessibleIds = [(await backend.addDevice(owner)).id, randomUUID()];
  const groupId = await addGroup(backend, guest);
  const deviceIds = [...inaccessibleIds, device.id];
  const { skippedDeviceIds } = await guest.call('addGroupMembers', { groupId, deviceIds });
  assert.deepEqual(skippedDeviceIds, inaccessibleIds);
  assert.deepEqual(await readMemberDeviceIds(backend), [device.id]);
});

test('a device that is added twice is one member', async () => {
  const { backend, owner, device } = await createSharedDevice();
  const groupId = await addGroup(backend, owner, [device, device]);
  await owner.call('addGroupMembers', { groupId, deviceIds: [device.id] });
  assert.deepEqual(await readMemberDeviceIds(backend), [device.id]);
});

test('removing a device from one group leaves it in the others', async () => {
  const { backend, owner, device } = await createSharedDevice();
  const groupId = await addGroup(backend, owner, [device]);
  const otherGroupId = await addGroup(backend, owner, [device]);
  await owner.call('removeGroupMembers', { groupId, deviceIds: [device.id] });
  const groupIds = (await backend.readCollection('groupMembers')).map((member) => member.groupId);
  assert.deepEqual(groupIds, [otherGroupId]);
});

test('removing a device that is not a member succeeds', async () => {
  const { backend, owner, device } = await createSharedDevice();
  const groupId = await addGroup(backend, owner);
  await assert.doesNotReject(owner.call('removeGroupMembers', { groupId, deviceIds: [device.id] }));
});

test('one call adds 300 devices', async () => {
  const { backend, owner } = await createSharedDevice();
  await addGroup(backend, owner, await writeFleet(backend.context, owner.id, 300));
  assert.equal((await readMemberDeviceIds(backend)).length, 300);
});

test('deleting a group of 300 devices deletes all its members', async () => {
  const { backend, owner } = await createSharedDevice();
  const groupId = await addGroup(backend, owner, await writeFleet(backend.context, owner.id, 300));
  await owner.call('deleteGroup', { groupId });
  assert.deepEqual(await backend.readCollection('groups'), []);
  assert.deepEqual(await readMemberDeviceIds(backend), []);
});

test('a retry removes the members that an interrupted deletion left', async () => {
  const { backend, owner, device } = await createSharedDevice();
  const groupId = await addGroup(backend, owner, [device]);
  await backend.context.collections.groups.doc(groupId).delete();
  await owner.call('deleteGroup', { groupId });
  assert.deepEqual(await readMemberDeviceIds(backend), []);
});

test("deleteAllGroups leaves only other users' groups and members", async () => {
  const { backend, owner, guest, device } = await createSharedDevice();
  for (const user of [owner, guest, guest]) await addGroup(backend, user, [device]);
  await deleteAllGroups(backend.context, guest.id);
  const { members } = await backend.readDocument(`groupMemberIndexes/${device.id}`);
  const documents = await Promise.all(['groups', 'groupMembers'].map(backend.readCollection));
  const userIds = [...documents.flat(), ...members].map(({ userId }) => userId);
  assert.deepEqual(userIds, [owner.id, owner.id, owner.id]);
});
