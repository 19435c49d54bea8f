import { createServer } from 'node:net';

import { listen } from '../../dev/listen';
import { expect, test } from './support/fixtures';

async function addPanelByIp(page, { ip, name, password = '' }) {
  await page.getByRole('button', { name: 'Add by IP address' }).tap();
  await page.getByRole('textbox', { name: 'IP address' }).fill(ip);
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await page.getByLabel('VNC password').fill(password);
  await page.getByRole('button', { name: 'Save' }).tap();
}

function getRow(page, name) {
  return page.getByRole('button', { name: new RegExp(`^${name}`) });
}

function listStorageKeysContaining(page, text) {
  return page.evaluate(
    (value) => Object.keys(localStorage).filter((key) => localStorage[key].includes(value)),
    text,
  );
}

let member;
test.beforeEach(async ({ backend }) => {
  member = await backend.addMember('Technician');
});

test('a panel added by IP address is still listed after a restart', async ({ openApp }) => {
  const page = await openApp(member, { path: '/local' });
  await addPanelByIp(page, { ip: ' 192.0.2.40:5901 ', name: 'Palletiser' });
  await expect(getRow(page, 'Palletiser')).toBeVisible();

  await page.reload();

  await expect(getRow(page, 'Palletiser')).toContainText('192.0.2.40:5901');
});

test("a panel's password is saved only in the secret store", async ({ openApp }) => {
  const page = await openApp(member, { path: '/local' });
  await addPanelByIp(page, { ip: '192.0.2.40', name: 'Palletiser', password: 'local-pw' });
  await expect(getRow(page, 'Palletiser')).toBeVisible();

  const keys = await listStorageKeysContaining(page, 'local-pw');

  expect(keys).toEqual([expect.stringMatching(/^secret\//)]);
});

test('input is not discarded unasked after a duplicate address was declined', async ({
  openApp,
}) => {
  const page = await openApp(member, { path: '/local' });
  await addPanelByIp(page, { ip: '192.0.2.40', name: 'Palletiser' });
  await addPanelByIp(page, { ip: '192.0.2.40', name: 'Wrapper' });
  await page.getByRole('button', { name: 'Cancel' }).tap();

  await page.getByRole('button', { name: 'Back' }).tap();

  await expect(page.getByText('Discard your changes?')).toBeVisible();
});

test('an edited panel shows its new name', async ({ openApp }) => {
  const page = await openApp(member, { path: '/local' });
  await addPanelByIp(page, { ip: '192.0.2.40', name: 'Palletiser' });
  await getRow(page, 'Palletiser').tap();

  await page.getByRole('button', { name: 'Edit panel' }).tap();
  await page.getByRole('textbox', { name: 'Name' }).fill('Wrapper');
  await page.getByRole('button', { name: 'Save' }).tap();

  await expect(page.getByRole('heading', { name: 'Wrapper' })).toBeVisible();
});

test('removing a panel deletes its password too', async ({ openApp }) => {
  const page = await openApp(member, { path: '/local' });
  await addPanelByIp(page, { ip: '192.0.2.40', name: 'Palletiser', password: 'local-pw' });
  await getRow(page, 'Palletiser').tap();

  await page.getByRole('button', { name: 'Remove from this phone' }).tap();
  await page.getByRole('dialog').getByRole('button', { name: 'Remove' }).tap();

  await expect(page.getByText('No local panels yet')).toBeVisible();
  expect(await listStorageKeysContaining(page, 'local-pw')).toEqual([]);
});

test('a scan lists RFB servers and no other service', async ({ openApp, startPanel, lan }) => {
  const panel = await startPanel();
  const sshServer = await listen(createServer((socket) => socket.end('SSH-2.0-OpenSSH_9.2\r\n')));
  lan.addRoute({ host: '192.0.2.22', port: 5900 }, sshServer.port);

  const page = await openApp(member, { path: '/local-panels/scan' });

  await expect(page.getByText('253 of 253 addresses checked')).toBeVisible();
  await expect(getRow(page, 'New panel')).toContainText(`${panel.host}:5900`);
  sshServer.close();
});

test('a panel picked from a scan is saved', async ({ openApp, startPanel }) => {
  await startPanel();
  const page = await openApp(member, { path: '/local' });
  await getRow(page, 'Scan LAN').tap();

  await getRow(page, 'New panel').tap();
  await page.getByRole('textbox', { name: 'Name' }).fill('Mixer');
  await page.getByRole('button', { name: 'Save' }).tap();

  await expect(getRow(page, 'Mixer')).toContainText('Saved');
});

test('a third scan lists a known server without connecting to it', async ({ openApp, lan }) => {
  let connectionCount = 0;
  const rfbServer = createServer((socket) => socket.end('RFB 003.008\n'));
  const listener = await listen(rfbServer.on('connection', () => connectionCount++));
  lan.addRoute({ host: '192.0.2.30', port: 5900 }, listener.port);
  const page = await openApp(member, { path: '/local-panels/scan' });

  await page.getByRole('button', { name: 'Scan again' }).tap();
  await page.getByRole('button', { name: 'Scan again' }).tap();

  await expect(getRow(page, 'New panel')).toContainText('Answered at');
  await expect(page.getByText('253 of 253 addresses checked')).toBeVisible();
  expect(connectionCount).toBe(2);
  listener.close();
});

test('L2: an empty scan says so and mentions the permission', async ({ openApp }) => {
  const page = await openApp(member, { path: '/local-panels/scan' });

  await expect(page.getByText('No panels found on this network.')).toBeVisible();
  await expect(page.getByText('Local Network permission')).toBeVisible();
});

test('L3: on cellular, the Wi-Fi prompt replaces Scan LAN', async ({ openApp }) => {
  const page = await openApp(member, { path: '/local' });

  await page.setNetwork('cellular');

  await expect(page.getByText('Connect to Wi-Fi')).toBeVisible();
  await expect(getRow(page, 'Scan LAN')).toBeHidden();
});
