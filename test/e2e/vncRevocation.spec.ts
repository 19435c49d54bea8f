import { createRfbClient } from '../../modules/rfb';
import { openNodeTcp } from '../support/openNodeTcp';
import { VIEW_ONLY } from '../support/sharing';
import { expect, test } from './support/fixtures';
import {
  createSharedPanel,
  expectText,
  getPicture,
  getPressStates,
  holdJog,
  openVnc,
} from './support/liveView';

function connectWithPassword(panel, password) {
  return createRfbClient(openNodeTcp).connect({
    host: '127.0.0.1',
    port: panel.getBoundPort(),
    password,
  });
}

test("a removed guest's view ends, the panel refuses their password, and the owner reconnects", async ({
  backend,
  startPanel,
  openApp,
}) => {
  const { owner, guest, device, panel } = await createSharedPanel(
    { backend, startPanel },
    { rights: VIEW_ONLY },
  );
  const ownerPage = await openVnc(openApp, owner, device);
  const guestPage = await openVnc(openApp, guest, device, 'Live');
  const { viewPassword } = panel.getPasswords();

  await owner.call('removeGuest', { deviceId: device.id, guestId: guest.id });

  await expectText(guestPage, 'No access');
  await expect(getPicture(guestPage)).toHaveCount(0);
  await expect.poll(() => panel.getPasswords().viewPassword).not.toBe(viewPassword);
  await expect(connectWithPassword(panel, viewPassword)).rejects.toMatchObject({
    code: 'wrong-password',
  });
  await expect.poll(panel.getViewers).toEqual(['operate']);
  await expectText(ownerPage, 'Live');
  await holdJog(ownerPage, panel);
});

test('T4: losing the operate right releases a press, and the guest goes on watching', async ({
  backend,
  startPanel,
  openApp,
}) => {
  const { owner, guest, device, panel } = await createSharedPanel({ backend, startPanel });
  const page = await openVnc(openApp, guest, device);
  await holdJog(page, panel);
  // The panel must not disconnect the guest before the app has reacted.
  panel.stopHeartbeats();

  await owner.call('updateShare', { deviceId: device.id, guestId: guest.id, rights: VIEW_ONLY });
  await expect.poll(() => getPressStates(panel)).toEqual([true, false]);

  await panel.startHeartbeats();
  await expect.poll(panel.getViewers).toEqual(['view']);
  await expectText(page, 'View only');
  await expectText(page, 'Watching');
});
