import { expect } from '@playwright/test';
import { PNG } from 'pngjs';

import { getCenter } from '../../../dev/panels/geometry';
import { CONTROLS, SCREEN_SIZE } from '../../../dev/panels/hmi/layout';

export const START = getCenter(CONTROLS.start);
const JOG = getCenter(CONTROLS.jog);

export const getPicture = (page) => page.getByRole('img', { name: 'Panel screen' });
export function expectText(page, text, options = {}) {
  const locator = page.getByText(text, { exact: true }).filter({ visible: true });
  return expect(locator).toBeVisible(options);
}

/** Creates a panel with a still screen, which `owner` has shared with `guest`. */
export async function createSharedPanel({ backend, startPanel }, { rights, ...panelOptions } = {}) {
  const [owner, guest] = await Promise.all([
    backend.addMember('Owner'),
    backend.addMember('Guest'),
  ]);
  const device = await backend.addDevice(owner);
  await backend.shareDevice(owner, device, guest, { rights });
  const panel = await startPanel(device, { hasClock: false, ...panelOptions });
  return { owner, guest, device, panel };
}

/** Opens VNC on a new phone, and waits until it shows `expectedText`. */
export async function openVnc(openApp, member, device, expectedText = 'In control') {
  const page = await openApp(member, { path: `/devices/${device.id}/vnc` });
  await expectText(page, expectedText, { timeout: 60_000 });
  return page;
}

/** Returns a touch screen whose points are pixels of the panel, at the fitted zoom. */
export async function createTouchScreen(page) {
  const session = await page.context().newCDPSession(page);
  const box = await getPicture(page).boundingBox();
  const scale = Math.min(box.width / SCREEN_SIZE.width, box.height / SCREEN_SIZE.height);

  function dispatch(type, points) {
    const touchPoints = points.map(({ x, y }, id) => ({
      id,
      x: box.x + box.width / 2 + (x + 0.5 - SCREEN_SIZE.width / 2) * scale,
      y: box.y + box.height / 2 + (y + 0.5 - SCREEN_SIZE.height / 2) * scale,
    }));
    return session.send('Input.dispatchTouchEvent', { type, touchPoints });
  }

  return {
    press: (...points) => dispatch('touchStart', points),
    move: (...points) => dispatch('touchMove', points),
    lift: () => dispatch('touchEnd', []),
    cancel: () => dispatch('touchCancel', []),
    async tap(point) {
      await dispatch('touchStart', [point]);
      await dispatch('touchEnd', []);
    },
  };
}

export function expectPressedControl(panel, control) {
  return expect.poll(() => panel.getMachineState().pressedControl ?? null).toBe(control);
}

/** Presses the panel's JOG button and keeps the finger down. */
export async function holdJog(page, panel) {
  const touchScreen = await createTouchScreen(page);
  await touchScreen.press(JOG);
  await expectPressedControl(panel, 'jog');
  return touchScreen;
}

export function getPressStates(panel) {
  return panel.inputs.map(({ pressed }) => pressed);
}

/** Returns the RGBA colour at a position that is given as fractions of the image's size. */
export function readPngColor(pngBytes, fractionX, fractionY) {
  const { width, height, data } = PNG.sync.read(pngBytes);
  const offset = 4 * (Math.floor(fractionY * height) * width + Math.floor(fractionX * width));
  return [...data.subarray(offset, offset + 4)];
}

export function setAppVisible(page, isVisible) {
  return page.evaluate(
    (value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    },
    isVisible ? 'visible' : 'hidden',
  );
}
