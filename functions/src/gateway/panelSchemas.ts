import { z } from 'zod';

import { hostSchema, portSchema } from '@/shared/validation/network';
import { createNameSchema } from '@/shared/validation/text';

const MAX_ALARM_TEXT_LENGTH = 500;
const MAX_HOST_COUNT = 8;

/** VNC authentication ignores the characters of a password after the eighth. */
const VNC_KEY_LENGTH = 8;

const vncPasswordSchema = z
  .string()
  .max(64)
  .nullish()
  .transform((password) => password || null);

const vncSchema = z
  .object({
    hosts: z.array(hostSchema).max(MAX_HOST_COUNT),
    port: portSchema,
    name: z.string().max(255),
    password: vncPasswordSchema,
    viewPassword: vncPasswordSchema,
    epoch: z.int().nonnegative(),
  })
  .refine(
    ({ password, viewPassword }) =>
      !password || password.slice(0, VNC_KEY_LENGTH) !== viewPassword?.slice(0, VNC_KEY_LENGTH),
    {
      path: ['viewPassword'],
      error: `must differ from password within the first ${VNC_KEY_LENGTH} characters`,
    },
  );

export const heartbeatSchema = z
  .object({
    lat: z.number().min(-90).max(90).nullable().default(null),
    lng: z.number().min(-180).max(180).nullable().default(null),
    vnc: vncSchema.nullable().default(null),
  })
  .refine(({ lat, lng }) => (lat === null) === (lng === null), 'lat and lng must be sent together');

export const panelAlarmSchema = z.object({
  id: z.guid().toLowerCase(),
  text: createNameSchema(MAX_ALARM_TEXT_LENGTH),
});

export type Heartbeat = z.output<typeof heartbeatSchema>;
export type PanelAlarm = z.output<typeof panelAlarmSchema>;
