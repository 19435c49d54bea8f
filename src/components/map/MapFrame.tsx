import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { MapSurfaceProps } from '@/platform/mapSurface';
import { getAdapters } from '@/services/adapters';
import { SPACE } from '@/theme/metrics';
import { defineStyles, useThemeColors } from '@/theme/styles';
import { getFloatingSurface } from '@/theme/surfaces';

import { IconButton } from '../IconButton';
import type { MapViewport } from './useMapViewport';

interface Props extends Pick<MapSurfaceProps, 'markers' | 'onPress'> {
  viewport: MapViewport;
  /** Overlays, such as a callout. */
  children?: ReactNode;
}

/** The entry's map surface, with zoom buttons. */
export function MapFrame({ viewport, children, ...props }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useThemeColors();
  const { MapSurface } = getAdapters();
  const { camera, isMeasured, mapRef, setCamera, onLayout, zoomTo } = viewport;
  return (
    <View style={styles.frame} onLayout={onLayout}>
      {isMeasured && (
        <MapSurface
          // Android's map reads its colour scheme only when it is created.
          key={colors.name}
          ref={mapRef}
          initialCamera={camera}
          colorScheme={colors.name}
          onCameraChange={setCamera}
          {...props}
        />
      )}
      <View style={styles.zoomButtons}>
        <IconButton icon="add" label={t('map.zoomIn')} onPress={() => zoomTo(camera.zoom + 1)} />
        <IconButton
          icon="remove"
          label={t('map.zoomOut')}
          onPress={() => zoomTo(camera.zoom - 1)}
        />
      </View>
      {children}
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  frame: { flex: 3, overflow: 'hidden', backgroundColor: colors.chrome },
  zoomButtons: {
    ...getFloatingSurface(colors),
    position: 'absolute',
    top: SPACE.sm,
    right: SPACE.sm,
  },
}));
