import { randomInt } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';

import { execa } from 'execa';

import { DEV_FIREBASE_CONFIG, EMULATOR_ENV } from '../../dev/config';
import { parseFactoryFile } from '../../scripts/provision/factoryFile';
import { expect, test } from './support/fixtures';

async function photographLabel(browser, sheetPath) {
  const sheet = await browser.newPage({ deviceScaleFactor: 2 });
  await sheet.setContent(readFileSync(sheetPath, 'utf8'));
  const picture = await sheet.getByRole('article').screenshot();
  await sheet.close();
  return picture;
}

test("a provisioned label scans, and the unit's secret brings it online", async ({
  backend,
  browser,
  camera,
  openApp,
  startPanel,
}, testInfo) => {
  const serialsPath = testInfo.outputPath('serials.csv');
  writeFileSync(serialsPath, `serial\nPH9${randomInt(1e9, 1e10)}\n`);
  await execa({ env: EMULATOR_ENV })`npm run provision -- ${serialsPath}
    --out ${testInfo.outputDir} --project ${DEV_FIREBASE_CONFIG.projectId}`;

  const page = await openApp(await backend.addMember('Service Engineer'));
  camera.showPicture(await photographLabel(browser, testInfo.outputPath('labels.html')));
  await page.getByRole('button', { name: 'Scan QR', exact: true }).tap();
  await page.getByRole('textbox', { name: 'Name' }).fill('New filler');
  await page.getByRole('button', { name: 'Add panel', exact: true }).tap();
  await page.getByRole('button', { name: 'Done', exact: true }).tap();
  const deviceRow = page.getByRole('button', { name: /New filler.* Owner$/ });
  await expect(deviceRow).toHaveAccessibleName(/Offline/);

  const [unit] = parseFactoryFile(readFileSync(testInfo.outputPath('units.csv'), 'utf8'));
  await startPanel(unit);
  await expect(deviceRow).toHaveAccessibleName(/Online/);
});

test('the commands in docs/panel-api.md work as written', async () => {
  const codeBlocks = readFileSync('docs/panel-api.md', 'utf8').matchAll(/```sh\n(.*?)```/gs);
  const script = Array.from(codeBlocks, ([, commands]) => commands).join('');
  const { stdout } = await execa('sh', ['-ec', script]);
  expect(stdout).toMatch(/\{"intervalSeconds":30,"epoch":0\}\{"id":"[\da-f-]+"\}$/);
});
