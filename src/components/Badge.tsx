import { View } from 'react-native';

import type { Tone } from '@/theme/colorSchemes';
import { CORNER, SPACE } from '@/theme/metrics';
import { defineStyles } from '@/theme/styles';
import { getCardSurface } from '@/theme/surfaces';

import { ThemedText } from './ThemedText';

export function Badge({ label, tone = 'accentText' }: { label: string; tone?: Tone }) {
  const styles = useStyles();
  return (
    <View style={styles.badge}>
      <ThemedText variant="mono" tone={tone} numberOfLines={1} style={styles.label}>
        {label}
      </ThemedText>
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  badge: { ...getCardSurface(colors, CORNER.sm), paddingHorizontal: SPACE.sm, paddingVertical: 2 },
  label: { fontSize: 11 },
}));
