import assert from 'node:assert/strict';
import { test } from 'node:test';

import { range } from 'es-toolkit';

import { getTimestamp } from '../../functions/src/context';
import { runDailyCleanup } from '../../functions/src/jobs/runDailyCleanup';
import { createConnectedPanel } from './support/connectedPanel';
import { createFakeClock } from './support/fakeClock';
import { addGroup } from './support/sharedDevice';
import { createTestBackend } from './support/testBackend';

const DAY_MS = 24 * 60 * 60 * 1000;

const RETENTIONS = [
  ['alarms', 'raisedAt', 30],
  ['alarmReads', 'raisedAt', 30],
  ['activity', 'occurredAt', 365],
];

for (const [collection, field, days] of RETENTIONS) {
  test(`the clean-up deletes ${collection} older than ${days} days, and no others`, async () => {
    const { context, readCollection } = createTestBackend({ clock: createFakeClock() });
    const createDocument = (id, ageMs) =>
      context.db.doc(`${collection}/${id}`).create({ [field]: getTimestamp(context, -ageMs) });
    await createDocument('expired', days * DAY_MS + 1);
    await createDocument('current', days * DAY_MS - 1);

    await runDailyCleanup(context);
    assert.deepEqual(
      (await readCollection(collection)).map(({ id }) => id),
      ['current'],
    );
  });
}

test('the clean-up deletes more alarms of one time than fit in a page', async () => {
  const { context, readCollection } = createTestBackend();
  const raisedAt = getTimestamp(context, -31 * DAY_MS);
  const batch = context.db.batch();
  for (const index of range(501)) batch.create(context.db.doc(`alarms/${index}`), { raisedAt });
  await batch.commit();

  await runDailyCleanup(context);
  assert.deepEqual(await readCollection('alarms'), []);
});

test('only its alarms mention a deleted device after the clean-up', async () => {
  const { backend, context, owner, panel, sendAlarm } = await createConnectedPanel();
  await addGroup(backend, owner, [panel]);
  await context.collections.vncSessions.doc(panel.id).set({ deviceId: panel.id });
  await sendAlarm('Jam');
  await owner.call('deleteDevice', { deviceId: panel.id });
  await runDailyCleanup(context);

  const collectionsWithDevice = [];
  for (const { id } of await context.db.listCollections()) {
    const json = JSON.stringify(await backend.readCollection(id));
    if (id !== 'requests' && json.includes(panel.id)) collectionsWithDevice.push(id);
  }
  assert.deepEqual(collectionsWithDevice, ['alarms']);
});

test('the clean-up keeps an owned device and its activity', async () => {
  const { backend, context, readDevice, owner } = await createConnectedPanel();
  await runDailyCleanup(context);
  assert.equal((await readDevice()).ownerId, owner.id);
  assert.equal((await backend.readCollection('activity')).length, 1);
});
