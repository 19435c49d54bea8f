import type { ByteQueue } from '../byteQueue';
import type { Framebuffer, Rectangle } from '../framebuffer';
import type { Parser } from '../parser';
import type { PixelConverter } from '../pixelConverter';

export interface DecoderContext {
  input: ByteQueue;
  framebuffer: Framebuffer;
  converter: PixelConverter;
}

/** Consumes one rectangle's payload from the input and applies it to the framebuffer. */
export type Decoder = (rectangle: Rectangle) => Parser;

/** Called once per connection, when the server first uses the encoding. */
export type DecoderFactory = (context: DecoderContext) => Decoder;
