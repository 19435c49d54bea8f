import { assertWithinLimit, MAX_DIMENSION } from '../limits';
import { discardBytes } from '../parser';
import type { Decoder, DecoderContext } from './decoder';

/**
 * RFC 6143, section 7.8.1. A touch screen shows no cursor, so the shape is discarded. Accepting it
 * stops the server from drawing the cursor into the picture.
 */
export function createCursorDecoder({ input, converter }: DecoderContext): Decoder {
  const bytesPerPixel = converter.layout.byteShifts.length;

  return function* decodeCursor({ width, height }) {
    assertWithinLimit('Cursor size', Math.max(width, height), MAX_DIMENSION);
    const maskRowBytes = Math.ceil(width / 8);
    yield* discardBytes(input, (width * bytesPerPixel + maskRowBytes) * height);
  };
}
