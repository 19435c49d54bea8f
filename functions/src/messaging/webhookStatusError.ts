const TRANSIENT_CLIENT_ERRORS = [408, 429];

/** A webhook responded with a status other than 2xx. */
export class WebhookStatusError extends Error {
  override readonly name = 'WebhookStatusError';
  /** True if a retry would get the same response, as from a webhook that was deleted. */
  readonly isPermanent: boolean;

  constructor(url: string, status: number) {
    // The path of a webhook URL is a secret, so it stays out of the logs.
    super(`The webhook at ${new URL(url).host} returned status ${status}`);
    this.isPermanent = status < 500 && !TRANSIENT_CLIENT_ERRORS.includes(status);
  }
}
