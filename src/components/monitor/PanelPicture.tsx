import { Canvas, Fill, FilterMode, Image, MipmapMode } from '@shopify/react-native-skia';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import type { Rectangle, Size } from '@/monitor/viewport';

import { BACKDROP_COLOR } from './frameImage';
import type { LiveImage } from './useLiveImage';

/** Mipmaps keep thin lines and small text legible in a reduced picture. */
const SAMPLING = { filter: FilterMode.Linear, mipmap: MipmapMode.Linear };

interface Props {
  image: LiveImage;
  /** Where `image` is drawn. By default it is fitted to the parent, which this component fills. */
  bounds?: SharedValue<Rectangle>;
}

export function PanelPicture({ image, bounds }: Props) {
  const [{ width, height }, setSize] = useState<Size>({ width: 0, height: 0 });
  const rect = bounds ?? { x: 0, y: 0, width, height };
  return (
    <View style={styles.container} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
      {width > 0 && (
        // A resized canvas can stay clipped until its next frame, which a still screen never sends.
        <Canvas key={`${width}x${height}`} colorSpace="srgb" style={{ width, height }}>
          <Fill color={BACKDROP_COLOR} />
          <Image image={image} rect={rect} fit="contain" blendMode="plus" sampling={SAMPLING} />
        </Canvas>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});
