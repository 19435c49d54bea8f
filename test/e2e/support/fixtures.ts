/* eslint-disable no-empty-pattern -- Playwright requires a destructuring pattern in each fixture. */
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { expect, test as base } from '@playwright/test';

import { PORTS } from '../../../dev/config';
import { createBackend } from './backend';
import { getLaunchOptions } from './chromium';
import { createFakeCamera } from './fakeCamera';
import { openPhone } from './openPhone';
import { startTestLan } from './testLan';

const WORKER_SCOPE = { scope: 'worker' };

export { expect };

export const test = base.extend({
  videoFile: [
    async ({}, provide) => {
      const directory = mkdtempSync(path.join(tmpdir(), 'panelhand-camera-'));
      await provide(path.join(directory, 'camera.y4m'));
      rmSync(directory, { recursive: true });
    },
    WORKER_SCOPE,
  ],

  launchOptions: [
    ({ videoFile }, provide) =>
      provide(
        getLaunchOptions([
          '--use-fake-ui-for-media-stream',
          '--use-fake-device-for-media-stream',
          `--use-file-for-fake-video-capture=${videoFile}`,
        ]),
      ),
    WORKER_SCOPE,
  ],

  // Automatic, so that it is set up first and cleans up after the pages have closed.
  backend: [
    async ({}, provide) => {
      const backend = createBackend();
      await provide(backend);
      await backend.deleteMemberData();
    },
    { auto: true },
  ],

  camera: [
    async ({ videoFile }, provide) => {
      const camera = createFakeCamera(videoFile);
      camera.showNothing();
      await provide(camera);
    },
    { auto: true },
  ],

  lan: async ({}, provide) => {
    const lan = await startTestLan();
    await provide(lan);
    lan.close();
  },

  startPanel: ({ lan }, provide) => provide(lan.startPanel),

  /** Opens the app on a new phone, signed in as `member` if one is given. */
  openApp: async ({ browser, lan }, provide) => {
    const routes = { [PORTS.bridge]: lan.bridgePort };
    const phones = [];
    const pageErrors = [];

    await provide(async (member, { path: appPath = '/', ...options } = {}) => {
      const phone = await openPhone({ browser, routes, member, ...options });
      phones.push(phone);
      phone.page.on('pageerror', (error) => pageErrors.push(error.stack || error.message));
      await phone.page.goto(appPath);
      return phone.page;
    });

    await Promise.all(phones.map((phone) => phone.close()));
    expect(pageErrors, 'uncaught page errors').toEqual([]);
  },
});
