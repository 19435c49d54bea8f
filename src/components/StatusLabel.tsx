import { View } from 'react-native';

import type { Tone } from '@/theme/colorSchemes';
import { BORDER_WIDTH, CORNER, SPACE } from '@/theme/metrics';
import { defineStyles } from '@/theme/styles';

import { StatusDot } from './StatusDot';
import { ThemedText } from './ThemedText';

export function StatusLabel({ label, tone }: { label: string; tone: Tone }) {
  const styles = useStyles();
  return (
    <View style={styles.pill}>
      <StatusDot tone={tone} />
      <ThemedText variant="label" tone={tone} style={styles.label}>
        {label}
      </ThemedText>
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  pill: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: SPACE.sm,
    minHeight: 30,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderRadius: CORNER.lg,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.rim,
  },
  label: { flexShrink: 1 },
}));
