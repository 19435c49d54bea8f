import { z } from 'zod';

import { failWith } from '@/shared/validation/codes';
import { ipv4Schema, portTextSchema } from '@/shared/validation/network';
import { createLineSchema, MAX_LENGTH, normalizeAsciiInput } from '@/shared/validation/text';

export const MAX_VNC_PASSWORD_LENGTH = 128;

export const vncPasswordSchema = z.string().max(MAX_VNC_PASSWORD_LENGTH, failWith('tooLong'));

/** `IP:PORT`, with an optional `vnc://` scheme or the double colon of VNC viewers. */
const ADDRESS_PATTERN = /^(?:vnc:\/\/)?([\d.]+)(?:::?(\d+))?\/?$/i;

const fieldsSchema = z.object({
  name: z.string(),
  ip: z.string(),
  port: z.string(),
  vncPassword: z.string(),
});

export type LocalPanelFields = z.infer<typeof fieldsSchema>;

/** A port that was typed after the IP address replaces the port field. */
function splitAddress(fields: LocalPanelFields): LocalPanelFields {
  const match = ADDRESS_PATTERN.exec(normalizeAsciiInput(fields.ip));
  return { ...fields, ip: match?.[1] ?? fields.ip, port: match?.[2] ?? fields.port };
}

export const localPanelFormSchema = fieldsSchema
  .transform(splitAddress)
  .pipe(
    z.object({
      name: createLineSchema(MAX_LENGTH.deviceName),
      ip: ipv4Schema,
      port: portTextSchema,
      vncPassword: vncPasswordSchema,
    }),
  )
  .transform((settings) => ({ ...settings, name: settings.name || settings.ip }));
