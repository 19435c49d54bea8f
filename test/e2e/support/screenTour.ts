import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import { seedProjects } from '../../../dev/seed/seedProjects';
import { APP_ROUTES, resolveUrl } from '../../support/appRoutes';

const LOCAL_PASSWORD = 'local-pw';
const DEFAULT_NAMES = { owner: 'Service Engineer', guest: 'Shift Lead', device: 'Mixing line' };

/** Creates an account with content on every screen, and returns the path of each route. */
export async function prepareScreenTour({ backend, startPanel }, names = DEFAULT_NAMES) {
  const owner = await backend.addMember(names.owner);
  const device = await backend.addDevice(owner, { name: names.device });
  await backend.shareDevice(owner, device, await backend.addMember(names.guest));
  const groupId = await backend.addGroup(owner, [device]);

  const position = { lat: 48.78, lng: 9.18 };
  const panel = await startPanel(device, {
    position,
    localPassword: LOCAL_PASSWORD,
    hasClock: false,
  });
  await panel.raiseAlarm('Tank level high');

  await seedProjects(backend.context, owner.id);
  const projects = await backend.context.collections.projects.where('userId', '==', owner.id).get();

  const panelId = randomUUID();
  const localPanel = {
    id: panelId,
    name: names.device,
    ip: panel.host,
    port: panel.port,
    lastSeen: null,
  };
  const storage = {
    localPanels: JSON.stringify({ version: 1, value: [localPanel] }),
    [`secret/vncPassword.${panelId}`]: LOCAL_PASSWORD,
  };

  const params = {
    deviceId: device.id,
    groupId,
    panelId,
    projectId: projects.docs[0].id,
    actionType: 'share',
  };
  const routes = APP_ROUTES.map((route) => ({
    ...route,
    path: resolveUrl(route.pattern, params),
  }));
  return { owner, storage, routes };
}

/** Loads `path` and waits until nothing on it is loading. */
export async function visitScreen(page, path) {
  await page.goto(path);
  await expect(page.getByRole('heading').first()).toBeVisible();
  await expect(page.getByRole('progressbar', { name: /Loading|加载中/ })).toHaveCount(0);
}
