import type { BottomTabNavigationOptions } from 'expo-router/js-tabs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CORNER, SPACE } from '@/theme/metrics';
import { defineStyles, useThemeColors } from '@/theme/styles';

import { ThemedText } from '../ThemedText';
import { Touchable } from '../Touchable';

interface Props {
  options: BottomTabNavigationOptions;
  isSelected: boolean;
  onPress: () => void;
}

export function NavigationTab({ options, isSelected, onPress }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useThemeColors();
  const { title, tabBarBadge: badge, tabBarIcon } = options;
  const tone = isSelected ? 'accent' : 'faint';
  return (
    <Touchable
      role="tab"
      aria-label={badge ? t('common.tabs.withUnread', { name: title, unread: badge }) : title}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}
    >
      {tabBarIcon?.({ focused: isSelected, color: colors[tone], size: 22 })}
      <ThemedText
        variant="label"
        tone={tone}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.5}
        style={styles.label}
      >
        {title}
      </ThemedText>
      {badge ? (
        <View style={styles.badge}>
          <ThemedText
            variant="action"
            tone="onAccent"
            maxFontSizeMultiplier={1.2}
            style={styles.label}
          >
            {badge}
          </ThemedText>
        </View>
      ) : null}
    </Touchable>
  );
}

const useStyles = defineStyles((colors) => ({
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: 2,
    paddingVertical: SPACE.xs,
  },
  label: { fontSize: 11, lineHeight: 16 },
  badge: {
    position: 'absolute',
    left: '50%',
    bottom: '50%',
    alignItems: 'center',
    minWidth: 16,
    marginLeft: SPACE.xs,
    marginBottom: 7,
    paddingHorizontal: SPACE.xs,
    borderRadius: CORNER.pill,
    backgroundColor: colors.danger,
  },
}));
