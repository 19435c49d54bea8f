import { geoMercator, geoPath } from 'd3-geo';
import { clamp, once } from 'es-toolkit';
import { useImperativeHandle, useState, type PointerEvent, type WheelEvent } from 'react';
import { Pressable } from 'react-native';
import { feature } from 'topojson-client';
import worldJson from 'world-atlas/countries-110m.json';

import {
  getWorldSize,
  MAX_ZOOM,
  MIN_ZOOM,
  projectCoordinates,
  unprojectPoint,
} from '@/fleet/mapProjection';
import type { MapCamera, MapMarker, MapSurfaceProps } from '@/platform/mapSurface';
import { COLOR_SCHEMES } from '@/theme/colorSchemes';

const PATH_WORLD_SIZE = 1000;
const GRID_SIZE = 64;
const WHEEL_ZOOM_PER_PIXEL = 1 / 200;

type Topology = Parameters<typeof feature>[0];

const getCountriesPath = once(() => {
  const projection = geoMercator()
    .scale(PATH_WORLD_SIZE / (2 * Math.PI))
    .translate([PATH_WORLD_SIZE / 2, PATH_WORLD_SIZE / 2]);
  return geoPath(projection)(feature(worldJson as unknown as Topology, 'countries')) ?? '';
});

function OutlineMarker({ marker, camera }: { marker: MapMarker; camera: MapCamera }) {
  const center = projectCoordinates(camera);
  const { x, y } = projectCoordinates(marker);
  const worldSize = getWorldSize(camera.zoom);
  const position = {
    left: `calc(50% + ${(x - center.x) * worldSize}px)`,
    top: `calc(50% + ${(y - center.y) * worldSize}px)`,
  };
  return (
    <div style={{ position: 'absolute', translate: '-50% -50%', ...position }}>
      <Pressable role="button" aria-label={marker.label} onPress={marker.onPress}>
        {marker.content}
      </Pressable>
    </div>
  );
}

/** The browser's map: country outlines that pan with a drag and zoom with the wheel. */
export function OutlineMapSurface(props: MapSurfaceProps) {
  const { ref, initialCamera, colorScheme, markers, onCameraChange, onPress } = props;
  const colors = COLOR_SCHEMES[colorScheme];
  const [camera, setCamera] = useState(initialCamera);
  const [isDragging, setIsDragging] = useState(false);
  const center = projectCoordinates(camera);
  const worldSize = getWorldSize(camera.zoom);

  function moveCamera(newCamera: MapCamera) {
    setCamera(newCamera);
    onCameraChange(newCamera);
  }
  useImperativeHandle(ref, () => ({ moveCamera }));

  function handlePointerMove({ buttons, movementX, movementY }: PointerEvent) {
    if (buttons === 0) return;
    const x = clamp(center.x - movementX / worldSize, 0, 1);
    const y = clamp(center.y - movementY / worldSize, 0, 1);
    setIsDragging(true);
    setCamera({ ...unprojectPoint({ x, y }), zoom: camera.zoom });
  }

  function handlePointerUp() {
    if (isDragging) onCameraChange(camera);
    else onPress?.();
    setIsDragging(false);
  }

  function handleWheel({ deltaY }: WheelEvent) {
    const zoom = clamp(camera.zoom - deltaY * WHEEL_ZOOM_PER_PIXEL, MIN_ZOOM, MAX_ZOOM);
    moveCamera({ ...camera, zoom });
  }

  const translation = `translate(${-center.x * worldSize} ${-center.y * worldSize})`;
  return (
    <>
      <svg
        aria-hidden
        style={{ position: 'absolute', width: '100%', height: '100%', touchAction: 'none' }}
        onPointerDown={(event) => event.currentTarget.setPointerCapture(event.pointerId)}
        onPointerMove={handlePointerMove}
        onPointerUp={handlePointerUp}
        onWheel={handleWheel}
      >
        <svg x="50%" y="50%" overflow="visible">
          <path
            d={getCountriesPath()}
            transform={`${translation} scale(${worldSize / PATH_WORLD_SIZE})`}
            fill={colors.hairline}
            stroke={colors.rim}
            vectorEffect="non-scaling-stroke"
          />
        </svg>
        <pattern
          id="map-grid"
          patternUnits="userSpaceOnUse"
          x={(-center.x * worldSize) % GRID_SIZE}
          y={(-center.y * worldSize) % GRID_SIZE}
          width={GRID_SIZE}
          height={GRID_SIZE}
        >
          <path d={`M${GRID_SIZE} 0H0V${GRID_SIZE}`} fill="none" stroke={colors.hairline} />
        </pattern>
        <rect width="100%" height="100%" fill="url(#map-grid)" />
      </svg>
      {markers.map((marker) => (
        <OutlineMarker key={marker.key} marker={marker} camera={camera} />
      ))}
    </>
  );
}
