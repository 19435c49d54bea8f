import { range } from 'es-toolkit';

import { expect, test } from './support/fixtures';
import { createSharedPanel, expectText, setAppVisible } from './support/liveView';
import { saveLocalPanels } from './support/savedLocalPanels';
import { getButton } from './support/getButton';

async function openLocalGrid({ backend, startPanel, openApp }, panelCount) {
  const panels = [];
  for (const index of range(panelCount)) {
    const options = { title: `Line ${index}`, passwordMode: 'none', hasClock: false };
    panels.push(await startPanel(undefined, options));
  }
  const { ids, storage } = saveLocalPanels(panels);
  const member = await backend.addMember('Service Engineer');
  const page = await openApp(member, { path: `/grid?localIds=${ids.join(',')}`, storage });

  const getConnectedIndexes = () =>
    range(panelCount).filter((index) => panels[index].getViewers().length > 0);
  return { page, expectConnected: (indexes) => expect.poll(getConnectedIndexes).toEqual(indexes) };
}

test('the 3×3 layout is kept after a restart, and pages beyond nine panels', async ({
  backend,
  startPanel,
  openApp,
}) => {
  const { page, expectConnected } = await openLocalGrid({ backend, startPanel, openApp }, 10);
  await expectText(page, 'Page 1 of 3');

  await getButton(page, 'Monitoring Settings').tap();
  await page.getByRole('radio', { name: '3×3 grid' }).check();
  await page.goBack();
  await expectText(page, 'Page 1 of 2');
  await page.reload();

  await expectText(page, 'Page 1 of 2');
  await expectConnected(range(9));
  await getButton(page, 'Next page').tap();
  await expectConnected([9]);
});

test('tiles that are covered or in the background hold no connection', async ({
  backend,
  startPanel,
  openApp,
}) => {
  const { page, expectConnected } = await openLocalGrid({ backend, startPanel, openApp }, 2);

  await getButton(page, 'Line 1, Live').tap();
  await expectText(page, 'Operate');
  await expectConnected([1]);

  await page.goBack();
  await expectConnected([0, 1]);
  await setAppVisible(page, false);
  await expectConnected([]);
});

test("a group's grid shows the name and state of each panel", async ({
  backend,
  startPanel,
  openApp,
}) => {
  const { owner, device } = await createSharedPanel({ backend, startPanel });
  const silentDevice = await backend.addDevice(owner, { name: 'Spare' });
  const groupId = await backend.addGroup(owner, [device, silentDevice]);

  const page = await openApp(owner, { path: `/grid?groupId=${groupId}` });

  await expect(getButton(page, 'Line 1, Live')).toBeVisible();
  await expect(getButton(page, 'Spare, No connection')).toBeVisible();
});
