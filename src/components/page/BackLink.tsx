import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';

import { goBack } from '@/navigation/goBack';
import { MIN_TARGET_SIZE, SPACE } from '@/theme/metrics';

import { Icon } from '../Icon';
import { ThemedText } from '../ThemedText';
import { Touchable } from '../Touchable';

interface Props {
  previousTitle: string | undefined;
  collapseProgress: DerivedValue<number>;
}

export function BackLink({ previousTitle, collapseProgress }: Props) {
  const { t } = useTranslation();
  const label = previousTitle
    ? t('common.backWithTitle', { title: previousTitle })
    : t('common.back');
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: Math.max(0, 1 - 2 * collapseProgress.get()),
  }));
  return (
    <Touchable aria-label={label} onPress={goBack} style={styles.link}>
      <Icon name="chevron-back" size={24} tone="text" />
      <Animated.View aria-hidden style={[styles.label, fadeStyle]}>
        <ThemedText
          variant="rowTitle"
          tone="muted"
          numberOfLines={1}
          ellipsizeMode="middle"
          maxFontSizeMultiplier={1.5}
        >
          {previousTitle}
        </ThemedText>
      </Animated.View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    minWidth: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    paddingLeft: 2,
  },
  label: { flexShrink: 1 },
});
