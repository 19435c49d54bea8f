import assert from 'node:assert/strict';
import { test } from 'node:test';

import { BLUE, decodeUpdate, GREEN, RED } from '../../../test/support/rfb/fakeConnection';
import { BGRX_FORMAT, RGB565_FORMAT } from '../../../test/support/rfb/pixelFormats';
import { deflateBlock, encodeRectangle, joinBytes } from '../../../test/support/rfb/serverBytes';
import { Encoding } from '.';

const SQUARE = { width: 2, height: 2 };
const FOUR_PIXELS = 'ff0000 00ff00 0000ff ff0000';

function encodeCompressed(header, data) {
  const block = deflateBlock(data);
  return joinBytes(header, [block.length], block);
}

function decodeTight(screen, ...payloads) {
  const area = [0, 0, screen.width, screen.height];
  return decodeUpdate(
    screen,
    ...payloads.map((payload) => encodeRectangle(area, Encoding.Tight, payload)),
  );
}

test('reads a fill colour as R, G, B in a blue-first format too', async () => {
  assert.deepEqual(await decodeTight({ ...SQUARE, pixelFormat: BGRX_FORMAT }, '80 ff0000'), [
    RED,
    RED,
    RED,
    RED,
  ]);
});

test('reads fewer than 12 bytes uncompressed', async () => {
  assert.deepEqual(await decodeTight({ width: 3, height: 1 }, '00 ff0000 00ff00 0000ff'), [
    RED,
    GREEN,
    BLUE,
  ]);
});

test('inflates 12 bytes', async () => {
  assert.deepEqual(await decodeTight(SQUARE, encodeCompressed('00', FOUR_PIXELS)), [
    RED,
    GREEN,
    BLUE,
    RED,
  ]);
});

test('reads one bit per pixel for a palette of two', async () => {
  assert.deepEqual(await decodeTight(SQUARE, '40 01 01 ff0000 0000ff 40 80'), [
    RED,
    BLUE,
    BLUE,
    RED,
  ]);
});

test('a run of equal palette indices stops at the end of its row', async () => {
  const colours = await decodeTight({ width: 9, height: 2 }, '40 01 01 ff0000 0000ff ffff ff00');
  assert.deepEqual(colours, [...Array(17).fill(BLUE), RED]);
});

test('reads one byte per pixel for a larger palette', async () => {
  assert.deepEqual(await decodeTight(SQUARE, '40 01 02 ff0000 00ff00 0000ff 02 01 00 02'), [
    BLUE,
    GREEN,
    RED,
    BLUE,
  ]);
});

test('the gradient filter clamps each prediction and wraps each sum', async () => {
  const colours = await decodeTight(
    SQUARE,
    encodeCompressed('40 02', '10f001 e02001 e02001 010101'),
  );
  assert.deepEqual(colours, [0x10f001, 0xf01002, 0xf01002, 0x000104]);
});

test('the gradient filter wraps per channel at 16 bpp', async () => {
  const screen = { width: 2, height: 1, pixelFormat: RGB565_FORMAT };
  assert.deepEqual(await decodeTight(screen, '40 02 00f8 1f08'), [RED, BLUE]);
});

for (const [title, control] of [
  ['a reset stream', '01'],
  ['a second stream', '10'],
]) {
  test(`${title} starts with its own zlib header`, async () => {
    const colours = await decodeTight(
      SQUARE,
      encodeCompressed('00', Buffer.alloc(12)),
      encodeCompressed(control, FOUR_PIXELS),
    );
    assert.deepEqual(colours, [RED, GREEN, BLUE, RED]);
  });
}

for (const [title, payload, code] of [
  ['JPEG, which was not requested', '90', 'protocol-violation'],
  ['an unknown filter', '40 03', 'protocol-violation'],
  [
    'an index outside the palette',
    '40 01 02 ff0000 00ff00 0000ff 03 00 00 00',
    'protocol-violation',
  ],
  [
    'data that ends before its rectangle',
    encodeCompressed('00', Buffer.alloc(11)),
    'protocol-violation',
  ],
  [
    'data that inflates past its rectangle',
    encodeCompressed('00', Buffer.alloc(13)),
    'size-limit-exceeded',
  ],
]) {
  test(`rejects ${title}`, async () => assert.equal(await decodeTight(SQUARE, payload), code));
}
