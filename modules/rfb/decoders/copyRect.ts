import type { Decoder, DecoderContext } from './decoder';

/** RFC 6143, section 7.7.2. */
export function createCopyRectDecoder({ input, framebuffer }: DecoderContext): Decoder {
  return function* decodeCopyRect(destination) {
    yield 4;
    const source = { ...destination, x: input.readUint16(), y: input.readUint16() };
    framebuffer.assertContains(source);
    framebuffer.copy(source.x, source.y, destination);
  };
}
