import { Canvas, Fill, FilterMode, Image, MipmapMode } from '@shopify/react-native-skia';
import { StyleSheet } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import type { Rectangle } from '@/monitor/viewport';

import { BACKDROP_COLOR } from './frameImage';
import type { LiveImage } from './useLiveImage';

/** Mipmaps keep thin lines and small text legible in a reduced picture. */
const SAMPLING = { filter: FilterMode.Linear, mipmap: MipmapMode.Linear };

interface Props {
  image: LiveImage;
  bounds: Rectangle | SharedValue<Rectangle>;
}

/** Fills its parent, and fits `image` into `bounds`. */
export function PanelPicture({ image, bounds }: Props) {
  return (
    <Canvas colorSpace="srgb" style={styles.canvas}>
      <Fill color={BACKDROP_COLOR} />
      <Image image={image} rect={bounds} fit="contain" blendMode="plus" sampling={SAMPLING} />
    </Canvas>
  );
}

const styles = StyleSheet.create({ canvas: { ...StyleSheet.absoluteFill, pointerEvents: 'none' } });
