import { createCopyRectDecoder } from './copyRect';
import { createCursorDecoder } from './cursor';
import type { DecoderFactory } from './decoder';
import { createDesktopSizeDecoder } from './desktopSize';
import { createHextileDecoder } from './hextile';
import { createRawDecoder } from './raw';
import { createRreDecoder } from './rre';
import { createTightDecoder } from './tight';
import { createZrleDecoder } from './zrle';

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

/** In order of preference. */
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

/** Lists no JPEG quality level, which keeps Tight lossless. */
export const PREFERRED_ENCODINGS = [...DECODER_FACTORIES.keys(), Encoding.LastRect];
