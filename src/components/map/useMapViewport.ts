import { clamp } from 'es-toolkit';
import { useRef, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import {
  fitCamera,
  getVisibleBounds,
  MAX_ZOOM,
  MIN_ZOOM,
  WORLD_CAMERA,
  type Size,
} from '@/fleet/mapProjection';
import type { Coordinates, MapHandle } from '@/platform/mapSurface';

const UNMEASURED_SIZE: Size = { width: 0, height: 0 };

export type MapViewport = ReturnType<typeof useMapViewport>;

/** Tracks a map's size and camera. The first camera shows all `positions`. */
export function useMapViewport(positions: Coordinates[]) {
  const mapRef = useRef<MapHandle>(null);
  const [size, setSize] = useState(UNMEASURED_SIZE);
  const [camera, setCamera] = useState(WORLD_CAMERA);
  const isMeasured = size !== UNMEASURED_SIZE;

  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    if (layout.width === 0) return;
    if (!isMeasured) setCamera(fitCamera(positions, layout));
    setSize(layout);
  }

  function zoomTo(zoom: number, { lat, lng }: Coordinates = camera) {
    mapRef.current?.moveCamera({ lat, lng, zoom: clamp(zoom, MIN_ZOOM, MAX_ZOOM) });
  }

  return {
    isMeasured,
    camera,
    bounds: getVisibleBounds(camera, size),
    mapRef,
    setCamera,
    onLayout,
    zoomTo,
    fitPositions: () => mapRef.current?.moveCamera(fitCamera(positions, size)),
  };
}
