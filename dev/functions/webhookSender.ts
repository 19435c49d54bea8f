import { Agent } from 'node:https';

import { createHttpsWebhookSender } from '../../functions/adapters/httpsWebhookSender';
import type { WebhookSender } from '../../functions/src/adapters';
import { LOOPBACK_HOST } from '../config';
import { outboxSenders } from './outbox';

/** Accepts the self-signed certificate of a local test server. */
const loopbackSender = createHttpsWebhookSender({
  agent: new Agent({ rejectUnauthorized: false }),
});

/** Really posts to a webhook on the loopback address. Every other message goes to the outbox. */
export const webhookSender: WebhookSender = {
  postJson(url, body) {
    const isLoopback = new URL(url).hostname === LOOPBACK_HOST;
    return (isLoopback ? loopbackSender : outboxSenders.webhookSender).postJson(url, body);
  },
};
