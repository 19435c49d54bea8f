import { Image } from 'expo-image';
import { useState, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { fitContainer, ResumableZoom, type ResumableZoomRefType } from 'react-native-zoom-toolkit';

import { Spinner } from '../Spinner';

interface Props {
  uri: string;
  label: string;
  zoomRef: Ref<ResumableZoomRefType>;
  onError: () => void;
}

/** Fills its parent. A pinch or a double tap zooms, and a drag pans. */
export function ZoomableImage({ uri, label, zoomRef, onError }: Props) {
  const [containerSize, setContainerSize] = useState({ width: 0, height: 0 });
  const [aspectRatio, setAspectRatio] = useState<number | null>(null);
  return (
    <View
      style={styles.container}
      onLayout={({ nativeEvent: { layout } }) =>
        setContainerSize({ width: layout.width, height: layout.height })
      }
    >
      {containerSize.width > 0 && (
        // The key resets the zoom on rotation, which could leave the image out of bounds.
        <ResumableZoom key={containerSize.width} ref={zoomRef} extendGestures scaleMode="clamp">
          <Image
            accessible
            accessibilityLabel={label}
            source={uri}
            style={aspectRatio ? fitContainer(aspectRatio, containerSize) : containerSize}
            onLoad={({ source }) => setAspectRatio(source.width / source.height)}
            onError={onError}
          />
        </ResumableZoom>
      )}
      {aspectRatio === null && <Spinner size="large" style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const styles = StyleSheet.create({ container: { flex: 1, overflow: 'hidden' } });
