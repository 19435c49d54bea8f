import { clamp } from 'es-toolkit';

import type { Size } from './viewport';

export const MONITOR_LAYOUTS = ['single', 'grid4', 'grid9'] as const;
export type MonitorLayout = (typeof MONITOR_LAYOUTS)[number];

/** Each layout has as many rows as columns. */
export const COLUMN_COUNTS: Record<MonitorLayout, number> = { single: 1, grid4: 2, grid9: 3 };

export const TILE_UPDATE_INTERVAL_MS = 1000;
export const TILE_GAP = 6;

const TILE_ASPECT_RATIO = 5 / 3;
const MIN_WIDE_TILE_WIDTH = 200;
const CAPTION_LINE_HEIGHT = 18;
const CAPTION_PADDING = 8;

/** Returns the page that holds the item at `itemIndex`, or the last page if the list is shorter. */
export function getGridPage<Item>(items: Item[], layout: MonitorLayout, itemIndex: number) {
  const pageSize = COLUMN_COUNTS[layout] ** 2;
  const pageCount = Math.max(1, Math.ceil(items.length / pageSize));
  const pageIndex = clamp(Math.floor(itemIndex / pageSize), 0, pageCount - 1);
  const startIndex = pageIndex * pageSize;
  return { pageIndex, pageCount, pageSize, items: items.slice(startIndex, startIndex + pageSize) };
}

/** Spreads the tiles over one update interval, so that their frames are not decoded together. */
export function getTileDelayMs(tileIndex: number, tileCount: number): number {
  return Math.round((tileIndex * TILE_UPDATE_INTERVAL_MS) / tileCount);
}

/** Returns the largest tiles of which a whole page fits into `area`. */
export function getTileGeometry(area: Size, layout: MonitorLayout, fontScale: number) {
  const columnCount = COLUMN_COUNTS[layout];
  const totalGap = (columnCount - 1) * TILE_GAP;
  const width = Math.floor((area.width - totalGap) / columnCount);
  const isWide = width >= MIN_WIDE_TILE_WIDTH * fontScale;
  const captionHeight = CAPTION_PADDING + (isWide ? 1 : 2) * CAPTION_LINE_HEIGHT * fontScale;
  const maxHeight = (area.height - totalGap) / columnCount;
  const height = Math.floor(Math.min(width / TILE_ASPECT_RATIO + captionHeight, maxHeight));
  return { tileSize: { width, height }, gridWidth: columnCount * width + totalGap, isWide };
}
