import { PNG } from 'pngjs';

import { SIMULATED_SUBNET } from '../../dev/config';
import { createPanelApiClient } from '../../dev/panels/panelApiClient';
import { test as base, expect } from '../e2e/support/fixtures';
import { createTouchScreen, getPicture, openVnc } from '../e2e/support/liveView';
import { getMaxChannelError } from '../support/rfb/pictures';
import { startVncServer } from './support/vncServers';
import { captureScreen, recordInput, showTestPattern } from './support/xDisplay';

const ADDRESS = { host: `${SIMULATED_SUBNET}.10`, port: 5900 };

const test = base.extend({
  server: async ({ lan }, provide) => {
    const server = await startVncServer('TigerVNC');
    lan.addRoute(ADDRESS, server.port);
    await provide(server);
    await server.stop();
  },

  /** The owner's VNC screen of a panel that has reported `server` and its password. */
  vncPage: async ({ backend, openApp, server }, provide) => {
    const owner = await backend.addMember('Owner');
    const device = await backend.addDevice(owner);
    const { epoch } = await backend.readDocument(`units/${device.serial}`);
    const { desktopName: name, password } = server;
    await createPanelApiClient(device).postHeartbeat({
      vnc: { hosts: [ADDRESS.host], port: ADDRESS.port, name, password, epoch },
    });
    await provide(await openVnc(openApp, owner, device));
  },
});

/** Returns what Chromium displays in the centre of the stage. */
async function captureDisplayedFrame(page, { width, height }) {
  const stage = await getPicture(page).boundingBox();
  const x = Math.round(stage.x + (stage.width - width) / 2);
  const y = Math.round(stage.y + (stage.height - height) / 2);
  const { data } = PNG.sync.read(await page.screenshot({ clip: { x, y, width, height } }));
  return { pixels: data, order: 'rgbx' };
}

test("the app displays the X server's picture, pixel for pixel", async ({ server, vncPage }) => {
  await showTestPattern(server);
  const expectedPixels = await captureScreen(server);

  // At the panel's own width, the app does not scale the picture.
  await vncPage.setViewportSize({ width: server.width, height: 1280 });

  await expect
    .poll(async () =>
      getMaxChannelError(await captureDisplayedFrame(vncPage, server), expectedPixels),
    )
    .toBe(0);
});

test('the X server receives a tap at the touched pixel', async ({ server, vncPage }) => {
  const input = await recordInput(server);
  const touchScreen = await createTouchScreen(vncPage);

  await touchScreen.tap({ x: 613, y: 347 });

  await expect
    .poll(input.getEvents)
    .toEqual(['ButtonPress 1 at 613,347', 'ButtonRelease 1 at 613,347']);
});
