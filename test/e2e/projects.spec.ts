import { randomUUID } from 'node:crypto';

import { Timestamp } from 'firebase-admin/firestore';
import { PNG } from 'pngjs';

import { expect, test } from './support/fixtures';

const PREVIEW_PNG = PNG.sync.write(new PNG({ width: 80, height: 48 }));
const PREVIEW_DATA_URL = `data:image/png;base64,${PREVIEW_PNG.toString('base64')}`;
/** Requests for it are intercepted in the browser. */
const PREVIEW_HTTPS_URL = 'https://localhost/preview.png';

async function addProject(backend, user, fields = {}) {
  const projectId = randomUUID();
  await backend.context.collections.projects.doc(projectId).create({
    userId: user.id,
    name: 'Syrup room',
    version: '1.8.4',
    downloadedAt: Timestamp.fromDate(new Date('2026-03-05T10:00:00Z')),
    previewUrl: PREVIEW_DATA_URL,
    ...fields,
  });
  return projectId;
}

const getPreview = (page) => page.getByRole('img', { name: 'Preview of Syrup room' });

async function measurePreview(page) {
  const { width, height } = await getPreview(page).boundingBox();
  return [Math.round(width), Math.round(height)];
}

test('projects appear live with name, version and date, newest first', async ({
  backend,
  openApp,
}) => {
  const user = await backend.addMember('Service Engineer');
  const page = await openApp(user, { path: '/projects' });
  await expect(page.getByText('No projects yet')).toBeVisible();

  await addProject(backend, user);
  await addProject(backend, user, { name: 'Bottling line', downloadedAt: Timestamp.now() });

  const getRowTop = async (name) => (await page.getByRole('button', { name }).boundingBox()).y;
  await expect(async () => {
    const olderRowTop = await getRowTop('Syrup room Version 1.8.4 · 5 Mar 2026');
    expect(await getRowTop('Bottling line')).toBeLessThan(olderRowTop);
  }).toPass();
});

test('a tap opens a preview that fits the screen and zooms', async ({ backend, openApp }) => {
  const user = await backend.addMember('Service Engineer');
  await addProject(backend, user);
  const page = await openApp(user, { path: '/projects' });

  await page.getByRole('button', { name: 'Syrup room' }).tap();
  await expect.poll(() => measurePreview(page)).toEqual([390, 234]);

  await page.getByRole('button', { name: 'Zoom in' }).tap();
  await expect.poll(() => measurePreview(page)).toEqual([780, 468]);
});

test('a preview that fails says so, and loads on a retry', async ({ backend, openApp }) => {
  const user = await backend.addMember('Service Engineer');
  const page = await openApp(user, { path: '/projects' });
  await page.route(PREVIEW_HTTPS_URL, (route) => route.fulfill({ status: 503 }));
  await addProject(backend, user, { previewUrl: PREVIEW_HTTPS_URL });

  await page.getByRole('button', { name: 'Syrup room' }).tap();
  await expect(page.getByText('The preview did not load')).toBeVisible();

  await page.route(PREVIEW_HTTPS_URL, (route) => route.fulfill({ body: PREVIEW_PNG }));
  await page.getByRole('button', { name: 'Try again' }).tap();
  await expect.poll(() => measurePreview(page)).toEqual([390, 234]);
});

test('a saved project opens after a start without the server', async ({ backend, openApp }) => {
  const user = await backend.addMember('Service Engineer');
  const projectId = await addProject(backend, user);
  const page = await openApp(user, { path: `/projects/${projectId}` });
  await expect(getPreview(page)).toBeVisible();

  page.serverLink.cut();
  await page.reload();

  await expect(getPreview(page)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Delete project' })).toBeDisabled();
});

test('a deleted project leaves the list', async ({ backend, openApp }) => {
  const user = await backend.addMember('Service Engineer');
  await addProject(backend, user);
  const page = await openApp(user, { path: '/projects' });

  await page.getByRole('button', { name: 'Syrup room' }).tap();
  await page.getByRole('button', { name: 'Delete project' }).tap();
  await page.getByRole('button', { name: 'Delete', exact: true }).tap();

  await expect(page.getByText('No projects yet')).toBeVisible();
});
