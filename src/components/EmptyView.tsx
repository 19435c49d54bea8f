import { StyleSheet, View } from 'react-native';

import { CORNER, SPACE } from '@/theme/metrics';

import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { ThemedText } from './ThemedText';

interface Props {
  icon: IconName;
  title: string;
  message?: string;
  action?: Omit<ButtonProps, 'style'>;
}

export function EmptyView({ icon, title, message, action }: Props) {
  return (
    <View style={styles.container}>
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
  container: { alignItems: 'center', gap: SPACE.md, paddingVertical: 48 },
  text: { maxWidth: 280, textAlign: 'center' },
  action: { marginTop: SPACE.sm, paddingHorizontal: SPACE.xl, borderRadius: CORNER.pill },
});
