import getDistanceMeters from 'haversine-distance';

import type { Unit } from './unit';

const MIN_MOVE_METERS = 50;

type Position = Pick<Unit, 'lat' | 'lng'>;

/** Returns true if `reported` is a position that should replace `stored`, and not GPS jitter. */
export function hasMoved(stored: Position, reported: Position): boolean {
  if (reported.lat === null || reported.lng === null) return false;
  if (stored.lat === null || stored.lng === null) return true;
  const distanceMeters = getDistanceMeters(
    { lat: stored.lat, lng: stored.lng },
    { lat: reported.lat, lng: reported.lng },
  );
  return distanceMeters >= MIN_MOVE_METERS;
}
