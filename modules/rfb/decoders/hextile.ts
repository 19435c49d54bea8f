import { packColour } from '../colour';
import { RfbError } from '../rfbError';
import type { Decoder, DecoderContext } from './decoder';

const TILE_SIZE = 16;
const BLANK = 0;
const RAW = 1;
const BACKGROUND_SPECIFIED = 2;
const FOREGROUND_SPECIFIED = 4;
const ANY_SUBRECTANGLES = 8;
const SUBRECTANGLES_COLOURED = 16;

/** RFC 6143, section 7.7.4. */
export function createHextileDecoder({ input, framebuffer, converter }: DecoderContext): Decoder {
  const { bytesPerPixel, readPixel, readPixels } = converter.createReader();
  let background = packColour(0, 0, 0);
  let foreground = background;

  /** Returns the next tile's length in bytes, or a lower bound while its header is incomplete. */
  function measureTile(pixelCount: number): number {
    const { bytes, offset, end } = input;
    if (offset === end) return 1;
    const flags = bytes[offset]!;
    if (flags & RAW) return 1 + pixelCount * bytesPerPixel;

    let length = 1;
    if (flags & BACKGROUND_SPECIFIED) length += bytesPerPixel;
    if (flags & FOREGROUND_SPECIFIED) length += bytesPerPixel;
    if (!(flags & ANY_SUBRECTANGLES)) return length;

    const subrectangleCount = offset + length < end ? bytes[offset + length]! : 0;
    const subrectangleBytes = flags & SUBRECTANGLES_COLOURED ? bytesPerPixel + 2 : 2;
    return length + 1 + subrectangleCount * subrectangleBytes;
  }

  /** Fills consecutive blank tiles of one row together, and returns their total width. */
  function drawBlankTiles(x: number, y: number, maxWidth: number, height: number): number {
    let width = 0;
    while (width < maxWidth && input.length > 0 && input.bytes[input.offset] === BLANK) {
      input.skip(1);
      width = Math.min(width + TILE_SIZE, maxWidth);
    }
    framebuffer.fill(x, y, width, height, background);
    return width;
  }

  function drawTile(x: number, y: number, width: number, height: number): void {
    const flags = input.readUint8();
    if (flags & RAW) {
      readPixels(input.bytes, input.offset, framebuffer.staging, width * height);
      input.skip(width * height * bytesPerPixel);
      return framebuffer.drawStaged(x, y, width, height);
    }
    if (flags & BACKGROUND_SPECIFIED) {
      background = readPixel(input.bytes, input.offset);
      input.skip(bytesPerPixel);
    }
    if (flags & FOREGROUND_SPECIFIED) {
      foreground = readPixel(input.bytes, input.offset);
      input.skip(bytesPerPixel);
    }
    framebuffer.fill(x, y, width, height, background);
    if (flags & ANY_SUBRECTANGLES) {
      drawSubrectangles(x, y, width, height, (flags & SUBRECTANGLES_COLOURED) !== 0);
    }
  }

  function drawSubrectangles(
    tileX: number,
    tileY: number,
    tileWidth: number,
    tileHeight: number,
    isColoured: boolean,
  ): void {
    const count = input.readUint8();
    const { bytes } = input;
    const { pixels, width: stride } = framebuffer;
    const tileStart = tileY * stride + tileX;
    let { offset } = input;
    let colour = foreground;
    for (let index = 0; index < count; index++) {
      if (isColoured) {
        colour = readPixel(bytes, offset);
        offset += bytesPerPixel;
      }
      const position = bytes[offset++]!;
      const size = bytes[offset++]!;
      const x = position >> 4;
      const y = position & 0x0f;
      const width = (size >> 4) + 1;
      const height = (size & 0x0f) + 1;
      if (x + width > tileWidth || y + height > tileHeight) {
        throw new RfbError('protocol-violation', 'A Hextile subrectangle exceeds its tile');
      }

      // Most subrectangles are one pixel or one row, for which the extra call would double the cost.
      const start = tileStart + y * stride + x;
      if (size === 0) pixels[start] = colour;
      else if (height === 1) pixels.fill(colour, start, start + width);
      else framebuffer.fill(tileX + x, tileY + y, width, height, colour);
    }
    input.offset = offset;
  }

  return function* decodeHextile(rectangle) {
    const right = rectangle.x + rectangle.width;
    const bottom = rectangle.y + rectangle.height;
    for (let y = rectangle.y; y < bottom; y += TILE_SIZE) {
      const height = Math.min(TILE_SIZE, bottom - y);
      for (let x = rectangle.x; x < right;) {
        const width = Math.min(TILE_SIZE, right - x);
        while (input.length < measureTile(width * height)) yield input.length + 1;
        if (input.bytes[input.offset] === BLANK) {
          x += drawBlankTiles(x, y, right - x, height);
        } else {
          drawTile(x, y, width, height);
          x += width;
        }
      }
    }
  };
}
