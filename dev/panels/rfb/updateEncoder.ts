import { constants, deflateRawSync, deflateSync } from 'node:zlib';

import type { Rectangle } from '../geometry';
import type { Framebuffer } from './desktop';
import { createPixelWriter, NATIVE_PIXEL_FORMAT, type PixelWriter } from './pixelFormat';
import { readTilePixels } from './tiles';
import { encodeUint16, encodeUint32, prefixLength } from './wireFormat';

const ENCODING_RAW = 0;
const ENCODING_ZRLE = 16;
const ZRLE_PLAIN_RLE = 128;

function encodeRaw(pixels: Uint32Array, { writePixel }: PixelWriter): Buffer {
  const output = Buffer.alloc(pixels.byteLength);
  const length = pixels.reduce((offset, pixel) => writePixel(output, offset, pixel), 0);
  return output.subarray(0, length);
}

function encodeRuns(pixels: Uint32Array, { writeCompactPixel }: PixelWriter): Buffer {
  const output = Buffer.alloc(1 + pixels.byteLength);
  let offset = output.writeUInt8(ZRLE_PLAIN_RLE);
  let runLength = 0;
  pixels.forEach((pixel, index) => {
    runLength += 1;
    if (pixels[index + 1] === pixel) return;
    offset = writeCompactPixel(output, offset, pixel);
    for (; runLength > 255; runLength -= 255) offset = output.writeUInt8(255, offset);
    offset = output.writeUInt8(runLength - 1, offset);
    runLength = 0;
  });
  return output.subarray(0, offset);
}

/** Encodes one viewer's updates: in ZRLE if the viewer supports it, otherwise in Raw. */
export function createUpdateEncoder() {
  let pixelWriter = createPixelWriter(NATIVE_PIXEL_FORMAT);
  let encoding = ENCODING_RAW;
  let hasSentZlibHeader = false;

  /** All rectangles of a connection form one zlib stream, so only the first has a header. */
  function compress(bytes: Buffer): Buffer {
    const deflate = hasSentZlibHeader ? deflateRawSync : deflateSync;
    hasSentZlibHeader = true;
    return deflate(bytes, { finishFlush: constants.Z_SYNC_FLUSH });
  }

  function encodePixels(pixels: Uint32Array): Buffer {
    if (encoding === ENCODING_RAW) return encodeRaw(pixels, pixelWriter);
    return prefixLength(compress(encodeRuns(pixels, pixelWriter)));
  }

  return {
    setPixelFormat(format: Buffer) {
      pixelWriter = createPixelWriter(format);
    },
    setEncodings(encodings: number[]) {
      encoding = encodings.includes(ENCODING_ZRLE) ? ENCODING_ZRLE : ENCODING_RAW;
    },
    /** Returns a FramebufferUpdate message. */
    encodeUpdate(frame: Framebuffer, tiles: Rectangle[]): Buffer {
      const rectangles = tiles.flatMap((tile) => [
        encodeUint16(tile.x, tile.y, tile.width, tile.height),
        encodeUint32(encoding),
        encodePixels(readTilePixels(frame, tile)),
      ]);
      return Buffer.concat([encodeUint16(0, tiles.length), ...rectangles]);
    },
  };
}
