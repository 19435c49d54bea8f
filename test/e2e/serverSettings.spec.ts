import { createServer } from 'node:net';

import { PORTS } from '../../dev/config';
import { listen } from '../../dev/listen';
import { relaySocket } from '../../dev/relaySocket';
import { expectSignInScreen, getField, signIn, submitForm } from './support/accountActions';
import { expect, test } from './support/fixtures';
import { SECOND_HOST, serveSecondServer } from './support/secondServer';
import { getButton } from './support/getButton';

test('acceptance 1: on a fresh install, Test reports success and the host and port outlast a restart', async ({
  openApp,
}) => {
  const gatewayRelay = await listen(createServer((socket) => relaySocket(socket, PORTS.gateway)));
  const port = String(gatewayRelay.port);
  const page = await openApp();

  await getButton(page, /^Server Settings/).tap();
  await submitForm(page, { Host: 'localhost', 'Custom port': port }, 'Test');
  await expect(page.getByText('Connection successful')).toBeVisible();
  await getButton(page, 'Save').tap();
  await expectSignInScreen(page);

  gatewayRelay.close();
  await page.goto('/');
  await getButton(page, /^Server Settings/).tap();
  await expect(getField(page, 'Host')).toHaveValue('localhost');
  await expect(getField(page, 'Custom port')).toHaveValue(port);
});

test('a failed Test says why', async ({ backend, openApp }) => {
  const page = await openApp(undefined, { path: '/server-settings' });
  await serveSecondServer(page, backend);

  page.serverLink.cut();
  await getButton(page, 'Test').tap();
  await expect(page.getByText('No answer')).toBeVisible();

  await submitForm(page, { Host: `localhost:${PORTS.app}` }, 'Test');
  await expect(page.getByText('Not a Panelhand server')).toBeVisible();

  await page.getByRole('radio', { name: '80' }).tap();
  await submitForm(page, { Host: SECOND_HOST }, 'Test');
  await expect(page.getByText('Another project over plain HTTP')).toBeVisible();
});

test('a pasted URL fills the host, the port and TLS', async ({ openApp }) => {
  const page = await openApp(undefined, { path: '/server-settings' });

  await getField(page, 'Host').fill('https://hmi.example.com:8443/');

  await expect(getField(page, 'Host')).toHaveValue('hmi.example.com');
  await expect(getField(page, 'Custom port')).toHaveValue('8443');
  await expect(page.getByRole('switch', { name: 'Use TLS' })).toBeChecked();
});

test('F5: after a switch of server, nothing of the first shows and "unknown serial" names the second', async ({
  backend,
  openApp,
}) => {
  const member = await backend.addMember('Owner');
  const device = await backend.addDevice(member, { name: 'Line 1' });
  const page = await openApp(member);
  await expect(page.getByText('Line 1')).toBeVisible();
  // The same user id on both servers proves that the lists are separated by server.
  const secondServer = await serveSecondServer(page, backend);
  const profile = await backend.readDocument(`users/${member.id}`);
  await secondServer.context.collections.users.doc(member.id).set(profile);

  await page.getByRole('tab', { name: 'Account' }).tap();
  await getButton(page, /^Server Settings/).tap();
  await submitForm(page, { Host: `https://${SECOND_HOST}:8443/` }, 'Save');
  await expect(page.getByRole('dialog')).toContainText(secondServer.projectId);
  await getButton(page, 'Switch server').tap();
  await signIn(page, member.email, member.password);

  await expect(page.getByText("No devices yet — scan a panel's QR code.")).toBeVisible();
  await expect(page.getByText('Line 1')).toHaveCount(0);
  await page.goto(`/add?serial=${device.serial}&key=${device.key}`);
  await submitForm(page, { Name: 'Line 2' }, 'Add panel');
  await expect(page.getByText(`unknown serial on ${SECOND_HOST}:8443`)).toBeVisible();
});
