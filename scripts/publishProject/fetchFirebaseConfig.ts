import { healthSchema, type FirebaseConfig } from '@/shared/health';
import { httpsUrlSchema } from '@/shared/validation/network';

const TIMEOUT_MS = 15_000;

/** Requires HTTPS, since the response decides which project receives the password. */
export async function fetchFirebaseConfig(server = ''): Promise<FirebaseConfig> {
  const serverUrl = server.includes('://') ? server : `https://${server.trim()}`;
  const baseUrl = httpsUrlSchema.safeParse(serverUrl).data;
  if (!baseUrl) throw new Error('--server must be the HTTPS address of a Panelhand server.');

  const healthUrl = new URL('/health', baseUrl);
  try {
    const signal = AbortSignal.timeout(TIMEOUT_MS);
    const response = await fetch(healthUrl, { signal, redirect: 'error' });
    return healthSchema.parse(await response.json()).firebase;
  } catch (cause) {
    throw new Error(`No Panelhand server with a valid certificate answers at ${healthUrl}.`, {
      cause,
    });
  }
}
