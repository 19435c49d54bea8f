import { expect, test } from './support/fixtures';
import {
  chooseMenuItem,
  createSharedDevice,
  getDeviceRow,
  getDeviceRows,
  getDialog,
  getVisibleText,
  waitForSavedList,
} from './support/fleetScreens';
import { setAppVisible } from './support/liveView';
import { getButton } from './support/getButton';

function getOfflineBanner(page) {
  return getVisibleText(page, 'Server unreachable');
}

test('F2: cold starts with the server down show the saved panels and the banner', async ({
  backend,
  openApp,
}) => {
  const owner = await backend.addMember('Owner');
  for (const name of ['Line 1', 'Line 2', 'Line 3']) await backend.addDevice(owner, { name });
  const page = await openApp(owner);
  await waitForSavedList(page, 'devices', 'Line 3');
  page.serverLink.cut();

  // The second start shows that the first one's empty cached snapshot replaced nothing.
  for (let startCount = 0; startCount < 2; startCount++) {
    await page.reload();
    await expect(getOfflineBanner(page)).toBeVisible();
    await expect(getDeviceRows(page)).toHaveCount(3);
  }
});

test('a frozen server raises the banner', async ({ backend, openApp }) => {
  const page = await openApp(await backend.addMember('Owner'));
  await expect(page.getByText('No devices yet')).toBeVisible();

  page.serverLink.freeze();

  await expect(getOfflineBanner(page)).toBeVisible();
});

test('offline, Scan and the writing items of the menu are disabled', async ({
  backend,
  openApp,
}) => {
  const { owner } = await createSharedDevice(backend);
  const page = await openApp(owner);
  await expect(getDeviceRow(page, 'Line 1')).toBeVisible();

  page.serverLink.cut();

  await expect(getButton(page, 'Scan QR')).toBeDisabled();
  await getDeviceRow(page, 'Line 1').tap();
  await getButton(page, 'More actions').tap();
  const enabledItems = getDialog(page, 'Line 1').getByRole('button', { disabled: false });
  await expect(enabledItems).toHaveText([/Guests/, /Push settings/]);
});

test('a guest list that was never opened is read-only after a cold start offline', async ({
  backend,
  openApp,
}) => {
  const { owner, path } = await createSharedDevice(backend);
  const page = await openApp(owner);
  await waitForSavedList(page, 'devices', 'Line 1');
  await waitForSavedList(page, 'guests', 'Plant Operator');

  page.serverLink.cut();
  await page.goto(`${path}/guests`);

  const guestCard = page.getByRole('group', { name: 'Plant Operator' });
  await expect(guestCard.getByRole('switch', { checked: true, disabled: true })).toHaveCount(3);
  await expect(guestCard.getByRole('button', { disabled: false })).toHaveCount(0);
});

test('the list catches up without a restart when the server is back', async ({
  backend,
  openApp,
}) => {
  const owner = await backend.addMember('Owner');
  const page = await openApp(owner);
  await expect(page.getByText('No devices yet')).toBeVisible();
  page.serverLink.cut();
  await expect(getOfflineBanner(page)).toBeVisible();
  await backend.addDevice(owner, { name: 'Line 1' });

  page.serverLink.restore();

  await expect(getDeviceRow(page, 'Line 1')).toBeVisible();
  await expect(getOfflineBanner(page)).toBeHidden();
});

test('an edit that fails on a cut link keeps its text and does not land later', async ({
  backend,
  openApp,
}) => {
  const { owner, device, path } = await createSharedDevice(backend);
  const page = await openApp(owner, { path });
  await chooseMenuItem(page, 'Edit name/notes');
  await page.getByRole('textbox', { name: 'Name' }).fill('Filler 2');
  await page.route(/documents:commit/, (route) => {
    page.serverLink.cut();
    return route.continue();
  });

  await getButton(page, 'Save').tap();
  await expect(page.getByText('not confirmed')).toBeVisible();
  await expect(getOfflineBanner(page)).toBeVisible();
  await page.unrouteAll();
  page.serverLink.restore();

  await expect(getButton(page, 'Save')).toBeEnabled();
  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('Filler 2');
  expect(await backend.readDocument(`devices/${device.id}`)).toMatchObject({ name: 'Line 1' });
});

test('F3: a share that ends in the background is gone on return', async ({ backend, openApp }) => {
  const { owner, guest, device } = await createSharedDevice(backend);
  const page = await openApp(guest);
  await expect(getDeviceRow(page, 'Line 1')).toBeVisible();

  // A phone closes the sockets of a suspended app.
  await setAppVisible(page, false);
  page.serverLink.cut();
  await owner.call('removeGuest', { deviceId: device.id, guestId: guest.id });
  page.serverLink.restore();
  await setAppVisible(page, true);

  await expect(page.getByText('No devices yet')).toBeVisible();
});
