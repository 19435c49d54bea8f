import assert from 'node:assert/strict';
import { test } from 'node:test';

import { openFakeConnection } from '../../test/support/fakeConnection';

const POINT = { x: 100, y: 50 };

function isWarned(input) {
  return input.store.getState().isReleaseUncertain;
}

test('T4: close sends the release of a press first', async (t) => {
  const { connection, input, panel } = await openFakeConnection(t);
  input.press(POINT);
  connection.close();
  assert.deepEqual(panel.messages, ['press 100,50', 'release 100,50', 'close']);
});

test('a held press is accompanied by a probe every second', async (t) => {
  const { input, panel, advanceTime } = await openFakeConnection(t);
  input.press(POINT);
  await advanceTime(10_000);
  assert.equal(panel.probeCount, 10);
});

test('T5: a link that is cut during a press raises the warning', async (t) => {
  const { input, panel } = await openFakeConnection(t);
  input.press(POINT);
  panel.dropConnection();
  assert.equal(isWarned(input), true);
});

test('T5: on reconnecting, a release goes first and nothing is replayed', async (t) => {
  const { input, panel, advanceTime } = await openFakeConnection(t);
  input.press(POINT);
  panel.dropConnection();
  input.press({ x: 1, y: 1 });
  input.typeKeys([0x31]);
  await advanceTime(2000);
  input.move({ x: 2, y: 2 });
  assert.deepEqual(panel.messages, ['press 100,50', 'release 100,50']);
});

test('a release into a link that had silently died raises the warning', async (t) => {
  const { input, panel, advanceTime } = await openFakeConnection(t);
  input.press(POINT);
  panel.isSilent = true;
  input.release();
  await advanceTime(5000);
  assert.equal(isWarned(input), true);
});

test('a drop after the panel has outlived a release raises no warning', async (t) => {
  const { input, panel, advanceTime } = await openFakeConnection(t);
  input.press(POINT);
  input.release();
  await advanceTime(2100);
  panel.dropConnection();
  assert.equal(isWarned(input), false);
});

test("a reconnect without a valid permit sends no release into another user's press", async (t) => {
  const permit = { isValid: () => true, recordInput() {} };
  const { input, panel, advanceTime } = await openFakeConnection(t, { options: { permit } });
  input.press(POINT);
  panel.dropConnection();
  permit.isValid = () => false;
  await advanceTime(2000);
  assert.deepEqual(panel.messages, ['press 100,50']);
});

test('T7: a connection without a permit sends no input', async (t) => {
  const { input, panel } = await openFakeConnection(t, { options: { permit: undefined } });
  input.press(POINT);
  input.release();
  input.typeKeys([0x31]);
  assert.deepEqual(panel.messages, []);
});

test('each typed key is released before the next is pressed', async (t) => {
  const { input, panel } = await openFakeConnection(t);
  input.typeKeys([49, 49]);
  assert.deepEqual(panel.messages, ['keydown 49', 'keyup 49', 'keydown 49', 'keyup 49']);
});

test('closing during a press on a link that has gone silent raises the warning', async (t) => {
  const { connection, input, panel, advanceTime } = await openFakeConnection(t);
  input.press(POINT);
  panel.isSilent = true;
  await advanceTime(3000);
  connection.close();
  assert.equal(isWarned(input), true);
});
