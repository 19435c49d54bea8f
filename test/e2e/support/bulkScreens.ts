/** Steps for the bulk actions, from a group or a selection. */
import { expect } from '@playwright/test';

import { getButton } from './getButton';

async function openBulkAction(page, name) {
  await getButton(page, 'Bulk actions').tap();
  await page.getByRole('dialog').getByRole('button', { name }).tap();
  await expect(page.getByRole('dialog')).toBeHidden();
}

/** Goes to the last step of "Delete panels" or "Release all", and returns that step's button. */
export async function prepareBulkRemoval(page, name) {
  const confirmButton = getButton(page.getByRole('dialog'), name);
  await openBulkAction(page, name);
  await getButton(page, name).tap();
  await expect(confirmButton).toBeDisabled();
  await page.getByRole('checkbox', { name: 'cannot be undone' }).tap();
  return confirmButton;
}

/** Goes to the last step of a bulk transfer, and returns that step's button. */
export async function prepareBulkTransfer(page, guestName) {
  await openBulkAction(page, 'Transfer');
  await page.getByRole('radio', { name: guestName }).tap();
  await getButton(page, 'Transfer ownership').tap();
  await getButton(page, 'Continue').tap();
  await page.getByRole('checkbox', { name: 'I give up ownership' }).tap();
  return getButton(page, 'Transfer');
}

/** Goes to the last step of a bulk share, and returns that step's button. */
export async function prepareBulkShare(page, identifier, expiryLabel) {
  await openBulkAction(page, 'Share');
  await page.getByLabel('Phone or e-mail').fill(identifier);
  if (expiryLabel) await page.getByRole('radio', { name: expiryLabel }).tap();
  await getButton(page, 'Share').tap();
  return getButton(page.getByRole('dialog'), 'Share');
}

/** Goes to the last step of turning push off, and returns that step's button. */
export async function prepareBulkPushOff(page) {
  await openBulkAction(page, 'Push settings');
  await page.getByRole('radio', { name: 'Push off' }).tap();
  await getButton(page, 'Turn push off').tap();
  return getButton(page.getByRole('dialog'), 'Turn push off');
}
