/** Builders for the bytes that an RFB server sends. */
import { constants, deflateSync } from 'node:zlib';

import { type PixelFormat, RGBX_FORMAT } from '../../../modules/rfb/pixelFormat';

/** A string is hexadecimal, with optional spaces. */
type Bytes = string | number[] | Uint8Array;
type Area = [x: number, y: number, width: number, height: number];

export interface Screen {
  width: number;
  height: number;
  pixelFormat?: PixelFormat;
  desktopName?: string;
}

export function joinBytes(...parts: Bytes[]): Buffer {
  return Buffer.concat(
    parts.map((part) =>
      typeof part === 'string' ? Buffer.from(part.replaceAll(' ', ''), 'hex') : Buffer.from(part),
    ),
  );
}

const encodeUint16 = (value: number) => joinBytes([value >> 8, value]);
export const encodeUint32 = (value: number) =>
  joinBytes([value >> 24, value >> 16, value >> 8, value]);

export function encodeText(text: string): Buffer {
  return joinBytes(encodeUint32(Buffer.byteLength(text)), Buffer.from(text));
}

export function encodeServerInit(screen: Screen): Buffer {
  const { width, height, pixelFormat: format = RGBX_FORMAT, desktopName = 'Panel' } = screen;
  return joinBytes(
    ...[width, height].map(encodeUint16),
    [format.bitsPerPixel, format.depth, Number(format.bigEndian), Number(format.trueColour)],
    ...[format.redMax, format.greenMax, format.blueMax].map(encodeUint16),
    [format.redShift, format.greenShift, format.blueShift, 0, 0, 0],
    encodeText(desktopName),
  );
}

/** RFB 3.3 without a password, up to and including ServerInit. */
export function encodeHandshake(screen: Screen): Buffer {
  return joinBytes(Buffer.from('RFB 003.003\n'), '00000001', encodeServerInit(screen));
}

export function encodeRectangle(area: Area, encoding: number, ...payload: Bytes[]): Buffer {
  return joinBytes(...area.map(encodeUint16), encodeUint32(encoding), ...payload);
}

export function encodeUpdate(...rectangles: Bytes[]): Buffer {
  return joinBytes('00 00', encodeUint16(rectangles.length), ...rectangles);
}

/** Returns the first block of a zlib stream. */
export function deflateBlock(...data: Bytes[]): Buffer {
  return deflateSync(joinBytes(...data), { finishFlush: constants.Z_SYNC_FLUSH });
}
