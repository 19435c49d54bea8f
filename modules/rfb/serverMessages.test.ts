import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { BLACK, DELIVERIES, openConnection, RED } from '../../test/support/rfb/fakeConnection';
import { getColours } from '../../test/support/rfb/pictures';
import { encodeRectangle, encodeText, encodeUpdate } from '../../test/support/rfb/serverBytes';
import { Encoding } from './decoders';

const SCREEN = { width: 2, height: 1 };
const RED_PIXEL = encodeRectangle([1, 0, 1, 1], Encoding.Raw, 'ff000000');
const CURSOR = encodeRectangle([4, 4, 9, 2], Encoding.Cursor, Buffer.alloc((9 * 4 + 2) * 2, 0xff));

const encodeHeader = (area, encoding) => encodeUpdate(encodeRectangle(area, encoding));

/** None has a payload: the header alone must end the connection. */
const FAILURES = [
  ['an unknown message type', '7f', 'protocol-violation'],
  ['an unknown encoding', encodeHeader([0, 0, 1, 1], 99), 'protocol-violation'],
  [
    'a rectangle right of the screen',
    encodeHeader([1, 0, 2, 1], Encoding.Raw),
    'protocol-violation',
  ],
  ['a rectangle below the screen', encodeHeader([0, 1, 1, 1], Encoding.Zrle), 'protocol-violation'],
  ['clipboard text above 1 MB', '03 000000 00100001', 'size-limit-exceeded'],
  [
    'a resize above 4096',
    encodeHeader([0, 0, 65535, 65535], Encoding.DesktopSize),
    'size-limit-exceeded',
  ],
  ['an oversized cursor', encodeHeader([0, 0, 65535, 1], Encoding.Cursor), 'size-limit-exceeded'],
];

for (const { label, chunkSize } of DELIVERIES) {
  describe(`server messages, delivered ${label}`, () => {
    test('Bell and ServerCutText are skipped', async () => {
      const { send, frames } = await openConnection(SCREEN, { chunkSize });
      send('02', '03 000000', encodeText('clipboard'), encodeUpdate(RED_PIXEL));
      assert.deepEqual(frames.map(getColours), [[BLACK, RED]]);
    });

    test('LastRect ends an update of unknown length', async () => {
      const { send, frames } = await openConnection(SCREEN, { chunkSize });
      send('00 00 ffff', RED_PIXEL, encodeRectangle([0, 0, 0, 0], Encoding.LastRect));
      assert.deepEqual(frames.map(getColours), [[BLACK, RED]]);
    });

    test('a cursor shape emits no frame and draws nothing', async () => {
      const { send, frames } = await openConnection(SCREEN, { chunkSize });
      send(encodeUpdate(CURSOR), encodeUpdate(RED_PIXEL));
      assert.deepEqual(frames.map(getColours), [[BLACK, RED]]);
    });

    test('DesktopSize resizes the frame up to 4096 pixels', async () => {
      const { send, frames } = await openConnection(SCREEN, { chunkSize });
      send(encodeHeader([0, 0, 4096, 3], Encoding.DesktopSize));
      assert.deepEqual(
        [frames[0].width, frames[0].height, frames[0].pixels.length],
        [4096, 3, 49152],
      );
    });

    for (const [title, serverBytes, code] of FAILURES) {
      test(`${title} closes the connection with ${code}`, async () => {
        const connection = await openConnection(SCREEN, { chunkSize });
        connection.send(serverBytes);
        assert.equal(connection.closeErrors[0].code, code);
        assert.equal(connection.isSocketClosed, true);
      });
    }
  });
}
