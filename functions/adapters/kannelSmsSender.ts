import type { SmsSender } from '../src/adapters';

/** Below the app's request timeout, so that the user learns of a failed send. */
const TIMEOUT_MS = 10_000;

/** Printable ASCII except the backtick, all of which the GSM 7-bit alphabet has. */
const GSM_TEXT_PATTERN = /^[\n\x20-\x5f\x61-\x7e]*$/;
const UCS2_PARAMETERS = { coding: '2', charset: 'UTF-8' };

export interface KannelSettings {
  /** `https://HOST:PORT/cgi-bin/sendsms?username=USER&password=PASSWORD&from=SENDER` */
  url: string;
}

/** Sends through any HTTP gateway that has the interface of Kannel's `sendsms`. */
export function createKannelSmsSender({ url }: KannelSettings): SmsSender {
  return {
    async sendSms({ to, text }) {
      const requestUrl = new URL(url);
      const parameters = { to, text, ...(GSM_TEXT_PATTERN.test(text) ? {} : UCS2_PARAMETERS) };
      for (const [name, value] of Object.entries(parameters)) {
        requestUrl.searchParams.set(name, value);
      }

      const response = await fetch(requestUrl, { signal: AbortSignal.timeout(TIMEOUT_MS) });
      const body = await response.text();
      if (!response.ok) throw new Error(`sendsms returned status ${response.status}: ${body}`);
    },
  };
}
