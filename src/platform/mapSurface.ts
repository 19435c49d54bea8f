import type { ComponentType, ReactNode, Ref } from 'react';

export interface Coordinates {
  lat: number;
  lng: number;
}

/** At `zoom` 0 the world is 256 dp wide, and each step doubles that. */
export interface MapCamera extends Coordinates {
  zoom: number;
}

export interface MapMarker extends Coordinates {
  /** Changes whenever `content` does, since a native map draws a marker only once. */
  key: string;
  label: string;
  /** Centred on the coordinates. */
  content: ReactNode;
  onPress(): void;
}

export interface MapHandle {
  moveCamera(camera: MapCamera): void;
}

export interface MapSurfaceProps {
  ref?: Ref<MapHandle>;
  initialCamera: MapCamera;
  colorScheme: 'dark' | 'light';
  markers: MapMarker[];
  /** Called when the camera comes to rest. */
  onCameraChange(camera: MapCamera): void;
  /** Called for a press that hits no marker. */
  onPress?(): void;
}

/** A north-up Web Mercator map that fills its parent. */
export type MapSurface = ComponentType<MapSurfaceProps>;
