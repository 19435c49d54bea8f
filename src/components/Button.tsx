import type { StyleProp, ViewStyle } from 'react-native';

import { useIsOffline } from '@/stores/reachabilityStore';
import type { Tone } from '@/theme/colorSchemes';
import { BORDER_WIDTH, CONTROL_HEIGHT, CORNER, MIN_TARGET_SIZE, SPACE } from '@/theme/metrics';
import { defineStyles } from '@/theme/styles';

import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';

const LABEL_TONES = {
  primary: 'onAccent',
  secondary: 'text',
  destructive: 'danger',
  text: 'accent',
  destructiveText: 'danger',
} satisfies Record<string, Tone>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof LABEL_TONES;
  icon?: IconName;
  isBusy?: boolean;
  disabled?: boolean;
  /** Disables the button while the server is unreachable. */
  requiresServer?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isBusy = false,
  disabled = false,
  requiresServer = false,
  style,
}: ButtonProps) {
  const styles = useStyles();
  const isOffline = useIsOffline();
  const tone = LABEL_TONES[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      feedback={variant === 'primary' ? 'dimSlightly' : 'dim'}
      disabled={disabled || isBusy || (requiresServer && isOffline)}
      onPress={onPress}
      style={[styles.button, styles[variant], style]}
    >
      {isBusy ? <Spinner tone={tone} /> : icon && <Icon name={icon} tone={tone} />}
      <ThemedText variant="action" tone={tone} style={styles.label}>
        {label}
      </ThemedText>
    </Touchable>
  );
}

const useStyles = defineStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderRadius: CORNER.md,
  },
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.fill, borderWidth: BORDER_WIDTH, borderColor: colors.rim },
  destructive: { borderWidth: BORDER_WIDTH, borderColor: colors.danger },
  text: { minHeight: MIN_TARGET_SIZE, paddingHorizontal: SPACE.md },
  destructiveText: { minHeight: MIN_TARGET_SIZE, paddingHorizontal: SPACE.md },
  label: { flexShrink: 1, textAlign: 'center' },
}));
