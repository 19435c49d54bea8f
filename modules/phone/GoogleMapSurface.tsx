import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Marker, PROVIDER_GOOGLE, type Camera } from 'react-native-maps';

import type { MapCamera, MapMarker, MapSurfaceProps } from '@/platform/mapSurface';

const CAMERA_ANIMATION_MS = 220;
/** The time that react-native-svg gets to draw a marker before the map keeps its bitmap. */
const MARKER_DRAW_MS = 500;

function convertCamera({ lat, lng, zoom }: MapCamera): Camera {
  return { center: { latitude: lat, longitude: lng }, zoom, heading: 0, pitch: 0 };
}

/** With `tracksViewChanges` on, the map redraws the marker's bitmap on every frame. */
function StaticMarker({ marker }: { marker: MapMarker }) {
  const [isDrawn, setIsDrawn] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsDrawn(true), MARKER_DRAW_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Marker
      coordinate={{ latitude: marker.lat, longitude: marker.lng }}
      anchor={{ x: 0.5, y: 0.5 }}
      accessibilityLabel={marker.label}
      tracksViewChanges={!isDrawn}
      stopPropagation
      onPress={() => marker.onPress()}
    >
      {marker.content}
    </Marker>
  );
}

export function GoogleMapSurface(props: MapSurfaceProps) {
  const { ref, colorScheme, markers, onCameraChange, onPress } = props;
  const mapRef = useRef<MapView>(null);
  const [initialCamera] = useState(() => convertCamera(props.initialCamera));

  useImperativeHandle(ref, () => ({
    moveCamera(camera) {
      mapRef.current?.animateCamera(convertCamera(camera), { duration: CAMERA_ANIMATION_MS });
    },
  }));

  async function reportCamera() {
    const camera = await mapRef.current?.getCamera();
    if (camera?.zoom === undefined) return;
    onCameraChange({
      lat: camera.center.latitude,
      lng: camera.center.longitude,
      zoom: camera.zoom,
    });
  }

  return (
    <MapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      initialCamera={initialCamera}
      userInterfaceStyle={colorScheme}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onRegionChangeComplete={reportCamera}
      onPress={(event) => {
        if (event.nativeEvent.action !== 'marker-press') onPress?.();
      }}
    >
      {markers.map((marker) => (
        <StaticMarker key={marker.key} marker={marker} />
      ))}
    </MapView>
  );
}
