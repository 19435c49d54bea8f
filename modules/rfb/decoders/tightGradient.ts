import type { ByteQueue } from '../byteQueue';
import { convertPixelValue, type PixelLayout, readPixelValue } from '../pixelReaders';

/**
 * Returns a function that decodes consecutive rows of one gradient-filtered rectangle. Each channel
 * is sent as its difference from the prediction `left + above - aboveLeft`.
 */
export function createGradientFilter({ byteShifts, channels }: PixelLayout, width: number) {
  const previousRow = new Int32Array(width);

  function restorePixelValue(difference: number, left: number, above: number, aboveLeft: number) {
    let value = 0;
    for (let index = 0; index < 3; index++) {
      const { max, shift } = channels[index]!;
      let prediction =
        ((left >>> shift) & max) + ((above >>> shift) & max) - ((aboveLeft >>> shift) & max);
      if (prediction < 0) prediction = 0;
      else if (prediction > max) prediction = max;
      value |= ((prediction + (difference >>> shift)) & max) << shift;
    }
    return value;
  }

  return function readGradientRows(source: ByteQueue, target: Int32Array, rowCount: number): void {
    for (let row = 0; row < rowCount; row++) {
      let left = 0;
      let aboveLeft = 0;
      for (let column = 0; column < width; column++) {
        const above = previousRow[column]!;
        const difference = readPixelValue(source.bytes, source.offset, byteShifts);
        source.skip(byteShifts.length);
        left = restorePixelValue(difference, left, above, aboveLeft);
        aboveLeft = above;
        previousRow[column] = left;
        target[row * width + column] = convertPixelValue(left, channels);
      }
    }
  };
}
