import { MIN_FILL_LENGTH } from '../framebuffer';
import { Inflater } from '../inflater';
import { assertWithinLimit } from '../limits';
import { RfbError } from '../rfbError';
import type { Decoder, DecoderContext } from './decoder';
import { Palette } from './palette';

const TILE_SIZE = 64;
const RAW = 0;
const SOLID = 1;
const MAX_PACKED_PALETTE = 16;
const PLAIN_RLE = 128;
const MAX_PALETTE_SIZE = 127;
const RUN_FLAG = 0x80;
/** Covers zlib's header, block headers and flush marker. */
const ZLIB_OVERHEAD_BYTES = 1024;

/** RFC 6143, section 7.7.6. */
export function createZrleDecoder({ input, framebuffer, converter }: DecoderContext): Decoder {
  const reader = converter.createReader(converter.getZrleLayout());
  const { bytesPerPixel, readPixel, readPixels } = reader;
  const inflater = new Inflater(input);
  const data = inflater.output;
  const palette = new Palette();

  function getMaxTileBytes(pixelCount: number): number {
    return 1 + MAX_PALETTE_SIZE * bytesPerPixel + pixelCount * (bytesPerPixel + 1);
  }

  function drawTile(x: number, y: number, width: number, height: number): void {
    const subencoding = data.readUint8();
    if (subencoding === SOLID) {
      framebuffer.fill(x, y, width, height, readPixel(data.bytes, data.offset));
      return data.skip(bytesPerPixel);
    }

    if (subencoding === RAW) {
      readPixels(data.bytes, data.offset, framebuffer.staging, width * height);
      data.skip(width * height * bytesPerPixel);
    } else if (subencoding <= MAX_PACKED_PALETTE) {
      palette.read(data, reader, subencoding);
      palette.readIndexedRows(
        data,
        getBitsPerIndex(subencoding),
        framebuffer.staging,
        width,
        height,
      );
    } else if (subencoding >= PLAIN_RLE) {
      palette.read(data, reader, subencoding - PLAIN_RLE);
      stageRuns(width * height);
    } else {
      throw new RfbError('protocol-violation', `Invalid ZRLE subencoding ${subencoding}`);
    }
    framebuffer.drawStaged(x, y, width, height);
  }

  /** Decodes palette RLE, or plain RLE if the palette is empty. */
  function stageRuns(pixelCount: number): void {
    const { staging } = framebuffer;
    const { colours, size } = palette;
    const { bytes } = data;
    let { offset } = data;
    let position = 0;
    while (position < pixelCount) {
      let colour;
      if (size === 0) {
        colour = readPixel(bytes, offset);
        offset += bytesPerPixel;
      } else {
        const code = bytes[offset++]!;
        if (code < size) {
          staging[position++] = colours[code]!;
          continue;
        }
        const index = code & ~RUN_FLAG;
        if (index >= size) throw palette.createIndexError(index);
        colour = colours[index]!;
      }

      let runEnd = position + 1;
      let lengthByte;
      do {
        lengthByte = bytes[offset++]!;
        runEnd += lengthByte;
      } while (lengthByte === 255);

      if (runEnd - position >= MIN_FILL_LENGTH) staging.fill(colour, position, runEnd);
      else while (position < runEnd) staging[position++] = colour;
      position = runEnd;
    }
    if (position !== pixelCount) {
      throw new RfbError('protocol-violation', 'A ZRLE run exceeds its tile');
    }
    data.offset = offset;
  }

  return function* decodeZrle(rectangle) {
    if (input.length < 4) yield 4;
    const compressedLength = input.readUint32();
    const maxLength = 2 * getMaxTileBytes(rectangle.width * rectangle.height) + ZLIB_OVERHEAD_BYTES;
    assertWithinLimit('ZRLE data length', compressedLength, maxLength);
    inflater.beginBlock(compressedLength);

    const right = rectangle.x + rectangle.width;
    const bottom = rectangle.y + rectangle.height;
    for (let y = rectangle.y; y < bottom; y += TILE_SIZE) {
      const height = Math.min(TILE_SIZE, bottom - y);
      for (let x = rectangle.x; x < right; x += TILE_SIZE) {
        const width = Math.min(TILE_SIZE, right - x);
        // A tile has no length field. Buffering its worst case leaves one bounds check per tile.
        const maxTileBytes = getMaxTileBytes(width * height);
        if (inflater.needsFill(maxTileBytes)) yield* inflater.fill(maxTileBytes);
        drawTile(x, y, width, height);
        if (data.offset > data.end) {
          throw new RfbError('protocol-violation', 'ZRLE data ends inside a tile');
        }
      }
    }
    yield* inflater.endBlock();
  };
}

function getBitsPerIndex(paletteSize: number): number {
  if (paletteSize <= 2) return 1;
  return paletteSize <= 4 ? 2 : 4;
}
