import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { raiseAlarm } from '../support/raiseAlarm';
import { createSharedDevice, VIEW_ONLY } from './support/sharedDevice';

async function createSharedAlarm(shareOptions) {
  const fixture = await createSharedDevice(shareOptions);
  const { backend, device } = fixture;
  const { id: alarmId } = await raiseAlarm(backend, device);
  const readAcknowledgement = async (id = alarmId) =>
    (await backend.readDocument(`alarms/${id}`)).acknowledgement;
  return { ...fixture, alarmId, readAcknowledgement };
}

test('an acknowledgement records who and when', async () => {
  const { guest, clock, alarmId, readAcknowledgement } = await createSharedAlarm();
  clock.advance(5000);
  await guest.call('acknowledgeAlarm', { alarmId });
  const { acknowledgedAt, ...actor } = await readAcknowledgement();
  assert.deepEqual(actor, { userId: guest.id, username: 'Guest' });
  assert.equal(acknowledgedAt.toMillis(), clock.now());
});

test('the first acknowledgement stands, and the second user is told so', async () => {
  const { owner, guest, alarmId, readAcknowledgement } = await createSharedAlarm();
  await guest.call('acknowledgeAlarm', { alarmId });
  assert.deepEqual(await owner.call('acknowledgeAlarm', { alarmId }), { isFirst: false });
  assert.equal((await readAcknowledgement()).userId, guest.id);
});

test('exactly one of two concurrent acknowledgements wins', async () => {
  const { owner, guest, alarmId, readAcknowledgement } = await createSharedAlarm();
  const users = [owner, guest];
  const results = await Promise.all(
    users.map((user) => user.call('acknowledgeAlarm', { alarmId })),
  );
  const winnerIds = users.filter((_user, index) => results[index].isFirst).map((user) => user.id);
  assert.deepEqual(winnerIds, [(await readAcknowledgement()).userId]);
});

test('a retry by the same user succeeds and keeps the first time', async () => {
  const { owner, clock, alarmId, readAcknowledgement } = await createSharedAlarm();
  await owner.call('acknowledgeAlarm', { alarmId });
  const expected = await readAcknowledgement();
  clock.advance(5000);
  assert.deepEqual(await owner.call('acknowledgeAlarm', { alarmId }), { isFirst: true });
  assert.deepEqual(await readAcknowledgement(), expected);
});

test('a guest without the alarm right cannot acknowledge', async () => {
  const { guest, alarmId, readAcknowledgement } = await createSharedAlarm({ rights: VIEW_ONLY });
  const expected = { code: 'alarm-not-found' };
  await assert.rejects(guest.call('acknowledgeAlarm', { alarmId }), expected);
  await assert.rejects(guest.call('acknowledgeAlarms', { alarmIds: [alarmId] }), expected);
  assert.equal(await readAcknowledgement(), null);
});

test('an alarm that does not exist cannot be acknowledged', async () => {
  const { owner } = await createSharedDevice();
  await assert.rejects(owner.call('acknowledgeAlarm', { alarmId: randomUUID() }), {
    code: 'alarm-not-found',
  });
});

test("acknowledging several alarms keeps another user's acknowledgement", async () => {
  const { backend, device, owner, guest, alarmId, readAcknowledgement } = await createSharedAlarm();
  const secondAlarm = await raiseAlarm(backend, device);
  await guest.call('acknowledgeAlarm', { alarmId });
  await owner.call('acknowledgeAlarms', { alarmIds: [alarmId, secondAlarm.id] });
  assert.equal((await readAcknowledgement(alarmId)).userId, guest.id);
  assert.equal((await readAcknowledgement(secondAlarm.id)).userId, owner.id);
});
