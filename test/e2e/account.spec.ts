import {
  addPhoneMember,
  createEmail,
  createPhone,
  expectSignInScreen,
  NEW_PASSWORD,
  readCode,
  signIn,
  signOut,
  submitForm,
  submitSignIn,
} from './support/accountActions';
import { expect, test } from './support/fixtures';
import { getButton } from './support/getButton';

const WRONG_CREDENTIALS = 'The phone number, e-mail or password is wrong.';

const ADD_MEMBER_BY_KIND = {
  email: (backend) => backend.addMember('Service Engineer'),
  phone: addPhoneMember,
};

/** Starts on the Account tab. The code arrives only if the server accepts the session. */
async function requestPhoneChange(page, backend, phone, password) {
  await getButton(page, /^Phone/).tap();
  await submitForm(page, { 'New mobile number': phone, 'Current password': password }, 'Send code');
  return readCode(backend, phone);
}

async function expectAcceptedSession(page, backend, password) {
  await requestPhoneChange(page, backend, createPhone(), password);
  await expect(page.getByRole('timer')).toBeVisible();
  await getButton(page, /^Back/).tap();
}

async function requestEmailChange(page, backend, email, password) {
  await getButton(page, /^E-mail/).tap();
  await submitForm(
    page,
    { 'New e-mail address': email, 'Current password': password },
    'Send code',
  );
  return readCode(backend, email);
}

async function changeEmail(page, backend, email, password) {
  const code = await requestEmailChange(page, backend, email, password);
  await submitForm(page, { Code: code }, 'Save');
  await expect(page.getByRole('button', { name: email })).toBeVisible();
}

for (const [kind, addMember] of Object.entries(ADD_MEMBER_BY_KIND)) {
  test(`an account registered by ${kind} changes its password and stays signed in`, async ({
    backend,
    openApp,
  }) => {
    const member = await addMember(backend);
    const page = await openApp(member, { path: '/account/password' });

    await submitForm(
      page,
      { 'Current password': 'wrong', 'New password': NEW_PASSWORD },
      'Change Password',
    );
    await expect(page.getByText('Your current password is wrong.')).toBeVisible();
    await submitForm(page, { 'Current password': member.password }, 'Change Password');
    await expect(page.getByText('Password changed.')).toBeVisible();

    await page.getByRole('tab', { name: 'Account' }).tap();
    await expectAcceptedSession(page, backend, NEW_PASSWORD);
    await signOut(page);
    await signIn(page, member[kind], NEW_PASSWORD);
  });
}

test('a change of e-mail keeps the session and replaces the address for sign-in', async ({
  backend,
  openApp,
}) => {
  const member = await backend.addMember('Service Engineer');
  const newEmail = createEmail();
  const page = await openApp(member, { path: '/account' });

  await changeEmail(page, backend, newEmail, member.password);

  await expectAcceptedSession(page, backend, member.password);
  await signOut(page);
  await submitSignIn(page, member.email, member.password);
  await expect(page.getByText(WRONG_CREDENTIALS)).toBeVisible();
  await signIn(page, newEmail, member.password);
});

test('a phone account adds an e-mail and stays signed in, although the response is lost', async ({
  backend,
  openApp,
}) => {
  const member = await addPhoneMember(backend);
  const page = await openApp(member, { path: '/account' });
  await expect(page.getByRole('button', { name: /^E-mail/ })).toContainText('Not set');
  await page.dropNextResponse('changeIdentifier');

  await changeEmail(page, backend, createEmail(), member.password);

  await expectAcceptedSession(page, backend, member.password);
});

test('fault: a change of e-mail whose request is lost is not confirmed, and succeeds on retry', async ({
  backend,
  openApp,
}) => {
  const member = await backend.addMember('Service Engineer');
  const newEmail = createEmail();
  const page = await openApp(member, { path: '/account' });
  const code = await requestEmailChange(page, backend, newEmail, member.password);
  await expect(page.getByRole('timer')).toBeVisible();
  await page.route('**/api', (route) => route.abort('connectionreset'), { times: 1 });

  await submitForm(page, { Code: code }, 'Save');
  await expect(page.getByRole('alert')).toContainText('not confirmed');
  await getButton(page, 'Save').tap();

  await expect(page.getByRole('button', { name: newEmail })).toBeVisible();
});

