import { getShareId } from '@/shared/documents/share';

import { VIEW_ONLY } from '../support/sharing';
import { expect, test } from './support/fixtures';
import {
  chooseMenuItem,
  createSharedDevice,
  getDeviceRow,
  getDialog,
  getVisibleText,
  prepareTransfer,
} from './support/fleetScreens';
import { createTouchScreen, expectText, START } from './support/liveView';
import { getButton } from './support/getButton';

async function openUnsharedDevice(backend, openApp) {
  const owner = await backend.addMember('Service Engineer');
  const guest = await backend.addMember('Plant Operator');
  const device = await backend.addDevice(owner, { name: 'Line 1' });
  const ownerPage = await openApp(owner, { path: `/devices/${device.id}` });
  return { owner, guest, device, ownerPage };
}

async function fillShareForm(page, identifier) {
  await chooseMenuItem(page, 'Share');
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.getByRole('textbox', { name: 'Phone or e-mail' }).fill(identifier);
}

function readShare(backend, device, guest) {
  return backend.readDocument(`shares/${getShareId(device.id, guest.id)}`);
}

async function swipeLeft(page, locator, distance) {
  const { x, y, width, height } = await locator.boundingBox();
  await page.mouse.move(x + width * 0.8, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width * 0.8 - distance, y + height / 2, { steps: 10 });
  await page.mouse.up();
}

test('acceptance 6: a view-only guest sees the device, with the VNC input disabled', async ({
  backend,
  openApp,
  startPanel,
}) => {
  const { guest, device, ownerPage } = await openUnsharedDevice(backend, openApp);
  const panel = await startPanel(device);
  const guestPage = await openApp(guest);

  await fillShareForm(ownerPage, ` ${guest.email.toUpperCase()}`);
  await getButton(ownerPage, 'Share').tap();
  await getDeviceRow(guestPage, 'Line 1').tap();
  await getButton(guestPage, 'VNC').tap();
  await expectText(guestPage, 'Live');
  await (await createTouchScreen(guestPage)).tap(START);

  await expect(guestPage.getByRole('switch', { name: 'Keyboard' })).toBeDisabled();
  await expect(guestPage.getByRole('switch', { name: 'Touch lock' })).toBeDisabled();
  // Once the connection has closed, no input can still be on its way.
  await getButton(guestPage, 'Disconnect').tap();
  await expect.poll(panel.getViewers).toEqual([]);
  expect(panel.inputs).toEqual([]);
});

test('acceptance 7: after Transfer the guest shows Owner and the owner shows Guest', async ({
  backend,
  openApp,
}) => {
  const { owner, guest, path } = await createSharedDevice(backend, { rights: VIEW_ONLY });
  const ownerPage = await openApp(owner, { path });
  const guestPage = await openApp(guest);
  await expect(getDeviceRow(guestPage, 'Line 1')).toContainText('Guest');

  await (await prepareTransfer(ownerPage, 'Plant Operator')).tap();

  await expect(getDeviceRow(guestPage, 'Line 1')).toContainText('Owner');
  await expect(ownerPage.getByText('Shared byPlant Operator')).toBeVisible();
  await getButton(ownerPage, /^Back/).tap();
  await expect(getDeviceRow(ownerPage, 'Line 1')).toContainText('Guest');
});

test('a double tap does not pass both confirmations of Transfer', async ({ backend, openApp }) => {
  const { owner, device, path } = await createSharedDevice(backend);
  const page = await openApp(owner, { path: `${path}/transfer` });
  await page.getByRole('radio', { name: 'Plant Operator' }).tap();
  await getButton(page, 'Transfer ownership').tap();

  await getButton(page, 'Continue').dblclick({ delay: 60 });

  await expect(getButton(getDialog(page, 'You cannot undo this'), 'Transfer')).toBeDisabled();
  expect(await backend.readDocument(`devices/${device.id}`)).toMatchObject({ ownerId: owner.id });
});

