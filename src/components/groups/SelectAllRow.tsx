import { StyleSheet } from 'react-native';

import { CONTROL_HEIGHT, SPACE } from '@/theme/metrics';

import { CheckMark } from '../CheckMark';
import { ThemedText } from '../ThemedText';
import { Touchable } from '../Touchable';

interface Props {
  label: string;
  countLabel: string;
  isChecked: boolean;
  onPress: () => void;
}

export function SelectAllRow({ label, countLabel, isChecked, onPress }: Props) {
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      feedback="highlight"
      onPress={onPress}
      style={styles.row}
    >
      <CheckMark isChecked={isChecked} />
      <ThemedText variant="rowTitle" tone="accentText" style={styles.label}>
        {label}
      </ThemedText>
      <ThemedText variant="caption">{countLabel}</ThemedText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, minHeight: CONTROL_HEIGHT },
  label: { flex: 1 },
});
