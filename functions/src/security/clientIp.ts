import type { IncomingMessage } from 'node:http';

/** Google's front end appends the client's address to X-Forwarded-For; clients set the rest. */
export function getClientIp(request: IncomingMessage): string {
  const forwardedFor = String(request.headers['x-forwarded-for'] ?? '');
  return forwardedFor.split(',').at(-1)?.trim() || request.socket.remoteAddress || 'unknown';
}
