import { createCaller } from '../../dev/seed/createCaller';
import {
  createEmail,
  createPhone,
  expectDevicesTab,
  expectSignInScreen,
  getField,
  NEW_PASSWORD,
  readCode,
  signIn,
  submitForm,
  submitSignIn,
} from './support/accountActions';
import { expect, test } from './support/fixtures';
import { getButton } from './support/getButton';

function requestEmailCode(page, email) {
  return submitForm(page, { 'E-mail address': email }, 'Send code');
}

function submitRegistration(page, code) {
  const fields = { Code: code, Username: 'Service Engineer', Password: NEW_PASSWORD };
  return submitForm(page, fields, 'Create account');
}

test('acceptance 2: registering by e-mail with a valid code creates the account and opens Sign In', async ({
  backend,
  openApp,
}) => {
  const email = createEmail();
  const page = await openApp();

  await getButton(page, 'Register').tap();
  await requestEmailCode(page, `  ${email.toUpperCase()} `);
  await submitRegistration(page, await readCode(backend, email));

  await expectSignInScreen(page);
  await expect(getField(page, 'Phone or e-mail')).toHaveValue(email);
  await submitForm(page, { Password: NEW_PASSWORD }, 'Sign In');
  await expect(page.getByText("No devices yet — scan a panel's QR code.")).toBeVisible();
});

test('registering by phone creates the account and opens Sign In', async ({ backend, openApp }) => {
  const phone = createPhone();
  const page = await openApp(undefined, { path: '/register' });

  await page.getByRole('radio', { name: 'Phone' }).tap();
  await submitForm(page, { 'Mobile number': `0171 ${phone.slice(6)}` }, 'Send code');
  await expect(page.getByText('Start with the country code, such as +49 or +86.')).toBeVisible();
  await submitForm(page, { 'Mobile number': `+49 (171) ${phone.slice(6)}` }, 'Send code');
  const code = await readCode(backend, phone);
  await submitRegistration(page, `${code.slice(0, 3)} ${code.slice(3)}`);

  await expect(getField(page, 'Phone or e-mail')).toHaveValue(phone);
  await submitForm(page, { Password: NEW_PASSWORD }, 'Sign In');
  await expectDevicesTab(page);
});

test('a wrong code is reported and keeps the other input', async ({ backend, openApp }) => {
  const email = createEmail();
  const page = await openApp(undefined, { path: '/register' });
  await requestEmailCode(page, email);

  await submitRegistration(
    page,
    (await readCode(backend, email)) === '000000' ? '000001' : '000000',
  );

  await expect(page.getByText('This code is wrong.')).toBeVisible();
  await expect(getField(page, 'Username')).toHaveValue('Service Engineer');
});

test('a code can be resent when the countdown has ended', async ({ backend, openApp }) => {
  const email = createEmail();
  const earlierClock = { now: () => Date.now() - 45_000 };
  const page = await openApp(undefined, { path: '/register' });
  await getField(page, 'E-mail address').fill(email);
  const callEarlier = createCaller({ ...backend.context, clock: earlierClock });
  await callEarlier('requestCode', { identifier: email, purpose: 'register', language: 'en' });

  await getButton(page, 'Send code').tap();
  await expect(page.getByRole('timer')).toHaveText(/^Resend in 1?\d s$/);
  expect(await backend.readOutbox(email)).toHaveLength(1);

  await getButton(page, 'Resend code').tap();
  await expect(page.getByRole('timer')).toHaveText(/^Resend in [4-6]\d s$/);
  expect(await backend.readOutbox(email)).toHaveLength(2);
});

test('an account made without a code cannot sign in, and its address can still register', async ({
  backend,
  openApp,
}) => {
  const email = createEmail();
  await backend.context.auth.createUser({ email, password: 'other-password-1' });
  const page = await openApp();

  await submitSignIn(page, email, 'other-password-1');
  await expect(page.getByText('This registration was not finished.')).toBeVisible();

  await getButton(page, 'Register').tap();
  await requestEmailCode(page, email);
  await submitRegistration(page, await readCode(backend, email));
  await expectSignInScreen(page);
  await signIn(page, email, NEW_PASSWORD);
});

test('two presses in one frame send one request', async ({ openApp }) => {
  const page = await openApp(undefined, { path: '/register' });
  const requestBodies = [];
  page.on('request', (request) => requestBodies.push(request.postData() ?? ''));
  await getField(page, 'E-mail address').fill(createEmail());

  await page.getByRole('button', { name: 'Send code' }).evaluate((button) => {
    button.click();
    button.click();
  });

  await expect(page.getByRole('timer')).toBeVisible();
  expect(requestBodies.filter((body) => body.includes('requestCode'))).toHaveLength(1);
});
