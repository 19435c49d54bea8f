/** Client-to-server messages (RFC 6143, section 7.5). */
import type { Rectangle } from './framebuffer';
import type { PixelFormat } from './pixelFormat';

const SET_PIXEL_FORMAT = 0;
const SET_ENCODINGS = 2;
const FRAMEBUFFER_UPDATE_REQUEST = 3;
const KEY_EVENT = 4;
const POINTER_EVENT = 5;

const encodePadding = (byteCount: number) => new Array<number>(byteCount).fill(0);
const encodeUint16 = (value: number) => [(value >> 8) & 0xff, value & 0xff];
const encodeInt32 = (value: number) => [...encodeUint16(value >> 16), ...encodeUint16(value)];

export function encodeSetPixelFormat(format: PixelFormat): Uint8Array {
  return Uint8Array.of(
    SET_PIXEL_FORMAT,
    ...encodePadding(3),
    format.bitsPerPixel,
    format.depth,
    Number(format.bigEndian),
    Number(format.trueColour),
    ...[format.redMax, format.greenMax, format.blueMax].flatMap(encodeUint16),
    format.redShift,
    format.greenShift,
    format.blueShift,
    ...encodePadding(3),
  );
}

export function encodeSetEncodings(encodings: number[]): Uint8Array {
  return Uint8Array.of(
    SET_ENCODINGS,
    ...encodePadding(1),
    ...encodeUint16(encodings.length),
    ...encodings.flatMap(encodeInt32),
  );
}

export function encodeUpdateRequest(area: Rectangle, isIncremental: boolean): Uint8Array {
  return Uint8Array.of(
    FRAMEBUFFER_UPDATE_REQUEST,
    Number(isIncremental),
    ...[area.x, area.y, area.width, area.height].flatMap(encodeUint16),
  );
}

export function encodeKeyEvent(keysym: number, pressed: boolean): Uint8Array {
  return Uint8Array.of(KEY_EVENT, Number(pressed), ...encodePadding(2), ...encodeInt32(keysym));
}

/** `pressed` is the state of the primary button. */
export function encodePointerEvent(x: number, y: number, pressed: boolean): Uint8Array {
  return Uint8Array.of(POINTER_EVENT, Number(pressed), ...encodeUint16(x), ...encodeUint16(y));
}
