import assert from 'node:assert/strict';
import { test } from 'node:test';

import { getTabBarMode } from './tabBarMode';

for (const [width, height, expectedMode] of [
  [320, 568, 'bar'],
  [844, 390, 'rail'],
  [820, 1180, 'card'],
  [1180, 820, 'card'],
]) {
  test(`a window of ${width}x${height} uses the ${expectedMode}`, () => {
    assert.equal(getTabBarMode({ width, height }), expectedMode);
  });
}
