import { expect, test } from './support/fixtures';
import {
  createSharedPanel,
  expectText,
  getPicture,
  getPressStates,
  holdJog,
  openVnc,
} from './support/liveView';
import { getButton } from './support/getButton';

test('team: the occupant declines a request for control, then gives it', async ({
  backend,
  startPanel,
  openApp,
}) => {
  const { owner, guest, device, panel } = await createSharedPanel({ backend, startPanel });
  const ownerPage = await openVnc(openApp, owner, device);
  const guestPage = await openVnc(openApp, guest, device, 'Occupied: Owner');
  const pictureBox = await getPicture(ownerPage).boundingBox();

  await getButton(guestPage, 'Ask for control').tap();
  await expectText(ownerPage, 'Guest asks for control');
  expect(await getPicture(ownerPage).boundingBox(), 'the picture has not moved').toEqual(
    pictureBox,
  );
  await getButton(ownerPage, 'Decline').tap();
  await expectText(guestPage, 'Your request was declined');
  await expect(getButton(guestPage, 'Take over')).toHaveCount(0);
  await expectText(ownerPage, 'Release control');

  await getButton(guestPage, 'Ask for control').tap();
  await getButton(ownerPage, 'Give control').tap();
  await expectText(ownerPage, 'Occupied: Guest');
  await expectText(guestPage, 'In control');
  await holdJog(guestPage, panel);
});

test("team: the owner takes over after a confirmation, which releases the guest's press", async ({
  backend,
  startPanel,
  openApp,
}) => {
  const { owner, guest, device, panel } = await createSharedPanel({ backend, startPanel });
  const guestPage = await openVnc(openApp, guest, device);
  const ownerPage = await openVnc(openApp, owner, device, 'Occupied: Guest');
  await holdJog(guestPage, panel);

  await getButton(ownerPage, 'Take over').tap();
  await getButton(ownerPage.getByRole('dialog'), 'Take over').tap();

  await expectText(ownerPage, 'In control');
  expect(getPressStates(panel)).toEqual([true, false]);
  await expectText(guestPage, 'The owner took over control');
  await expectText(guestPage, 'Occupied: Owner');
});
