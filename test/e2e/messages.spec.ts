import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { range } from 'es-toolkit';

import { getAlarmReadId } from '@/shared/documents/alarm';

import { raiseAlarm, raiseAlarms } from '../support/raiseAlarm';
import { writeFleet } from '../support/writeFleet';
import { expect, test } from './support/fixtures';

const TODAY_START = Math.floor(Date.now() / millisecondsInDay) * millisecondsInDay;
const YESTERDAY_NOON = TODAY_START - 12 * millisecondsInHour;

const getRows = (page, name) =>
  page.getByRole('button', { name }).and(page.locator(':not([aria-label^="More actions"])'));
const getMessagesTab = (page) => page.getByRole('tab', { name: 'Messages' });

async function addOwnedDevice(backend) {
  const owner = await backend.addMember('Owner');
  return { owner, device: await backend.addDevice(owner, { name: 'Mixer' }) };
}

/** Returns the custom alarms "Fault 1" to "Fault `count`", oldest first. */
function createFaults(count) {
  return range(1, count + 1).map((number) => ({
    text: `Fault ${number}`,
    raisedAt: YESTERDAY_NOON + number * 1000,
  }));
}

test('acceptance 10: a panel that stops shows offline within about 90 s, with an alarm', async ({
  backend,
  openApp,
  startPanel,
}) => {
  test.slow();
  const { owner, device } = await addOwnedDevice(backend);
  const panel = await startPanel(device);
  const page = await openApp(owner);
  await expect(getRows(page, /Mixer Online/)).toBeVisible();

  await panel.sendHeartbeat();
  await panel.stop();
  const stoppedAt = Date.now();
  await expect(getRows(page, /Mixer Offline/)).toBeVisible({ timeout: 105_000 });
  expect(Date.now() - stoppedAt).toBeGreaterThan(85_000);

  await getMessagesTab(page).tap();
  await expect(getRows(page, /Mixer \d\d:\d\d Went offline/)).toHaveCount(1);
});

test("a panel's alarm appears live, and a tap marks it as read and opens the panel", async ({
  backend,
  openApp,
}) => {
  const { owner, device } = await addOwnedDevice(backend);
  const page = await openApp(owner, { path: '/messages' });
  await expect(page.getByText('No alarms')).toBeVisible();

  await raiseAlarm(backend, device, { text: '<b>Oil</b> at 92 °C' });
  await expect(getMessagesTab(page)).toHaveAccessibleName('Messages, 1 unread');
  await getRows(page, /^Unread Mixer .* <b>Oil<\/b> at 92 °C/).tap();

  await expect(page).toHaveURL(`/devices/${device.id}`);
  await page.goBack();
  await expect(getMessagesTab(page)).toHaveAccessibleName('Messages');
});

test('mark all as read goes by the newest alarm, whatever the time on the phone', async ({
  backend,
  openApp,
}) => {
  const { owner, device } = await addOwnedDevice(backend);
  await raiseAlarms(backend, device, createFaults(3));
  const page = await openApp(owner, { path: '/messages' });

  await page.getByRole('button', { name: 'More actions' }).first().tap();
  await page.getByRole('button', { name: 'Mark as read' }).tap();
  await expect(getMessagesTab(page)).toHaveAccessibleName('Messages, 2 unread');

  await page.getByRole('button', { name: 'Mark all as read' }).tap();
  await expect(getMessagesTab(page)).toHaveAccessibleName('Messages');

  await raiseAlarm(backend, device, createFaults(4).at(-1));
  await expect(getMessagesTab(page)).toHaveAccessibleName('Messages, 1 unread');
});

test('the feed loads older pages, and a new alarm leaves no gap between them', async ({
  backend,
  openApp,
}) => {
  const { owner, device } = await addOwnedDevice(backend);
  await raiseAlarms(backend, device, createFaults(102));
  const page = await openApp(owner, { path: '/messages' });
  await expect(getMessagesTab(page)).toHaveAccessibleName('Messages, 99+ unread');

  await expect(async () => {
    await page.mouse.move(200, 500);
    await page.mouse.wheel(0, 10_000);
    await expect(getRows(page, /Fault 1$/)).toBeInViewport({ timeout: 1000 });
  }).toPass();

  await raiseAlarm(backend, device);
  await expect(page.getByTestId('toast')).toBeVisible();
  await expect(getRows(page, /Fault [1-5]$/)).toHaveCount(5);
});

test('the type filter finds an alarm beyond the first page', async ({ backend, openApp }) => {
  const { owner, device } = await addOwnedDevice(backend);
  const oldestEvent = { type: 'offline', raisedAt: YESTERDAY_NOON };
  await raiseAlarms(backend, device, [oldestEvent, ...createFaults(100)]);
  const page = await openApp(owner, { path: '/messages' });

  await page.getByRole('radio', { name: 'Offline' }).tap();
  await expect(getRows(page, /Mixer/)).toHaveText([/Went offline/]);
});

