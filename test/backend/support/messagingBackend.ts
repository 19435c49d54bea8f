import { deliverAlarm } from '../../../functions/src/messaging/deliverAlarm';
import { createFakeClock } from './fakeClock';
import { createTestBackend } from './testBackend';

export const getWebhookUrl = (user) => `https://chat.example.com/hooks/${user.id}`;

/** Creates a backend that records every webhook request, failed ones too, instead of sending it. */
export async function createMessagingBackend() {
  const requests = [];
  const errorsByUrl = new Map();
  async function postJson(url, body) {
    requests.push({ url, ...body });
    if (errorsByUrl.has(url)) throw errorsByUrl.get(url);
  }

  const clock = createFakeClock(Date.parse('2027-01-08T14:05:09Z'));
  const backend = createTestBackend({ clock, adapters: { webhookSender: { postJson } } });
  const owner = await backend.addMember('Owner');

  async function requestCode(user, url = getWebhookUrl(user)) {
    await user.call('requestMessagingLink', { url, language: 'en' });
    return requests.at(-1).text.match(/\d{6}/)[0];
  }

  async function linkWebhook(user, url = getWebhookUrl(user)) {
    await user.call('linkMessaging', { url, code: await requestCode(user, url) });
  }

  return {
    backend,
    clock,
    owner,
    errorsByUrl,
    requestCode,
    linkWebhook,
    runTrigger: (alarm) => deliverAlarm(backend.context, alarm),
    listAlarmRequests: () => requests.filter((request) => request.alarmId),
    isLinked: async (user) => (await backend.readDocument(`users/${user.id}`)).messagingLinked,
  };
}
