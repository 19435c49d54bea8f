import { z } from 'zod';

import type { ServerAddress } from '@/services/server/serverConfig';
import { hostSchema, portTextSchema } from '@/shared/validation/network';
import { normalizeAsciiInput } from '@/shared/validation/text';

export const PORT_CHOICES = ['443', '80', 'custom'] as const;

const TLS_BY_STANDARD_PORT: Record<number, boolean> = { 443: true, 80: false };
/** Captures the scheme, the host and the port. A path, query or fragment is ignored. */
const URL_PATTERN = /^(?:(https?):\/\/)?([^\s/:?#@]+)(?::(\d+))?(?:[/?#]\S*)?$/;

const fieldsSchema = z.object({
  host: z.string(),
  portChoice: z.enum(PORT_CHOICES),
  customPort: z.string(),
  useTls: z.boolean(),
});

export type ServerFields = z.infer<typeof fieldsSchema>;

/** Returns the TLS setting that `port` implies, or undefined if the user chooses it. */
export function getImpliedTls(port: string | number): boolean | undefined {
  return TLS_BY_STANDARD_PORT[Number(port)];
}

function getPortFields(port: string): Pick<ServerFields, 'portChoice' | 'customPort'> {
  const isStandard = port === '443' || port === '80';
  return isStandard
    ? { portChoice: port, customPort: '' }
    : { portChoice: 'custom', customPort: port };
}

export function getServerFields({ host, port, useTls }: ServerAddress): ServerFields {
  return { host, ...getPortFields(String(port)), useTls };
}

/** Moves the scheme and the port of a URL in `host` to the fields that hold them. */
export function splitHostUrl(fields: ServerFields): ServerFields {
  const text = normalizeAsciiInput(fields.host).toLowerCase();
  const [, scheme, host, port] = URL_PATTERN.exec(text) ?? [];
  if (!host) return fields;
  if (!scheme) return { ...fields, host, ...(port && getPortFields(port)) };

  const useTls = scheme === 'https';
  return { host, ...getPortFields(port ?? (useTls ? '443' : '80')), useTls };
}

export const serverFormSchema = fieldsSchema
  .overwrite(splitHostUrl)
  .transform(({ portChoice, ...fields }) =>
    portChoice === 'custom' ? fields : { ...fields, customPort: portChoice },
  )
  .pipe(z.object({ host: hostSchema, customPort: portTextSchema, useTls: z.boolean() }))
  .transform(({ host, customPort: port, useTls }): ServerAddress => ({
    host,
    port,
    useTls: getImpliedTls(port) ?? useTls,
  }));
