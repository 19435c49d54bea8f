import assert from 'node:assert/strict';
import { test } from 'node:test';

import { MAX_DELIVERY_AGE_MS } from '../../functions/src/messaging/deliverAlarm';
import { WebhookStatusError } from '../../functions/src/messaging/webhookStatusError';
import { raiseAlarm } from '../support/raiseAlarm';
import { shareDevice, VIEW_ONLY } from '../support/sharing';
import { createMessagingBackend, getWebhookUrl } from './support/messagingBackend';

const TIMEOUT_ERROR = new DOMException('The operation timed out', 'TimeoutError');

/** Creates a backend in which the linked `owner` has `device`. */
async function createLinkedOwner(deviceName = 'Mixer') {
  const fixture = await createMessagingBackend();
  const { backend, owner, linkWebhook } = fixture;
  const device = await backend.addDevice(owner, { name: deviceName });
  await linkWebhook(owner);

  async function addLinkedGuest(shareOptions) {
    const guest = await backend.addMember('Guest');
    await shareDevice(owner, device, guest, shareOptions);
    await linkWebhook(guest);
    return guest;
  }

  const addAlarm = (event) => raiseAlarm(backend, device, event);
  return { ...fixture, device, addLinkedGuest, addAlarm };
}

/** Adds an `alarm` whose first post to the owner timed out. */
async function createPendingRetry() {
  const fixture = await createLinkedOwner();
  const alarm = await fixture.addAlarm();
  fixture.errorsByUrl.set(getWebhookUrl(fixture.owner), TIMEOUT_ERROR);
  await assert.rejects(fixture.runTrigger(alarm));
  fixture.errorsByUrl.clear();
  fixture.clock.advance(10_000);
  return { ...fixture, alarm };
}

test('A2: only the linked owner and the linked guest with the alarm right get an alarm', async () => {
  const { owner, addLinkedGuest, addAlarm, runTrigger, listAlarmRequests } =
    await createLinkedOwner();
  const entitledGuest = await addLinkedGuest();
  await addLinkedGuest({ rights: VIEW_ONLY });
  const unlinkedGuest = await addLinkedGuest();
  const alarm = await addAlarm();
  await unlinkedGuest.call('unlinkMessaging');

  await runTrigger(alarm);

  const urls = listAlarmRequests().map((request) => request.url);
  assert.deepEqual(urls.sort(), [owner, entitledGuest].map(getWebhookUrl).sort());
});

test('A2: a retry after a timeout carries the same alarm id', async () => {
  const { alarm, runTrigger, listAlarmRequests } = await createPendingRetry();
  await runTrigger(alarm);
  const alarmIds = listAlarmRequests().map((request) => request.alarmId);
  assert.deepEqual(alarmIds, [alarm.id, alarm.id]);
});

test('A2: with push off nobody gets an alarm, and the feed still has it', async () => {
  const { backend, owner, device, addAlarm, runTrigger, listAlarmRequests } =
    await createLinkedOwner();
  await backend.context.collections.devices.doc(device.id).update({ pushEnabled: false });
  const alarm = await addAlarm();
  await runTrigger(alarm);
  assert.deepEqual(listAlarmRequests(), []);
  assert.deepEqual((await backend.readDocument(`alarms/${alarm.id}`)).recipientIds, [owner.id]);
});

test('fault: a trigger that is delivered twice sends once', async () => {
  const { addAlarm, runTrigger, listAlarmRequests } = await createLinkedOwner();
  const alarm = await addAlarm();
  await runTrigger(alarm);
  await runTrigger(alarm);
  assert.equal(listAlarmRequests().length, 1);
});

test('fault: a trigger that is delivered twice concurrently sends once', async () => {
  const { addAlarm, runTrigger, listAlarmRequests } = await createLinkedOwner();
  const alarm = await addAlarm();
  await Promise.all([runTrigger(alarm), runTrigger(alarm)]);
  assert.equal(listAlarmRequests().length, 1);
});

test("one recipient's failing webhook neither blocks nor repeats another's message", async () => {
  const { owner, addLinkedGuest, addAlarm, runTrigger, errorsByUrl, listAlarmRequests } =
    await createLinkedOwner();
  const guest = await addLinkedGuest();
  errorsByUrl.set(getWebhookUrl(owner), TIMEOUT_ERROR);
  const alarm = await addAlarm();
  await assert.rejects(runTrigger(alarm));
  await assert.rejects(runTrigger(alarm));
  assert.equal(listAlarmRequests().filter(({ url }) => url === getWebhookUrl(guest)).length, 1);
});

test('unlinking stops a pending retry', async () => {
  const { owner, alarm, runTrigger, listAlarmRequests } = await createPendingRetry();
  await owner.call('unlinkMessaging');
  await runTrigger(alarm);
  assert.equal(listAlarmRequests().length, 1);
});

test('a pending retry does not go to a webhook that was linked later', async () => {
  const { owner, alarm, linkWebhook, runTrigger, listAlarmRequests } = await createPendingRetry();
  await linkWebhook(owner, 'https://chat.example.com/hooks/other');
  await runTrigger(alarm);
  assert.equal(listAlarmRequests().length, 1);
});

test('retries end an hour after the alarm', async () => {
  const { clock, alarm, runTrigger, listAlarmRequests } = await createPendingRetry();
  clock.advance(MAX_DELIVERY_AGE_MS);
  await runTrigger(alarm);
  assert.equal(listAlarmRequests().length, 1);
});

test('a webhook that no longer exists causes no retry', async () => {
  const { owner, addAlarm, runTrigger, errorsByUrl } = await createLinkedOwner();
  const url = getWebhookUrl(owner);
  errorsByUrl.set(url, new WebhookStatusError(url, 404));
  await assert.doesNotReject(runTrigger(await addAlarm()));
});

test("a message is in its recipient's language", async () => {
  const { backend, owner, device, addLinkedGuest, addAlarm, runTrigger, listAlarmRequests } =
    await createLinkedOwner();
  const guest = await addLinkedGuest();
  await backend.context.collections.users.doc(guest.id).update({ language: 'zh' });
  await runTrigger(await addAlarm({ type: 'offline' }));
  assert.deepEqual(Object.fromEntries(listAlarmRequests().map(({ url, text }) => [url, text])), {
    [getWebhookUrl(owner)]: `Panelhand: Mixer (${device.serial}) went offline at 14:05:09 UTC.`,
    [getWebhookUrl(guest)]: `【Panelhand】Mixer (${device.serial}) 已于 14:05:09 UTC 离线。`,
  });
});

test("the panel's name and the alarm's text stay plain text", async () => {
  const { addAlarm, runTrigger, listAlarmRequests } = await createLinkedOwner('<!channel>');
  await runTrigger(await addAlarm({ text: '@all' }));
  assert.match(listAlarmRequests()[0].text, /^Panelhand: ＜!channel＞ .*: ＠all$/);
});
