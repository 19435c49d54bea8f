import {
  addPhoneMember,
  createEmail,
  expectDevicesTab,
  expectSignInScreen,
  getField,
  NEW_PASSWORD,
  readCode,
  signIn,
  signOut,
  submitForm,
  submitSignIn,
} from './support/accountActions';
import { expect, test } from './support/fixtures';
import { waitForSavedList } from './support/fleetScreens';
import { setAppVisible } from './support/liveView';
import { getButton } from './support/getButton';

const EXPIRED_NOTICE = 'Your sign-in has expired. Sign in again.';

test('a sign-in outlasts a restart, and a sign-out removes the saved lists', async ({
  backend,
  openApp,
}) => {
  const member = await backend.addMember('Owner');
  const page = await openApp();
  const readStorage = () => page.evaluate(() => JSON.stringify(localStorage));

  await signIn(page, member.email, member.password);
  await page.reload();
  await expectDevicesTab(page);
  await expect.poll(readStorage).toContain(`${member.id}/profile`);

  await signOut(page);
  await expect(page.getByText(EXPIRED_NOTICE)).toBeHidden();
  await expect.poll(readStorage).not.toContain(member.id);
});

test('a mobile number signs in with an SMS code', async ({ backend, openApp }) => {
  const { phone } = await addPhoneMember(backend);
  const page = await openApp();

  await page.getByRole('radio', { name: 'SMS code' }).tap();
  await submitForm(page, { 'Mobile number': phone }, 'Send code');
  await submitForm(page, { Code: await readCode(backend, phone) }, 'Sign In');

  await expectDevicesTab(page);
});

test('the verified e-mail signs in although the login address differs', async ({
  backend,
  openApp,
}) => {
  const member = await backend.addMember('Owner');
  await backend.context.auth.updateUser(member.id, { email: createEmail() });
  const page = await openApp();

  await submitSignIn(page, member.email, member.password);

  await expectDevicesTab(page);
});

test('a forgotten password is reset with a code', async ({ backend, openApp }) => {
  const { email } = await backend.addMember('Owner');
  const page = await openApp();
  await submitSignIn(page, email, 'forgotten');
  await expect(page.getByText('The phone number, e-mail or password is wrong.')).toBeVisible();

  await getButton(page, 'Forgot password?').tap();
  await getButton(page, 'Send code').tap();
  const code = await readCode(backend, email);
  await submitForm(page, { Code: code, 'New password': NEW_PASSWORD }, 'Set new password');

  await submitForm(page, { Password: NEW_PASSWORD }, 'Sign In');
  await expectDevicesTab(page);
});

test('a sign-in without a connection says that the server is unreachable', async ({ openApp }) => {
  const page = await openApp();
  page.serverLink.cut();

  await submitSignIn(page, createEmail(), NEW_PASSWORD);

  await expect(page.getByText('The server is unreachable')).toBeVisible();
});

test('a revoked session is refused at its next call and goes to Sign In', async ({
  backend,
  openApp,
}) => {
  const member = await backend.addMember('Owner');
  const { serial, key } = await backend.addUnit();
  const page = await openApp(member, { path: `/add?serial=${serial}&key=${key}` });
  await getField(page, 'Name').fill('Line 1');
  await waitForSavedList(page, 'devices');

  // Revocation times have a resolution of 1 s, so one in the second of the sign-in has no effect.
  await expect(async () => {
    await backend.context.auth.revokeRefreshTokens(member.id);
    const { tokensValidAfterTime, metadata } = await backend.context.auth.getUser(member.id);
    expect(tokensValidAfterTime).not.toBe(metadata.lastSignInTime);
  }).toPass();
  await getButton(page, 'Add panel').tap();

  await expectSignInScreen(page);
  await expect(page.getByText(EXPIRED_NOTICE)).toBeVisible();
  expect((await backend.readDocument(`units/${serial}`)).deviceId).toBeNull();
});

test('checking the session requests no new token, which would restart the listeners', async ({
  backend,
  openApp,
}) => {
  const page = await openApp(await backend.addMember('Owner'), { path: 'about:blank' });
  const urls = [];
  page.on('request', (request) => urls.push(request.url()));

  await page.goto('/');
  await waitForSavedList(page, 'devices');
  await setAppVisible(page, false);
  await Promise.all([page.waitForResponse('**/api'), setAppVisible(page, true)]);

  expect(urls.filter((url) => url.includes('securetoken'))).toEqual([]);
});

test('an account that is disabled in the background goes to Sign In on return', async ({
  backend,
  openApp,
}) => {
  const member = await backend.addMember('Owner');
  const page = await openApp(member);
  await waitForSavedList(page, 'devices');

  await setAppVisible(page, false);
  await backend.context.auth.updateUser(member.id, { disabled: true });
  await setAppVisible(page, true);

  await expect(page.getByText(EXPIRED_NOTICE)).toBeVisible();
});

test('a disabled account goes to Sign In and keeps the server settings', async ({
  backend,
  openApp,
}) => {
  const member = await backend.addMember('Owner');
  const page = await openApp(undefined, { path: '/server-settings' });
  await submitForm(page, { Host: 'localhost' }, 'Save');
  await signIn(page, member.email, member.password);

  await backend.context.auth.updateUser(member.id, { disabled: true });
  await page.reload();

  await expect(page.getByText(EXPIRED_NOTICE)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Server Settings' })).toContainText('localhost');
  await submitSignIn(page, member.email, member.password);
  await expect(page.getByText('This account is disabled.')).toBeVisible();
});

test("a label's link that is opened while signed out continues after sign-in", async ({
  backend,
  openApp,
}) => {
  const member = await backend.addMember('Owner');
  const { serial, key } = await backend.addUnit();
  const page = await openApp(undefined, { path: `/add?serial=${serial}&key=${key}` });
  await expect(page.getByText(`Sign in to add the panel ${serial}.`)).toBeVisible();

  await submitSignIn(page, member.email, member.password);
  await submitForm(page, { Name: 'Line 1' }, 'Add panel');
  await getButton(page, 'Done').tap();

  await expectDevicesTab(page);
  await expect(page.getByRole('button', { name: serial })).toBeVisible();
});
