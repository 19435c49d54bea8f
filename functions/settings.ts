import { z } from 'zod';

import type { FirebaseConfig } from '@/shared/health';

export const SENDERS_SECRET_NAME = 'PANELHAND_SENDERS';

/** The JSON value of the senders secret. An omitted sender disables that way of registration. */
export const sendersSchema = z.strictObject({
  smtp: z
    .strictObject({ url: z.url({ protocol: /^smtps?$/ }), from: z.string().includes('@') })
    .optional(),
  sms: z.strictObject({ url: z.url({ protocol: /^https?$/ }) }).optional(),
});

/**
 * Returns the host of the `gateway` function's Cloud Run service. Its cloudfunctions.net URL needs
 * a path, which the app's server setting cannot hold. An app id is `1:PROJECT_NUMBER:web:HASH`.
 */
export function getGatewayHost({ appId, region }: FirebaseConfig): string {
  const projectNumber = appId.split(':')[1];
  return `gateway-${projectNumber}.${region}.run.app`;
}
