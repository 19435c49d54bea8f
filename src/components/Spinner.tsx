import { useTranslation } from 'react-i18next';
import { ActivityIndicator, type ActivityIndicatorProps } from 'react-native';

import type { Tone } from '@/theme/colorSchemes';
import { useThemeColors } from '@/theme/styles';

export function Spinner({ tone = 'accent', ...props }: ActivityIndicatorProps & { tone?: Tone }) {
  const { t } = useTranslation();
  const colors = useThemeColors();
  // Unlike `View`, `ActivityIndicator` does not convert `aria-label` to the native prop.
  return (
    <ActivityIndicator color={colors[tone]} accessibilityLabel={t('common.loading')} {...props} />
  );
}
