import { StyleSheet, View } from 'react-native';

import type { ConnectionState } from '@/monitor/panelConnection';
import { COLOR_SCHEMES } from '@/theme/colorSchemes';
import { CORNER, SPACE } from '@/theme/metrics';
import { ColorSchemeContext } from '@/theme/styles';

import { Icon, type IconName } from '../Icon';
import { Spinner } from '../Spinner';
import { ThemedText } from '../ThemedText';

/** Dark enough for light text to keep its contrast over a white panel screen. */
export const PICTURE_SCRIM_COLOR = '#000000b8';

const STATUS_ICONS = {
  stale: 'hourglass-outline',
  closed: 'power-outline',
  error: 'alert-circle-outline',
} satisfies Record<string, IconName>;

interface Props {
  status: ConnectionState['status'];
  label?: string;
}

/** Dims and marks a picture that is not live. */
export function PictureOverlay({ status, label }: Props) {
  if (status === 'live') return null;
  return (
    <ColorSchemeContext value={COLOR_SCHEMES.dark}>
      <View style={styles.overlay}>
        {status === 'connecting' ? (
          <Spinner tone="text" />
        ) : (
          <Icon name={STATUS_ICONS[status]} size={26} tone="text" />
        )}
        {label ? (
          <ThemedText variant="rowTitle" style={styles.label}>
            {label}
          </ThemedText>
        ) : null}
      </View>
    </ColorSchemeContext>
  );
}

const styles = StyleSheet.create({
  overlay: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    padding: SPACE.lg,
    backgroundColor: PICTURE_SCRIM_COLOR,
    pointerEvents: 'none',
  },
  label: {
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderRadius: CORNER.md,
    overflow: 'hidden',
    backgroundColor: COLOR_SCHEMES.dark.chrome,
    textAlign: 'center',
  },
});
