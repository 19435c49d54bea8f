import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  createViewport,
  getFramePoint,
  getPictureBounds,
  MAX_ZOOM,
  transformViewport,
} from './viewport';

const FRAME = { width: 800, height: 480 };
const PORTRAIT = createViewport({ width: 400, height: 640 }, FRAME);
const EXACT = createViewport({ width: 400, height: 240 }, FRAME);

test('a portrait stage fits the frame to its width', () => {
  assert.deepEqual(getPictureBounds(PORTRAIT), { x: 0, y: 200, width: 400, height: 240 });
});

test('a landscape stage fits the frame to its height', () => {
  const viewport = createViewport({ width: 800, height: 360 }, FRAME);
  assert.deepEqual(getPictureBounds(viewport), { x: 100, y: 0, width: 600, height: 360 });
});

test('a point on the picture maps to the pixel under it', () => {
  assert.deepEqual(getFramePoint(PORTRAIT, { x: 50, y: 225 }), { x: 100, y: 50 });
});

test('a point beside the picture maps to no pixel', () => {
  assert.equal(getFramePoint(PORTRAIT, { x: 50, y: 199.9 }), null);
  assert.equal(getFramePoint(PORTRAIT, { x: 50, y: 440 }), null);
});

test('a point outside the stage maps to no pixel, although the zoomed picture extends there', () => {
  assert.equal(getFramePoint({ ...EXACT, zoom: 3 }, { x: 200, y: 241 }), null);
});

test('zooming keeps the pixel under the focal point', () => {
  const focus = { x: 300.25, y: 60.25 };
  const zoomed = transformViewport(EXACT, focus, focus, 2);
  assert.equal(getPictureBounds(zoomed).width, 800);
  assert.deepEqual(getFramePoint(zoomed, focus), getFramePoint(EXACT, focus));
});

test('the zoom stays between fit and MAX_ZOOM', () => {
  const focus = { x: 0, y: 0 };
  assert.equal(transformViewport(EXACT, focus, focus, 0.1).zoom, 1);
  assert.equal(transformViewport(EXACT, focus, focus, 100).zoom, MAX_ZOOM);
});

test('panning stops at the edge of the picture, and reverses from there', () => {
  const atEdge = transformViewport({ ...EXACT, zoom: 2 }, { x: 0, y: 0 }, { x: 5000, y: 0 });
  const reversed = transformViewport(atEdge, { x: 100, y: 0 }, { x: 0, y: 0 });
  assert.deepEqual([getPictureBounds(atEdge).x, getPictureBounds(reversed).x], [0, -100]);
});
