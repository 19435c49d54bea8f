import { expect, test } from './support/fixtures';
import {
  chooseMenuItem,
  createSharedDevice,
  getDeviceRow,
  getDialog,
  getVisibleText,
  prepareReplace,
} from './support/fleetScreens';
import { openVnc } from './support/liveView';
import { getButton } from './support/getButton';

test('acceptance 8: Replace changes the serial and keeps name, notes, groups and guests', async ({
  backend,
  openApp,
  camera,
}) => {
  const { owner, guest, device, path } = await createSharedDevice(backend);
  await backend.context.collections.devices.doc(device.id).update({ notes: 'Cabinet 4' });
  await backend.addGroup(owner, [device]);
  const newUnit = await backend.addUnit();
  camera.showLabel(newUnit);
  const ownerPage = await openApp(owner, { path });
  const guestPage = await openApp(guest);
  await expect(getDeviceRow(guestPage, 'Line 1')).toContainText(device.serial);

  await (await prepareReplace(ownerPage)).tap();

  await expect(ownerPage.getByRole('heading', { name: 'Line 1' })).toBeVisible();
  for (const text of [`Serial${newUnit.serial}`, 'NotesCabinet 4', 'GroupsSite', '1 guest']) {
    await expect(getVisibleText(ownerPage, text)).toBeVisible();
  }
  await expect(getDeviceRow(guestPage, 'Line 1')).toContainText(`${newUnit.serial}Guest`);
});

test('Replace refuses a unit that is already owned', async ({ backend, openApp, camera }) => {
  const { owner, guest, path } = await createSharedDevice(backend);
  camera.showLabel(await backend.addDevice(guest));
  const page = await openApp(owner, { path });

  await (await prepareReplace(page)).tap();

  await expect(getDialog(page, 'Replace the panel?')).toContainText('already owned');
});

test("a new name and notes reach the guest's open screen", async ({ backend, openApp }) => {
  const { owner, guest, path } = await createSharedDevice(backend);
  const ownerPage = await openApp(owner, { path });
  const guestPage = await openApp(guest, { path });

  await chooseMenuItem(ownerPage, 'Edit name/notes');
  await ownerPage.getByRole('textbox', { name: 'Name' }).fill('  Filler   2 ');
  await ownerPage.getByRole('textbox', { name: 'Notes' }).fill('<b>Key</b> at {{gate}}');
  await getButton(ownerPage, 'Save').tap();

  await expect(guestPage.getByRole('heading', { name: 'Filler 2' })).toBeVisible();
  await expect(guestPage.getByText('<b>Key</b> at {{gate}}')).toBeVisible();
});

test('Device Detail shows who operates the panel', async ({ backend, openApp, startPanel }) => {
  const { owner, guest, device, path } = await createSharedDevice(backend);
  await startPanel(device);
  const ownerPage = await openApp(owner, { path });

  await openVnc(openApp, guest, device);

  await expect(ownerPage.getByText('Occupied: Plant Operator')).toBeVisible();
});

test('the owner turns push off', async ({ backend, openApp }) => {
  const { owner, device, path } = await createSharedDevice(backend);
  const page = await openApp(owner, { path });

  await chooseMenuItem(page, 'Push settings');
  await page.getByRole('switch', { name: 'Push alarms' }).tap();

  await expect(page.getByRole('switch', { name: 'Push alarms' })).not.toBeChecked();
  expect(await backend.readDocument(`devices/${device.id}`)).toMatchObject({ pushEnabled: false });
});

test('the owner overrides the VNC address and returns to the reported one', async ({
  backend,
  openApp,
}) => {
  const { owner, path } = await createSharedDevice(backend);
  const page = await openApp(owner, { path });
  const addressRow = page.getByRole('button', { name: 'VNC address' });

  await addressRow.tap();
  await page.getByRole('textbox', { name: 'Host' }).fill(' Gateway.Example.com ');
  await page.getByRole('textbox', { name: 'Port' }).fill('15900');
  await getButton(page, 'Save').tap();
  await expect(addressRow).toContainText('gateway.example.com:15900');

  await addressRow.tap();
  await getButton(page, 'Use the reported address').tap();
  await expect(addressRow).toContainText('As reported by the panel');
});

test("Release all ends the access on the guest's open screen", async ({ backend, openApp }) => {
  const { owner, guest, path } = await createSharedDevice(backend);
  const ownerPage = await openApp(owner, { path });
  const guestPage = await openApp(guest, { path });
  await expect(guestPage.getByText('Shared byService Engineer')).toBeVisible();

  await chooseMenuItem(ownerPage, 'Release all');
  await getButton(getDialog(ownerPage, 'Release all guests?'), 'Release all').tap();

  await expect(guestPage.getByText('no longer shared with you')).toBeVisible();
  await expect(ownerPage.getByText('No guests')).toBeVisible();
});

test('a revocation shows as pending until the panel reports', async ({
  backend,
  openApp,
  startPanel,
}) => {
  const { owner, device, path } = await createSharedDevice(backend);
  const panel = await startPanel(device);
  const page = await openApp(owner, { path });
  await expect(page.getByText('Online since')).toBeVisible();
  await expect(page.getByText('Access change pending')).toBeHidden();

  panel.stopHeartbeats();
  await owner.call('releaseDevice', { deviceId: device.id });
  await expect(page.getByText('Access change pending')).toBeVisible();

  await panel.startHeartbeats();
  await expect(page.getByText('Access change pending')).toBeHidden();
});

test("the guest's menu offers only Leave, which removes the share", async ({
  backend,
  openApp,
}) => {
  const { guest, device, path } = await createSharedDevice(backend);
  const page = await openApp(guest, { path });

  await getButton(page, 'More actions').tap();
  await expect(getDialog(page, 'Line 1').getByRole('button')).toHaveCount(1);
  await getButton(getDialog(page, 'Line 1'), 'Leave').tap();
  await getButton(getDialog(page, 'Leave Line 1?'), 'Leave').tap();

  await expect(page.getByText('No devices yet')).toBeVisible();
  expect(await backend.readDocument(`devices/${device.id}`)).toMatchObject({ guestIds: [] });
});

test('Delete removes the panel for the owner and the guest', async ({ backend, openApp }) => {
  const { owner, guest, path } = await createSharedDevice(backend);
  const ownerPage = await openApp(owner, { path });
  const guestPage = await openApp(guest);
  await expect(getDeviceRow(guestPage, 'Line 1')).toBeVisible();

  await chooseMenuItem(ownerPage, 'Delete');
  await getButton(getDialog(ownerPage, 'Delete Line 1?'), 'Delete').tap();

  await expect(ownerPage.getByText('No devices yet')).toBeVisible();
  await expect(guestPage.getByText('No devices yet')).toBeVisible();
});
