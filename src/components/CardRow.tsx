import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useIsOffline } from '@/stores/reachabilityStore';
import { SPACE } from '@/theme/metrics';
import { defineStyles } from '@/theme/styles';
import { getCardSurface } from '@/theme/surfaces';

import { Chevron } from './Chevron';
import { type IconName } from './Icon';
import { IconTile } from './IconTile';
import { ThemedText } from './ThemedText';
import { Touchable, type TouchableProps } from './Touchable';

export interface CardRowProps extends Pick<
  TouchableProps,
  'onPress' | 'disabled' | 'role' | 'aria-checked'
> {
  title: string;
  /** States the current value. */
  caption?: string;
  icon?: IconName;
  /** Defaults to a chevron. */
  trailing?: ReactNode;
  isSelected?: boolean;
  isDestructive?: boolean;
  /** Disables the row while the server is unreachable. */
  requiresServer?: boolean;
}

export function CardRow({
  title,
  caption,
  icon,
  trailing,
  isSelected,
  isDestructive,
  requiresServer,
  disabled,
  ...props
}: CardRowProps) {
  const styles = useStyles();
  const isOffline = useIsOffline();
  return (
    <Touchable
      feedback="highlight"
      disabled={disabled || (requiresServer && isOffline)}
      style={[styles.row, isSelected && styles.selected]}
      {...props}
    >
      {icon && <IconTile icon={icon} size={36} tone={isDestructive ? 'danger' : 'accent'} />}
      <View style={styles.texts}>
        <ThemedText variant="rowTitle" tone={isDestructive ? 'danger' : 'text'}>
          {title}
        </ThemedText>
        {caption ? <ThemedText variant="caption">{caption}</ThemedText> : null}
      </View>
      {trailing === undefined ? <Chevron /> : trailing}
    </Touchable>
  );
}

const useStyles = defineStyles((colors) => ({
  row: {
    ...getCardSurface(colors),
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: 56,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
  },
  selected: { backgroundColor: colors.highlight, borderColor: colors.accent },
  texts: { flex: 1 },
}));
