/** A frame pixel as a little-endian 32-bit integer, the byte order of every supported CPU. */
export type Colour = number;

export const OPAQUE = 0xff << 24;

export function packColour(first: number, second: number, third: number): Colour {
  return first | (second << 8) | (third << 16) | OPAQUE;
}
