import { LOOPBACK_HOST, PORTS } from '../../dev/config';
import { CONTROLS, SCREEN_SIZE } from '../../dev/panels/hmi/layout';
import { signIn, submitForm } from './support/accountActions';
import { expect, test } from './support/fixtures';
import { getDeviceRow, getVisibleText, submitDeviceName } from './support/fleetScreens';
import { createTouchScreen, expectText, getPicture, readPngColor, START } from './support/liveView';
import { getButton } from './support/getButton';

const DEVICE_NAME = 'Syrup room';

async function isStopButtonRed(page) {
  const { x, y, height } = CONTROLS.stop;
  const [red, green, blue] = readPngColor(
    await getPicture(page).screenshot(),
    (x + height / 2) / SCREEN_SIZE.width,
    (y + height / 2) / SCREEN_SIZE.height,
  );
  return red > 2 * Math.max(green, blue);
}

test('an engineer signs in, adds a panel and starts its machine', async ({
  backend,
  camera,
  openApp,
  startPanel,
}) => {
  const engineer = await backend.addMember('Service Engineer');
  const unit = await backend.addUnit();
  const page = await openApp();

  await test.step('Server Settings', async () => {
    await getButton(page, /^Server Settings/).tap();
    await submitForm(page, { Host: LOOPBACK_HOST, 'Custom port': String(PORTS.gateway) }, 'Test');
    await expectText(page, 'Connection successful');
    await getButton(page, 'Save').tap();
  });

  await test.step('Sign In', () => signIn(page, engineer.email, engineer.password));

  await test.step('Scan', async () => {
    camera.showLabel(unit);
    await getButton(page, 'Scan QR').tap();
    await submitDeviceName(page, DEVICE_NAME);
    await getButton(page, 'Done').tap();
    await expect(getDeviceRow(page, DEVICE_NAME)).toHaveAccessibleName(/Offline/);
  });

  const panel = await startPanel(unit);
  await expect(getDeviceRow(page, DEVICE_NAME)).toHaveAccessibleName(/Online/);

  await test.step('Device Detail', async () => {
    await getDeviceRow(page, DEVICE_NAME).tap();
    await expect(page.getByRole('heading', { name: DEVICE_NAME })).toBeVisible();
    await expect(getVisibleText(page, unit.serial)).toBeVisible();
  });

  await test.step('VNC', async () => {
    await getButton(page, 'VNC').tap();
    await expectText(page, 'In control');
    await expect.poll(() => isStopButtonRed(page)).toBe(true);

    await (await createTouchScreen(page)).tap(START);

    await expect
      .poll(() => panel.inputs)
      .toEqual([
        { type: 'pointer', pressed: true, ...START },
        { type: 'pointer', pressed: false, ...START },
      ]);
    expect(panel.getMachineState().isRunning).toBe(true);
  });
});
