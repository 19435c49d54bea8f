import { randomUUID } from 'node:crypto';

import { z } from 'zod';

import type { UnitCredentials } from '../../functions/src/units/unit';
import { GATEWAY_URL } from '../config';

const REQUEST_TIMEOUT_MS = 30_000;

const heartbeatReplySchema = z.object({ intervalSeconds: z.number(), epoch: z.int() });

export function createPanelApiClient({ serial, secret }: Omit<UnitCredentials, 'key'>) {
  async function postJson(endpoint: string, body: object): Promise<unknown> {
    const url = `${GATEWAY_URL}/v1/panel/${endpoint}`;
    const response = await fetch(url, {
      method: 'POST',
      headers: {
        Authorization: `Basic ${btoa(`${serial}:${secret}`)}`,
        'Content-Type': 'application/json',
      },
      body: JSON.stringify(body),
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    if (response.ok) return response.json();
    throw new Error(`POST ${url} returned status ${response.status}: ${await response.text()}`);
  }

  return {
    async postHeartbeat(heartbeat: object) {
      return heartbeatReplySchema.parse(await postJson('heartbeat', heartbeat));
    },
    async postAlarm(text: string) {
      await postJson('alarms', { id: randomUUID(), text });
    },
  };
}

export type PanelApiClient = ReturnType<typeof createPanelApiClient>;
