import type { ErrorBoundaryProps } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ColorSchemeContext } from '@/theme/styles';

import { EmptyView } from '../EmptyView';
import { usePreferredColors } from './usePreferredColors';

/** Replaces the root layout, so it has none of that layout's providers. */
export function CrashScreen({ retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  const colors = usePreferredColors();
  return (
    <ColorSchemeContext value={colors}>
      <View style={{ flex: 1, justifyContent: 'center', backgroundColor: colors.page }}>
        <EmptyView
          icon="warning-outline"
          title={t('common.crash.heading')}
          message={t('common.crash.message')}
          action={{ label: t('common.retry'), onPress: retry }}
        />
      </View>
    </ColorSchemeContext>
  );
}
