import { clamp } from 'es-toolkit';

import type { Coordinates, MapCamera } from '@/platform/mapSurface';

export const MIN_ZOOM = 0;
export const MAX_ZOOM = 19;
export const WORLD_CAMERA: MapCamera = { lat: 30, lng: 10, zoom: 1 };

const WORLD_SIZE_AT_ZOOM_0 = 256;
const MAX_LATITUDE = 85;
const MAX_FIT_ZOOM = 12;
/** The horizontal margin also keeps a marker clear of the zoom buttons. */
const FIT_MARGIN = { x: 76, y: 56 };

export interface Size {
  width: number;
  height: number;
}

/** A Web Mercator position. Both axes run from 0 at the north-west corner to 1. */
export interface WorldPoint {
  x: number;
  y: number;
}

/** West, south, east, north. West and east pass ±180 when the view crosses the antimeridian. */
export type Bounds = [number, number, number, number];

export function getWorldSize(zoom: number): number {
  return WORLD_SIZE_AT_ZOOM_0 * 2 ** zoom;
}

export function projectCoordinates({ lat, lng }: Coordinates): WorldPoint {
  const radians = (clamp(lat, -MAX_LATITUDE, MAX_LATITUDE) * Math.PI) / 180;
  return { x: lng / 360 + 0.5, y: 0.5 - Math.asinh(Math.tan(radians)) / (2 * Math.PI) };
}

export function unprojectPoint({ x, y }: WorldPoint): Coordinates {
  const radians = Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI));
  return { lat: (radians * 180) / Math.PI, lng: (x - 0.5) * 360 };
}

export function wrapLongitude(lng: number): number {
  return lng - 360 * Math.round(lng / 360);
}

export function getVisibleBounds(camera: MapCamera, { width, height }: Size): Bounds {
  const { x, y } = projectCoordinates(camera);
  const halfWidth = width / 2 / getWorldSize(camera.zoom);
  const halfHeight = height / 2 / getWorldSize(camera.zoom);
  const southWest = unprojectPoint({ x: x - halfWidth, y: y + halfHeight });
  const northEast = unprojectPoint({ x: x + halfWidth, y: y - halfHeight });
  return [southWest.lng, southWest.lat, northEast.lng, northEast.lat];
}

export function filterByBounds<Item extends Coordinates>(items: Item[], bounds: Bounds): Item[] {
  const [west, south, east, north] = bounds;
  const wrappedWest = wrapLongitude(west);
  const width = east - west;
  return items.filter(
    ({ lat, lng }) => lat >= south && lat <= north && (lng - wrappedWest + 360) % 360 <= width,
  );
}

/** Returns the camera that shows all `positions` in a map of `size`. */
export function fitCamera(positions: Coordinates[], size: Size): MapCamera {
  if (positions.length === 0) return WORLD_CAMERA;
  const lats = positions.map((position) => position.lat);
  const lngs = positions.map((position) => position.lng);
  const min = projectCoordinates({ lat: Math.max(...lats), lng: Math.min(...lngs) });
  const max = projectCoordinates({ lat: Math.min(...lats), lng: Math.max(...lngs) });

  const worldSize = Math.min(
    Math.max(size.width - 2 * FIT_MARGIN.x, 1) / (max.x - min.x),
    Math.max(size.height - 2 * FIT_MARGIN.y, 1) / (max.y - min.y),
  );
  return {
    ...unprojectPoint({ x: (min.x + max.x) / 2, y: (min.y + max.y) / 2 }),
    zoom: clamp(Math.log2(worldSize / WORLD_SIZE_AT_ZOOM_0), MIN_ZOOM, MAX_FIT_ZOOM),
  };
}
