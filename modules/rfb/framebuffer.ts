import type { Colour } from './colour';
import { assertWithinLimit, MAX_DIMENSION } from './limits';
import { RfbError } from './rfbError';

/** Holds a ZRLE tile or at least four rows of the widest screen. */
const STAGING_PIXELS = 4 * MAX_DIMENSION;

/** On Hermes, one `fill` call costs about as much as this many element stores. */
export const MIN_FILL_LENGTH = 4;

export interface Rectangle {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** The screen's pixels. Drawing is unchecked: callers validate with `assertContains` first. */
export class Framebuffer {
  width = 0;
  height = 0;
  pixels = new Int32Array(0);
  /** Decoders write a block's rows here without gaps, then call `drawStaged`. */
  readonly staging = new Int32Array(STAGING_PIXELS);

  constructor(width: number, height: number) {
    this.resize(width, height);
  }

  /** Clears the screen to black if its size changes. */
  resize(width: number, height: number): void {
    assertWithinLimit('Screen width', width, MAX_DIMENSION);
    assertWithinLimit('Screen height', height, MAX_DIMENSION);
    if (width === 0 || height === 0) {
      throw new RfbError('protocol-violation', `Screen size ${width}x${height} is empty`);
    }
    if (width === this.width && height === this.height) return;

    this.width = width;
    this.height = height;
    this.pixels = new Int32Array(width * height);
  }

  assertContains({ x, y, width, height }: Rectangle): void {
    if (x + width > this.width || y + height > this.height) {
      throw new RfbError(
        'protocol-violation',
        `Rectangle ${width}x${height} at (${x}, ${y}) exceeds the ${this.width}x${this.height} screen`,
      );
    }
  }

  fill(x: number, y: number, width: number, height: number, colour: Colour): void {
    const { pixels, width: stride } = this;
    let start = y * stride + x;
    for (const end = start + height * stride; start < end; start += stride) {
      if (width >= MIN_FILL_LENGTH) pixels.fill(colour, start, start + width);
      else for (let column = 0; column < width; column++) pixels[start + column] = colour;
    }
  }

  /** Returns how many rows of `width` pixels fit in `staging`. */
  getStagingRowCount(width: number): number {
    return Math.floor(STAGING_PIXELS / width);
  }

  drawStaged(x: number, y: number, width: number, height: number): void {
    const { pixels, width: stride } = this;
    const { buffer } = this.staging;
    for (let row = 0, start = y * stride + x; row < height; row++, start += stride) {
      // On Hermes, the constructor takes less than half the time of `subarray`.
      pixels.set(new Int32Array(buffer, row * width * 4, width), start);
    }
  }

  copy(sourceX: number, sourceY: number, { x, y, width, height }: Rectangle): void {
    for (let step = 0; step < height; step++) {
      // Copying downwards starts at the last row, so that no source row is overwritten unread.
      const row = y > sourceY ? height - 1 - step : step;
      const source = (sourceY + row) * this.width + sourceX;
      this.pixels.copyWithin((y + row) * this.width + x, source, source + width);
    }
  }
}
