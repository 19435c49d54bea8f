import { type Colour, packColour } from '../colour';
import type { Channel } from '../pixelFormat';
import { convertPixelValue } from '../pixelReaders';
import { RfbError } from '../rfbError';

const BLACK = packColour(0, 0, 0);

/**
 * Tight's gradient filter sends each channel as its difference from `left + above - aboveLeft`.
 * Returns a function that restores consecutive rows of one rectangle in place, after their
 * differences have been converted like ordinary pixels.
 */
export function createGradientRestorer(wireChannels: Channel[], width: number) {
  if (wireChannels.some(({ bitCount }) => bitCount > 8)) {
    throw new RfbError(
      'protocol-violation',
      'The gradient filter supports up to 8 bits per channel',
    );
  }
  // Conversion leaves a channel's bits at the top of its byte.
  const channels = wireChannels.map((channel, index) => ({
    ...channel,
    shift: (index + 1) * 8 - channel.bitCount,
  }));
  const masks = channels.map(({ max, shift }) => max << shift);
  const needsScaling = channels.some(({ bitCount }) => bitCount < 8);
  const previousRow = new Int32Array(width).fill(BLACK);

  function restoreColour(
    difference: Colour,
    left: Colour,
    above: Colour,
    aboveLeft: Colour,
  ): Colour {
    let colour = BLACK;
    for (let index = 0; index < 3; index++) {
      const mask = masks[index]!;
      let prediction = (left & mask) + (above & mask) - (aboveLeft & mask);
      if (prediction < 0) prediction = 0;
      else if (prediction > mask) prediction = mask;
      colour |= (prediction + (difference & mask)) & mask;
    }
    return needsScaling ? convertPixelValue(colour, channels) : colour;
  }

  return function restoreRows(pixels: Int32Array, rowCount: number): void {
    for (let row = 0, index = 0; row < rowCount; row++) {
      let colour = BLACK;
      let aboveLeft = BLACK;
      for (let column = 0; column < width; column++) {
        const difference = pixels[index]!;
        const above = previousRow[column]!;
        // Most pixels repeat the one above or the one to their left, and need no arithmetic.
        if (difference === BLACK && colour === aboveLeft) colour = above;
        else if (difference !== BLACK || above !== aboveLeft) {
          colour = restoreColour(difference, colour, above, aboveLeft);
        }
        pixels[index++] = colour;
        aboveLeft = above;
      }
      previousRow.set(pixels.subarray(index - width, index));
    }
  };
}
