import { expect, test } from './support/fixtures';
import {
  enterLabel,
  getAddPath,
  getDeviceRow,
  getDeviceRows,
  getVisibleText,
  submitDeviceName,
} from './support/fleetScreens';
import { getButton } from './support/getButton';

test('acceptance 3: a user without devices sees the empty state', async ({ backend, openApp }) => {
  const page = await openApp(await backend.addMember('Owner'));

  await expect(page.getByText("No devices yet — scan a panel's QR code.")).toBeVisible();
});

test('acceptance 4: a scanned and named panel appears with an Owner badge', async ({
  backend,
  openApp,
  camera,
}) => {
  const unit = await backend.addUnit();
  const page = await openApp(await backend.addMember('Service Engineer'));
  camera.showLabel(unit);

  await getButton(page, 'Scan QR').tap();
  await submitDeviceName(page, 'Filler 2');
  await getButton(page, 'Done').tap();

  await expect(page.getByRole('heading', { name: 'Devices' })).toBeVisible();
  await expect(getDeviceRow(page, 'Filler 2')).toContainText(`${unit.serial}Owner`);
});

test('acceptance 5: a second account that scans the same code is told "already owned"', async ({
  backend,
  openApp,
  camera,
}) => {
  camera.showLabel(await backend.addUnit());
  const firstPage = await openApp(await backend.addMember('Owner'), { path: '/add' });
  const secondPage = await openApp(await backend.addMember('Stranger'), { path: '/add' });

  await submitDeviceName(firstPage, 'Filler 2');
  await expect(firstPage.getByText('Panel added')).toBeVisible();
  await submitDeviceName(secondPage, 'Mine');

  await expect(secondPage.getByRole('alert')).toContainText('already owned');
});

test('a denied camera leads to manual entry, which forgives case, spaces and dashes', async ({
  backend,
  openApp,
}) => {
  const { serial, key } = await backend.addUnit();
  const page = await openApp(await backend.addMember('Owner'), {
    path: '/add',
    isCameraDenied: true,
  });
  await expect(getButton(page, 'Open settings')).toBeVisible();

  await enterLabel(page, {
    serial: ` ph-${serial.slice(2).toLowerCase()} `,
    key: key.replace(/..../g, '$& '),
  });
  await submitDeviceName(page, 'Filler 2');

  await expect(getDeviceRow(page, 'Filler 2')).toContainText(serial);
});

test('after "wrong key", only the key has to be typed again', async ({ backend, openApp }) => {
  const unit = await backend.addUnit();
  const page = await openApp(await backend.addMember('Owner'), { path: '/add' });
  await page.getByRole('radio', { name: 'Enter by hand' }).tap();
  await enterLabel(page, { serial: unit.serial, key: 'WRONGKEY1' });
  await submitDeviceName(page, 'Filler 2');
  await expect(page.getByRole('alert')).toContainText('wrong key');

  await page.getByRole('button', { name: 'Change' }).tap();
  await page.getByRole('textbox', { name: 'Key' }).fill(unit.key);
  await getButton(page, 'Continue').tap();
  await getButton(page, 'Add panel').tap();

  await expect(getDeviceRow(page, 'Filler 2')).toBeVisible();
});

test('the link of an unregistered label gives "unknown serial" with the server', async ({
  backend,
  openApp,
}) => {
  const path = getAddPath({ serial: 'PHNOSUCHUNIT', key: 'ANYKEY123' });
  const page = await openApp(await backend.addMember('Owner'), { path });

  await submitDeviceName(page, 'Filler 2');

  await expect(page.getByRole('alert')).toContainText('unknown serial on 127.0.0.1:8800');
});

test('a QR code that is not a panel label is reported, and scanning goes on', async ({
  backend,
  openApp,
  camera,
}) => {
  camera.showQrCode('WIFI:S:Plant;T:WPA;P:secret;;');
  const page = await openApp(await backend.addMember('Owner'), { path: '/add' });

  await expect(page.getByRole('alert')).toContainText('This QR code is not a panel label.');
  await expect(page.getByRole('switch', { name: 'Torch' })).toBeVisible();
});

test('scanning the label of a listed panel offers to open it', async ({
  backend,
  openApp,
  camera,
}) => {
  const owner = await backend.addMember('Owner');
  camera.showLabel(await backend.addDevice(owner, { name: 'Line 1' }));
  const page = await openApp(owner, { path: '/add' });

  await expect(getVisibleText(page, 'already in your devices as “Line 1”')).toBeVisible();
  await getButton(page, 'Open panel').tap();

  await expect(page.getByRole('heading', { name: 'Line 1' })).toBeVisible();
});

test('"Add another" commissions several panels in a row', async ({ backend, openApp, camera }) => {
  const path = getAddPath(await backend.addUnit());
  const page = await openApp(await backend.addMember('Owner'), { path });
  await submitDeviceName(page, 'Filler 1');

  camera.showLabel(await backend.addUnit());
  await getButton(page, 'Add another').tap();
  await submitDeviceName(page, 'Filler 2');

  await expect(getDeviceRows(page)).toContainText(['Filler 2', 'Filler 1']);
});

test('F1: repeated reads and five presses in one tick send one claim', async ({
  backend,
  openApp,
  camera,
}) => {
  camera.showLabel(await backend.addUnit());
  const page = await openApp(await backend.addMember('Owner'), { path: '/add' });
  let claimCount = 0;
  page.on('request', (request) => request.postData()?.includes('addDevice') && claimCount++);
  await page.getByRole('textbox', { name: 'Name' }).fill('Filler 2');

  await getButton(page, 'Add panel').evaluate((button) => {
    for (let pressCount = 0; pressCount < 5; pressCount++) button.click();
  });

  await expect(getDeviceRows(page)).toHaveCount(1);
  expect(claimCount).toBe(1);
});

test('F1: the retry after a lost reply succeeds and adds no second device', async ({
  backend,
  openApp,
}) => {
  const path = getAddPath(await backend.addUnit());
  const page = await openApp(await backend.addMember('Owner'), { path });
  await page.dropNextResponse('addDevice');
  await submitDeviceName(page, 'Filler 2');
  await expect(page.getByRole('alert')).toContainText('not confirmed');

  await getButton(page, 'Add panel').tap();
  await getButton(page, 'Done').tap();

  await expect(page.getByText('1 panel · 0 online')).toBeVisible();
});
