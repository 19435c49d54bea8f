import { range } from 'es-toolkit';

import type { Rectangle, Size } from '../geometry';
import type { Framebuffer } from './desktop';

/** ZRLE's tile size, so that each rectangle of an update is exactly one ZRLE tile. */
const TILE_SIZE = 64;

export function splitIntoTiles({ width, height }: Size): Rectangle[] {
  return range(0, height, TILE_SIZE).flatMap((y) =>
    range(0, width, TILE_SIZE).map((x) => ({
      x,
      y,
      width: Math.min(TILE_SIZE, width - x),
      height: Math.min(TILE_SIZE, height - y),
    })),
  );
}

function getRowOffsets(frame: Framebuffer, tile: Rectangle): number[] {
  return range(tile.y, tile.y + tile.height).map((y) => (y * frame.width + tile.x) * 4);
}

export function hasTileChanged(previous: Framebuffer, next: Framebuffer, tile: Rectangle): boolean {
  if (previous === next) return false;
  return getRowOffsets(next, tile).some((start) => {
    const end = start + tile.width * 4;
    return next.pixels.compare(previous.pixels, start, end, start, end) !== 0;
  });
}

export function readTilePixels(frame: Framebuffer, tile: Rectangle): Uint32Array {
  const rowLength = tile.width * 4;
  const bytes = new Uint8Array(rowLength * tile.height);
  getRowOffsets(frame, tile).forEach((start, rowIndex) => {
    frame.pixels.copy(bytes, rowIndex * rowLength, start, start + rowLength);
  });
  return new Uint32Array(bytes.buffer);
}
