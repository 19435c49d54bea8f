import type { ByteQueue } from '../byteQueue';
import type { Rectangle } from '../framebuffer';
import { Inflater } from '../inflater';
import type { Parser } from '../parser';
import { RfbError } from '../rfbError';
import type { Decoder, DecoderContext } from './decoder';
import { Palette } from './palette';
import { createGradientRestorer } from './tightGradient';

const STREAM_COUNT = 4;
const STREAM_INDEX_MASK = 0b0011;
const EXPLICIT_FILTER = 0b0100;
const FILL_COMPRESSION = 0b1000;
const COPY_FILTER = 0;
const PALETTE_FILTER = 1;
const GRADIENT_FILTER = 2;
/** Shorter data is sent uncompressed. */
const MIN_COMPRESSED_BYTES = 12;

interface Filter {
  rowBytes: number;
  readRows: (source: ByteQueue, target: Int32Array, rowCount: number) => void;
}

/** Tight without JPEG, as the community's rfbproto document specifies it. */
export function createTightDecoder({ input, framebuffer, converter }: DecoderContext): Decoder {
  const layout = converter.getTightLayout();
  const reader = converter.createReader(layout);
  const { bytesPerPixel, readPixel, readPixels } = reader;
  const inflaters = Array.from({ length: STREAM_COUNT }, () => new Inflater(input));
  const palette = new Palette();

  function createCopyFilter(width: number): Filter {
    const rowBytes = width * bytesPerPixel;
    return {
      rowBytes,
      readRows(source, target, rowCount) {
        readPixels(source.bytes, source.offset, target, width * rowCount);
        source.skip(rowBytes * rowCount);
      },
    };
  }

  function createGradientFilter(width: number): Filter {
    const differences = createCopyFilter(width);
    const restoreRows = createGradientRestorer(layout.channels, width);
    return {
      rowBytes: differences.rowBytes,
      readRows(source, target, rowCount) {
        differences.readRows(source, target, rowCount);
        restoreRows(target, rowCount);
      },
    };
  }

  function* readExplicitFilter(width: number): Parser<Filter> {
    if (input.length < 1) yield 1;
    const filterId = input.readUint8();
    if (filterId === COPY_FILTER) return createCopyFilter(width);
    if (filterId === GRADIENT_FILTER) return createGradientFilter(width);
    if (filterId !== PALETTE_FILTER) {
      throw new RfbError('protocol-violation', `Invalid Tight filter ${filterId}`);
    }

    if (input.length < 1) yield 1;
    const paletteSize = input.readUint8() + 1;
    if (input.length < paletteSize * bytesPerPixel) yield paletteSize * bytesPerPixel;
    palette.read(input, reader, paletteSize);
    const bitsPerIndex = paletteSize === 2 ? 1 : 8;
    return {
      rowBytes: Math.ceil((width * bitsPerIndex) / 8),
      readRows: (source, target, rowCount) =>
        palette.readIndexedRows(source, bitsPerIndex, target, width, rowCount),
    };
  }

  /** Reads 1 to 3 bytes, least significant first. The first two carry a continuation bit. */
  function* readCompactLength(): Parser<number> {
    let length = 0;
    for (let shift = 0; ; shift += 7) {
      if (input.length < 1) yield 1;
      const byte = input.readUint8();
      if (byte < 0x80 || shift === 14) return length | (byte << shift);
      length |= (byte & 0x7f) << shift;
    }
  }

  function* drawCompressedRows(
    { x, y, width, height }: Rectangle,
    { rowBytes, readRows }: Filter,
    inflater: Inflater,
  ): Parser {
    const maxRowCount = framebuffer.getStagingRowCount(width);
    inflater.beginBlock(yield* readCompactLength());
    for (let row = 0; row < height;) {
      yield* inflater.fill(rowBytes);
      const availableRowCount = Math.floor(inflater.output.length / rowBytes);
      if (availableRowCount === 0) {
        throw new RfbError('protocol-violation', `Tight data ends at row ${row} of ${height}`);
      }
      const rowCount = Math.min(height - row, maxRowCount, availableRowCount);
      readRows(inflater.output, framebuffer.staging, rowCount);
      framebuffer.drawStaged(x, y + row, width, rowCount);
      row += rowCount;
    }
    yield* inflater.endBlock();
  }

  return function* decodeTight(rectangle) {
    const { x, y, width, height } = rectangle;
    if (input.length < 1) yield 1;
    const control = input.readUint8();
    for (let index = 0; index < STREAM_COUNT; index++) {
      if (control & (1 << index)) inflaters[index]!.reset();
    }

    const compression = control >> 4;
    if (compression > FILL_COMPRESSION) {
      throw new RfbError('protocol-violation', `Unrequested Tight compression ${compression}`);
    }
    if (compression === FILL_COMPRESSION) {
      if (input.length < bytesPerPixel) yield bytesPerPixel;
      framebuffer.fill(x, y, width, height, readPixel(input.bytes, input.offset));
      return input.skip(bytesPerPixel);
    }

    const filter =
      compression & EXPLICIT_FILTER ? yield* readExplicitFilter(width) : createCopyFilter(width);
    const dataBytes = filter.rowBytes * height;
    if (dataBytes >= MIN_COMPRESSED_BYTES) {
      yield* drawCompressedRows(rectangle, filter, inflaters[compression & STREAM_INDEX_MASK]!);
    } else {
      yield dataBytes;
      filter.readRows(input, framebuffer.staging, height);
      framebuffer.drawStaged(x, y, width, height);
    }
  };
}
