import { readFileSync } from 'node:fs';

import { listen } from '../../dev/listen';
import { createFixedFormatServer } from './support/fixedFormatServer';
import { expect, test } from './support/fixtures';
import {
  createSharedPanel,
  createTouchScreen,
  expectText,
  getPicture,
  getPressStates,
  holdJog,
  openVnc,
  readPngColor,
  START,
} from './support/liveView';
import { saveLocalPanels } from './support/savedLocalPanels';
import { getButton } from './support/getButton';

const RED_THEN_BLUE = [
  [255, 0, 0, 255],
  [0, 0, 255, 255],
];

const PIXEL_ORDERS = {
  bgrx: { shifts: [16, 8, 0], pixels: Buffer.from('0000ff00ff000000', 'hex') },
  rgbx: { shifts: [0, 8, 16], pixels: Buffer.from('ff0000000000ff00', 'hex') },
};

function openLocalVnc(openApp, member, panel, password) {
  const { ids, storage } = saveLocalPanels([panel], password);
  return openApp(member, { path: `/local-panels/${ids[0]}/vnc`, storage });
}

function readSideColors(pngBytes) {
  return [0.1, 0.9].map((fractionX) => readPngColor(pngBytes, fractionX, 0.5));
}

for (const [order, format] of Object.entries(PIXEL_ORDERS)) {
  test(`P3: red is red on the displayed picture and in the screenshot, for ${order}`, async ({
    backend,
    lan,
    openApp,
  }) => {
    const panel = { title: 'PLC', host: '192.0.2.50', port: 5900 };
    const server = await listen(createFixedFormatServer(format).unref());
    lan.addRoute(panel, server.port);
    const page = await openLocalVnc(openApp, await backend.addMember('Service Engineer'), panel);
    await expectText(page, 'Live');

    await expect
      .poll(async () => readSideColors(await getPicture(page).screenshot()))
      .toEqual(RED_THEN_BLUE);

    const download = page.waitForEvent('download');
    await getButton(page, 'Screenshot').tap();
    expect(readSideColors(readFileSync(await (await download).path()))).toEqual(RED_THEN_BLUE);
    server.close();
  });
}

test('P5: a refused local password is asked for, and the panel then works without the server', async ({
  backend,
  startPanel,
  openApp,
}) => {
  const panel = await startPanel(undefined, { localPassword: '111111' });
  const member = await backend.addMember('Service Engineer');
  const page = await openLocalVnc(openApp, member, panel, 'outdated');
  page.serverLink.cut();
  const dialog = page.getByRole('dialog');
  await expectText(dialog, 'Wrong password');

  await dialog.getByLabel('VNC password').fill('111111');
  await getButton(dialog, 'Connect').tap();

  await expectText(page, 'Live');
  await holdJog(page, panel);
});

test('L4: after a cold start without internet, a local panel can be operated', async ({
  backend,
  startPanel,
  openApp,
}) => {
  const panel = await startPanel(undefined, { localPassword: '111111' });
  const { ids, storage } = saveLocalPanels([panel], '111111');
  const member = await backend.addMember('Service Engineer');
  const page = await openApp(member, { path: 'about:blank', storage });
  page.serverLink.freeze();

  await page.goto(`/local-panels/${ids[0]}/vnc`);

  await expectText(page, 'Live');
  await holdJog(page, panel);
});

test('a local panel that is an occupied cloud panel opens with touch locked', async ({
  backend,
  startPanel,
  openApp,
}) => {
  const { owner, guest, device, panel } = await createSharedPanel(
    { backend, startPanel },
    { localPassword: '111111' },
  );
  await openVnc(openApp, guest, device);
  const page = await openLocalVnc(openApp, owner, panel, '111111');
  await expectText(page, 'Occupied: Guest');
  await expectText(page, 'Live');

  await (await createTouchScreen(page)).tap(START);
  await page.getByRole('switch', { name: 'Touch lock' }).uncheck();
  await holdJog(page, panel);

  expect(getPressStates(panel)).toEqual([true]);
});
