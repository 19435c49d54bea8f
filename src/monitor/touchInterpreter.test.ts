import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createStore } from 'zustand/vanilla';

import { openFakeConnection } from '../../test/support/fakeConnection';
import { FIXED_FRAME } from '../../test/support/fixedFrameClient';
import { EDGE_PRESS_DELAY_MS, PRESS_DELAY_MS, TouchInterpreter } from './touchInterpreter';
import { createViewport, getPictureBounds } from './viewport';

const FINGER = { id: 0, x: 100, y: 50 };
const SECOND_FINGER = { id: 1, x: 200, y: 50 };
const TAP_MESSAGES = ['press 100,50', 'release 100,50'];

async function createStage(t) {
  const fakeConnection = await openFakeConnection(t);
  const viewport = createStore(() => createViewport(FIXED_FRAME, FIXED_FRAME));
  const touches = new TouchInterpreter(fakeConnection.input, viewport);
  return { ...fakeConnection, viewport, touches };
}

async function createPressedStage(t) {
  const stage = await createStage(t);
  stage.touches.update([FINGER]);
  await stage.advanceTime(PRESS_DELAY_MS);
  return stage;
}

test('T1: a hold of 5 s is one press after 80 ms and one release at the lift', async (t) => {
  const { touches, panel, advanceTime } = await createPressedStage(t);
  assert.deepEqual(panel.messages, ['press 100,50']);
  await advanceTime(5000);
  assert.deepEqual(panel.messages, ['press 100,50']);
  touches.finish();
  assert.deepEqual(panel.messages, TAP_MESSAGES);
});

test('a back swipe that the system cancels after 250 ms presses nothing', async (t) => {
  const { touches, panel, advanceTime } = await createStage(t);
  touches.update([{ ...FINGER, isInBackSwipeArea: true }]);
  await advanceTime(250);
  touches.cancel();
  assert.deepEqual(panel.messages, []);
});

test('a hold in the back swipe area presses after the longer delay', async (t) => {
  const { touches, panel, advanceTime } = await createStage(t);
  touches.update([{ ...FINGER, isInBackSwipeArea: true }]);
  await advanceTime(EDGE_PRESS_DELAY_MS);
  assert.deepEqual(panel.messages, ['press 100,50']);
});

test('T2: two taps 150 ms apart are two presses and no zoom', async (t) => {
  const { touches, panel, viewport, advanceTime } = await createStage(t);
  for (let tapIndex = 0; tapIndex < 2; tapIndex++) {
    touches.update([FINGER]);
    await advanceTime(40);
    touches.finish();
    await advanceTime(110);
  }
  assert.deepEqual(panel.messages, [...TAP_MESSAGES, ...TAP_MESSAGES]);
  assert.equal(viewport.getState().zoom, 1);
});

test('T3: a pinch with fingers landing 30 ms apart zooms and presses nothing', async (t) => {
  const { touches, panel, viewport, advanceTime } = await createStage(t);
  touches.update([FINGER]);
  await advanceTime(30);
  touches.update([FINGER, SECOND_FINGER]);
  touches.update([FINGER, { ...SECOND_FINGER, x: 300 }]);
  touches.update([FINGER]);
  await advanceTime(500);
  touches.finish();

  assert.equal(viewport.getState().zoom, 2);
  assert.deepEqual(panel.messages, []);
});

test('a quick drag presses where the finger landed, then follows it', async (t) => {
  const { touches, panel, advanceTime } = await createStage(t);
  touches.update([FINGER]);
  touches.update([{ ...FINGER, x: 120 }]);
  await advanceTime(PRESS_DELAY_MS);
  touches.update([{ ...FINGER, x: 140 }]);
  touches.finish();
  assert.deepEqual(panel.messages, [
    'press 100,50',
    'press 120,50',
    'press 140,50',
    'release 140,50',
  ]);
});

const INTERRUPTIONS = {
  'a second finger': ({ touches }) => touches.update([FINGER, SECOND_FINGER]),
  'sliding off the picture': ({ touches }) => touches.update([{ ...FINGER, y: -1 }]),
  'a change of the viewport': ({ touches }) => touches.abortPress(),
  'the touch lock': ({ input }) => [true, false].forEach((isLocked) => input.setLocked(isLocked)),
};

for (const [name, interrupt] of Object.entries(INTERRUPTIONS)) {
  test(`T4: ${name} releases a press, and the same finger cannot press again`, async (t) => {
    const stage = await createPressedStage(t);
    interrupt(stage);
    stage.touches.update([{ ...FINGER, x: 101 }]);
    await stage.advanceTime(500);
    assert.deepEqual(stage.panel.messages, TAP_MESSAGES);
  });
}

test('T4: a cancelled touch releases its press', async (t) => {
  const { touches, panel } = await createPressedStage(t);
  touches.cancel();
  assert.deepEqual(panel.messages, TAP_MESSAGES);
});

test('a touch that is cancelled within 80 ms presses nothing', async (t) => {
  const { touches, panel, advanceTime } = await createStage(t);
  touches.update([FINGER]);
  touches.cancel();
  await advanceTime(500);
  assert.deepEqual(panel.messages, []);
});

test('a finger that landed while input was locked presses nothing after the unlock', async (t) => {
  const { touches, input, panel, advanceTime } = await createStage(t);
  input.setLocked(true);
  touches.update([FINGER]);
  input.setLocked(false);
  await advanceTime(500);
  touches.finish();
  assert.deepEqual(panel.messages, []);
});

test('the second tap of a double tap on a button that has disappeared presses nothing', async (t) => {
  const { touches, panel, advanceTime } = await createStage(t);
  touches.ignoreDoubleTap();
  await advanceTime(200);
  touches.update([FINGER]);
  touches.finish();
  assert.deepEqual(panel.messages, []);
});

test('one finger pans a zoomed picture while input is locked', async (t) => {
  const { touches, input, viewport } = await createStage(t);
  viewport.setState({ zoom: 2 });
  input.setLocked(true);
  touches.update([FINGER]);
  touches.update([{ ...FINGER, x: 300 }]);
  assert.equal(getPictureBounds(viewport.getState()).x, -200);
});