test('a changed mobile number signs in', async ({ backend, openApp }) => {
  const member = await addPhoneMember(backend);
  const newPhone = createPhone();
  const page = await openApp(member, { path: '/account' });

  const code = await requestPhoneChange(page, backend, newPhone, member.password);
  await submitForm(page, { Code: code }, 'Save');

  await expect(page.getByRole('button', { name: newPhone })).toBeVisible();
  await signOut(page);
  await signIn(page, newPhone, member.password);
});

test("a guest's new username reaches the owner's guest list", async ({ backend, openApp }) => {
  const owner = await backend.addMember('Owner');
  const guest = await backend.addMember('Guest');
  const device = await backend.addDevice(owner);
  await backend.shareDevice(owner, device, guest);
  const ownerPage = await openApp(owner, { path: `/devices/${device.id}/guests` });
  const guestPage = await openApp(guest, { path: '/account' });

  await getButton(guestPage, /Edit username and company/).tap();
  await submitForm(guestPage, { Username: ' Shift  Lead ', Company: 'North Plant' }, 'Save');

  await expect(guestPage.getByRole('button', { name: 'Shift Lead' })).toContainText('North Plant');
  await expect(ownerPage.getByText('Shift Lead', { exact: true })).toBeVisible();
});

test('the language applies at once, reaches the profile and outlasts a restart', async ({
  backend,
  openApp,
}) => {
  const member = await backend.addMember('Owner');
  const page = await openApp(member, { path: '/account/language' });

  await page.getByRole('radio', { name: '简体中文' }).tap();

  await expect(page.getByRole('heading', { name: '语言' })).toBeVisible();
  await expect
    .poll(() => backend.readDocument(`users/${member.id}`))
    .toMatchObject({ language: 'zh' });
  await page.reload();
  await expect(page.getByRole('heading', { name: '语言' })).toBeVisible();
});

test("the light appearance overrides the phone's dark one", async ({ backend, openApp }) => {
  const page = await openApp(await backend.addMember('Owner'), { path: '/account/appearance' });

  await page.getByRole('radio', { name: 'Light' }).tap();

  await expect(page.getByRole('heading', { name: 'Appearance' })).toHaveCSS(
    'color',
    'rgb(23, 29, 46)',
  );
});

test('team: an owner transfers one panel, deletes the account, and becomes anonymous in its log', async ({
  backend,
  openApp,
}) => {
  const owner = await backend.addMember('Service Engineer');
  const guest = await backend.addMember('Shift Lead');
  const transferredDevice = await backend.addDevice(owner, { name: 'Filler' });
  const deletedDevice = await backend.addDevice(owner, { name: 'Mixer' });
  await backend.shareDevice(owner, transferredDevice, guest);
  await backend.shareDevice(owner, deletedDevice, guest);
  const guestPage = await openApp(guest);
  await expect(guestPage.getByRole('button', { name: 'Mixer' })).toBeVisible();
  const page = await openApp(owner, { path: '/account' });

  await getButton(page, 'Delete account').tap();
  await submitForm(page, { 'Current password': owner.password }, 'Continue');
  await expect(page.getByText('The 2 panels that you own will be deleted too')).toBeVisible();

  await getButton(page, /^Filler/).tap();
  await page.getByRole('radio', { name: 'Shift Lead' }).tap();
  await getButton(page, 'Transfer ownership').tap();
  await getButton(page.getByRole('dialog'), 'Continue').tap();
  await page.getByRole('checkbox', { name: 'I give up ownership' }).tap();
  await getButton(page.getByRole('dialog'), 'Transfer').tap();
  await expect(page.getByText('The panel that you own will be deleted too')).toBeVisible();

  await getButton(page, 'Delete account').tap();
  await getButton(page.getByRole('dialog'), 'Delete').tap();
  await expectSignInScreen(page);
  await expect(page.getByText('Your sign-in has expired')).toBeHidden();
  await submitSignIn(page, owner.email, owner.password);
  await expect(page.getByText(WRONG_CREDENTIALS)).toBeVisible();

  await expect(guestPage.getByRole('button', { name: 'Mixer' })).toBeHidden();
  await expect(guestPage.getByRole('button', { name: 'Filler' })).toContainText('Owner');
  await guestPage.goto(`/devices/${transferredDevice.id}/activity`);
  await expect(guestPage.getByText(/deleted account/i).first()).toBeVisible();
  await expect(guestPage.getByText('Service Engineer')).toHaveCount(0);
});
