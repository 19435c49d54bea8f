import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { DELIVERIES, openConnection, startConnection } from '../../test/support/rfb/fakeConnection';
import { getMaxChannelError } from '../../test/support/rfb/pictures';
import { loadRecordings } from '../../test/support/rfb/recordings';
import {
  encodeHandshake,
  encodeRectangle,
  encodeText,
  encodeUint32,
  encodeUpdate,
  joinBytes,
} from '../../test/support/rfb/serverBytes';
import { Encoding } from './decoders';

const SEED = 6143;
const AREA = [0, 0, 4, 2];

/** A stored zlib block, so that a corrupt byte reaches the decoder and not only zlib. */
function encodeStoredBlock(hex) {
  const data = joinBytes(hex);
  return joinBytes('7801 00', [data.length, 0, ~data.length, 0xff], data);
}

const ZRLE_BLOCK = encodeStoredBlock('82 ff0000 00ff00 80 05 01 00');
const TIGHT_BLOCK = encodeStoredBlock('102030'.repeat(8));

/** A handshake, then every message type and encoding. */
const SAMPLE_SESSION = joinBytes(
  encodeHandshake({ width: 4, height: 2 }),
  '02',
  joinBytes('03 000000', encodeText('text')),
  '01 00 0000 0001 ffff 0000 0000',
  ...[
    encodeRectangle([0, 0, 8, 4], Encoding.DesktopSize),
    encodeRectangle([0, 0, 1, 1], Encoding.Cursor, 'ffffffff 80'),
    encodeRectangle([4, 0, 2, 1], Encoding.Raw, 'ff000000 00ff0000'),
    encodeRectangle([0, 2, 4, 2], Encoding.Rre, '00000001 ff000000 00ff0000 0001 0000 0002 0001'),
    encodeRectangle([4, 2, 4, 2], Encoding.Hextile, '1a ff000000 01 0000ff00 10 11'),
    encodeRectangle(AREA, Encoding.Zrle, encodeUint32(ZRLE_BLOCK.length), ZRLE_BLOCK),
    encodeRectangle([4, 1, 4, 1], Encoding.CopyRect, '0000 0001'),
    encodeRectangle(AREA, Encoding.Tight, '40 02', [TIGHT_BLOCK.length], TIGHT_BLOCK),
    encodeRectangle([0, 0, 2, 1], Encoding.Tight, '50 01 01 ff0000 0000ff 40'),
  ].map((rectangle) => encodeUpdate(rectangle)),
);

const createChunkSizes = (max) => fc.array(fc.integer({ min: 1, max }), { minLength: 1 });

const createCorruptions = (bytes) =>
  fc.array(fc.tuple(fc.noBias(fc.nat(bytes.length - 1)), fc.nat(255)), {
    minLength: 1,
    maxLength: 3,
  });

function corruptBytes(bytes, corruptions) {
  const corrupted = Buffer.from(bytes);
  for (const [offset, value] of corruptions) corrupted[offset] = value;
  return corrupted;
}

/** Sends `bytes` in chunks whose sizes cycle through `chunkSizes`, then drops the socket. */
async function replaySession(bytes, chunkSizes = [Infinity]) {
  const { send, dropSocket, result, frames, closeErrors } = await startConnection();
  for (let offset = 0, index = 0; offset < bytes.length; index++) {
    const chunkSize = chunkSizes[index % chunkSizes.length];
    send(bytes.subarray(offset, offset + chunkSize));
    offset += chunkSize;
  }
  dropSocket();
  return { error: closeErrors[0] ?? (await result), frames };
}

test('the sample session decodes identically wherever it is split', async () => {
  const expected = await replaySession(SAMPLE_SESSION);
  assert.equal(expected.frames.length, 8);
  await fc.assert(
    fc.asyncProperty(createChunkSizes(40), async (chunkSizes) => {
      assert.deepEqual((await replaySession(SAMPLE_SESSION, chunkSizes)).frames, expected.frames);
    }),
    { seed: SEED, numRuns: 200 },
  );
});

test('a corrupt session ends with a named error after the same frames, however it is split', async () => {
  await fc.assert(
    fc.asyncProperty(
      createCorruptions(SAMPLE_SESSION),
      createChunkSizes(40),
      async (corruptions, chunkSizes) => {
        const bytes = corruptBytes(SAMPLE_SESSION, corruptions);
        const whole = await replaySession(bytes);
        const split = await replaySession(bytes, chunkSizes);
        assert.deepEqual([whole.error.name, split.error.name], ['VncError', 'VncError']);
        assert.equal(split.frames.length, whole.frames.length);
      },
    ),
    { seed: SEED, numRuns: 1000 },
  );
});

for (const recording of loadRecordings()) {
  const session = joinBytes(recording.handshake, recording.stream);

  function assertTruePicture(frames) {
    const channelError = getMaxChannelError(frames.at(-1), recording.expectedRgba);
    assert.ok(channelError <= recording.maxChannelError, `A channel differs by ${channelError}`);
  }

  for (const { label, chunkSize } of DELIVERIES) {
    test(`${recording.name}, delivered ${label}, decodes to its true picture`, async () => {
      const { send, frames } = await openConnection(recording, { chunkSize });
      send(recording.stream);
      assertTruePicture(frames);
    });
  }

  test(`${recording.name} decodes to its true picture wherever it is split`, () =>
    fc.assert(
      fc.asyncProperty(createChunkSizes(5000), async (chunkSizes) => {
        assertTruePicture((await replaySession(session, chunkSizes)).frames);
      }),
      { seed: SEED, numRuns: 5 },
    ));

  test(`${recording.name} ends with a named error when corrupted`, () =>
    fc.assert(
      fc.asyncProperty(createCorruptions(session), async (corruptions) => {
        const { error } = await replaySession(corruptBytes(session, corruptions));
        assert.equal(error.name, 'VncError');
      }),
      { seed: SEED, numRuns: 20 },
    ));
}
