import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { difference } from 'es-toolkit';

import { LEASE_DURATION_MS } from '@/shared/api/controlOperations';
import { getAlarmReadId } from '@/shared/documents/alarm';

import { saveLink } from '../../functions/src/messaging/links';
import { COLLECTION_TABLE } from '../rules/support/collectionTable';
import { raiseAlarm } from '../support/raiseAlarm';
import { addGroup, shareDevice } from '../support/sharing';
import { createAccountBackend, EMAIL, PASSWORD, PHONE } from './support/accountBackend';

const WEBHOOK_URL = 'https://chat.example.com/hooks/engineer';

/** `user` and `colleague` each own a device and share it with the other. */
async function createTeam() {
  const backend = createAccountBackend();
  const details = { email: EMAIL, phone: PHONE, company: 'Field Service' };
  const user = await backend.addMember('Service Engineer', details);
  const colleague = await backend.addMember('Shift Lead');
  const ownedDevice = await backend.addDevice(user);
  const sharedDevice = await backend.addDevice(colleague);
  await shareDevice(user, ownedDevice, colleague);
  await shareDevice(colleague, sharedDevice, user);

  const deleteAccount = (password = PASSWORD) => user.call('deleteAccount', { password });
  return { backend, user, colleague, ownedDevice, sharedDevice, deleteAccount };
}

function callControl(member, operation, { id, serial }) {
  return member.call(operation, { deviceId: id, serial, leaseId: randomUUID() });
}

async function exerciseEveryFeature({ backend, user, colleague, ownedDevice, sharedDevice }) {
  const { alarmReads, projects } = backend.context.collections;
  await addGroup(backend, user, [ownedDevice, sharedDevice]);
  await projects.doc(randomUUID()).create({ userId: user.id, name: 'Filler' });
  await saveLink(backend.context, user.id, WEBHOOK_URL);
  await backend.requestCode(PHONE, 'signIn');
  await backend.signIn(EMAIL);

  const { id: alarmId } = await raiseAlarm(backend, sharedDevice);
  await user.call('acknowledgeAlarm', { alarmId });
  await alarmReads.doc(getAlarmReadId(user.id, alarmId)).create({ userId: user.id, alarmId });

  await callControl(user, 'acquireControl', sharedDevice);
  await callControl(colleague, 'acquireControl', ownedDevice);
  await callControl(user, 'takeOverControl', ownedDevice);
}

/** Returns the collections in which a document's id or content has any of `texts`. */
async function findCollectionsWith({ context, readCollection }, texts) {
  const names = [];
  for (const { id: name } of await context.db.listCollections()) {
    const json = JSON.stringify(await readCollection(name));
    if (texts.some((text) => json.includes(text))) names.push(name);
  }
  return names.sort();
}

test("a deletion leaves the user's id, name and addresses in no collection", async () => {
  const team = await createTeam();
  const { backend, user } = team;
  const personalTexts = [user.id, user.username, user.company, EMAIL, PHONE, WEBHOOK_URL];
  await exerciseEveryFeature(team);
  assert.deepEqual(await findCollectionsWith(backend, personalTexts), [
    'activity',
    'alarmReads',
    'alarms',
    'devices',
    'groupMemberIndexes',
    'groupMembers',
    'groups',
    'identifiers',
    'messagingLinks',
    'projects',
    'shares',
    'unitControls',
    'users',
    'vncSessions',
  ]);

  await team.deleteAccount();

  assert.deepEqual(await findCollectionsWith(backend, personalTexts), []);
});

test('the scenario of the scan for personal data writes to every collection except jobs', async () => {
  const team = await createTeam();
  await exerciseEveryFeature(team);
  const names = (await team.backend.context.db.listCollections()).map(({ id }) => id);
  assert.deepEqual(difference(Object.keys(COLLECTION_TABLE), names), ['jobs']);
});

test('a deletion removes the account from Firebase Authentication', async () => {
  const { backend, user, deleteAccount } = await createTeam();
  await deleteAccount();
  await assert.rejects(backend.context.auth.getUser(user.id), { code: 'auth/user-not-found' });
});

test('a wrong password deletes nothing', async () => {
  const { backend, user, ownedDevice, deleteAccount } = await createTeam();
  await assert.rejects(deleteAccount('wrong-password-1'), { code: 'wrong-password' });
  assert.equal((await backend.readDocument(`devices/${ownedDevice.id}`)).ownerId, user.id);
});

test('an owned panel can be added again after the deletion', async () => {
  const { colleague, ownedDevice, deleteAccount } = await createTeam();
  await deleteAccount();
  assert.equal((await colleague.call('addDevice', ownedDevice)).alreadyAdded, false);
});

test("the user's entries stay in another owner's log, without a name", async () => {
  const { backend, sharedDevice, deleteAccount } = await createTeam();
  await deleteAccount();
  const entries = (await backend.readCollection('activity'))
    .filter(({ deviceId }) => deviceId === sharedDevice.id)
    .map(({ type, actorName, subjectName }) => [type, actorName, subjectName]);
  assert.deepEqual(entries.sort(), [
    ['added', 'Shift Lead', null],
    ['guestLeft', null, null],
    ['shared', 'Shift Lead', null],
  ]);
});

test('an alarm stays acknowledged for its other recipients', async () => {
  const team = await createTeam();
  await exerciseEveryFeature(team);
  await team.deleteAccount();
  const [{ recipientIds, acknowledgement }] = await team.backend.readCollection('alarms');
  assert.deepEqual(recipientIds, [team.colleague.id]);
  assert.ok(acknowledgement.acknowledgedAt);
});

test('an alarm that only the user received is deleted', async () => {
  const { backend, user, deleteAccount } = await createTeam();
  await raiseAlarm(backend, await backend.addDevice(user));
  await deleteAccount();
  assert.deepEqual(await backend.readCollection('alarms'), []);
});

test("a deletion does not free the user's lease before it expires", async () => {
  const { backend, user, sharedDevice, deleteAccount } = await createTeam();
  await callControl(user, 'acquireControl', sharedDevice);
  const leaseExpiry = backend.clock.now() + LEASE_DURATION_MS;
  await deleteAccount();
  assert.ok(backend.clock.now() >= leaseExpiry);
});

test('an interrupted deletion can be retried', async (t) => {
  const { backend, user, deleteAccount } = await createTeam();
  const { auth } = backend.context;
  t.mock.method(auth, 'deleteUser', () => Promise.reject(new Error('unavailable')), { times: 1 });
  await assert.rejects(deleteAccount(), /unavailable/);
  await deleteAccount();
  await assert.rejects(auth.getUser(user.id), { code: 'auth/user-not-found' });
});
