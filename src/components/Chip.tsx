import { View } from 'react-native';

import { triggerHaptic } from '@/lib/triggerHaptic';
import { CORNER, MIN_TARGET_SIZE, SPACE } from '@/theme/metrics';
import { defineStyles } from '@/theme/styles';
import { getCardSurface } from '@/theme/surfaces';

import { Icon, type IconName } from './Icon';
import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  icon?: IconName;
  role?: 'radio' | 'checkbox';
}

export function Chip({ label, isSelected, onPress, icon, role = 'radio' }: Props) {
  const styles = useStyles();
  const tone = isSelected ? 'accentText' : 'muted';

  function handlePress() {
    if (role === 'checkbox' || !isSelected) triggerHaptic('choice');
    onPress();
  }

  return (
    <Touchable role={role} aria-checked={isSelected} onPress={handlePress} style={styles.target}>
      <View style={[styles.pill, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={14} tone={tone} />}
        <ThemedText variant="label" tone={tone} numberOfLines={1}>
          {label}
        </ThemedText>
      </View>
    </Touchable>
  );
}

const useStyles = defineStyles((colors) => ({
  target: {
    minHeight: MIN_TARGET_SIZE,
    minWidth: MIN_TARGET_SIZE,
    justifyContent: 'center',
    paddingVertical: SPACE.xs,
  },
  pill: {
    ...getCardSurface(colors, CORNER.pill),
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACE.md,
    paddingVertical: 7,
  },
  selected: { backgroundColor: colors.accentFill, borderColor: colors.accent },
}));
