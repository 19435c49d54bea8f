import { expectAccessible } from './support/expectAccessible';
import { expect, test } from './support/fixtures';
import { getButton } from './support/getButton';
import { createSharedPanel, expectText, holdJog, openVnc } from './support/liveView';
import { prepareScreenTour, visitScreen } from './support/screenTour';

test('accessibility: no screen has a serious axe finding or a target under 44 dp', async ({
  backend,
  openApp,
  startPanel,
}) => {
  test.slow();
  const { owner, storage, routes } = await prepareScreenTour({ backend, startPanel });
  const memberPage = await openApp(owner, { path: '/about', storage });
  const visitorPage = await openApp(undefined, { path: '/unknown-route' });
  await expectText(visitorPage, 'Not found');
  await expectAccessible(visitorPage, 'not found');

  for (const { path, pattern, isVisitorRoute } of routes) {
    const page = isVisitorRoute ? visitorPage : memberPage;
    await visitScreen(page, path);
    await expectAccessible(page, pattern);
  }
});

test('accessibility: a selection, a sheet, errors, a dialog and the offline banner', async ({
  backend,
  openApp,
}) => {
  const owner = await backend.addMember('Owner');
  await backend.addDevice(owner);
  const page = await openApp(owner);

  await getButton(page, 'Select').tap();
  await getButton(page, 'Select all').tap();
  await expectText(page, '1 selected');
  await expectAccessible(page, 'selection toolbar');

  await getButton(page, 'Bulk actions').tap();
  await getButton(page, 'Share').tap({ trial: true });
  await expectAccessible(page, 'sheet');

  await getButton(page, 'Share').tap();
  await expect(page.getByRole('dialog')).toBeHidden();
  await getButton(page, 'Share').tap();
  await expectText(page, 'Fill in this field.');
  await expectAccessible(page, 'field error');

  await page.getByRole('textbox').fill('unregistered@example.com');
  await getButton(page, 'Share').tap();
  await expect(page.getByRole('dialog')).toBeVisible();
  await expectAccessible(page, 'dialog');

  await getButton(page.getByRole('dialog'), 'Share').tap();
  await expect(page.getByRole('alert')).toBeVisible();
  page.serverLink.cut();
  await expectText(page, 'Server unreachable');
  await expectAccessible(page, 'error and offline banners');
});

test('accessibility: the keyboard, full screen and warnings of VNC', async ({
  backend,
  openApp,
  startPanel,
}) => {
  const { owner, device, panel } = await createSharedPanel({ backend, startPanel });
  const page = await openVnc(openApp, owner, device);

  await page.getByRole('switch', { name: 'Keyboard' }).tap();
  await expect(getButton(page, 'Hide keyboard')).toBeVisible();
  await expectAccessible(page, 'keyboard');

  const touchScreen = await holdJog(page, panel);
  panel.link.freeze();
  await expectText(page, 'A button may still be held');
  await touchScreen.lift();
  await expectAccessible(page, 'stale picture');

  await getButton(page, 'Full screen').tap();
  await expect(getButton(page, 'Exit full screen')).toBeVisible();
  await expectAccessible(page, 'full screen');
});
