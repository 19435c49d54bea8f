import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  BLUE,
  decodeUpdate,
  GREEN,
  openConnection,
  RED,
} from '../../../test/support/rfb/fakeConnection';
import { BGRX_FORMAT, createFormat, RGB565_FORMAT } from '../../../test/support/rfb/pixelFormats';
import {
  deflateBlock,
  encodeRectangle,
  encodeUint32,
  encodeUpdate,
  joinBytes,
} from '../../../test/support/rfb/serverBytes';
import { Encoding } from '.';

const SCREEN = { width: 2, height: 2 };
const AREA = [0, 0, 2, 2];

const TILES = [
  ['raw', '00 ff0000 00ff00 0000ff ff0000', [RED, GREEN, BLUE, RED]],
  ['solid', '01 00ff00', [GREEN, GREEN, GREEN, GREEN]],
  ['1-bit palette', '02 ff0000 0000ff 40 80', [RED, BLUE, BLUE, RED]],
  ['2-bit palette', '03 ff0000 00ff00 0000ff 10 90', [RED, GREEN, BLUE, GREEN]],
  ['4-bit palette', '05 ff0000 000000 000000 00ff00 0000ff 04 30', [RED, BLUE, GREEN, RED]],
  ['plain RLE', '80 ff0000 02 0000ff 00', [RED, RED, RED, BLUE]],
  ['palette RLE', '82 ff0000 0000ff 01 80 02', [BLUE, RED, RED, RED]],
];

const MALFORMED_TILES = [
  ['an unused subencoding', '11'],
  ['a truncated tile', '00 ff0000'],
  ['a truncated run', '80 ff0000'],
  ['a run past its tile', '80 ff0000 04'],
  ['a packed index outside the palette', '03 ff0000 00ff00 0000ff f0 00'],
  ['a run index outside the palette', '82 ff0000 0000ff 82 03'],
];

const RED_PIXELS = [
  ['16 bpp', RGB565_FORMAT, '00f8'],
  ['big-endian 32 bpp', { ...BGRX_FORMAT, bigEndian: true }, 'ff0000'],
  ['32 bpp with an unused low byte', createFormat(32, [255, 255, 255], [24, 16, 8]), '0000ff'],
];

const encodeZrle = (block) =>
  encodeRectangle(AREA, Encoding.Zrle, encodeUint32(block.length), block);
const decodeTile = (tile, pixelFormat) =>
  decodeUpdate({ ...SCREEN, pixelFormat }, encodeZrle(deflateBlock(tile)));

for (const [title, tile, expected] of TILES) {
  test(`draws a ${title} tile`, async () => assert.deepEqual(await decodeTile(tile), expected));
}

for (const [title, tile] of MALFORMED_TILES) {
  test(`rejects ${title}`, async () => assert.equal(await decodeTile(tile), 'protocol-violation'));
}

for (const [title, pixelFormat, pixel] of RED_PIXELS) {
  test(`reads the compressed pixel of ${title}`, async () => {
    assert.deepEqual(await decodeTile(`01 ${pixel}`, pixelFormat), [RED, RED, RED, RED]);
  });
}

test('rejects an invalid zlib header', async () => {
  assert.equal(await decodeUpdate(SCREEN, encodeZrle(joinBytes('1234 00'))), 'protocol-violation');
});

test('rejects invalid deflate data', async () => {
  assert.equal(await decodeUpdate(SCREEN, encodeZrle(joinBytes('7801 ff'))), 'protocol-violation');
});

test('rejects an oversized data length without waiting for the data', async () => {
  assert.equal(
    await decodeUpdate(SCREEN, encodeRectangle(AREA, Encoding.Zrle, '7fffffff')),
    'size-limit-exceeded',
  );
});

test('rejects data that inflates to 32 MB within its first 2%', async () => {
  const { send, closeErrors } = await openConnection({ width: 256, height: 256 });
  const block = deflateBlock(Buffer.alloc(32 * 2 ** 20));
  const update = encodeUpdate(
    encodeRectangle([0, 0, 256, 256], Encoding.Zrle, encodeUint32(block.length), block),
  );
  send(update.subarray(0, update.length / 50));
  assert.equal(closeErrors[0].message, 'Compressed data inflates past its rectangle');
});
