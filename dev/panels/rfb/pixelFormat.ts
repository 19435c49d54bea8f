/** The canvas's own layout: 32 bits, little-endian, red in the lowest byte. */
export const NATIVE_PIXEL_FORMAT = Buffer.from([
  32, 24, 0, 1, 0, 255, 0, 255, 0, 255, 0, 8, 16, 0, 0, 0,
]);

/** Writes the canvas pixel `rgba` to `output` at `offset`, and returns the next offset. */
type WritePixel = (output: Buffer, offset: number, rgba: number) => number;

export interface PixelWriter {
  writePixel: WritePixel;
  /** Writes ZRLE's CPIXEL, which omits the unused byte of a 32-bit pixel. */
  writeCompactPixel: WritePixel;
}

/** `format` is a PIXEL_FORMAT structure (RFC 6143, section 7.4). */
export function createPixelWriter(format: Buffer): PixelWriter {
  if (format.readUInt8(3) === 0) throw new Error('Colour-map pixel formats are not supported');
  const byteCount = format.readUInt8(0) / 8;
  const isBigEndian = format.readUInt8(2) !== 0;

  function createChannelTable(channelIndex: number): Uint32Array {
    const max = format.readUInt16BE(4 + channelIndex * 2);
    const shift = format.readUInt8(10 + channelIndex);
    return new Uint32Array(256).map((_, level) => Math.round((level * max) / 255) << shift);
  }
  const red = createChannelTable(0);
  const green = createChannelTable(1);
  const blue = createChannelTable(2);

  function convertPixel(rgba: number): number {
    return (red[rgba & 0xff]! | green[(rgba >> 8) & 0xff]! | blue[(rgba >> 16) & 0xff]!) >>> 0;
  }

  function createWriter(length: number, shift = 0): WritePixel {
    const method = isBigEndian ? 'writeUIntBE' : 'writeUIntLE';
    return (output, offset, rgba) => output[method](convertPixel(rgba) >>> shift, offset, length);
  }

  const writePixel = createWriter(byteCount);
  const hasUnusedByte = byteCount === 4 && format.readUInt8(1) <= 24;
  const compactShift = convertPixel(0xffffff) > 0xffffff ? 8 : 0;
  return {
    writePixel,
    writeCompactPixel: hasUnusedByte ? createWriter(3, compactShift) : writePixel,
  };
}
