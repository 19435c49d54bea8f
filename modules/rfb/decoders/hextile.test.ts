import assert from 'node:assert/strict';
import { test } from 'node:test';

import { BLUE, decodeUpdate, GREEN, RED } from '../../../test/support/rfb/fakeConnection';
import { encodeRectangle } from '../../../test/support/rfb/serverBytes';
import { Encoding } from '.';

const decodeTiles = (width, height, ...tiles) =>
  decodeUpdate(
    { width, height },
    encodeRectangle([0, 0, width, height], Encoding.Hextile, ...tiles),
  );

test('draws a raw tile', async () => {
  assert.deepEqual(await decodeTiles(2, 1, '01 ff000000 00ff0000'), [RED, GREEN]);
});

test('draws coloured subrectangles over the background', async () => {
  assert.deepEqual(await decodeTiles(2, 2, '1a ff000000 02 00ff0000 10 01 0000ff00 01 00'), [
    RED,
    GREEN,
    BLUE,
    GREEN,
  ]);
});

test('carries the background and foreground over to the next tile', async () => {
  const colours = await decodeTiles(18, 1, '06 ff000000 0000ff00', '08 01 10 00');
  assert.deepEqual(colours, [...Array(17).fill(RED), BLUE]);
});

test('fills blank tiles with the background, up to a narrow last tile and into the next row', async () => {
  const colours = await decodeTiles(34, 17, '02 ff000000', '00', '00', '00', '00', '02 00ff0000');
  assert.deepEqual(colours, [...Array(34 * 17 - 2).fill(RED), GREEN, GREEN]);
});

test('rejects a subrectangle outside its tile', async () => {
  assert.equal(await decodeTiles(2, 2, '08 01 10 10'), 'protocol-violation');
});
