import { VIEW_ONLY } from '../support/sharing';
import { expect, test } from './support/fixtures';
import {
  createSharedPanel,
  createTouchScreen,
  expectPressedControl,
  expectText,
  getPicture,
  getPressStates,
  holdJog,
  openVnc,
  setAppVisible,
  START,
} from './support/liveView';
import { getButton } from './support/getButton';

test('acceptance 11: a second user who opens VNC sees "Occupied: <username>"', async ({
  backend,
  startPanel,
  openApp,
}) => {
  const { owner, guest, device, panel } = await createSharedPanel({ backend, startPanel });
  const ownerPage = await openVnc(openApp, owner, device);
  const guestPage = await openApp(guest, { path: `/devices/${device.id}` });
  await expectText(guestPage, 'Occupied: Owner');

  await getButton(guestPage, 'VNC').tap();
  await expectText(guestPage, 'Live');
  await expectText(guestPage, 'Occupied: Owner');
  await (await createTouchScreen(guestPage)).tap(START);

  await getButton(ownerPage, /^Back/).tap();
  await getButton(guestPage, 'Take control').tap();
  await expectText(guestPage, 'In control');
  expect(panel.inputs).toEqual([]);
});

test('Monitor occupies nothing, and Operate leads to VNC, where a tap starts the machine', async ({
  backend,
  startPanel,
  openApp,
}) => {
  const { owner, device, panel } = await createSharedPanel({ backend, startPanel });
  const page = await openApp(owner, { path: `/devices/${device.id}/monitor` });
  await expectText(page, 'Live');
  const touchScreen = await createTouchScreen(page);
  await touchScreen.tap(START);
  expect(await backend.readDocument(`vncSessions/${device.id}`)).toBeUndefined();

  await getButton(page, 'Operate').tap();
  await expectText(page, 'In control');
  await touchScreen.tap(START);

  await expect
    .poll(() => panel.inputs)
    .toEqual([
      { type: 'pointer', pressed: true, ...START },
      { type: 'pointer', pressed: false, ...START },
    ]);
  expect(panel.getMachineState().isRunning).toBe(true);
});

test('the keyboard enters a setpoint', async ({ backend, startPanel, openApp }) => {
  const { owner, device, panel } = await createSharedPanel({ backend, startPanel });
  const page = await openVnc(openApp, owner, device);

  await page.getByRole('switch', { name: 'Keyboard' }).tap();
  await page.getByLabel('Text to send').fill('42');
  await getButton(page, 'Enter').tap();

  await expect.poll(() => panel.getMachineState().setpoint).toBe(42);
});

test('T3: a pinch presses nothing, and the next tap hits the zoomed pixel', async ({
  backend,
  startPanel,
  openApp,
}) => {
  const { owner, device, panel } = await createSharedPanel({ backend, startPanel });
  const page = await openVnc(openApp, owner, device);
  const touchScreen = await createTouchScreen(page);

  await touchScreen.press({ x: 300, y: 240 }, { x: 500, y: 240 });
  await touchScreen.move({ x: 200, y: 240 }, { x: 600, y: 240 });
  await touchScreen.lift();
  await touchScreen.tap({ x: 600, y: 340 });

  await expect
    .poll(() => panel.inputs)
    .toEqual([
      { type: 'pointer', pressed: true, x: 500, y: 290 },
      { type: 'pointer', pressed: false, x: 500, y: 290 },
    ]);
});

test('in landscape and full screen, the picture fills the height and takes presses', async ({
  backend,
  startPanel,
  openApp,
}) => {
  const { owner, device, panel } = await createSharedPanel({ backend, startPanel });
  const page = await openVnc(openApp, owner, device);
  await page.setViewportSize({ width: 844, height: 390 });
  await getButton(page, 'Full screen').tap();
  await expect.poll(() => getPicture(page).boundingBox()).toMatchObject({ y: 0, height: 390 });

  // A tap directly after the one on "Full screen" is ignored.
  const touchScreen = await createTouchScreen(page);
  await expect(async () => {
    await touchScreen.tap(START);
    expect(panel.inputs[0]).toEqual({ type: 'pointer', pressed: true, ...START });
  }).toPass();
});

