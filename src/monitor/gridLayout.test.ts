import assert from 'node:assert/strict';
import { test } from 'node:test';

import { range } from 'es-toolkit';

import {
  COLUMN_COUNTS,
  getGridPage,
  getTileDelayMs,
  getTileGeometry,
  MONITOR_LAYOUTS,
  TILE_GAP,
} from './gridLayout';

test('ten panels fill 10, 3 or 2 pages, depending on the layout', () => {
  const pageCounts = MONITOR_LAYOUTS.map((layout) => getGridPage(range(10), layout, 0).pageCount);
  assert.deepEqual(pageCounts, [10, 3, 2]);
});

test('the page holds the panel at the given index', () => {
  assert.deepEqual(getGridPage(range(10), 'grid4', 5).items, [4, 5, 6, 7]);
});

test('an index past the end of a shortened list gives the last page', () => {
  assert.deepEqual(getGridPage(range(5), 'grid4', 9).items, [4]);
});

test('tiles start evenly spread over one second', () => {
  assert.deepEqual(
    range(4).map((index) => getTileDelayMs(index, 4)),
    [0, 250, 500, 750],
  );
});

test('a whole page fits the area at every screen size and font scale', () => {
  const areas = [
    { width: 304, height: 400 },
    { width: 828, height: 326 },
    { width: 1008, height: 1200 },
  ];
  for (const area of areas) {
    for (const layout of MONITOR_LAYOUTS) {
      for (const fontScale of [1, 2]) {
        const { tileSize, gridWidth } = getTileGeometry(area, layout, fontScale);
        const gridHeight = COLUMN_COUNTS[layout] * (tileSize.height + TILE_GAP) - TILE_GAP;
        assert.ok(
          gridWidth <= area.width && gridHeight <= area.height,
          `${layout} at ${area.width}`,
        );
      }
    }
  }
});
