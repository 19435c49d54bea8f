import { RfbError } from './rfbError';

/** The largest width and height of a screen or cursor, in pixels. */
export const MAX_DIMENSION = 4096;
export const MAX_TEXT_BYTES = 1024 * 1024;

/** Checks a size that the server announced, before anything is allocated or awaited for it. */
export function assertWithinLimit(name: string, value: number, limit: number): void {
  if (value > limit) {
    throw new RfbError('size-limit-exceeded', `${name} ${value} exceeds the limit of ${limit}`);
  }
}
