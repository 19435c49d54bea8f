import { healthSchema, type FirebaseConfig } from '@/shared/health';

import { formatServerAddress, type ServerAddress } from './serverConfig';

export type HealthResult =
  | { status: 'ok'; firebase: FirebaseConfig; serverTime: number | null }
  | { status: 'no-response' | 'not-panelhand' };

function parseHealth(response: Response, body: string): HealthResult {
  try {
    const { firebase } = healthSchema.parse(JSON.parse(body));
    const serverTime = Date.parse(response.headers.get('Date') ?? '');
    return { status: 'ok', firebase, serverTime: Number.isNaN(serverTime) ? null : serverTime };
  } catch {
    return { status: 'not-panelhand' };
  }
}

/** Calls `GET /health`. The request carries no credentials. */
export async function fetchHealth(
  address: ServerAddress,
  timeoutMs: number,
): Promise<HealthResult> {
  const url = `${address.useTls ? 'https' : 'http'}://${formatServerAddress(address)}/health`;
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  try {
    const response = await fetch(url, { signal: controller.signal, credentials: 'omit' });
    if (response.status >= 500) return { status: 'no-response' };
    const isRedirectedToHttp = address.useTls && response.url.startsWith('http:');
    if (isRedirectedToHttp) return { status: 'not-panelhand' };
    return parseHealth(response, await response.text());
  } catch {
    return { status: 'no-response' };
  } finally {
    clearTimeout(timer);
  }
}
