import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/theme/metrics';

import { Button, type ButtonProps } from './Button';

/** Buttons that share one line, or wrap if their labels need more room. */
export function ButtonRow({ buttons }: { buttons: Omit<ButtonProps, 'style'>[] }) {
  return (
    <View style={styles.row}>
      {buttons.map((button) => (
        <Button key={button.label} style={styles.button} {...button} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  button: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
});
