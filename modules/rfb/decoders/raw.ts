import type { Decoder, DecoderContext } from './decoder';

/** RFC 6143, section 7.7.1. Draws rows as they arrive, so it buffers less than one. */
export function createRawDecoder({ input, framebuffer, converter }: DecoderContext): Decoder {
  const { bytesPerPixel, readPixels } = converter.createReader();

  return function* decodeRaw({ x, y, width, height }) {
    if (width === 0) return;
    const rowBytes = width * bytesPerPixel;
    const maxRowCount = framebuffer.getStagingRowCount(width);

    for (let row = 0; row < height;) {
      yield rowBytes;
      const rowCount = Math.min(height - row, maxRowCount, Math.floor(input.length / rowBytes));
      readPixels(input.bytes, input.offset, framebuffer.staging, width * rowCount);
      input.skip(rowCount * rowBytes);
      framebuffer.drawStaged(x, y + row, width, rowCount);
      row += rowCount;
    }
  };
}
