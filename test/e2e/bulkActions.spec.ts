import { millisecondsInDay } from 'date-fns/constants';

import { writeFleet } from '../support/writeFleet';
import {
  prepareBulkPushOff,
  prepareBulkRemoval,
  prepareBulkShare,
  prepareBulkTransfer,
} from './support/bulkScreens';
import { expect, test } from './support/fixtures';
import { getDeviceRows, waitForSavedList } from './support/fleetScreens';

function getResultRow(page, deviceName) {
  return page.getByText(deviceName, { exact: true }).filter({ visible: true }).locator('../..');
}

async function openGroup({ backend, openApp }, user, devices) {
  return openApp(user, { path: `/groups/${await backend.addGroup(user, devices)}` });
}

/** Returns the owner of "Line 1" and "Line 2", who has shared only "Line 1" with `guest`. */
async function createPartlySharedFleet(backend) {
  const owner = await backend.addMember('Owner');
  const guest = await backend.addMember('Operator');
  const devices = await writeFleet(backend.context, owner.id, 2);
  await backend.shareDevice(owner, devices[0], guest);
  return { owner, guest, devices };
}

function readDeviceField(backend, devices, field) {
  return Promise.all(
    devices.map(async ({ id }) => (await backend.readDocument(`devices/${id}`))[field]),
  );
}

test('acceptance 9: bulk delete of a select-all group skips the shared panel as "not owner"', async ({
  backend,
  openApp,
}) => {
  const owner = await backend.addMember('Owner');
  const colleague = await backend.addMember('Colleague');
  const ownedDevices = await writeFleet(backend.context, owner.id, 2);
  const sharedDevice = await backend.addDevice(colleague, { name: 'Press' });
  await backend.shareDevice(colleague, sharedDevice, owner);
  const page = await openApp(owner);
  await page.getByRole('button', { name: 'Groups' }).tap();
  await page.getByRole('button', { name: 'New Group' }).first().tap();
  await page.getByLabel('Group name').fill('Everything');
  await page.getByRole('checkbox', { name: 'Select all' }).tap();
  await page.getByRole('button', { name: 'Create group' }).tap();
  await page.getByRole('button', { name: /Everything 3 panels/ }).tap();

  await (await prepareBulkRemoval(page, 'Delete panels')).tap();

  await expect(getResultRow(page, 'Press')).toContainText('not owner');
  await expect(getResultRow(page, 'Line 1')).toContainText('deleted');
  await expect(getResultRow(page, 'Line 2')).toContainText('deleted');
  await page.getByRole('button', { name: 'Done' }).tap();
  await expect(page.getByRole('button', { name: /^(Line|Press)/ })).toHaveText([/Press/]);
  expect(await readDeviceField(backend, [...ownedDevices, sharedDevice], 'ownerId')).toEqual([
    null,
    null,
    colleague.id,
  ]);
});

test('team: a bulk share with an end gives the guest each panel for that time', async ({
  backend,
  openApp,
}) => {
  const { owner, guest, devices } = await createPartlySharedFleet(backend);
  const page = await openGroup({ backend, openApp }, owner, devices);
  const guestPage = await openApp(guest);

  await (await prepareBulkShare(page, guest.email, '1 day')).tap();

  await expect(page.getByText('2 done')).toBeVisible();
  await expect(guestPage.getByRole('button', { name: /^Line/ })).toHaveCount(2);
  for (const { id } of devices) {
    const { expiresAt } = await backend.readDocument(`shares/${id}_${guest.id}`);
    expect((expiresAt.toMillis() - Date.now()) / millisecondsInDay).toBeCloseTo(1);
  }
});

test('a bulk share with an unknown account keeps the form and its input', async ({
  backend,
  openApp,
}) => {
  const { owner, devices } = await createPartlySharedFleet(backend);
  const page = await openGroup({ backend, openApp }, owner, devices);

  await (await prepareBulkShare(page, 'unknown@example.com')).tap();

  await expect(page.getByRole('alert')).toContainText('No account has this phone number or e-mail');
  await expect(page.getByLabel('Phone or e-mail')).toHaveValue('unknown@example.com');
});

