import { healthSchema } from '@/shared/health';

import type { GatewayProbe } from '../src/adapters';

const TIMEOUT_MS = 10_000;

/** `gatewayUrl` is the gateway's base URL, without a trailing slash. */
export function createHttpGatewayProbe(gatewayUrl: string): GatewayProbe {
  const healthUrl = `${gatewayUrl}/health`;
  return {
    async checkHealth() {
      const response = await fetch(healthUrl, { signal: AbortSignal.timeout(TIMEOUT_MS) });
      if (!response.ok) throw new Error(`GET ${healthUrl} returned status ${response.status}`);
      healthSchema.parse(await response.json());
    },
  };
}
