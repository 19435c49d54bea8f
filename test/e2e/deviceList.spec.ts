import { randomUUID } from 'node:crypto';

import { ALL_RIGHTS } from '@/shared/rights';

import { raiseCustomAlarm } from '../../functions/src/alarms/raiseCustomAlarm';
import { writeFleet } from '../support/writeFleet';
import { expect, test } from './support/fixtures';
import { getDeviceRow, getDeviceRows, getVisibleText } from './support/fleetScreens';
import { getButton } from './support/getButton';

async function createMixedFleet(backend) {
  const user = await backend.addMember('Service Engineer');
  const colleague = await backend.addMember('Colleague');
  const line10 = await backend.addDevice(user, { name: 'Line 10' });
  await backend.addDevice(user, { name: 'Line 2' });
  const coldStore = await backend.addDevice(colleague, { name: 'Kühlhaus' });
  await backend.shareDevice(colleague, coldStore, user);
  await backend.addGroup(user, [line10, coldStore]);
  return { user, line10 };
}

/** The list recycles its rows, so their order in the document is not their order on the screen. */
async function expectRowNames(page, expectedNames) {
  const readNames = () =>
    getDeviceRows(page).evaluateAll((rows) =>
      rows
        .sort((left, right) => left.getBoundingClientRect().y - right.getBoundingClientRect().y)
        .map((row) => row.querySelector('[dir]:not([aria-hidden])').textContent),
    );
  await expect.poll(readNames).toEqual(expectedNames);
}

async function chooseSortOrder(page, name) {
  await getButton(page, 'Sort').tap();
  await page.getByRole('radio', { name }).tap();
}

test('the search finds a name without its accents, and a serial', async ({ backend, openApp }) => {
  const { user, line10 } = await createMixedFleet(backend);
  const page = await openApp(user);
  await expectRowNames(page, ['Kühlhaus', 'Line 2', 'Line 10']);

  await page.getByRole('searchbox').fill('KUHL');
  await expectRowNames(page, ['Kühlhaus']);

  await page.getByRole('searchbox').fill(line10.serial.toLowerCase());
  await expectRowNames(page, ['Line 10']);
});

test('the chips filter by role and by group', async ({ backend, openApp }) => {
  const page = await openApp((await createMixedFleet(backend)).user);

  for (const [chip, expectedNames] of [
    ['Owned', ['Line 2', 'Line 10']],
    ['Shared', ['Kühlhaus']],
    ['Site', ['Kühlhaus', 'Line 10']],
  ]) {
    await page.getByRole('radio', { name: chip }).tap();
    await expectRowNames(page, expectedNames);
  }
});

test('the sort order outlasts a restart and follows a live status change', async ({
  backend,
  openApp,
  startPanel,
}) => {
  const { user, line10 } = await createMixedFleet(backend);
  const page = await openApp(user);
  await chooseSortOrder(page, 'Online first');
  await page.reload();
  await expectRowNames(page, ['Kühlhaus', 'Line 2', 'Line 10']);

  await startPanel(line10);

  await expectRowNames(page, ['Line 10', 'Kühlhaus', 'Line 2']);
});

test('a search in a scrolled list shows its first match', async ({ backend, openApp }) => {
  const owner = await backend.addMember('Owner');
  await writeFleet(backend.context, owner.id, 100);
  const page = await openApp(owner);
  await getDeviceRow(page, 'Line 1').hover();
  await page.mouse.wheel(0, 3000);
  await expect(getDeviceRow(page, 'Line 1')).not.toBeInViewport();

  await page.getByRole('searchbox').fill('line');

  await expect(getDeviceRow(page, 'Line 1')).toBeInViewport();
});

test('a long press starts a selection that opens as a grid', async ({ backend, openApp }) => {
  const { user, line10 } = await createMixedFleet(backend);
  const page = await openApp(user);

  await getDeviceRow(page, 'Line 10').hover();
  await page.mouse.down();
  await expect(page.getByText('1 selected')).toBeVisible();
  await page.mouse.up();
  await getDeviceRow(page, 'Line 2', 'checkbox').tap();
  await expect(page.getByText('2 selected')).toBeVisible();
  await getButton(page, 'Monitor as grid').tap();

  await expect(page).toHaveURL(new RegExp(`/grid\\?deviceIds=.+${line10.id}$`));
});

test('"Select all" hands only the filtered devices to the bulk actions', async ({
  backend,
  openApp,
}) => {
  const page = await openApp((await createMixedFleet(backend)).user);
  await page.getByRole('radio', { name: 'Owned' }).tap();

  await getButton(page, 'Select').tap();
  await getButton(page, 'Select all').tap();
  await getButton(page, 'Bulk actions').tap();

  await expect(page.getByRole('dialog', { name: '2 panels' })).toBeVisible();
});

for (const deviceCount of [31, 300]) {
  test(`F4: a guest sees all ${deviceCount} shared panels and an alarm of the last`, async ({
    backend,
    openApp,
  }) => {
    const owner = await backend.addMember('Owner');
    const guest = await backend.addMember('Guest');
    const devices = await writeFleet(backend.context, owner.id, deviceCount);
    const page = await openApp(guest);
    await expect(page.getByText('No devices yet')).toBeVisible();

    await owner.call('runBulkAction', {
      deviceIds: devices.map(({ id }) => id),
      action: { type: 'share', identifier: guest.email, rights: ALL_RIGHTS },
    });
    await expect(page.getByText(`${deviceCount} panels · 0 online`)).toBeVisible();

    const unit = await backend.context.collections.units.doc(devices.at(-1).serial).get();
    await raiseCustomAlarm(backend.context, unit, { id: randomUUID(), text: 'Tank level low' });
    await page.getByRole('tab', { name: 'Messages' }).tap();
    await expect(page.getByTestId('toast')).toBeHidden();
    await expect(getVisibleText(page, 'Tank level low').first()).toBeVisible();
  });
}

test('a list stays virtualised while another screen covers it', async ({ backend, openApp }) => {
  const owner = await backend.addMember('Owner');
  await writeFleet(backend.context, owner.id, 100);
  const page = await openApp(owner);

  await getDeviceRow(page, 'Line 1').tap();
  await getButton(page, 'Back, Devices').tap();

  await expect(getDeviceRow(page, 'Line 1')).toBeVisible();
  expect(await getDeviceRows(page).count()).toBeLessThan(50);
});