test('the touch lock keeps taps from the panel', async ({ backend, startPanel, openApp }) => {
  const { owner, device, panel } = await createSharedPanel({ backend, startPanel });
  const page = await openVnc(openApp, owner, device);
  const touchLock = page.getByRole('switch', { name: 'Touch lock' });

  await touchLock.check();
  await (await createTouchScreen(page)).tap(START);
  await touchLock.uncheck();
  await holdJog(page, panel);

  expect(getPressStates(panel)).toEqual([true]);
});

test('T4: cancelling, backgrounding and going back each send the release', async ({
  backend,
  startPanel,
  openApp,
}) => {
  const { owner, device, panel } = await createSharedPanel({ backend, startPanel });
  const page = await openApp(owner, { path: `/devices/${device.id}` });
  await getButton(page, 'VNC').tap();
  await expectText(page, 'In control');

  const touchScreen = await holdJog(page, panel);
  await touchScreen.cancel();
  await expectPressedControl(panel, null);

  const backgroundedTouch = await holdJog(page, panel);
  await setAppVisible(page, false);
  await expect.poll(panel.getViewers).toEqual([]);
  await backgroundedTouch.lift();
  await setAppVisible(page, true);
  await expectText(page, 'In control');

  await holdJog(page, panel);
  await page.goBack();
  await expect.poll(panel.getViewers).toEqual([]);
  // The release before the background was never confirmed, so the reconnect repeats it.
  expect(getPressStates(panel)).toEqual([true, false, true, false, false, true, false]);
});

test('T7: a view-only guest sends no input from VNC, a grid tile or Monitor', async ({
  backend,
  startPanel,
  openApp,
}) => {
  const { guest, device, panel } = await createSharedPanel(
    { backend, startPanel },
    { rights: VIEW_ONLY },
  );
  const page = await openVnc(openApp, guest, device, 'Live');
  const touchScreen = await createTouchScreen(page);
  await expect(page.getByRole('switch', { name: 'Keyboard' })).toBeDisabled();
  await expect(page.getByRole('switch', { name: 'Touch lock' })).toBeDisabled();
  await touchScreen.tap(START);
  await page.keyboard.type('42');

  await page.goto(`/grid?deviceIds=${device.id}`);
  await getButton(page, `${device.name}, Live`).tap();
  await expectText(page, 'Watching');
  await touchScreen.tap(START);
  await page.keyboard.type('42');

  await getButton(page, 'Disconnect').tap();
  await expectText(page, 'Closed');
  await expect.poll(panel.getViewers).toEqual([]);
  expect(panel.inputs).toEqual([]);
});

test('another machine at the address is refused, and Try again finds the right one', async ({
  backend,
  lan,
  startPanel,
  openApp,
}) => {
  const { owner, device, panel } = await createSharedPanel({ backend, startPanel });
  const openMachine = await startPanel(undefined, { passwordMode: 'none' });
  const protectedMachine = await startPanel();

  lan.addRoute(panel, openMachine.getBoundPort());
  const page = await openVnc(openApp, owner, device, 'Another machine is at this address');

  lan.addRoute(panel, protectedMachine.getBoundPort());
  await getButton(page, 'Try again').tap();
  await expect(page.getByText('another machine, or a changed password')).toBeVisible();
  await expectText(page, 'No connection');

  lan.addRoute(panel, panel.getBoundPort());
  await getButton(page, 'Try again').tap();
  await expectText(page, 'In control');
});

test('a panel with neither password nor serial takes input only after a confirmation', async ({
  backend,
  startPanel,
  openApp,
}) => {
  const panelOptions = { passwordMode: 'none', desktopName: 'HMI' };
  const { owner, device, panel } = await createSharedPanel({ backend, startPanel }, panelOptions);
  const page = await openVnc(openApp, owner, device, 'Is this the right machine?');

  await (await createTouchScreen(page)).tap(START);
  await getButton(page, 'Yes, allow input').tap();
  await expect(page.getByRole('switch', { name: 'Keyboard' })).toBeEnabled();
  await holdJog(page, panel);

  expect(getPressStates(panel)).toEqual([true]);
});
