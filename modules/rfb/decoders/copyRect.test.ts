import assert from 'node:assert/strict';
import { test } from 'node:test';

import { decodeUpdate, GREEN, BLUE, RED } from '../../../test/support/rfb/fakeConnection';
import { encodeRectangle } from '../../../test/support/rfb/serverBytes';
import { Encoding } from '.';

const COLUMN = { width: 1, height: 3 };
const ROW = { width: 3, height: 1 };

/** Draws red, green and blue, then copies from `source` to `destination`. */
function decodeCopy(screen, source, destination) {
  return decodeUpdate(
    screen,
    encodeRectangle(
      [0, 0, screen.width, screen.height],
      Encoding.Raw,
      'ff000000 00ff0000 0000ff00',
    ),
    encodeRectangle(destination, Encoding.CopyRect, source),
  );
}

test('copies an overlapping area downwards', async () => {
  assert.deepEqual(await decodeCopy(COLUMN, '0000 0000', [0, 1, 1, 2]), [RED, RED, GREEN]);
});

test('copies an overlapping area upwards', async () => {
  assert.deepEqual(await decodeCopy(COLUMN, '0000 0001', [0, 0, 1, 2]), [GREEN, BLUE, BLUE]);
});

test('copies an overlapping area to the right', async () => {
  assert.deepEqual(await decodeCopy(ROW, '0000 0000', [1, 0, 2, 1]), [RED, RED, GREEN]);
});

test('rejects a source outside the screen', async () => {
  assert.equal(await decodeCopy(ROW, '0002 0000', [0, 0, 2, 1]), 'protocol-violation');
});
