import { z } from 'zod';

import { failWith } from './codes';
import { asciiInputSchema } from './text';

export const DEFAULT_VNC_PORT = 5900;

function isHost(text: string): boolean {
  const endsInNumber = /(^|\.)\d+\.?$/.test(text);
  return (endsInNumber ? z.regexes.ipv4 : z.regexes.hostname).test(text);
}

/** Panels often display `192.168.001.010`, whose octets a socket would read as octal. */
function removeOctetPadding(text: string): string {
  return /^\d{1,3}(\.\d{1,3}){3}$/.test(text) ? text.split('.').map(Number).join('.') : text;
}

const hostTextSchema = asciiInputSchema.overwrite(removeOctetPadding);

export const ipv4Schema = hostTextSchema.regex(z.regexes.ipv4, failWith('ipInvalid'));

/** An IPv4 address or a domain name. */
export const hostSchema = hostTextSchema.toLowerCase().refine(isHost, failWith('hostInvalid'));

export const httpsUrlSchema = asciiInputSchema
  .regex(/^https:\/\/\S+$/i, failWith('httpsUrlInvalid'))
  .pipe(z.url({ normalize: true, ...failWith('httpsUrlInvalid') }));

export const portSchema = z
  .int(failWith('portInvalid'))
  .min(1, failWith('portInvalid'))
  .max(65535, failWith('portInvalid'));

/** A port as typed into a text field. */
export const portTextSchema = asciiInputSchema
  .regex(/^\d+$/, failWith('portInvalid'))
  .transform(Number)
  .pipe(portSchema);
