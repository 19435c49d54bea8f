import assert from 'node:assert/strict';
import { test } from 'node:test';

import { openConnection } from '../../test/support/rfb/fakeConnection';
import { encodeRectangle, encodeUpdate } from '../../test/support/rfb/serverBytes';
import { Encoding } from './decoders';

const SCREEN = { width: 4, height: 2 };
const FULL_REQUEST = '03000000000000040002';
const INCREMENTAL_REQUEST = '03010000000000040002';
const PROBE_REQUEST = '03000000000000010001';
const CHANGED_PIXEL = encodeRectangle([2, 1, 1, 1], Encoding.Raw, 'ff000000');
const UNCHANGED_PROBE_PIXEL = encodeRectangle([0, 0, 1, 1], Encoding.Raw, '00000000');

/** `writes` starts empty. */
async function openPacedConnection(t, intervalMs) {
  const connection = await openConnection(SCREEN);
  t.mock.timers.enable({ apis: ['setTimeout'] });
  connection.client.setUpdateInterval(intervalMs);
  connection.writes.length = 0;
  return connection;
}

async function respondToProbe(t, ...rectangles) {
  const connection = await openPacedConnection(t, 1000);
  connection.client.sendProbe();
  connection.send(encodeUpdate(...rectangles));
  return connection;
}

test('requests the whole screen first and only its changes afterwards', async () => {
  const { send, writes } = await openConnection(SCREEN);
  send(encodeUpdate(CHANGED_PIXEL));
  assert.deepEqual(writes.slice(-2), [FULL_REQUEST, INCREMENTAL_REQUEST]);
});

test('requests the whole screen again after a resize', async () => {
  const { send, writes } = await openConnection({ width: 9, height: 9 });
  send(encodeUpdate(encodeRectangle([0, 0, 4, 2], Encoding.DesktopSize)));
  assert.equal(writes.at(-1), FULL_REQUEST);
});

test('defers the next request to the end of the interval', async (t) => {
  const { send, writes } = await openPacedConnection(t, 1000);
  send(encodeUpdate(CHANGED_PIXEL));
  t.mock.timers.tick(999);
  assert.deepEqual(writes, []);
  t.mock.timers.tick(1);
  assert.deepEqual(writes, [INCREMENTAL_REQUEST]);
});

test('sends no request while the previous one is unanswered', async (t) => {
  const { writes } = await openPacedConnection(t, 1000);
  t.mock.timers.tick(5000);
  assert.deepEqual(writes, []);
});

test('removing the interval sends a deferred request at once', async (t) => {
  const { client, send, writes } = await openPacedConnection(t, 1000);
  send(encodeUpdate(CHANGED_PIXEL));
  client.setUpdateInterval(0);
  assert.deepEqual(writes, [INCREMENTAL_REQUEST]);
});

test('a probe bypasses the interval, and the paced request follows its reply', async (t) => {
  const { writes } = await respondToProbe(t, UNCHANGED_PROBE_PIXEL);
  assert.deepEqual(writes, [PROBE_REQUEST]);
  t.mock.timers.tick(1000);
  assert.deepEqual(writes, [PROBE_REQUEST, INCREMENTAL_REQUEST]);
});

test('the reply to a probe of a static screen is a response without a frame', async (t) => {
  const { responseCount, frames } = await respondToProbe(t, UNCHANGED_PROBE_PIXEL);
  assert.deepEqual([responseCount, frames.length], [1, 0]);
});

test('the reply to a probe emits a frame if the probed pixel changed', async (t) => {
  const { frames } = await respondToProbe(
    t,
    encodeRectangle([0, 0, 1, 1], Encoding.Raw, '00ff0000'),
  );
  assert.equal(frames.length, 1);
});

test('the reply to a probe emits a frame if it includes another change', async (t) => {
  const { frames } = await respondToProbe(t, CHANGED_PIXEL, UNCHANGED_PROBE_PIXEL);
  assert.equal(frames.length, 1);
});
