import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/theme/metrics';

import { ThemedText } from './ThemedText';

interface Props {
  label: string;
  value: string;
  /** For a technical value, such as a serial or an address. */
  isMonospaced?: boolean;
}

/** A label and its value inside a `Card`. A long value wraps below the label. */
export function DetailRow({ label, value, isMonospaced }: Props) {
  return (
    <View style={styles.row}>
      <ThemedText tone="muted">{label}</ThemedText>
      <ThemedText
        selectable
        variant={isMonospaced ? 'mono' : 'body'}
        tone="text"
        style={styles.value}
      >
        {value}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.lg,
    rowGap: 2,
  },
  value: { flexShrink: 1, maxWidth: '100%' },
});
