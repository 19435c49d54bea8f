import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import { millisecondsInHour } from 'date-fns/constants';
import { range } from 'es-toolkit';
import { Timestamp } from 'firebase-admin/firestore';
import Papa from 'papaparse';

import { buildActivity } from '../../functions/src/activity/buildActivity';
import { VIEW_ONLY } from '../support/sharing';
import { expect, test } from './support/fixtures';

async function createSharedDevice(backend, guestName = 'Operator') {
  const owner = await backend.addMember('Engineer');
  const guest = await backend.addMember(guestName);
  const device = await backend.addDevice(owner);
  await backend.shareDevice(owner, device, guest);
  return { owner, guest, device, path: `/devices/${device.id}/activity` };
}

/** Writes one entry an hour, back from noon on 10 March 2025, by "Viewer 0", "Viewer 1" and so on. */
async function writeWatchedEntries({ context }, deviceId, entryCount) {
  const batch = context.db.batch();
  for (const index of range(entryCount)) {
    const occurredAt = Timestamp.fromMillis(Date.UTC(2025, 2, 10, 12) - index * millisecondsInHour);
    const actor = { id: 'viewer', name: `Viewer ${index}` };
    const entry = buildActivity({ type: 'watched' }, { deviceId, occurredAt, actor });
    batch.create(context.collections.activity.doc(randomUUID()), entry);
  }
  await batch.commit();
}

test('team: the owner sees who watched, and who operated for how long', async ({
  backend,
  openApp,
  startPanel,
}) => {
  const { owner, guest, device } = await createSharedDevice(backend);
  await startPanel(device);
  const lease = { deviceId: device.id, serial: device.serial, leaseId: randomUUID() };
  for (const operation of ['getVncAccess', 'acquireControl', 'releaseControl']) {
    await guest.call(operation, lease);
  }

  const page = await openApp(owner, { path: `/devices/${device.id}` });
  await page.getByRole('button', { name: 'Activity' }).tap();

  await expect(page.getByText('Operator opened the live view')).toBeVisible();
  await expect(page.getByText(/Operator operated the panel\s*For \d+ seconds?/)).toBeVisible();
});

test('team: the activity log passes to the new owner with a transfer', async ({
  backend,
  openApp,
}) => {
  const { owner, guest, device, path } = await createSharedDevice(backend);
  const ownerPage = await openApp(owner, { path });
  const guestPage = await openApp(guest, { path });
  await expect(ownerPage.getByText('Engineer added the panel')).toBeVisible();
  await expect(guestPage.getByText('For the owner only')).toBeVisible();

  await owner.call('transferDevice', { deviceId: device.id, guestId: guest.id });

  await expect(guestPage.getByText('Engineer transferred the panel to Operator')).toBeVisible();
  await expect(guestPage.getByText('Engineer added the panel')).toBeVisible();
  await expect(ownerPage.getByText('For the owner only')).toBeVisible();
});

test('the log shows changes of rights, hardware and guests, newest first', async ({
  backend,
  openApp,
}) => {
  const { owner, guest, device, path } = await createSharedDevice(backend);
  const { serial, key } = await backend.addUnit();
  await owner.call('updateShare', { deviceId: device.id, guestId: guest.id, rights: VIEW_ONLY });
  await owner.call('replaceDevice', { deviceId: device.id, serial, key });
  await guest.call('leaveDevice', { deviceId: device.id });

  const page = await openApp(owner, { path });

  await expect(page.getByText(/^(Engineer|Operator) /)).toHaveText([
    'Operator left the panel',
    'Engineer replaced the unit',
    'Engineer changed the share with Operator',
    'Engineer shared the panel with Operator',
    'Engineer added the panel',
  ]);
});

test('team: the next owner after a deletion sees none of the earlier log', async ({
  backend,
  openApp,
}) => {
  const { owner, guest, device } = await createSharedDevice(backend);
  await owner.call('deleteDevice', { deviceId: device.id });
  const { deviceId } = await guest.call('addDevice', device);

  const page = await openApp(guest, { path: `/devices/${deviceId}/activity` });

  await expect(page.getByText(/^(Engineer|Operator) /)).toHaveText(['Operator added the panel']);
});

test('scrolling loads older entries under the heading of their day', async ({
  backend,
  openApp,
}) => {
  const { owner, device, path } = await createSharedDevice(backend);
  await writeWatchedEntries(backend, device.id, 64);
  const page = await openApp(owner, { path });
  await page.getByText('Viewer 0 opened').hover();

  await expect
    .poll(async () => {
      await page.mouse.wheel(0, 2000);
      return page.getByText('Viewer 63 opened').isVisible();
    })
    .toBe(true);

  await expect(page.getByRole('heading', { name: '7 Mar 2025' })).toBeVisible();
});

test('the CSV export holds the whole log, with a formula-like name as text', async ({
  backend,
  openApp,
}) => {
  const { owner, device, path } = await createSharedDevice(backend, '=1+1');
  await writeWatchedEntries(backend, device.id, 600);
  const page = await openApp(owner, { path });

  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export as CSV' }).tap();

  const csv = await readFile(await (await download).path(), 'utf8');
  const rows = Papa.parse(csv, { header: true }).data;
  expect(rows).toHaveLength(602);
  expect(rows[0]).toMatchObject({ Event: 'Shared', By: 'Engineer', 'Affected user': "'=1+1" });
});

test('fault: a log that was opened offline loads when the server is back', async ({
  backend,
  openApp,
}) => {
  const { owner, device } = await createSharedDevice(backend);
  const page = await openApp(owner, { path: `/devices/${device.id}` });
  await expect(page.getByRole('button', { name: 'Activity' })).toBeVisible();
  page.serverLink.cut();
  await expect(page.getByRole('alert').filter({ hasText: 'Server unreachable' })).toBeVisible();
  await page.getByRole('button', { name: 'Activity' }).tap();
  await expect(page.getByText('Nothing saved yet')).toBeVisible();

  page.serverLink.restore();

  await expect(page.getByText('Engineer added the panel')).toBeVisible();
});
