import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { CORNER, SPACE } from '@/theme/metrics';

import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { ThemedText } from './ThemedText';

/** Of the window's height, so that the action stays in view in landscape. */
const PADDING_FRACTION = 0.06;

interface Props {
  icon: IconName;
  title: string;
  message?: string;
  action?: Omit<ButtonProps, 'style'>;
}

export function EmptyView({ icon, title, message, action }: Props) {
  const paddingVertical = useWindowDimensions().height * PADDING_FRACTION;

  return (
    <View style={[styles.container, { paddingVertical }]}>
      <Icon name={icon} size={48} tone="faint" />
      <ThemedText variant="heading" style={styles.text}>
        {title}
      </ThemedText>
      {message ? (
        <ThemedText tone="muted" style={styles.text}>
          {message}
        </ThemedText>
      ) : null}
      {action && <Button style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: SPACE.md },
  text: { maxWidth: 280, textAlign: 'center' },
  action: { marginTop: SPACE.sm, paddingHorizontal: SPACE.xl, borderRadius: CORNER.pill },
});
