import type { Frame } from '../../src/platform/vncClient';
import { packColour } from './colour';
import { getChannels, hasValidChannels, type PixelFormat, RGBX_FORMAT } from './pixelFormat';
import {
  convertPixelValue,
  createColourMapReader,
  createTrueColourReader,
  type PixelLayout,
  type PixelReader,
} from './pixelReaders';

const LOW_THREE_BYTES = [0, 8, 16];

/** Derives the wire layouts of a connection's pixel format, and holds its colour map. */
export class PixelConverter {
  /** Follows a 32 bpp server's byte order, so that its uncompressed pixels need only a copy. */
  readonly frameOrder: Frame['order'];
  /** PIXEL: the layout of Raw, RRE and Hextile. */
  readonly layout: PixelLayout;
  private readonly format: PixelFormat;
  private readonly colourMap: Int32Array | undefined;

  constructor(format: PixelFormat) {
    const byteShifts = [0, 8, 16, 24].slice(0, format.bitsPerPixel / 8);
    if (format.bigEndian) byteShifts.reverse();
    const startsWithBlue = format.bitsPerPixel === 32 && format.blueShift === byteShifts[0];

    this.format = format;
    this.frameOrder = format.trueColour && startsWithBlue ? 'bgrx' : 'rgbx';
    this.layout = this.createLayout(format, byteShifts);
    this.colourMap = format.trueColour ? undefined : createInitialColourMap(format);
  }

  /** CPIXEL: ZRLE omits the unused outer byte of a 32-bit pixel. */
  getZrleLayout(): PixelLayout {
    const { trueColour, bitsPerPixel, depth } = this.format;
    if (!trueColour || bitsPerPixel !== 32 || depth > 24) return this.layout;

    const { byteShifts, channels } = this.layout;
    const omitByte = (unusedShift: number) => ({
      channels,
      byteShifts: byteShifts.filter((shift) => shift !== unusedShift),
    });
    if (channels.every(({ shift, bitCount }) => shift + bitCount <= 24)) return omitByte(24);
    if (channels.every(({ shift }) => shift >= 8)) return omitByte(0);
    return this.layout;
  }

  /** TPIXEL: Tight sends 24-bit colour as the bytes R, G, B regardless of the format's shifts. */
  getTightLayout(): PixelLayout {
    const { trueColour, bitsPerPixel } = this.format;
    const hasByteChannels = this.layout.channels.every(({ bitCount }) => bitCount === 8);
    return trueColour && bitsPerPixel === 32 && hasByteChannels
      ? this.createLayout(RGBX_FORMAT, LOW_THREE_BYTES)
      : this.layout;
  }

  createReader(layout = this.layout): PixelReader {
    return this.colourMap
      ? createColourMapReader(layout, this.colourMap)
      : createTrueColourReader(layout);
  }

  /** Takes 16-bit channels. Has no effect on a true-colour format. */
  setColourMapEntry(index: number, red: number, green: number, blue: number): void {
    if (this.colourMap && index < this.colourMap.length) {
      this.colourMap[index] = packColour(red >> 8, green >> 8, blue >> 8);
    }
  }

  private createLayout(format: PixelFormat, byteShifts: number[]): PixelLayout {
    const channels = getChannels(format);
    return { byteShifts, channels: this.frameOrder === 'bgrx' ? channels.reverse() : channels };
  }
}

/** Some PLCs clear the true-colour flag but send no map; their maxima and shifts still apply. */
function createInitialColourMap(format: PixelFormat): Int32Array {
  const colourMap = new Int32Array(format.bitsPerPixel === 8 ? 0x100 : 0x10000);
  if (!hasValidChannels(format)) return colourMap.fill(packColour(0, 0, 0));

  const channels = getChannels(format);
  return colourMap.map((_, value) => convertPixelValue(value, channels));
}
