import type { ErrorBoundaryProps } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { defineStyles } from '@/theme/styles';

import { EmptyView } from '../EmptyView';

export function CrashScreen({ retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  return (
    <View style={useStyles().screen}>
      <EmptyView
        icon="warning-outline"
        title={t('common.crash.heading')}
        message={t('common.crash.message')}
        action={{ label: t('common.retry'), onPress: retry }}
      />
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  screen: { flex: 1, justifyContent: 'center', backgroundColor: colors.page },
}));
