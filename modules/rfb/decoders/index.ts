import { createCopyRectDecoder } from './copyRect';
import { createCursorDecoder } from './cursor';
import type { DecoderFactory } from './decoder';
import { createDesktopSizeDecoder } from './desktopSize';
import { createHextileDecoder } from './hextile';
import { createRawDecoder } from './raw';
import { createRreDecoder } from './rre';
import { createTightDecoder } from './tight';
import { createZrleDecoder } from './zrle';

const MAX_LAN_ROUND_TRIP_MS = 15;

export const Encoding = {
  Raw: 0,
  CopyRect: 1,
  Rre: 2,
  Hextile: 5,
  Tight: 7,
  Zrle: 16,
  DesktopSize: -223,
  LastRect: -224,
  Cursor: -239,
} as const;

export const DECODER_FACTORIES = new Map<number, DecoderFactory>([
  [Encoding.CopyRect, createCopyRectDecoder],
  [Encoding.Zrle, createZrleDecoder],
  [Encoding.Tight, createTightDecoder],
  [Encoding.Hextile, createHextileDecoder],
  [Encoding.Rre, createRreDecoder],
  [Encoding.Raw, createRawDecoder],
  [Encoding.DesktopSize, createDesktopSizeDecoder],
  [Encoding.Cursor, createCursorDecoder],
]);

/**
 * Returns the encodings to request, most preferred first. Hextile needs no inflate, which dominates
 * decoding on Hermes, but sends several times the bytes, so it leads only on a local network.
 * The list has no JPEG quality level, which keeps Tight lossless.
 */
export function chooseEncodings(roundTripMs: number): number[] {
  const { CopyRect, Hextile, Zrle, Tight, Rre, Raw, DesktopSize, Cursor, LastRect } = Encoding;
  const preferred =
    roundTripMs <= MAX_LAN_ROUND_TRIP_MS ? [Hextile, Zrle, Tight] : [Zrle, Tight, Hextile];
  return [CopyRect, ...preferred, Rre, Raw, DesktopSize, Cursor, LastRect];
}