test('sharing with an unknown account says so and keeps the input', async ({
  backend,
  openApp,
}) => {
  const { ownerPage } = await openUnsharedDevice(backend, openApp);

  await fillShareForm(ownerPage, 'nobody@example.com');
  await getButton(ownerPage, 'Share').tap();

  await expect(ownerPage.getByRole('alert')).toContainText('No account has this');
  await expect(ownerPage.getByRole('textbox')).toHaveValue('nobody@example.com');
});

test("a right granted in the Guest List reaches the guest's open screen", async ({
  backend,
  openApp,
}) => {
  const { owner, guest, path } = await createSharedDevice(backend, { rights: VIEW_ONLY });
  const ownerPage = await openApp(owner, { path });
  const guestPage = await openApp(guest, { path });
  await expect(guestPage.getByText('OperateNot allowed')).toBeVisible();

  await chooseMenuItem(ownerPage, 'Guests');
  await ownerPage.getByRole('switch', { name: 'Operate' }).tap();

  await expect(guestPage.getByText('OperateAllowed')).toBeVisible();
});

test('a swipe removes a guest after a confirmation', async ({ backend, openApp }) => {
  const { owner, path } = await createSharedDevice(backend);
  const page = await openApp(owner, { path: `${path}/guests` });

  await swipeLeft(page, page.getByText('Plant Operator'), 150);
  await getButton(getDialog(page, 'Remove Plant Operator?'), 'Remove').tap();

  await expect(page.getByText('No guests')).toBeVisible();
});

test('a swipe that starts on a switch changes no right', async ({ backend, openApp }) => {
  const { owner, path } = await createSharedDevice(backend, { rights: VIEW_ONLY });
  const page = await openApp(owner, { path: `${path}/guests` });

  await swipeLeft(page, page.getByRole('switch', { name: 'Operate' }), 150);
  await getButton(getDialog(page, 'Remove Plant Operator?'), 'Cancel').tap();

  await expect(page.getByRole('switch', { name: 'Operate' })).not.toBeChecked();
});

test('a guest can be removed without a swipe', async ({ backend, openApp }) => {
  const { owner, path } = await createSharedDevice(backend);
  const page = await openApp(owner, { path: `${path}/guests` });

  await getButton(page, 'Remove Plant Operator').tap();
  await getButton(getDialog(page, 'Remove Plant Operator?'), 'Remove').tap();

  await expect(page.getByText('No guests')).toBeVisible();
});

test('team: both sides see the time left of a share, which goes at its end', async ({
  backend,
  openApp,
}) => {
  const { owner, guest, device, ownerPage } = await openUnsharedDevice(backend, openApp);
  const guestPage = await openApp(guest);

  await fillShareForm(ownerPage, guest.email);
  await ownerPage.getByRole('radio', { name: '1 week' }).tap();
  await getButton(ownerPage, 'Share').tap();
  await ownerPage.getByRole('button', { name: 'Guests 1 guest' }).tap();
  await getDeviceRow(guestPage, 'Line 1').tap();
  await expect(ownerPage.getByText('7 days left')).toBeVisible();
  await expect(guestPage.getByText('7 days left')).toBeVisible();

  const expiry = { type: 'after', durationMs: 2000 };
  await owner.call('updateShare', { deviceId: device.id, guestId: guest.id, expiry });

  await expect(guestPage.getByText('no longer shared with you')).toBeVisible();
  // The minute job may have finished its run before this share became due.
  await expect(getVisibleText(ownerPage, 'No guests')).toBeVisible({ timeout: 75_000 });
});

test("a share's end can be moved to the close of a picked day in the phone's time zone", async ({
  backend,
  openApp,
}) => {
  const { owner, guest, device, path } = await createSharedDevice(backend);
  const page = await openApp(owner, { path: `${path}/guests`, timezoneId: 'Asia/Shanghai' });

  await page.getByRole('button', { name: 'Access ends No end' }).tap();
  await page.getByRole('radio', { name: 'Date' }).tap();
  await page.getByLabel('Last day').fill('2090-03-15');
  await getButton(page, 'Save').tap();

  await expect(page.getByText(/\d+ years left/)).toBeVisible();
  const { expiresAt } = await readShare(backend, device, guest);
  expect(expiresAt.toDate()).toEqual(new Date('2090-03-15T23:59:59.999+08:00'));
});
