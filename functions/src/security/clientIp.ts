import type { IncomingMessage } from 'node:http';

import { ipKeyGenerator } from 'express-rate-limit';

/** Returns the client's IPv4 address or IPv6 subnet, since an IPv6 client has many addresses. */
export function getClientIp({ headers, socket }: IncomingMessage): string {
  // Google's front end appends the client's address; the client can set the earlier entries.
  const forwardedFor = String(headers['x-forwarded-for'] ?? '');
  const forwardedIp = forwardedFor.split(',').at(-1)?.trim();
  return ipKeyGenerator(forwardedIp || socket.remoteAddress || 'unknown');
}
