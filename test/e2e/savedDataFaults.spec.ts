import { readFileSync } from 'node:fs';

import { globSync } from 'tinyglobby';

import { expect, test } from './support/fixtures';
import {
  createSharedDevice,
  getDeviceRow,
  getVisibleText,
  waitForSavedList,
} from './support/fleetScreens';

const TAB_NAMES = ['Local', 'Projects', 'Messages', 'Account', 'Devices'];
const LIST_NAMES = ['devices', 'guests', 'groups', 'alarms', 'projects', 'profile'];
const CORRUPT_VALUES = {
  'cut-off text': '{"version":1,"value":{"ownedDevices":[{"id":"',
  'the wrong shape': '{"version":1,"value":[null,{"id":7}]}',
  'an unknown format version': '{"version":999,"value":[]}',
};

/** Finds the keys in the source, so that one which this test never causes to be saved is covered. */
function listFixedKeys() {
  const sources = globSync('src/**/*.ts').map((file) => readFileSync(file, 'utf8'));
  return [...sources.join().matchAll(/defineSavedValue\(\s*'([^']+)'/g)].map((match) => match[1]);
}

async function listCacheKeys(page) {
  const keys = await page.evaluate(() => Object.keys(localStorage));
  return keys.filter((key) => key.startsWith('cache/'));
}

function readSavedLists(page) {
  return page.evaluate(
    (names) =>
      names.map(
        (name) => Object.entries(localStorage).find(([key]) => key.endsWith(`/${name}`))?.[1],
      ),
    LIST_NAMES,
  );
}

async function visitEveryTab(page) {
  for (const name of TAB_NAMES) {
    await page.getByRole('tab', { name }).tap();
    await expect(page.getByRole('heading', { name }).first()).toBeVisible();
  }
}

/** Writes after the old page is gone, whose pending saves would otherwise repair the values. */
async function restartWithCorruptKeys(page, keys, value = CORRUPT_VALUES['cut-off text']) {
  await page.addInitScript(
    (entries) => entries.forEach((entry) => localStorage.setItem(...entry)),
    keys.map((key) => [key, value]),
  );
  await page.reload();
}

for (const [description, value] of Object.entries(CORRUPT_VALUES)) {
  test(`fault: with ${description} in every saved key, all tabs open and recover`, async ({
    backend,
    openApp,
  }) => {
    const page = await openApp((await createSharedDevice(backend)).owner);
    await waitForSavedList(page, 'devices', 'Line 1');
    await visitEveryTab(page);
    await expect.poll(() => readSavedLists(page)).not.toContain(undefined);
    const intactLists = await readSavedLists(page);
    const keys = [...listFixedKeys(), ...(await listCacheKeys(page))];
    page.serverLink.cut();

    await restartWithCorruptKeys(
      page,
      keys.filter((key) => key !== 'session'),
      value,
    );
    await visitEveryTab(page);
    await expect(getVisibleText(page, 'Nothing saved yet').first()).toBeVisible();

    page.serverLink.restore();
    await expect(getDeviceRow(page, 'Line 1')).toBeVisible();
    await expect.poll(() => readSavedLists(page)).toEqual(intactLists);
  });
}

test('fault: the saved devices stay readable when every other saved list is damaged', async ({
  backend,
  openApp,
}) => {
  const page = await openApp((await createSharedDevice(backend)).owner);
  await waitForSavedList(page, 'devices', 'Line 1');
  await waitForSavedList(page, 'groups');
  const otherKeys = (await listCacheKeys(page)).filter((key) => !key.endsWith('/devices'));
  page.serverLink.cut();

  await restartWithCorruptKeys(page, otherKeys);

  await expect(getDeviceRow(page, 'Line 1')).toBeVisible();
});

test('fault: a damaged saved session leads to Sign In', async ({ backend, openApp }) => {
  const page = await openApp(await backend.addMember('Owner'));

  await restartWithCorruptKeys(page, ['session']);

  await expect(page).toHaveURL('/sign-in');
});
