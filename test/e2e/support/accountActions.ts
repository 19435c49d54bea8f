import { randomInt, randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';
import { getButton } from './getButton';

export const NEW_PASSWORD = 'new-password-2';

export const createEmail = () => `${randomUUID()}@example.com`;
export const createPhone = () => `+49171${randomInt(1_000_000, 10_000_000)}`;

export function addPhoneMember(backend) {
  return backend.addMember('Service Engineer', { email: undefined, phone: createPhone() });
}

/** Returns the code in the `count`th message to `identifier`. */
export async function readCode(backend, identifier, count = 1) {
  return (await backend.waitForMessage(identifier, count)).text.match(/\d{6}/)[0];
}

export function getField(page, label) {
  return page.getByRole('textbox', { name: label, exact: true });
}

/** Fills the fields that `textByLabel` names, then taps the button `submitLabel`. */
export async function submitForm(page, textByLabel, submitLabel) {
  for (const [label, text] of Object.entries(textByLabel)) await getField(page, label).fill(text);
  await getButton(page, submitLabel).tap();
}

export function expectSignInScreen(page) {
  return expect(page.getByRole('heading', { name: 'Sign In' })).toBeVisible();
}

export function expectDevicesTab(page) {
  return expect(page.getByRole('heading', { name: 'Devices', exact: true })).toBeVisible();
}

export function submitSignIn(page, identifier, password) {
  return submitForm(page, { 'Phone or e-mail': identifier, Password: password }, 'Sign In');
}

export async function signIn(page, identifier, password) {
  await submitSignIn(page, identifier, password);
  await expectDevicesTab(page);
}

export async function signOut(page) {
  await page.getByRole('tab', { name: 'Account' }).tap();
  await getButton(page, 'Sign Out').tap();
  await getButton(page.getByRole('dialog'), 'Sign Out').tap();
  await expectSignInScreen(page);
}
