import { useTranslation } from 'react-i18next';
import { ActivityIndicator, type ActivityIndicatorProps } from 'react-native';

import type { Tone } from '@/theme/colorSchemes';
import { useThemeColors } from '@/theme/styles';

export function Spinner({ tone = 'accent', ...props }: ActivityIndicatorProps & { tone?: Tone }) {
  const { t } = useTranslation();
  const colors = useThemeColors();
  return <ActivityIndicator color={colors[tone]} aria-label={t('common.loading')} {...props} />;
}
