import { writeFile } from 'node:fs/promises';

import { PNG } from 'pngjs';

import { MAX_PREVIEW_BYTES } from '../../scripts/publishProject/readPreview';
import { runPublishProject } from '../support/runPublishProject';
import { expect, test } from './support/fixtures';

const PROJECT = { name: 'Syrup room', version: '1.8.4', preview: 'https://localhost/a.png' };

async function readPreviewUrls(backend, user) {
  const { docs } = await backend.context.collections.projects.where('userId', '==', user.id).get();
  return docs.map((snapshot) => snapshot.data().previewUrl);
}

test('an image file of the maximum size passes the rules and shows in the app', async ({
  backend,
  openApp,
}, testInfo) => {
  const user = await backend.addMember('Service Engineer');
  const preview = testInfo.outputPath('screen.png');
  const image = PNG.sync.write(new PNG({ width: 80, height: 48 }));
  await writeFile(preview, Buffer.concat([image], MAX_PREVIEW_BYTES));

  await runPublishProject(user, { ...PROJECT, preview });

  const page = await openApp(user, { path: '/projects' });
  await page.getByRole('button', { name: 'Syrup room Version 1.8.4' }).tap();
  await expect(page.getByAltText('Preview of Syrup room')).toHaveJSProperty('naturalWidth', 80);
});

test('publishing a version again replaces it, and another version is added', async ({
  backend,
}) => {
  const user = await backend.addMember('Service Engineer');
  const preview = 'https://localhost/b.png';
  await runPublishProject(user, PROJECT);
  await runPublishProject(user, { ...PROJECT, preview });
  await runPublishProject(user, { ...PROJECT, preview, version: '2.0' });
  expect(await readPreviewUrls(backend, user)).toEqual([preview, preview]);
});

test('a wrong password publishes nothing', async ({ backend }) => {
  const user = await backend.addMember('Service Engineer');
  await expect(runPublishProject({ ...user, password: 'wrong-1' }, PROJECT)).rejects.toMatchObject({
    exitCode: 1,
    stderr: `Cannot sign in as ${user.email}: wrong credentials`,
  });
  expect(await readPreviewUrls(backend, user)).toEqual([]);
});
