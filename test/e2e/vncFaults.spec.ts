import { expect, test } from './support/fixtures';
import {
  createSharedPanel,
  expectText,
  getPressStates,
  holdJog,
  openVnc,
  START,
} from './support/liveView';
import { getButton } from './support/getButton';

const HOUR_MS = 60 * 60 * 1000;
const LEASE_EXPIRY = { timeout: 45_000 };

test('fault: T5: a panel link cut during a press warns, and the reconnect sends only a release', async ({
  backend,
  startPanel,
  openApp,
}) => {
  const { owner, device, panel } = await createSharedPanel({ backend, startPanel });
  const page = await openVnc(openApp, owner, device);
  const touchScreen = await holdJog(page, panel);

  panel.link.cut();
  await expectText(page, 'A button may still be held');
  panel.link.restore();
  await expectText(page, 'Live');
  await touchScreen.move(START);
  await touchScreen.lift();

  await holdJog(page, panel);
  await expect.poll(() => getPressStates(panel)).toEqual([true, false, true]);
});

test('fault: a panel link that stays cut ends in an error and frees the panel', async ({
  backend,
  startPanel,
  openApp,
}) => {
  const { owner, device, panel } = await createSharedPanel({ backend, startPanel });
  const page = await openVnc(openApp, owner, device);

  panel.link.cut();
  await expectText(page, 'No connection');
  await expect
    .poll(() => backend.readDocument(`vncSessions/${device.id}`))
    .toMatchObject({ occupiedBy: null });

  panel.link.restore();
  await getButton(page, 'Try again').tap();
  await expectText(page, 'In control');
});

test('fault: a phone that has lost the server still reconnects to the panel', async ({
  backend,
  startPanel,
  openApp,
}) => {
  const { owner, device, panel } = await createSharedPanel({ backend, startPanel });
  const page = await openVnc(openApp, owner, device);

  page.serverLink.cut();
  panel.link.cut();
  await expectText(page, 'This picture may be out of date');
  panel.link.restore();

  await expectText(page, 'Live');
});

test('fault: P7: a panel link frozen during a press is marked, and takes no further input', async ({
  backend,
  startPanel,
  openApp,
}) => {
  const { owner, device, panel } = await createSharedPanel({ backend, startPanel });
  const page = await openVnc(openApp, owner, device);
  const touchScreen = await holdJog(page, panel);

  panel.link.freeze();
  await expectText(page, 'This picture may be out of date');
  await expectText(page, 'A button may still be held');
  await touchScreen.lift();
  await touchScreen.tap(START);
  panel.link.restore();

  await expectText(page, 'Live');
  await expect.poll(() => getPressStates(panel)).toContain(false);
  await holdJog(page, panel);
  expect(panel.getMachineState().isRunning).toBe(false);
});

test('fault: a take-over from a pressing phone that has lost the server waits for its release', async ({
  backend,
  startPanel,
  openApp,
}) => {
  test.slow();
  const { owner, guest, device, panel } = await createSharedPanel({ backend, startPanel });
  const guestPage = await openVnc(openApp, guest, device);
  const ownerPage = await openVnc(openApp, owner, device, 'Occupied: Guest');
  await getButton(ownerPage, 'Take over').tap();
  await holdJog(guestPage, panel);

  guestPage.serverLink.freeze();
  await getButton(ownerPage.getByRole('dialog'), 'Take over').tap();
  await expectText(ownerPage, 'Taking over');
  await expectText(guestPage, 'Server unreachable');
  expect(panel.getMachineState().pressedControl, 'T1: still held after 5 s').toBe('jog');

  await expectText(ownerPage, 'In control', LEASE_EXPIRY);
  expect(getPressStates(panel)).toEqual([true, false]);
  await expectText(guestPage, 'Control ended: the server was out of reach');

  guestPage.serverLink.restore();
  await expectText(guestPage, 'Occupied: Owner');
});

test('fault: control that is given while the server is cut still reaches the requester', async ({
  backend,
  startPanel,
  openApp,
}) => {
  test.slow();
  const { owner, guest, device, panel } = await createSharedPanel({ backend, startPanel });
  const ownerPage = await openVnc(openApp, owner, device);
  const guestPage = await openVnc(openApp, guest, device, 'Occupied: Owner');
  await getButton(guestPage, 'Ask for control').tap();
  await expectText(ownerPage, 'Guest asks for control');

  ownerPage.serverLink.cut();
  await getButton(ownerPage, 'Give control').tap();
  await expect(ownerPage.getByRole('switch', { name: 'Keyboard' })).toBeDisabled();

  await expectText(guestPage, 'In control', LEASE_EXPIRY);
  await holdJog(guestPage, panel);
  ownerPage.serverLink.restore();
  await expectText(ownerPage, 'Occupied: Guest');
});

test('fault: phones whose clocks are an hour wrong keep control and show the occupant', async ({
  backend,
  startPanel,
  openApp,
}) => {
  const { owner, guest, device, panel } = await createSharedPanel({ backend, startPanel });

  async function openWithClockOffset(member, offsetMs) {
    const page = await openApp(member, { path: 'about:blank' });
    await page.addInitScript((offset) => {
      const getTime = Date.now;
      Date.now = () => getTime() + offset;
    }, offsetMs);
    await page.goto(`/devices/${device.id}/vnc`);
    return page;
  }

  const ownerPage = await openWithClockOffset(owner, -HOUR_MS);
  await expectText(ownerPage, 'In control');
  const guestPage = await openWithClockOffset(guest, HOUR_MS);
  await expectText(guestPage, 'Occupied: Owner');
  await holdJog(ownerPage, panel);
});
