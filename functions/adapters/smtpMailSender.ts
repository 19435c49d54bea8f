import { createTransport } from 'nodemailer';

import type { MailSender } from '../src/adapters';

/** Below the app's request timeout, so that the user learns of a failed send. */
const TIMEOUT_MS = 10_000;

export interface SmtpSettings {
  /** `smtps://USER:PASSWORD@HOST:465`, or `smtp://USER:PASSWORD@HOST:587` for STARTTLS. */
  url: string;
  /** The From header, such as `Panelhand <no-reply@example.com>`. */
  from: string;
}

/** Refuses a server without TLS, since the connection carries a password and verification codes. */
export function createSmtpMailSender({ url, from }: SmtpSettings): MailSender {
  const transport = createTransport({
    url,
    requireTLS: true,
    dnsTimeout: TIMEOUT_MS,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  return {
    async sendMail({ to, subject, text }) {
      await transport.sendMail({ from, to, subject, text });
    },
  };
}
