import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  filterByBounds,
  fitCamera,
  getVisibleBounds,
  projectCoordinates,
  unprojectPoint,
  WORLD_CAMERA,
} from './mapProjection';

const SIZE = { width: 390, height: 420 };
const HAMBURG = { lat: 53.55, lng: 9.99 };
const MILAN = { lat: 45.46, lng: 9.19 };

test('unprojecting a projected position returns that position', () => {
  const { lat, lng } = unprojectPoint(projectCoordinates(HAMBURG));
  assert.deepEqual([lat.toFixed(6), lng.toFixed(6)], ['53.550000', '9.990000']);
});

test('the fitted camera shows every position', () => {
  const bounds = getVisibleBounds(fitCamera([HAMBURG, MILAN], SIZE), SIZE);
  assert.deepEqual(filterByBounds([HAMBURG, MILAN], bounds), [HAMBURG, MILAN]);
});

test('the camera fitted to one position shows its town', () => {
  assert.equal(fitCamera([HAMBURG], SIZE).zoom, 12);
});

test('the camera fitted to no position shows the world', () => {
  assert.equal(fitCamera([], SIZE), WORLD_CAMERA);
});

test('a view across the antimeridian contains positions on both sides', () => {
  const nearbyPositions = [
    { lat: 0, lng: 179 },
    { lat: 0, lng: -179 },
  ];
  const bounds = getVisibleBounds({ lat: 0, lng: 180, zoom: 5 }, SIZE);
  assert.deepEqual(
    filterByBounds([...nearbyPositions, { lat: 0, lng: 0 }], bounds),
    nearbyPositions,
  );
});
