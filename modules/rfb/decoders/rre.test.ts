import assert from 'node:assert/strict';
import { test } from 'node:test';

import { BLACK, BLUE, decodeUpdate, RED } from '../../../test/support/rfb/fakeConnection';
import { encodeRectangle } from '../../../test/support/rfb/serverBytes';
import { Encoding } from '.';

const decodeRre = (payload) =>
  decodeUpdate({ width: 4, height: 1 }, encodeRectangle([1, 0, 2, 1], Encoding.Rre, payload));

test('draws a subrectangle over the background, relative to its rectangle', async () => {
  assert.deepEqual(await decodeRre('00000001 ff000000 0000ff00 0001 0000 0001 0001'), [
    BLACK,
    RED,
    BLUE,
    BLACK,
  ]);
});

test('rejects a subrectangle outside its rectangle', async () => {
  assert.equal(
    await decodeRre('00000001 ff000000 0000ff00 0001 0000 0002 0001'),
    'protocol-violation',
  );
});

test('rejects more subrectangles than pixels', async () => {
  assert.equal(await decodeRre('ffffffff'), 'size-limit-exceeded');
});
