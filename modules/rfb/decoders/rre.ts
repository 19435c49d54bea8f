import type { Colour } from '../colour';
import type { Rectangle } from '../framebuffer';
import { assertWithinLimit } from '../limits';
import { RfbError } from '../rfbError';
import type { Decoder, DecoderContext } from './decoder';

/** RFC 6143, section 7.7.3. */
export function createRreDecoder({ input, framebuffer, converter }: DecoderContext): Decoder {
  const { bytesPerPixel, readPixel } = converter.createReader();
  const subrectangleBytes = bytesPerPixel + 8;

  function readColour(): Colour {
    const colour = readPixel(input.bytes, input.offset);
    input.skip(bytesPerPixel);
    return colour;
  }

  function drawSubrectangle(parent: Rectangle): void {
    const colour = readColour();
    const x = input.readUint16();
    const y = input.readUint16();
    const width = input.readUint16();
    const height = input.readUint16();
    if (x + width > parent.width || y + height > parent.height) {
      throw new RfbError('protocol-violation', 'An RRE subrectangle exceeds its rectangle');
    }
    framebuffer.fill(parent.x + x, parent.y + y, width, height, colour);
  }

  return function* decodeRre(rectangle) {
    const { x, y, width, height } = rectangle;
    yield 4;
    const subrectangleCount = input.readUint32();
    assertWithinLimit('RRE subrectangle count', subrectangleCount, width * height);

    yield bytesPerPixel;
    framebuffer.fill(x, y, width, height, readColour());
    for (let index = 0; index < subrectangleCount; index++) {
      if (input.length < subrectangleBytes) yield subrectangleBytes;
      drawSubrectangle(rectangle);
    }
  };
}
