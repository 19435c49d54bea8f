import { raiseAlarm, raiseAlarms } from '../support/raiseAlarm';
import { VIEW_ONLY } from '../support/sharing';
import { expect, test } from './support/fixtures';

/** Opens the app of an owner who has one old alarm, and waits until the feed has loaded. */
async function openWithOldAlarm(backend, openApp) {
  const owner = await backend.addMember('Owner');
  const device = await backend.addDevice(owner, { name: 'Mixer' });
  await raiseAlarm(backend, device, { text: 'Old fault' });
  const page = await openApp(owner);
  await expect(page.getByRole('tab', { name: 'Messages, 1 unread' })).toBeVisible();
  return { owner, device, page, notice: page.getByTestId('toast') };
}

test('only a new alarm shows as a notice, which leads to its panel', async ({
  backend,
  openApp,
}) => {
  const { device, page, notice } = await openWithOldAlarm(backend, openApp);
  expect(await notice.count()).toBe(0);

  await raiseAlarm(backend, device, { text: 'New fault' });
  await expect(notice).toHaveAccessibleName('Mixer New fault');
  await notice.tap();
  await expect(page).toHaveURL(`/devices/${device.id}`);
});

test('alarms that arrive together share a notice, which leads to Messages', async ({
  backend,
  openApp,
}) => {
  const { device, page, notice } = await openWithOldAlarm(backend, openApp);
  const events = [{ text: 'Fault 1' }, { text: 'Fault 2' }];

  await raiseAlarms(backend, device, events);
  await expect(notice).toContainText('2 new alarms');
  await notice.tap();
  await expect(page).toHaveURL('/messages');

  await page.getByRole('button', { name: 'Old fault' }).tap();
  await expect(page).toHaveURL(`/devices/${device.id}`);
  await raiseAlarms(backend, device, events);
  await notice.tap();
  await expect(page).toHaveURL('/messages');
  await expect(page.getByRole('tablist', { includeHidden: true })).toHaveCount(1);
});

test('no notice shows with push off or without the alarm right', async ({ backend, openApp }) => {
  const { owner, device, page, notice } = await openWithOldAlarm(backend, openApp);
  const otherOwner = await backend.addMember('Plant Manager');
  const sharedDevice = await backend.addDevice(otherOwner);
  await backend.shareDevice(otherOwner, sharedDevice, owner, { rights: VIEW_ONLY });
  await backend.context.collections.devices.doc(device.id).update({ pushEnabled: false });

  await raiseAlarm(backend, sharedDevice);
  await raiseAlarm(backend, device);

  await expect(page.getByRole('tab', { name: 'Messages, 2 unread' })).toBeVisible();
  expect(await notice.count()).toBe(0);
});

test('no notice covers the VNC screen', async ({ backend, openApp, startPanel }) => {
  const owner = await backend.addMember('Owner');
  const device = await backend.addDevice(owner);
  const panel = await startPanel(device);
  const page = await openApp(owner, { path: `/devices/${device.id}/vnc` });
  await expect(page.getByLabel('Messages, 1 unread')).toBeAttached();

  await panel.raiseAlarm('New fault');

  await expect(page.getByLabel('Messages, 2 unread')).toBeAttached();
  expect(await page.getByTestId('toast').count()).toBe(0);
});
