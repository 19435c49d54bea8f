import { startWebhook } from '../support/startWebhook';
import { expect, test } from './support/fixtures';

const getLastCode = (webhook) => webhook.requests.at(-1).body.text.match(/\d{6}/)[0];

async function linkWebhook(member, webhook, url) {
  await member.call('requestMessagingLink', { url, language: 'en' });
  await member.call('linkMessaging', { url, code: getLastCode(webhook) });
}

async function submitWebhookUrl(page, url) {
  await page.getByRole('textbox', { name: 'Webhook address' }).fill(url);
  await page.getByRole('button', { name: 'Send code' }).tap();
}

test('acceptance 12: a linked chat gets alarms until it is unlinked', async ({
  backend,
  openApp,
  startPanel,
}) => {
  const webhook = await startWebhook();
  const owner = await backend.addMember('Owner');
  const device = await backend.addDevice(owner, { name: 'Mixer' });
  const panel = await startPanel(device);
  // The guest stays linked, which shows when the server has handled an alarm.
  const guest = await backend.addMember('Guest');
  await backend.shareDevice(owner, device, guest);
  await linkWebhook(guest, webhook, `${webhook.url}/guest`);
  const listAlarmTexts = (chat) =>
    webhook.requests
      .filter(({ path, body }) => path.endsWith(chat) && body.alarmId)
      .map(({ body }) => body.text);

  const page = await openApp(owner, { path: '/account' });
  await page.getByRole('button', { name: 'Messaging account Not linked' }).tap();
  await submitWebhookUrl(page, `${webhook.url}/owner`);
  const codeField = page.getByRole('textbox', { name: 'Code' });
  await expect(codeField).toBeVisible();
  await codeField.fill(getLastCode(webhook));
  await page.getByRole('button', { name: 'Link messaging account' }).tap();
  await expect(page.getByText('Messaging account linked')).toBeVisible();

  await panel.raiseAlarm('First fault');
  const expectedTexts = [expect.stringMatching(/Mixer.*First fault/)];
  await expect.poll(() => listAlarmTexts('owner')).toEqual(expectedTexts);

  await page.getByRole('button', { name: 'Unlink messaging account' }).tap();
  await page.getByRole('button', { name: 'Unlink', exact: true }).tap();
  await expect(page.getByRole('textbox', { name: 'Webhook address' })).toHaveValue('');
  expect((await backend.readDocument(`users/${owner.id}`)).messagingLinked).toBe(false);

  await panel.raiseAlarm('Second fault');
  await panel.raiseAlarm('Third fault');
  await expect.poll(() => listAlarmTexts('guest')).toHaveLength(3);
  expect(listAlarmTexts('owner')).toEqual(expectedTexts);
  webhook.close();
});

test('an unusable webhook address is explained, and stays in its field', async ({
  backend,
  openApp,
}) => {
  const webhook = await startWebhook((response) => response.writeHead(404).end());
  const page = await openApp(await backend.addMember('Owner'), { path: '/account/messaging' });

  await submitWebhookUrl(page, webhook.url.replace('https', 'http'));
  await expect(page.getByText('Enter an address that starts with https://.')).toBeVisible();

  await submitWebhookUrl(page, webhook.url);
  await expect(page.getByText('Nothing could be posted to this address.')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Webhook address' })).toHaveValue(webhook.url);
  webhook.close();
});
