import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { DELIVERIES, openConnection, startConnection } from '../../test/support/rfb/fakeConnection';
import { encodeHandshake, encodeRectangle, encodeUpdate } from '../../test/support/rfb/serverBytes';
import { createRfbClient } from '.';
import { Encoding } from './decoders';

const SCREEN = { width: 800, height: 480 };
const TARGET = { host: '192.0.2.10', port: 5900 };
const UPDATE = encodeUpdate(encodeRectangle([5, 5, 1, 1], Encoding.Raw, 'ff000000'));

describe('connecting', () => {
  test('rejects as unreachable if the socket does not open', async () => {
    const cause = new Error('ECONNREFUSED');
    const client = createRfbClient(() => Promise.reject(cause));
    await assert.rejects(client.connect(TARGET), { name: 'VncError', code: 'unreachable', cause });
  });

  test('rejects with a timeout if the server stays silent', async () => {
    const { result } = await startConnection({ connectTimeoutMs: 1 });
    assert.equal((await result).code, 'timeout');
  });

  test('rejects without a close event if the socket drops during the handshake', async () => {
    const { dropSocket, result, closeErrors } = await startConnection();
    dropSocket();
    assert.equal((await result).code, 'connection-lost');
    assert.deepEqual(closeErrors, []);
  });

  test('closes a socket that opens after close()', async (t) => {
    const stream = { close: t.mock.fn() };
    const client = createRfbClient(async () => stream);
    const connecting = client.connect(TARGET);
    client.close();
    await assert.rejects(connecting, { code: 'connection-lost' });
    assert.equal(stream.close.mock.callCount(), 1);
  });

  for (const { label, chunkSize } of DELIVERIES) {
    test(`P4: SetEncodings precedes the first update request, delivered ${label}`, async () => {
      const { writes } = await openConnection(SCREEN, { chunkSize });
      assert.deepEqual(
        writes.slice(-2).map((message) => message.slice(0, 2)),
        ['02', '03'],
      );
    });
  }

  for (const [roundTripMs, encodingName] of [
    [3, 'Hextile'],
    [60, 'Zrle'],
  ]) {
    test(`prefers ${encodingName} at a round trip of ${roundTripMs} ms`, async (t) => {
      const { send, writes } = await startConnection();
      let time = 0;
      t.mock.method(performance, 'now', () => (time += roundTripMs));
      send(encodeHandshake(SCREEN));
      const setEncodings = Buffer.from(writes.at(-2), 'hex');
      assert.deepEqual(
        [setEncodings.readInt32BE(4), setEncodings.readInt32BE(8)],
        [Encoding.CopyRect, Encoding[encodingName]],
      );
    });
  }
});

describe('input', () => {
  test('encodes a press and its release', async () => {
    const { client, writes } = await openConnection(SCREEN);
    client.sendPointer(100, 50, true);
    client.sendPointer(100, 50, false);
    assert.deepEqual(writes.slice(-2), ['050100640032', '050000640032']);
  });

  test('clamps a pointer position to the screen', async () => {
    const { client, writes } = await openConnection(SCREEN);
    client.sendPointer(-3, 9000, false);
    assert.equal(writes.at(-1), '0500000001df');
  });

  test('encodes a key with a 32-bit keysym', async () => {
    const { client, writes } = await openConnection(SCREEN);
    client.sendKey(0x01004e00, true);
    assert.equal(writes.at(-1), '0401000001004e00');
  });

  test('does not queue input that is sent during the handshake', async () => {
    const { client, send, writes } = await startConnection();
    client.sendPointer(100, 50, true);
    client.sendKey(0x61, true);
    send(encodeHandshake(SCREEN));
    assert.deepEqual(
      writes.filter((message) => /^0[45]/.test(message)),
      [],
    );
  });
});

describe('frames', () => {
  test("a frame's pixels span their whole buffer", async () => {
    const { send, frames } = await openConnection(SCREEN);
    send(UPDATE);
    assert.equal(frames[0].pixels.length, 800 * 480 * 4);
    assert.equal(frames[0].pixels.buffer.byteLength, 800 * 480 * 4);
  });

  test('an incomplete update counts as a response but emits no frame', async () => {
    const connection = await openConnection(SCREEN);
    connection.send(UPDATE.subarray(0, -1));
    assert.deepEqual([connection.responseCount, connection.frames.length], [1, 0]);
  });

  test('an unsubscribed handler receives no frame', async (t) => {
    const { client, send } = await openConnection(SCREEN);
    const handleFrame = t.mock.fn();
    const unsubscribe = client.onFrame(handleFrame);
    unsubscribe();
    send(UPDATE);
    assert.equal(handleFrame.mock.callCount(), 0);
  });
});

describe('closing', () => {
  test('close() emits one close event without an error', async () => {
    const { client, dropSocket, closeErrors } = await openConnection(SCREEN);
    client.close();
    dropSocket();
    assert.deepEqual(closeErrors, [undefined]);
  });

  test('a dropped socket closes with connection-lost', async () => {
    const { dropSocket, closeErrors } = await openConnection(SCREEN);
    dropSocket();
    assert.equal(closeErrors[0].code, 'connection-lost');
  });

  test('close() inside a frame handler discards the buffered updates', async () => {
    const { client, send, frames } = await openConnection(SCREEN);
    client.onFrame(() => client.close());
    send(UPDATE, UPDATE);
    assert.equal(frames.length, 1);
  });

  test('an exception in a frame handler is rethrown and ends the connection', async () => {
    const { client, send, closeErrors } = await openConnection(SCREEN);
    client.onFrame(() => assert.fail('handler failure'));
    assert.throws(() => send(UPDATE), /handler failure/);
    assert.equal(closeErrors[0].code, 'connection-lost');
  });
});
