import { getFirestore } from 'firebase-admin/firestore';

import type { BackendAdapters } from '../../functions/src/adapters';
import { getCollection } from '../../functions/src/database/collections';

export interface OutboxMessage {
  channel: 'sms' | 'mail' | 'webhook';
  /** A phone number, an e-mail address or a webhook URL. */
  to: string;
  text: string;
  subject?: string;
  alarmId?: string;
  sentAt: number;
}

type Senders = Pick<BackendAdapters, 'smsSender' | 'mailSender' | 'webhookSender'>;

/** The outbox is in Firestore because the emulator runs each function in a process of its own. */
export function getOutbox() {
  return getCollection<OutboxMessage>(getFirestore(), 'devOutbox');
}

async function storeMessage(message: Omit<OutboxMessage, 'sentAt'>): Promise<void> {
  await getOutbox().add({ ...message, sentAt: Date.now() });
}

export const outboxSenders: Senders = {
  smsSender: { sendSms: (message) => storeMessage({ channel: 'sms', ...message }) },
  mailSender: { sendMail: (message) => storeMessage({ channel: 'mail', ...message }) },
  webhookSender: {
    postJson: (url, body) => storeMessage({ channel: 'webhook', to: url, ...body }),
  },
};
