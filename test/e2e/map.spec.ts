import { range } from 'es-toolkit';

import { expect, test } from './support/fixtures';

const SITE = { lat: 48.78, lng: 9.18 };

let owner;
test.beforeEach(async ({ backend }) => {
  owner = await backend.addMember('Owner');
});

test("a marker's callout leads to Device Detail", async ({ backend, openApp }) => {
  const device = await backend.addDevice(owner, { name: 'Press', unit: SITE });
  const page = await openApp(owner, { path: '/map' });

  await page.getByRole('button', { name: 'Marker: Press, Offline' }).tap();
  await page.getByTestId('map-callout').getByText(device.serial).tap();

  await expect(page.getByRole('heading', { name: 'Press' })).toBeVisible();
});

test('M1: eight panels at one position open as a list of eight', async ({ backend, openApp }) => {
  for (const index of range(8)) {
    await backend.addDevice(owner, { name: `Cell ${index}`, unit: SITE });
  }
  await backend.addDevice(owner, { name: 'Pump', unit: { lat: 0, lng: 32.5 } });
  const page = await openApp(owner, { path: '/map' });

  await page.getByRole('button', { name: 'Marker: 8 panels' }).tap();

  await expect(page.getByTestId('map-list')).toContainText('8 panels at this location');
});

test('M1: latitude 0 is drawn, and the banner counts only the panel without coordinates', async ({
  backend,
  openApp,
}) => {
  await backend.addDevice(owner, { name: 'Pump', unit: { lat: 0, lng: 32.5 } });
  await backend.addDevice(owner, { name: 'Test bench' });

  const page = await openApp(owner, { path: '/map' });

  await expect(page.getByRole('button', { name: 'Marker: Pump' })).toBeVisible();
  await expect(page.getByText('1 panel has no location')).toBeVisible();
});

test('a marker follows the status of its panel', async ({ backend, openApp, startPanel }) => {
  const device = await backend.addDevice(owner, { name: 'Press', unit: SITE });
  const page = await openApp(owner, { path: '/map' });
  await expect(page.getByRole('button', { name: 'Marker: Press, Offline' })).toBeVisible();

  await startPanel(device, { position: SITE });

  await expect(page.getByRole('button', { name: 'Marker: Press, Online' })).toBeVisible();
});

test("the owner's pin overrides the position that the panel reports", async ({
  backend,
  openApp,
  startPanel,
}) => {
  const device = await backend.addDevice(owner, { unit: SITE });
  const page = await openApp(owner, { path: `/devices/${device.id}/location` });
  await expect(page.getByText('48.78000, 9.18000')).toBeVisible();

  await page.mouse.move(300, 500);
  await page.mouse.down();
  await page.mouse.move(100, 500, { steps: 4 });
  await page.mouse.up();
  await page.getByRole('button', { name: 'Place pin here' }).tap();
  await expect(page.getByTestId('toast')).toContainText('Saved');
  await startPanel(device, { position: SITE });

  const { lng } = await backend.readDocument(`devices/${device.id}`);
  expect(lng).toBeCloseTo(9.249, 2);
});