test('the unread filter and the badge find an alarm beyond the first page', async ({
  backend,
  openApp,
}) => {
  const { owner, device } = await addOwnedDevice(backend);
  await raiseAlarm(backend, device, { type: 'offline', raisedAt: YESTERDAY_NOON });
  const { db, collections } = backend.context;
  const batch = db.batch();
  for (const { id, raisedAt } of await raiseAlarms(backend, device, createFaults(101))) {
    const readRef = collections.alarmReads.doc(getAlarmReadId(owner.id, id));
    batch.create(readRef, { userId: owner.id, alarmId: id, raisedAt });
  }
  await batch.commit();

  const page = await openApp(owner, { path: '/messages' });
  await expect(getMessagesTab(page)).toHaveAccessibleName('Messages, 1 unread');

  await page.getByRole('radio', { name: 'Custom' }).tap();
  await page.getByRole('checkbox', { name: 'Unread' }).tap();
  await page.getByRole('button', { name: 'Show all alarms' }).tap();
  await expect(getRows(page, /Fault 101$/)).toBeVisible();

  await page.getByRole('checkbox', { name: 'Unread' }).tap();
  await expect(getRows(page, /Mixer/)).toHaveText([/Went offline/]);
});

test('A3: an outage and a flapping panel each fold into one row that opens', async ({
  backend,
  openApp,
}) => {
  const { owner, device } = await addOwnedDevice(backend);
  const fleet = await writeFleet(backend.context, owner.id, 20);
  const outage = { type: 'offline', raisedAt: YESTERDAY_NOON };
  await Promise.all(fleet.map((fleetDevice) => raiseAlarm(backend, fleetDevice, outage)));
  const stateChanges = range(20).map((index) => ({
    type: index % 2 === 0 ? 'offline' : 'online',
    raisedAt: YESTERDAY_NOON + index * 100_000,
  }));
  await raiseAlarms(backend, device, stateChanges);

  const viewport = { width: 390, height: 1800 };
  const page = await openApp(owner, { path: '/messages', viewport });
  await expect(getRows(page, /^Unread/)).toHaveText([
    /Mixer.*Unstable, 20 changes/,
    /20 panels.*Went offline/,
  ]);

  await getRows(page, /20 panels/).tap();
  await expect(getRows(page, /Line \d+ 12:00 Went offline/)).toHaveCount(20);
  await getRows(page, /20 panels/).tap();
  await expect(getRows(page, /Line \d+/)).toHaveCount(0);

  await page.getByRole('button', { name: 'More actions for 20 panels' }).tap();
  await page.getByRole('button', { name: 'Acknowledge all' }).tap();
  await expect(getRows(page, /20 panels/)).toContainText('20 of 20 acknowledged');
});

test('team: both accounts see who acknowledged an alarm, and read stays personal', async ({
  backend,
  openApp,
}) => {
  const { owner, device } = await addOwnedDevice(backend);
  const guest = await backend.addMember('Service Engineer');
  await backend.shareDevice(owner, device, guest);
  await raiseAlarm(backend, device);
  const ownerPage = await openApp(owner, { path: '/messages' });
  const guestPage = await openApp(guest, { path: '/messages' });

  await guestPage.getByRole('button', { name: 'More actions' }).tap();
  await guestPage.getByRole('button', { name: 'Acknowledge', exact: true }).tap();

  for (const page of [ownerPage, guestPage]) {
    await expect(page.getByText(/Acknowledged by Service Engineer, .*\d\d:\d\d/)).toBeVisible();
  }
  await expect(getMessagesTab(guestPage)).toHaveAccessibleName('Messages');
  await expect(getMessagesTab(ownerPage)).toHaveAccessibleName('Messages, 1 unread');
});

test('a tap on the alarm of a deleted panel shows the alarm', async ({ backend, openApp }) => {
  const { owner, device } = await addOwnedDevice(backend);
  await raiseAlarm(backend, device);
  await owner.call('deleteDevice', { deviceId: device.id });
  const page = await openApp(owner, { path: '/messages' });

  await getRows(page, /Mixer/).tap();
  await expect(page.getByRole('dialog', { name: 'Mixer' })).toContainText(device.serial);
});

test('the feed stays live after a refresh', async ({ backend, openApp }) => {
  const { owner, device } = await addOwnedDevice(backend);
  const page = await openApp(owner, { path: '/messages' });
  await expect(page.getByText('No alarms')).toBeVisible();

  const refreshButton = page.getByRole('button', { name: 'Refresh' });
  await refreshButton.tap();
  await expect(refreshButton).toBeEnabled();
  await expect(page.getByTestId('toast')).toBeHidden();

  await raiseAlarm(backend, device);
  await expect(getRows(page, /^Unread Mixer/)).toBeVisible();
});

test('saved alarms are readable, and read-only, after a start without the server', async ({
  backend,
  openApp,
}) => {
  const { owner, device } = await addOwnedDevice(backend);
  await raiseAlarm(backend, device);
  const page = await openApp(owner, { path: '/messages' });
  await expect(getRows(page, /^Unread Mixer/)).toBeVisible();

  page.serverLink.cut();
  await page.reload();

  await expect(page.getByText('Server unreachable')).toBeVisible();
  await expect(getRows(page, /^Unread Mixer/)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Mark all as read' })).toBeDisabled();
  await page.getByRole('button', { name: 'More actions' }).tap();
  await expect(page.getByRole('button', { name: 'Acknowledge' })).toBeDisabled();
});
