import type { Channel } from './pixelFormat';

const OPAQUE = 0xff << 24;

/** A frame pixel as a little-endian 32-bit integer, the byte order of every supported CPU. */
export type Colour = number;

/** Converts pixels of one wire layout to frame colours. */
export interface PixelReader {
  bytesPerPixel: number;
  readPixel: (bytes: Uint8Array, offset: number) => Colour;
  /** Converts `count` consecutive pixels to `target[0]` onwards. */
  readPixels: (bytes: Uint8Array, offset: number, target: Int32Array, count: number) => void;
}

export interface PixelLayout {
  /** For each byte on the wire, its shift within the pixel value. */
  byteShifts: number[];
  /** The channels in the frame's byte order. */
  channels: Channel[];
}

export function packColour(first: number, second: number, third: number): Colour {
  return first | (second << 8) | (third << 16) | OPAQUE;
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

export function readPixelValue(bytes: Uint8Array, offset: number, byteShifts: number[]): number {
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
  return createGenericReader(byteShifts.length, (bytes, offset) =>
    convertPixelValue(readPixelValue(bytes, offset, byteShifts), channels),
  );
}

export function createColourMapReader(
  { byteShifts }: PixelLayout,
  colourMap: Int32Array,
): PixelReader {
  if (byteShifts.length > 1) {
    return createGenericReader(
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
  const matchesFrame = bytesPerPixel === 4 && first === 0 && second === 1 && third === 2;

  const reorderPixels: PixelReader['readPixels'] = (bytes, offset, target, count) => {
    for (let index = 0; index < count; index++, offset += bytesPerPixel) {
      target[index] =
        bytes[offset + first]! |
        (bytes[offset + second]! << 8) |
        (bytes[offset + third]! << 16) |
        OPAQUE;
    }
  };
  return {
    bytesPerPixel,
    readPixel: (bytes, offset) =>
      bytes[offset + first]! |
      (bytes[offset + second]! << 8) |
      (bytes[offset + third]! << 16) |
      OPAQUE,
    readPixels: matchesFrame ? copyPixels : reorderPixels,
  };
}

function copyPixels(bytes: Uint8Array, offset: number, target: Int32Array, count: number): void {
  const source = new Uint8Array(bytes.buffer, bytes.byteOffset + offset, count * 4);
  new Uint8Array(target.buffer, target.byteOffset).set(source);
}

/** Bit replication distributes over OR, so two 256-entry tables replace one of 65,536. */
function createTwoByteReader(layout: PixelLayout): PixelReader {
  const firstTable = buildByteTable(layout, 0);
  const secondTable = buildByteTable(layout, 1);
  return {
    bytesPerPixel: 2,
    readPixel: (bytes, offset) => firstTable[bytes[offset]!]! | secondTable[bytes[offset + 1]!]!,
    readPixels(bytes, offset, target, count) {
      for (let index = 0; index < count; index++, offset += 2) {
        target[index] = firstTable[bytes[offset]!]! | secondTable[bytes[offset + 1]!]!;
      }
    },
  };
}

/** For rare layouts, at the cost of a call per pixel. */
function createGenericReader(
  bytesPerPixel: number,
  readPixel: PixelReader['readPixel'],
): PixelReader {
  return {
    bytesPerPixel,
    readPixel,
    readPixels(bytes, offset, target, count) {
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
