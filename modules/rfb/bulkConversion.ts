/**
 * Converts long pixel sequences a word at a time. On Hermes, each typed-array access costs as much
 * as several arithmetic operations, and `fill` is nearly free. Each function rounds `count` up to
 * whole words, so it may overwrite three more elements of `target`.
 */
import { OPAQUE } from './colour';

/** Shorter sequences convert faster pixel by pixel. */
export const MIN_BULK_PIXELS = 24;

const OPAQUE_GREEN = OPAQUE | 0xff00;

let alignedWords = new Int32Array(0);

export function copyBytes(
  bytes: Uint8Array,
  offset: number,
  byteCount: number,
  target: Int32Array,
): void {
  const source = new Uint8Array(bytes.buffer, bytes.byteOffset + offset, byteCount);
  new Uint8Array(target.buffer, target.byteOffset).set(source);
}

/** Converts pixels of one byte per channel, in the frame's channel order or in its reverse. */
export function convertThreeBytePixels(
  bytes: Uint8Array,
  offset: number,
  target: Int32Array,
  count: number,
  isReversed: boolean,
): void {
  const words = copyToWords(bytes, offset, count * 3);
  for (let index = 0, word = 0; index < count;) {
    // Three words hold four pixels.
    const low = words[word++]!;
    const middle = words[word++]!;
    const high = words[word++]!;
    let first = low | OPAQUE;
    let second = (low >>> 24) | (middle << 8) | OPAQUE;
    let third = (middle >>> 16) | (high << 16) | OPAQUE;
    let fourth = (high >> 8) | OPAQUE;
    if (isReversed) {
      first = (first & OPAQUE_GREEN) | ((first & 0xff) << 16) | ((first >> 16) & 0xff);
      second = (second & OPAQUE_GREEN) | ((second & 0xff) << 16) | ((second >> 16) & 0xff);
      third = (third & OPAQUE_GREEN) | ((third & 0xff) << 16) | ((third >> 16) & 0xff);
      fourth = (fourth & OPAQUE_GREEN) | ((fourth & 0xff) << 16) | ((fourth >> 16) & 0xff);
    }

    if (first === fourth && first === second && first === third) {
      const runStart = index;
      for (index += 4; index < count; index += 4, word += 3) {
        if (words[word] !== low || words[word + 1] !== middle || words[word + 2] !== high) break;
      }
      target.fill(first, runStart, index);
    } else {
      target[index++] = first;
      target[index++] = second;
      target[index++] = third;
      target[index++] = fourth;
    }
  }
}

/** Converts pixels whose colour is the OR of one table entry per byte. */
export function convertTwoBytePixels(
  bytes: Uint8Array,
  offset: number,
  target: Int32Array,
  count: number,
  firstTable: Int32Array,
  secondTable: Int32Array,
): void {
  const words = copyToWords(bytes, offset, count * 2);
  for (let index = 0, word = 0; index < count;) {
    const pair = words[word++]!;
    const colour = firstTable[pair & 0xff]! | secondTable[(pair >> 8) & 0xff]!;
    if (pair >>> 16 === (pair & 0xffff)) {
      const runStart = index;
      for (index += 2; index < count && words[word] === pair; index += 2) word++;
      target.fill(colour, runStart, index);
    } else {
      target[index++] = colour;
      target[index++] = firstTable[(pair >> 16) & 0xff]! | secondTable[pair >>> 24]!;
    }
  }
}

/** The result is valid until the next call. */
function copyToWords(bytes: Uint8Array, offset: number, byteCount: number): Int32Array {
  const wordCount = Math.ceil(byteCount / 12) * 3;
  if (alignedWords.length < wordCount) alignedWords = new Int32Array(wordCount);
  copyBytes(bytes, offset, byteCount, alignedWords);
  return alignedWords;
}