test('a bulk transfer asks twice, and skips a panel that is not shared with the guest', async ({
  backend,
  openApp,
}) => {
  const { owner, guest, devices } = await createPartlySharedFleet(backend);
  const page = await openGroup({ backend, openApp }, owner, devices);

  await (await prepareBulkTransfer(page, 'Operator')).tap();

  await expect(getResultRow(page, 'Line 1')).toContainText('transferred');
  await expect(getResultRow(page, 'Line 2')).toContainText('not a guest');
  expect(await readDeviceField(backend, devices, 'ownerId')).toEqual([guest.id, owner.id]);
});

test('a bulk release removes the guests', async ({ backend, openApp }) => {
  const { owner, devices } = await createPartlySharedFleet(backend);
  const page = await openGroup({ backend, openApp }, owner, devices);

  await (await prepareBulkRemoval(page, 'Release all')).tap();

  await expect(page.getByText('2 done')).toBeVisible();
  expect(await readDeviceField(backend, devices, 'guestIds')).toEqual([[], []]);
});

test('push is turned off for the selection on the Devices tab', async ({ backend, openApp }) => {
  const { owner, devices } = await createPartlySharedFleet(backend);
  const page = await openApp(owner);
  await page.getByRole('button', { name: 'Select', exact: true }).tap();
  await page.getByRole('checkbox', { name: 'Line 2' }).tap();

  await (await prepareBulkPushOff(page)).tap();

  await expect(page.getByText('1 done')).toBeVisible();
  expect(await readDeviceField(backend, devices, 'pushEnabled')).toEqual([true, false]);
});

test('deleted panels leave the list without waiting for its listener', async ({
  backend,
  openApp,
}) => {
  const { owner, devices } = await createPartlySharedFleet(backend);
  const page = await openGroup({ backend, openApp }, owner, devices);
  await waitForSavedList(page, 'devices', 'Line 2');
  await waitForSavedList(page, 'groups', devices[1].id);
  await page.route('**/Listen/channel?*', (route) => route.abort());
  await page.reload();
  await expect(getDeviceRows(page)).toHaveCount(2);

  await (await prepareBulkRemoval(page, 'Delete panels')).tap();
  await expect(page.getByText('2 done', { exact: true })).toBeVisible();
  await page.getByRole('button', { name: 'Done' }).tap();

  await expect(page.getByText('No devices in this group')).toBeVisible();
});

for (const fault of ['cut', 'freeze']) {
  test(`fault: after a ${fault} of the server link, a bulk share reports each panel and completes on retry`, async ({
    backend,
    openApp,
  }) => {
    const owner = await backend.addMember('Owner');
    const guest = await backend.addMember('Guest');
    const devices = await writeFleet(backend.context, owner.id, 260);
    const page = await openGroup({ backend, openApp }, owner, devices);
    let requestCount = 0;
    await page.route('**/api', async (route) => {
      if (++requestCount === 2) page.serverLink[fault]();
      await route.fallback();
    });

    await (await prepareBulkShare(page, guest.email)).tap();
    await expect(page.getByRole('progressbar', { name: '250 of 260 finished' })).toBeVisible();
    await expect(page.getByRole('button', { name: 'Try again' })).toBeDisabled({ timeout: 40_000 });
    await expect(getResultRow(page, 'Line 251')).toContainText('not confirmed');

    page.serverLink.restore();
    await page.getByRole('button', { name: 'Try again' }).tap();

    await expect(page.getByText('260 done', { exact: true })).toBeVisible();
    const entries = backend.context.collections.activity.where('actorId', '==', owner.id);
    expect((await entries.get()).size).toBe(260);
  });
}

test('fault: the retry of a bulk delete whose response was lost reports the panels as deleted', async ({
  backend,
  openApp,
}) => {
  const { owner, devices } = await createPartlySharedFleet(backend);
  const page = await openGroup({ backend, openApp }, owner, devices);
  await page.dropNextResponse('runBulkAction');

  await (await prepareBulkRemoval(page, 'Delete panels')).tap();
  await expect(getResultRow(page, 'Line 1')).toContainText('not confirmed');
  await page.getByRole('button', { name: 'Try again' }).tap();

  await expect(page.getByText('2 done', { exact: true })).toBeVisible();
});
