import { useIsOffline } from '@/stores/reachabilityStore';
import type { Tone } from '@/theme/colorSchemes';
import { CORNER, MIN_TARGET_SIZE } from '@/theme/metrics';
import { defineStyles } from '@/theme/styles';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  tone?: Tone;
  /** Set this on a button that toggles a mode. */
  isActive?: boolean;
  disabled?: boolean;
  /** Disables the button while the server is unreachable. */
  requiresServer?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  tone = 'text',
  isActive,
  disabled = false,
  requiresServer = false,
}: IconButtonProps) {
  const styles = useStyles();
  const isOffline = useIsOffline();
  return (
    <Touchable
      role={isActive === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={isActive}
      disabled={disabled || (requiresServer && isOffline)}
      onPress={onPress}
      style={[styles.button, isActive && styles.active]}
    >
      <Icon name={icon} size={22} tone={isActive ? 'accentText' : tone} />
    </Touchable>
  );
}

const useStyles = defineStyles((colors) => ({
  button: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER.md,
  },
  active: { backgroundColor: colors.accentFill },
}));
