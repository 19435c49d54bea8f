import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import fc from 'fast-check';

import {
  BLUE,
  decodeUpdate,
  DELIVERIES,
  GREEN,
  openConnection,
  RED,
} from '../../test/support/rfb/fakeConnection';
import { getColours } from '../../test/support/rfb/pictures';
import {
  BGR233_FORMAT,
  BGRX_FORMAT,
  createFormat,
  RGB565_FORMAT,
} from '../../test/support/rfb/pixelFormats';
import { encodeRectangle, encodeUpdate } from '../../test/support/rfb/serverBytes';
import { OPAQUE } from './colour';
import { Encoding } from './decoders';
import { PixelConverter } from './pixelConverter';
import { RGBX_FORMAT } from './pixelFormat';

const PLC_FORMAT = { ...BGR233_FORMAT, trueColour: false };

/** Each format with its bytes for a red, a green and a blue pixel. */
const FORMATS = [
  ['P1: 8 bpp without the true-colour flag or a map', PLC_FORMAT, '07 38 c0'],
  ['P2: RGB565', RGB565_FORMAT, '00f8 e007 1f00'],
  ['P3: 32 bpp with shifts 16/8/0', BGRX_FORMAT, '0000ff00 00ff0000 ff000000'],
  ['8 bpp true colour', BGR233_FORMAT, '07 38 c0'],
  ['big-endian RGB565', { ...RGB565_FORMAT, bigEndian: true }, 'f800 07e0 001f'],
  ['RGB555', createFormat(16, [31, 31, 31], [10, 5, 0]), '007c e003 1f00'],
  ['32 bpp with shifts 0/8/16', RGBX_FORMAT, 'ff000000 00ff0000 0000ff00'],
  ['big-endian 32 bpp', { ...BGRX_FORMAT, bigEndian: true }, '00ff0000 0000ff00 000000ff'],
  [
    '10 bits per channel',
    createFormat(32, [1023, 1023, 1023], [20, 10, 0]),
    '0000f03f 00fc0f00 ff030000',
  ],
];

const createScreen = (pixelFormat) => ({ width: 3, height: 1, pixelFormat });
const encodeRaw = (pixels) => encodeRectangle([0, 0, 3, 1], Encoding.Raw, pixels);

async function getRequestedFormat(nativeFormat) {
  const { writes } = await openConnection(createScreen(nativeFormat));
  return writes.find((message) => message.startsWith('00000000')).slice(8, -6);
}

for (const [title, pixelFormat, pixels] of FORMATS) {
  test(`${title} decodes to red, green and blue`, async () => {
    assert.deepEqual(await decodeUpdate(createScreen(pixelFormat), encodeRaw(pixels)), [
      RED,
      GREEN,
      BLUE,
    ]);
  });
}

for (const { label, chunkSize } of DELIVERIES) {
  for (const [bitsPerPixel, firstIndex, pixels] of [
    [8, '0005', '07 06 05'],
    [16, '0105', '0701 0601 0501'],
  ]) {
    test(`a colour map at ${bitsPerPixel} bpp, delivered ${label}, sets the colours`, async () => {
      const format = createFormat(bitsPerPixel, [0, 0, 0], [0, 0, 0], { trueColour: false });
      const { send, frames } = await openConnection(createScreen(format), { chunkSize });
      send('01 00', firstIndex, '0003', 'ffff 0000 0000', '0000 ffff 0000', '1200 3400 5600');
      send(encodeUpdate(encodeRaw(pixels)));
      assert.deepEqual(getColours(frames[0]), [0x123456, GREEN, RED]);
    });
  }
}

describe('SetPixelFormat', () => {
  test("P1: repeats the server's native format", async () => {
    assert.equal(await getRequestedFormat(PLC_FORMAT), '08080000000700070003000306');
  });

  test('replaces a depth of 32 with 24', async () => {
    assert.equal(
      await getRequestedFormat({ ...BGRX_FORMAT, depth: 32 }),
      '2018000100ff00ff00ff100800',
    );
  });

  test('requests 32 bpp if the native format is not decodable', async () => {
    assert.equal(
      await getRequestedFormat({ ...BGRX_FORMAT, bitsPerPixel: 24 }),
      '2018000100ff00ff00ff000810',
    );
  });
});

test('bulk conversion equals conversion pixel by pixel, at any offset and length', () => {
  const readers = FORMATS.flatMap(([, format]) => {
    const converter = new PixelConverter(format);
    const layouts = [converter.layout, converter.getZrleLayout(), converter.getTightLayout()];
    return layouts.map((layout) => converter.createReader(layout));
  });
  const pixel = fc.array(fc.constantFrom(0x00, 0x12, 0xff), { minLength: 4, maxLength: 4 });
  const runs = fc.array(fc.tuple(pixel, fc.integer({ min: 1, max: 14 })), { minLength: 8 });

  fc.assert(
    fc.property(fc.constantFrom(...readers), runs, fc.nat(3), (reader, runs, offset) => {
      const pixels = runs.flatMap(([bytes, length]) =>
        Array(length).fill(bytes.slice(0, reader.bytesPerPixel)),
      );
      const target = new Int32Array(pixels.length);
      reader.readPixels(
        Uint8Array.of(...Array(offset), ...pixels.flat()),
        offset,
        target,
        pixels.length,
      );
      assert.deepEqual(
        Array.from(target, (colour) => colour | OPAQUE),
        pixels.map((bytes) => reader.readPixel(bytes, 0)),
      );
    }),
    { seed: 6143, numRuns: 1000 },
  );
});
