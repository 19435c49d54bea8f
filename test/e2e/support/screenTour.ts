import { expect } from '@playwright/test';

import { seedProjects } from '../../../dev/seed/seedProjects';
import { APP_ROUTES, resolveUrl } from '../../support/appRoutes';
import { saveLocalPanels } from './savedLocalPanels';

const LOCAL_PASSWORD = 'local-pw';

/** Creates an account with content on every screen, and returns the path of each route. */
export async function prepareScreenTour({ backend, startPanel }) {
  const owner = await backend.addMember('Owner');
  const device = await backend.addDevice(owner);
  await backend.shareDevice(owner, device, await backend.addMember('Guest'));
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

  const { ids, storage } = saveLocalPanels([panel], LOCAL_PASSWORD);

  const params = {
    deviceId: device.id,
    groupId,
    panelId: ids[0],
    projectId: projects.docs[0].id,
    actionType: 'share',
  };
  const routes = APP_ROUTES.map((route) => ({
    ...route,
    path: resolveUrl(route.pattern, params),
  }));
  return { owner, groupId, storage, routes };
}

/** Opens `path` without a page load, and waits until nothing on its screen is loading. */
export async function visitScreen(page, path) {
  const heading = page.getByRole('heading').first();
  const previousHeading = await heading.elementHandle();
  await page.evaluate((url) => {
    history.pushState(null, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
  }, path);
  await previousHeading.waitForElementState('hidden');
  await expect(heading).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  await expect(page).toHaveURL((url) => url.pathname === path.split('?')[0]);
}
