/**
 * A FIFO of bytes with big-endian reads. Reads are unchecked: a parser first waits for `length` to
 * suffice. Hot loops read `bytes` directly and store `offset` back when they finish.
 */
export class ByteQueue {
  bytes = new Uint8Array(0);
  /** The index of the next unread byte. */
  offset = 0;
  /** The index after the last unread byte. */
  end = 0;

  get length(): number {
    return this.end - this.offset;
  }

  append(chunk: Uint8Array): void {
    this.reserve(chunk.length);
    this.bytes.set(chunk, this.end);
    this.end += chunk.length;
  }

  /** Ensures capacity for `byteCount` bytes after `end`. May change `bytes` and `offset`. */
  reserve(byteCount: number): void {
    if (this.offset === this.end) this.offset = this.end = 0;
    if (this.end + byteCount <= this.bytes.length) return;

    const unread = this.bytes.subarray(this.offset, this.end);
    const capacity = unread.length + byteCount;
    if (capacity > this.bytes.length) {
      this.bytes = new Uint8Array(Math.max(capacity, this.bytes.length * 2));
    }
    this.bytes.set(unread);
    this.offset = 0;
    this.end = unread.length;
  }

  skip(byteCount: number): void {
    this.offset += byteCount;
  }

  readUint8(): number {
    return this.bytes[this.offset++]!;
  }

  readUint16(): number {
    const { bytes, offset } = this;
    this.offset = offset + 2;
    return (bytes[offset]! << 8) | bytes[offset + 1]!;
  }

  readInt32(): number {
    return (this.readUint16() << 16) | this.readUint16();
  }

  readUint32(): number {
    return this.readInt32() >>> 0;
  }

  readBytes(byteCount: number): Uint8Array {
    this.offset += byteCount;
    return this.bytes.slice(this.offset - byteCount, this.offset);
  }
}
