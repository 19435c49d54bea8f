import { writeFleet } from '../support/writeFleet';
import { expect, test } from './support/fixtures';

/** Returns an owner with the devices "Line 1" to "Line `deviceCount`". */
async function createOwner(backend, deviceCount) {
  const owner = await backend.addMember('Owner');
  return { owner, devices: await writeFleet(backend.context, owner.id, deviceCount) };
}

async function openNewGroup(openApp, owner, name) {
  const page = await openApp(owner, { path: '/groups' });
  await page.getByRole('button', { name: 'New Group' }).first().tap();
  await page.getByLabel('Group name').fill(name);
  return page;
}

async function selectMenuItem(page, name) {
  await page.getByRole('button', { name: 'More actions' }).tap();
  await page.getByRole('button', { name }).tap();
}

test('select-all creates a group of 300 panels', async ({ backend, openApp }) => {
  const { owner } = await createOwner(backend, 300);
  const page = await openNewGroup(openApp, owner, 'All sites');

  await page.getByRole('checkbox', { name: 'Select all' }).tap();
  await page.getByRole('button', { name: 'Create group' }).tap();

  await expect(page.getByRole('button', { name: 'All sites' })).toContainText('300 panels');
});

test('a search narrows select-all and keeps earlier ticks', async ({ backend, openApp }) => {
  const { owner, devices } = await createOwner(backend, 3);
  const page = await openNewGroup(openApp, owner, 'Hall A');

  await page.getByRole('checkbox', { name: 'Line 1' }).tap();
  await page.getByRole('searchbox').fill(devices[2].serial);
  await page.getByRole('checkbox', { name: 'Select all matches' }).tap();
  await page.getByRole('button', { name: 'Create group' }).tap();
  await page.getByRole('button', { name: 'Hall A' }).tap();

  await expect(page.getByRole('button', { name: /^Line/ })).toHaveText([/Line 1/, /Line 3/]);
});

test('an empty, long or repeated group name is explained', async ({ backend, openApp }) => {
  const owner = await backend.addMember('Owner');
  await backend.addGroup(owner);
  const page = await openApp(owner, { path: '/groups' });
  await expect(page.getByRole('button', { name: 'Site' })).toBeVisible();
  await page.getByRole('button', { name: 'New Group' }).tap();

  for (const [name, message] of [
    ['  ', 'Fill in this field.'],
    ['x'.repeat(31), '30 characters'],
    ['SITE', 'You already have a group with this name.'],
  ]) {
    await page.getByLabel('Group name').fill(name);
    await page.getByRole('button', { name: 'Create group' }).tap();
    await expect(page.getByText(message)).toBeVisible();
  }
});

test('fault: creating a group again after a lost response makes one group', async ({
  backend,
  openApp,
}) => {
  const { owner } = await createOwner(backend, 2);
  const page = await openNewGroup(openApp, owner, 'Hall A');
  await page.getByRole('checkbox', { name: 'Select all' }).tap();
  await page.dropNextResponse('addGroupMembers');

  await page.getByRole('button', { name: 'Create group' }).tap();
  await expect(page.getByRole('alert')).toContainText('not confirmed');
  await page.getByRole('button', { name: 'Create group' }).tap();

  await expect(page.getByRole('button', { name: 'Hall A' })).toHaveText([/2 panels/]);
});

test('devices are added to and removed from a group', async ({ backend, openApp }) => {
  const { owner, devices } = await createOwner(backend, 3);
  const groupId = await backend.addGroup(owner, [devices[0]]);
  const page = await openApp(owner, { path: `/groups/${groupId}` });
  const rows = page.getByRole('button', { name: /^Line/ });

  await page.getByRole('button', { name: 'Add devices' }).tap();
  await page.getByRole('checkbox', { name: 'Line 3' }).tap();
  await page.getByRole('button', { name: 'Add to group' }).tap();
  await expect(rows).toHaveText([/Line 1/, /Line 3/]);

  await selectMenuItem(page, 'Remove devices');
  await page.getByRole('checkbox', { name: 'Line 1' }).tap();
  await page.getByRole('button', { name: 'Remove from group' }).tap();
  await expect(rows).toHaveText([/Line 3/]);
});

test('a group is renamed', async ({ backend, openApp }) => {
  const owner = await backend.addMember('Owner');
  const page = await openApp(owner, { path: `/groups/${await backend.addGroup(owner)}` });

  await selectMenuItem(page, 'Rename');
  await page.getByLabel('Group name').fill('一号车间');
  await page.getByRole('button', { name: 'Save' }).tap();

  await expect(page.getByRole('heading', { name: '一号车间' })).toBeVisible();
});

test('deleting a group keeps its panels', async ({ backend, openApp }) => {
  const { owner, devices } = await createOwner(backend, 1);
  const page = await openApp(owner, { path: `/groups/${await backend.addGroup(owner, devices)}` });

  await selectMenuItem(page, 'Delete group');
  await page.getByRole('button', { name: 'Delete', exact: true }).tap();
  await expect(page.getByText('No groups yet')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).tap();

  await expect(page.getByRole('button', { name: 'Line 1' })).toBeVisible();
});

test('a group is read-only while the server is unreachable', async ({ backend, openApp }) => {
  const { owner, devices } = await createOwner(backend, 1);
  const page = await openApp(owner, { path: `/groups/${await backend.addGroup(owner, devices)}` });
  await expect(page.getByRole('button', { name: 'Bulk actions' })).toBeEnabled();

  page.serverLink.cut();

  await expect(page.getByRole('button', { name: 'Bulk actions' })).toBeDisabled();
  await expect(page.getByRole('button', { name: 'Line 1' })).toBeVisible();
  await page.getByRole('button', { name: 'More actions' }).tap();
  for (const name of ['Add devices', 'Remove devices', 'Rename', 'Delete group']) {
    await expect(page.getByRole('button', { name })).toBeDisabled();
  }
});
