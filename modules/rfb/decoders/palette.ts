import type { ByteQueue } from '../byteQueue';
import type { PixelReader } from '../pixelReaders';
import { RfbError } from '../rfbError';

/** The colour table of a ZRLE tile or a Tight rectangle. */
export class Palette {
  readonly colours = new Int32Array(256);
  size = 0;

  read(source: ByteQueue, reader: PixelReader, size: number): void {
    reader.readPixels(source.bytes, source.offset, this.colours, size);
    source.skip(size * reader.bytesPerPixel);
    this.size = size;
  }

  /** Converts rows of packed indices, most significant bits first and padded to whole bytes. */
  readIndexedRows(
    source: ByteQueue,
    bitsPerIndex: number,
    target: Int32Array,
    width: number,
    rowCount: number,
  ): void {
    const { colours, size } = this;
    const { bytes } = source;
    const mask = (1 << bitsPerIndex) - 1;
    const indicesPerByte = 8 / bitsPerIndex;
    // Multiplying an index by this repeats it across a byte.
    const repeatFactor = 0xff / mask;
    let { offset } = source;

    for (let row = 0, position = 0; row < rowCount; row++) {
      for (const rowEnd = position + width; position < rowEnd;) {
        const byte = bytes[offset++]!;
        const runIndex = byte & mask;
        if (byte === runIndex * repeatFactor && bytes[offset] === byte && runIndex < size) {
          const runStart = position;
          position += indicesPerByte;
          for (; position < rowEnd && bytes[offset] === byte; offset++) position += indicesPerByte;
          if (position > rowEnd) position = rowEnd;
          target.fill(colours[runIndex]!, runStart, position);
          continue;
        }
        for (let shift = 8 - bitsPerIndex; shift >= 0 && position < rowEnd; shift -= bitsPerIndex) {
          const index = (byte >> shift) & mask;
          if (index >= size) throw this.createIndexError(index);
          target[position++] = colours[index]!;
        }
      }
    }
    source.offset = offset;
  }

  createIndexError(index: number): RfbError {
    return new RfbError('protocol-violation', `Index ${index} exceeds a palette of ${this.size}`);
  }
}
