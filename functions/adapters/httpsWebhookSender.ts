import type { IncomingMessage } from 'node:http';
import { request, type Agent, type RequestOptions } from 'node:https';

import { RequestFilteringHttpsAgent } from 'request-filtering-agent';

import type { WebhookSender } from '../src/adapters';
import { WebhookStatusError } from '../src/messaging/webhookStatusError';

const DEFAULT_TIMEOUT_MS = 8000;

interface Options {
  /** The default agent refuses non-public addresses, and checks them after DNS resolution. */
  agent?: Agent;
  timeoutMs?: number;
}

function sendRequest(url: string, options: RequestOptions, body: string): Promise<IncomingMessage> {
  return new Promise((resolve, reject) => {
    request(url, options, resolve).on('error', reject).end(body);
  });
}

/** `https.request` refuses other protocols and follows no redirect. */
export function createHttpsWebhookSender({
  agent = new RequestFilteringHttpsAgent(),
  timeoutMs = DEFAULT_TIMEOUT_MS,
}: Options = {}): WebhookSender {
  return {
    async postJson(url, body) {
      const options = {
        method: 'POST',
        headers: { 'Content-Type': 'application/json; charset=utf-8', 'User-Agent': 'Panelhand' },
        agent,
        signal: AbortSignal.timeout(timeoutMs),
      };
      const response = await sendRequest(url, options, JSON.stringify(body));
      response.destroy();

      const { statusCode = 0 } = response;
      if (statusCode < 200 || statusCode > 299) throw new WebhookStatusError(url, statusCode);
    },
  };
}
