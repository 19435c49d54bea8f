import type { ByteQueue } from './byteQueue';

/**
 * A resumable parser. `yield n` suspends it until its input holds at least `n` unread bytes, so it
 * reads as sequential code wherever TCP splits the stream.
 */
export type Parser<Result = void> = Generator<number, Result, void>;

/** Returns a function that appends a chunk to `input` and runs `parser` as far as it can go. */
export function createChunkHandler(input: ByteQueue, parser: Parser): (chunk: Uint8Array) => void {
  let requiredByteCount = 0;
  let isRunning = false;

  return (chunk) => {
    input.append(chunk);
    // A stream may deliver a reply synchronously from within the parser's own write.
    if (isRunning) return;
    isRunning = true;
    try {
      while (input.length >= requiredByteCount) {
        const step = parser.next();
        requiredByteCount = step.done ? Infinity : step.value;
      }
    } finally {
      isRunning = false;
    }
  };
}

/** Discards `byteCount` bytes as they arrive, without buffering them. */
export function* discardBytes(input: ByteQueue, byteCount: number): Parser {
  for (let remaining = byteCount; remaining > 0;) {
    yield 1;
    const available = Math.min(remaining, input.length);
    input.skip(available);
    remaining -= available;
  }
}
