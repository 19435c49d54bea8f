import { millisecondsInHour } from 'date-fns/constants';

import { getShareId } from '@/shared/documents/share';

import { FUNCTIONS_URL } from '../../dev/config';
import { expect, test } from './support/fixtures';
import {
  createSharedDevice,
  getAddPath,
  getVisibleText,
  prepareReplace,
  prepareTransfer,
} from './support/fleetScreens';
import { getButton } from './support/getButton';

/** Each fault takes over the route of one request. `isDelivered` says if the server gets it. */
const FAULTS = [
  {
    name: 'cut before the request arrives',
    isDelivered: false,
    inject(link, route) {
      link.cut();
      return route.continue();
    },
  },
  {
    name: 'cut before the reply arrives',
    isDelivered: true,
    async inject(link, route) {
      const request = route.request();
      link.cut();
      await fetch(request.url(), {
        method: 'POST',
        headers: request.headers(),
        body: request.postData(),
      });
      await route.abort('connectionreset');
    },
  },
  {
    name: 'frozen past the timeout',
    isDelivered: true,
    inject(link, route) {
      link.freeze();
      return route.continue();
    },
  },
];

/** Presses `button` into `fault`, expects the true messages, and restores the link. */
async function pressDuringFault(page, button, fault) {
  await page.route(`${FUNCTIONS_URL}/api`, (route) => fault.inject(page.serverLink, route));
  await button.tap();
  await expect(page.getByText('not confirmed')).toBeVisible();
  await expect(getVisibleText(page, 'Server unreachable')).toBeVisible();
  await page.unrouteAll();
  page.serverLink.restore();
}

async function countActivity(backend, actorId, type) {
  const { docs } = await backend.context.collections.activity.where('actorId', '==', actorId).get();
  return docs.filter((entry) => entry.data().type === type).length;
}

for (const fault of FAULTS) {
  test(`fault: Add makes one device with the link ${fault.name}`, async ({ backend, openApp }) => {
    const owner = await backend.addMember('Owner');
    const page = await openApp(owner, { path: getAddPath(await backend.addUnit()) });
    await page.getByRole('textbox', { name: 'Name' }).fill('Filler 2');

    await pressDuringFault(page, getButton(page, 'Add panel'), fault);
    await getButton(page, 'Add panel').tap();
    await getButton(page, 'Done').tap();

    await expect(page.getByText('1 panel · 0 online')).toBeVisible();
    expect(await countActivity(backend, owner.id, 'added')).toBe(1);
  });

  test(`fault: Transfer happens once with the link ${fault.name}`, async ({ backend, openApp }) => {
    const { owner, path } = await createSharedDevice(backend);
    const page = await openApp(owner, { path });
    const transferButton = await prepareTransfer(page, 'Plant Operator');

    await pressDuringFault(page, transferButton, fault);
    if (!fault.isDelivered) await transferButton.tap();

    await expect(getVisibleText(page, /Plant Operator (now )?owns/).first()).toBeVisible();
    expect(await countActivity(backend, owner.id, 'transferred')).toBe(1);
  });

  test(`fault: Replace happens once with the link ${fault.name}`, async ({
    backend,
    openApp,
    camera,
  }) => {
    const { owner, path } = await createSharedDevice(backend);
    const newUnit = await backend.addUnit();
    camera.showLabel(newUnit);
    const page = await openApp(owner, { path });
    const replaceButton = await prepareReplace(page);

    await pressDuringFault(page, replaceButton, fault);
    await replaceButton.tap();

    await expect(getVisibleText(page, `Serial${newUnit.serial}`)).toBeVisible();
    expect(await countActivity(backend, owner.id, 'replaced')).toBe(1);
  });
}

for (const [direction, offsetMs] of [
  ['fast', millisecondsInHour],
  ['slow', -millisecondsInHour],
]) {
  test(`fault: a one-hour share lasts an hour on a phone whose clock is an hour ${direction}`, async ({
    backend,
    openApp,
  }) => {
    const owner = await backend.addMember('Owner');
    const guest = await backend.addMember('Guest');
    const device = await backend.addDevice(owner);
    const page = await openApp(owner);
    await page.clock.setSystemTime(Date.now() + offsetMs);
    await page.goto(`/devices/${device.id}/guests`);

    await getButton(page, 'Add a guest').tap();
    await page.getByRole('textbox', { name: 'Phone or e-mail' }).fill(guest.email);
    await page.getByRole('radio', { name: '1 hour' }).tap();
    await getButton(page, 'Share').tap();

    await expect(page.getByText(/^(1 hour|(59|60) minutes) left$/)).toBeVisible();
    const { expiresAt } = await backend.readDocument(`shares/${getShareId(device.id, guest.id)}`);
    expect((expiresAt.toMillis() - Date.now()) / millisecondsInHour).toBeCloseTo(1, 1);
  });
}
