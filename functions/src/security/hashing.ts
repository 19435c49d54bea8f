import { createHash, timingSafeEqual } from 'node:crypto';

/** Returns the SHA-256 digest of `text` in hexadecimal. */
export function hashText(text: string): string {
  return createHash('sha256').update(text).digest('hex');
}

export function matchesHash(text: string, expectedHash: string): boolean {
  return timingSafeEqual(Buffer.from(hashText(text)), Buffer.from(expectedHash));
}
