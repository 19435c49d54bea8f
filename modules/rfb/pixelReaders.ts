import {
  convertThreeBytePixels,
  convertTwoBytePixels,
  copyBytes,
  MIN_BULK_PIXELS,
} from './bulkConversion';
import { type Colour, OPAQUE } from './colour';
import type { Channel } from './pixelFormat';

/** Converts pixels of one wire layout to frame colours. */
export interface PixelReader {
  bytesPerPixel: number;
  readPixel: (bytes: Uint8Array, offset: number) => Colour;
  /** Converts `count` consecutive pixels to `target[0]` onwards, and may overwrite 3 more. */
  readPixels: (bytes: Uint8Array, offset: number, target: Int32Array, count: number) => void;
}

export interface PixelLayout {
  /** For each byte on the wire, its shift within the pixel value. */
  byteShifts: number[];
  /** The channels in the frame's byte order. */
  channels: Channel[];
}

/** Converts a true-colour pixel value, scaling each channel to 8 bits by bit replication. */
export function convertPixelValue(value: number, channels: Channel[]): Colour {
  let colour = OPAQUE;
  for (let index = 0; index < 3; index++) {
    const { max, shift, bitCount } = channels[index]!;
    let level = (((value >>> shift) & max) << 8) >> bitCount;
    for (let filled = bitCount; filled < 8; filled *= 2) level |= level >> filled;
    colour |= level << (index * 8);
  }
  return colour;
}

function readPixelValue(bytes: Uint8Array, offset: number, byteShifts: number[]): number {
  let value = 0;
  for (let index = 0; index < byteShifts.length; index++) {
    value |= bytes[offset + index]! << byteShifts[index]!;
  }
  return value;
}

export function createTrueColourReader(layout: PixelLayout): PixelReader {
  const { byteShifts, channels } = layout;
  const channelOffsets = channels.map(({ max, shift }) =>
    max === 255 ? byteShifts.indexOf(shift) : -1,
  );
  if (!channelOffsets.includes(-1)) return createByteReader(byteShifts.length, channelOffsets);
  if (byteShifts.length === 1) return createColourMapReader(layout, buildByteTable(layout, 0));
  if (byteShifts.length === 2) return createTwoByteReader(layout);
  return createReader(byteShifts.length, (bytes, offset) =>
    convertPixelValue(readPixelValue(bytes, offset, byteShifts), channels),
  );
}

export function createColourMapReader(
  { byteShifts }: PixelLayout,
  colourMap: Int32Array,
): PixelReader {
  if (byteShifts.length > 1) {
    return createReader(
      byteShifts.length,
      (bytes, offset) => colourMap[readPixelValue(bytes, offset, byteShifts) & 0xffff]!,
    );
  }
  return {
    bytesPerPixel: 1,
    readPixel: (bytes, offset) => colourMap[bytes[offset]!]!,
    readPixels(bytes, offset, target, count) {
      for (let index = 0; index < count; index++) target[index] = colourMap[bytes[offset++]!]!;
    },
  };
}

/** For layouts in which each channel is one whole byte. */
function createByteReader(bytesPerPixel: number, channelOffsets: number[]): PixelReader {
  const [first, second, third] = channelOffsets as [number, number, number];
  const readPixel: PixelReader['readPixel'] = (bytes, offset) =>
    bytes[offset + first]! |
    (bytes[offset + second]! << 8) |
    (bytes[offset + third]! << 16) |
    OPAQUE;

  if (bytesPerPixel === 3 && second === 1) {
    return createReader(3, readPixel, (bytes, offset, target, count) =>
      convertThreeBytePixels(bytes, offset, target, count, first === 2),
    );
  }
  if (first === 0 && second === 1 && third === 2) {
    return createReader(4, readPixel, (bytes, offset, target, count) =>
      copyBytes(bytes, offset, count * 4, target),
    );
  }
  return createReader(bytesPerPixel, readPixel);
}

/** Bit replication distributes over OR, so two 256-entry tables replace one of 65,536. */
function createTwoByteReader(layout: PixelLayout): PixelReader {
  const firstTable = buildByteTable(layout, 0);
  const secondTable = buildByteTable(layout, 1);
  return createReader(
    2,
    (bytes, offset) => firstTable[bytes[offset]!]! | secondTable[bytes[offset + 1]!]!,
    (bytes, offset, target, count) =>
      convertTwoBytePixels(bytes, offset, target, count, firstTable, secondTable),
  );
}

/** Rare layouts have no `convertInBulk`, and cost a call per pixel. */
function createReader(
  bytesPerPixel: number,
  readPixel: PixelReader['readPixel'],
  convertInBulk?: PixelReader['readPixels'],
): PixelReader {
  return {
    bytesPerPixel,
    readPixel,
    readPixels(bytes, offset, target, count) {
      if (convertInBulk && count >= MIN_BULK_PIXELS) {
        return convertInBulk(bytes, offset, target, count);
      }
      for (let index = 0; index < count; index++, offset += bytesPerPixel) {
        target[index] = readPixel(bytes, offset);
      }
    },
  };
}

/** Tabulates what each value of the wire byte at `byteIndex` contributes to the colour. */
function buildByteTable({ byteShifts, channels }: PixelLayout, byteIndex: number): Int32Array {
  const table = new Int32Array(256);
  for (let byte = 0; byte < table.length; byte++) {
    table[byte] = convertPixelValue(byte << byteShifts[byteIndex]!, channels);
  }
  return table;
}
