import type { FirebaseConfig } from '@/shared/health';

export interface SmsSender {
  sendSms(message: { to: string; text: string }): Promise<void>;
}

export interface MailSender {
  sendMail(message: { to: string; subject: string; text: string }): Promise<void>;
}

export interface WebhookSender {
  /** Makes one POST request with a JSON body. A status other than 2xx is a `WebhookStatusError`. */
  postJson(url: string, body: { text: string; alarmId?: string }): Promise<void>;
}

export interface PasswordVerifier {
  verifyPassword(email: string, password: string): Promise<boolean>;
}

export interface GatewayProbe {
  /** Rejects unless the gateway answers at its public address. */
  checkHealth(): Promise<void>;
}

/** What an entry passes to the functions. A sender that is not configured is undefined. */
export interface BackendAdapters {
  firebaseConfig: FirebaseConfig;
  smsSender?: SmsSender;
  mailSender?: MailSender;
  webhookSender: WebhookSender;
  passwordVerifier: PasswordVerifier;
  gatewayProbe: GatewayProbe;
}
