/** Steps and locators for Devices, Scan, Device Detail and the owner's screens. */
import { expect } from '@playwright/test';
import { getButton } from './getButton';

/** Skips the screens that the open one covers, which stay in the document. */
export function getVisibleText(page, text) {
  return page.getByText(text).filter({ visible: true });
}

export function getDeviceRows(page, role = 'button') {
  return page.getByRole(role, { name: /(Online|Offline) PH\w+ (Owner|Guest)$/ });
}

export function getDeviceRow(page, name, role = 'button') {
  return getDeviceRows(page, role).filter({ has: page.getByText(name, { exact: true }) });
}

export function getDialog(page, title) {
  return page.getByRole('dialog', { name: title, exact: true });
}

/** Picks an item from the menu of the open Device Detail. */
export async function chooseMenuItem(page, label) {
  await getButton(page, 'More actions').tap();
  await getButton(page.getByRole('dialog'), label).tap();
}

export async function enterLabel(page, { serial, key }) {
  await page.getByRole('textbox', { name: 'Serial' }).fill(serial);
  await page.getByRole('textbox', { name: 'Key' }).fill(key);
  await getButton(page, 'Continue').tap();
}

export async function submitDeviceName(page, name) {
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await getButton(page, 'Add panel').tap();
}

export function getAddPath({ serial, key }) {
  return `/add?serial=${serial}&key=${key}`;
}

/** Goes from Device Detail to the last step of Transfer, and returns that step's button. */
export async function prepareTransfer(page, guestName) {
  await chooseMenuItem(page, 'Transfer');
  await page.getByRole('radio', { name: guestName }).tap();
  await getButton(page, 'Transfer ownership').tap();
  await getButton(getDialog(page, `Transfer to ${guestName}?`), 'Continue').tap();
  await page.getByRole('checkbox', { name: 'I give up ownership' }).tap();
  return getButton(getDialog(page, 'You cannot undo this'), 'Transfer');
}

/** Goes from Device Detail, with a label before the camera, to the last button of Replace. */
export async function prepareReplace(page) {
  await chooseMenuItem(page, 'Replace');
  await getButton(page, 'Replace panel').tap();
  return getButton(getDialog(page, 'Replace the panel?'), 'Replace');
}

/** Waits until the page has saved the list `name` with `text` in it. */
export async function waitForSavedList(page, name, text = '') {
  const readList = () =>
    page.evaluate(
      (suffix) => Object.entries(localStorage).find(([key]) => key.endsWith(suffix))?.[1] ?? null,
      `/${name}`,
    );
  await expect.poll(readList).toEqual(expect.stringContaining(text));
}

/** Creates the device "Line 1" of "Service Engineer", shared with "Plant Operator". */
export async function createSharedDevice(backend, shareOptions = {}) {
  const owner = await backend.addMember('Service Engineer');
  const guest = await backend.addMember('Plant Operator');
  const device = await backend.addDevice(owner, { name: 'Line 1' });
  await backend.shareDevice(owner, device, guest, shareOptions);
  return { owner, guest, device, path: `/devices/${device.id}` };
}
