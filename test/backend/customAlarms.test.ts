import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { z } from 'zod';

import { createConnectedPanel } from './support/connectedPanel';
import { shareDevice, VIEW_ONLY } from './support/sharedDevice';

test("a custom alarm carries its text and the panel's name and serial", async () => {
  const { sendAlarm, readAlarms, panel, owner, clock } = await createConnectedPanel();
  await sendAlarm(' 油温过高\r\n<b>92 °C</b> ');
  const [{ id, raisedAt, ...alarm }] = await readAlarms();
  assert.ok(z.uuid().safeParse(id).success);
  assert.equal(raisedAt.toMillis(), clock.now());
  assert.deepEqual(alarm, {
    deviceId: panel.id,
    deviceName: panel.name,
    serial: panel.serial,
    type: 'custom',
    text: '油温过高 <b>92 °C</b>',
    recipientIds: [owner.id],
    pushEnabled: true,
    acknowledgement: null,
  });
});

test('an alarm whose text ends in a lone surrogate is stored', async () => {
  const { sendAlarm, readAlarms } = await createConnectedPanel();
  await sendAlarm('Fire 🔥'.slice(0, -1));
  assert.equal((await readAlarms())[0].text, 'Fire \ufffd');
});

test('the same id twice from a unit is one alarm, in either letter case', async () => {
  const { sendAlarm, readAlarms } = await createConnectedPanel();
  const id = randomUUID();
  await sendAlarm('First', id);
  assert.equal((await sendAlarm('Second', id.toUpperCase())).status, 200);
  assert.deepEqual(
    (await readAlarms()).map(({ text }) => text),
    ['First'],
  );
});

test('the same id from two units is two alarms', async () => {
  const { sendAlarm, readAlarms, backend, owner, gateway } = await createConnectedPanel();
  const id = randomUUID();
  await sendAlarm('Jam', id);
  await gateway.post('alarms', await backend.addDevice(owner), { id, text: 'Jam' });
  assert.equal((await readAlarms()).length, 2);
});

test('an alarm with a wrong secret gets 401 and is not stored', async () => {
  const { readAlarms, gateway, panel } = await createConnectedPanel();
  const alarm = { id: randomUUID(), text: 'Jam' };
  assert.equal((await gateway.post('alarms', { ...panel, secret: 'wrong' }, alarm)).status, 401);
  assert.deepEqual(await readAlarms(), []);
});

test('an alarm with an invalid id or text gets 400, which names the field', async () => {
  const { sendAlarm } = await createConnectedPanel();
  assert.match((await sendAlarm('Jam', '17')).body.message, /^id:/);
  assert.match((await sendAlarm(' ')).body.message, /^text:/);
  assert.match((await sendAlarm('x'.repeat(501))).body.message, /^text:/);
});

test('an alarm goes to the owner and to the guests with the alarm right', async () => {
  const { sendAlarm, readAlarms, backend, owner, panel } = await createConnectedPanel();
  const guest = await backend.addMember('Guest');
  await shareDevice(owner, panel, guest);
  await shareDevice(owner, panel, await backend.addMember('Viewer'), { rights: VIEW_ONLY });
  await sendAlarm('Jam');
  assert.deepEqual((await readAlarms())[0].recipientIds, [owner.id, guest.id]);
});

test('a share that has expired but is not yet removed gets no alarm', async () => {
  const { sendAlarm, readAlarms, backend, owner, panel, clock } = await createConnectedPanel();
  const expiry = { type: 'after', durationMs: 1000 };
  await shareDevice(owner, panel, await backend.addMember('Guest'), { expiry });
  clock.advance(1000);
  await sendAlarm('Jam');
  assert.deepEqual((await readAlarms())[0].recipientIds, [owner.id]);
});

test('A1: each alarm stays with the users who were entitled when it was raised', async () => {
  const { sendAlarm, readAlarms, backend, owner, panel } = await createConnectedPanel();
  const guest = await backend.addMember('Guest');
  const nextOwner = await backend.addMember('Next Owner');
  await backend.context.collections.devices.doc(panel.id).update({ notes: 'Door code 1234' });

  await shareDevice(owner, panel, guest);
  await sendAlarm('W');
  await owner.call('removeGuest', { deviceId: panel.id, guestId: guest.id });
  await sendAlarm('X');
  await owner.call('deleteDevice', { deviceId: panel.id });
  const { deviceId } = await nextOwner.call('addDevice', panel);
  await sendAlarm('Y');

  const alarms = await readAlarms();
  const getTexts = ({ id }) =>
    alarms
      .filter((alarm) => alarm.recipientIds.includes(id))
      .map(({ text }) => text)
      .sort();
  assert.deepEqual([guest, owner, nextOwner].map(getTexts), [['W'], ['W', 'X'], ['Y']]);
  assert.equal((await backend.readDocument(`devices/${deviceId}`)).notes, '');
});
