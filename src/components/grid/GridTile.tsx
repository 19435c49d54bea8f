import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TILE_UPDATE_INTERVAL_MS } from '@/monitor/gridLayout';
import { createConnection } from '@/services/monitor/createConnection';
import { SPACE } from '@/theme/metrics';
import { defineStyles } from '@/theme/styles';
import { getCardSurface } from '@/theme/surfaces';

import { getConnectionStatus } from '../monitor/describeConnection';
import { BACKDROP_COLOR } from '../monitor/frameImage';
import { PanelPicture } from '../monitor/PanelPicture';
import { PictureOverlay } from '../monitor/PictureOverlay';
import { useLiveImage } from '../monitor/useLiveImage';
import { useVisibleConnection } from '../monitor/useVisibleConnection';
import { StatusDot } from '../StatusDot';
import { ThemedText } from '../ThemedText';
import { Touchable } from '../Touchable';
import type { GridPanel } from './useGridPanels';

interface Props {
  panel: GridPanel;
  delayMs: number;
  /** Puts the name and the state on one line. */
  isWide: boolean;
}

export function GridTile({ panel, delayMs, isWide }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [connection] = useState(() =>
    createConnection(panel.createSource(), { updateIntervalMs: TILE_UPDATE_INTERVAL_MS }),
  );
  const state = useVisibleConnection(connection, delayMs);
  const image = useLiveImage(connection);
  const { label, tone } = getConnectionStatus(state, t);

  return (
    <Touchable
      aria-label={`${panel.name}, ${label}`}
      onPress={() => router.navigate(panel.monitorHref)}
      style={styles.tile}
    >
      <View aria-hidden style={styles.picture}>
        {state.frameSize && state.status !== 'closed' && <PanelPicture image={image} />}
        <PictureOverlay status={state.status} />
      </View>
      <View style={[styles.caption, isWide && styles.wideCaption]}>
        <ThemedText
          variant="label"
          tone="text"
          numberOfLines={1}
          ellipsizeMode="middle"
          style={styles.text}
        >
          {panel.name}
        </ThemedText>
        <View style={styles.status}>
          <StatusDot tone={tone} />
          <ThemedText
            variant="caption"
            tone={tone}
            numberOfLines={1}
            adjustsFontSizeToFit
            style={styles.text}
          >
            {label}
          </ThemedText>
        </View>
      </View>
    </Touchable>
  );
}

const useStyles = defineStyles((colors) => ({
  tile: { ...getCardSurface(colors), flex: 1, overflow: 'hidden' },
  picture: { flex: 1, backgroundColor: BACKDROP_COLOR },
  caption: { paddingHorizontal: SPACE.sm, paddingVertical: SPACE.xs },
  wideCaption: { flexDirection: 'row', justifyContent: 'space-between', gap: SPACE.sm },
  status: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  text: { flexShrink: 1 },
}));
