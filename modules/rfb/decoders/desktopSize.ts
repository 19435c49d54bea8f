import type { Decoder, DecoderContext } from './decoder';

/** RFC 6143, section 7.8.2. The rectangle has no payload. */
export function createDesktopSizeDecoder({ framebuffer }: DecoderContext): Decoder {
  return function* decodeDesktopSize({ width, height }) {
    framebuffer.resize(width, height);
  };
}
