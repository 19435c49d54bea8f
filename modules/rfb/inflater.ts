import { Z_BUF_ERROR, Z_OK, Z_SYNC_FLUSH, zlibInflate, zlibInflateInit2, ZStream } from 'pako';

import { ByteQueue } from './byteQueue';
import type { Parser } from './parser';
import { RfbError } from './rfbError';

const ZLIB_HEADER_BYTES = 2;
const DEFLATE_METHOD = 8;
/** Negative for raw mode, which omits the Adler-32 sum. RFB's streams never end, so none is sent. */
const RAW_WINDOW_BITS = -15;
const OUTPUT_CHUNK_BYTES = 32 * 1024;

/**
 * One zlib stream, which spans the connection and arrives as one block per rectangle. It inflates
 * on demand, a chunk at a time, so its memory is bounded whatever the data expands to.
 */
export class Inflater {
  readonly output = new ByteQueue();
  private readonly input: ByteQueue;
  private stream: ZStream | undefined;
  private remainingInputBytes = 0;
  private hasPendingOutput = false;

  constructor(input: ByteQueue) {
    this.input = input;
  }

  reset(): void {
    this.stream = undefined;
  }

  beginBlock(compressedLength: number): void {
    this.remainingInputBytes = compressedLength;
  }

  /** Whether `output` holds fewer than `byteCount` bytes and the block can supply more. */
  needsFill(byteCount: number): boolean {
    return (
      (this.remainingInputBytes > 0 || this.hasPendingOutput) && this.output.length < byteCount
    );
  }

  /** Inflates until `output` holds `byteCount` bytes or the block is exhausted. */
  *fill(byteCount: number): Parser {
    while (this.needsFill(byteCount)) {
      const stream = (this.stream ??= yield* this.openStream());
      if (this.remainingInputBytes > 0 && this.input.length === 0) yield 1;
      this.inflateChunk(stream);
    }
  }

  /** Consumes the block's flush marker, and checks that the decoder used all of its data. */
  *endBlock(): Parser {
    if (this.needsFill(1)) yield* this.fill(1);
    if (this.output.length > 0) {
      throw new RfbError('size-limit-exceeded', 'Compressed data inflates past its rectangle');
    }
  }

  private *openStream(): Parser<ZStream> {
    if (this.remainingInputBytes < ZLIB_HEADER_BYTES) {
      throw new RfbError('protocol-violation', 'The zlib header is truncated');
    }
    yield ZLIB_HEADER_BYTES;
    const header = this.input.readUint16();
    this.remainingInputBytes -= ZLIB_HEADER_BYTES;
    if (((header >> 8) & 0x0f) !== DEFLATE_METHOD || header % 31 !== 0) {
      throw new RfbError('protocol-violation', `Invalid zlib header 0x${header.toString(16)}`);
    }
    const stream = new ZStream();
    zlibInflateInit2(stream, RAW_WINDOW_BITS);
    return stream;
  }

  private inflateChunk(stream: ZStream): void {
    const { input, output } = this;
    output.reserve(OUTPUT_CHUNK_BYTES);
    stream.input = input.bytes;
    stream.next_in = input.offset;
    stream.avail_in = Math.min(input.length, this.remainingInputBytes);
    stream.output = output.bytes;
    stream.next_out = output.end;
    stream.avail_out = OUTPUT_CHUNK_BYTES;

    // Z_BUF_ERROR only reports that no output was pending.
    const status = zlibInflate(stream, Z_SYNC_FLUSH);
    if (status !== Z_OK && status !== Z_BUF_ERROR) {
      throw new RfbError('protocol-violation', `zlib status ${status}: ${stream.msg}`);
    }
    this.remainingInputBytes -= stream.next_in - input.offset;
    this.hasPendingOutput = stream.avail_out === 0;
    input.offset = stream.next_in;
    output.end = stream.next_out;
  }
}
