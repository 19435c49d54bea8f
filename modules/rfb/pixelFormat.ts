import type { ByteQueue } from './byteQueue';

export const PIXEL_FORMAT_BYTES = 16;

export interface PixelFormat {
  bitsPerPixel: number;
  depth: number;
  bigEndian: boolean;
  trueColour: boolean;
  redMax: number;
  greenMax: number;
  blueMax: number;
  redShift: number;
  greenShift: number;
  blueShift: number;
}

export interface Channel {
  max: number;
  shift: number;
  bitCount: number;
}

/** The bytes R, G, B, x. */
export const RGBX_FORMAT: PixelFormat = {
  bitsPerPixel: 32,
  depth: 24,
  bigEndian: false,
  trueColour: true,
  redMax: 255,
  greenMax: 255,
  blueMax: 255,
  redShift: 0,
  greenShift: 8,
  blueShift: 16,
};

export function readPixelFormat(input: ByteQueue): PixelFormat {
  const format = {
    bitsPerPixel: input.readUint8(),
    depth: input.readUint8(),
    bigEndian: input.readUint8() !== 0,
    trueColour: input.readUint8() !== 0,
    redMax: input.readUint16(),
    greenMax: input.readUint16(),
    blueMax: input.readUint16(),
    redShift: input.readUint8(),
    greenShift: input.readUint8(),
    blueShift: input.readUint8(),
  };
  input.skip(3);
  return format;
}

/** Returns the red, green and blue channels of `format`. */
export function getChannels(format: PixelFormat): [Channel, Channel, Channel] {
  const toChannel = (max: number, shift: number) => ({
    max,
    shift,
    bitCount: 32 - Math.clz32(max),
  });
  return [
    toChannel(format.redMax, format.redShift),
    toChannel(format.greenMax, format.greenShift),
    toChannel(format.blueMax, format.blueShift),
  ];
}

/** Whether every channel is a non-empty bit field inside the pixel. */
export function hasValidChannels(format: PixelFormat): boolean {
  return getChannels(format).every(
    ({ max, shift, bitCount }) =>
      max > 0 && max === 2 ** bitCount - 1 && shift + bitCount <= format.bitsPerPixel,
  );
}

/**
 * Keeps the server's native format whenever it is decodable, because embedded servers convert
 * pixels incorrectly or ignore SetPixelFormat.
 */
export function choosePixelFormat(native: PixelFormat): PixelFormat {
  if (![8, 16, 32].includes(native.bitsPerPixel)) return RGBX_FORMAT;
  if (!native.trueColour) return native;
  if (!hasValidChannels(native)) return RGBX_FORMAT;

  // Servers that count padding as depth disagree on the size of ZRLE and Tight pixels.
  const hasByteChannels = getChannels(native).every(({ bitCount }) => bitCount === 8);
  return hasByteChannels ? { ...native, depth: 24 } : native;
}
