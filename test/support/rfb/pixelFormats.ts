import { RGBX_FORMAT } from '../../../modules/rfb/pixelFormat';

export function createFormat(bitsPerPixel, maxima, shifts, overrides = {}) {
  const [redMax, greenMax, blueMax] = maxima;
  const [redShift, greenShift, blueShift] = shifts;
  const depth = Math.min(bitsPerPixel, 24);
  const channels = { redMax, greenMax, blueMax, redShift, greenShift, blueShift };
  return { ...RGBX_FORMAT, bitsPerPixel, depth, ...channels, ...overrides };
}

export const BGRX_FORMAT = createFormat(32, [255, 255, 255], [16, 8, 0]);
export const RGB565_FORMAT = createFormat(16, [31, 63, 31], [11, 5, 0]);
export const BGR233_FORMAT = createFormat(8, [7, 7, 3], [0, 3, 6]);
