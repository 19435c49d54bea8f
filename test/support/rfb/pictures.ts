import type { Frame } from '@/platform/vncClient';

/** Returns the largest difference in any colour channel between `frame` and `expectedRgba`. */
export function getMaxChannelError({ pixels, order }: Frame, expectedRgba: Uint8Array): number {
  if (pixels.length !== expectedRgba.length) return 255;
  const redOffset = order === 'rgbx' ? 0 : 2;
  let maxError = 0;
  for (let offset = 0; offset < pixels.length; offset += 4) {
    maxError = Math.max(
      maxError,
      Math.abs(pixels[offset + redOffset]! - expectedRgba[offset]!),
      Math.abs(pixels[offset + 1]! - expectedRgba[offset + 1]!),
      Math.abs(pixels[offset + 2 - redOffset]! - expectedRgba[offset + 2]!),
    );
  }
  return maxError;
}

/** Returns each pixel of `frame` as 0xRRGGBB. */
export function getColours({ pixels, order }: Frame): number[] {
  const redOffset = order === 'rgbx' ? 0 : 2;
  return Array.from({ length: pixels.length / 4 }, (_, index) => {
    const offset = index * 4;
    return (
      (pixels[offset + redOffset]! << 16) |
      (pixels[offset + 1]! << 8) |
      pixels[offset + 2 - redOffset]!
    );
  });
}
