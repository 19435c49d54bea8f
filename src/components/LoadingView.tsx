import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useIsOffline } from '@/stores/reachabilityStore';

import { EmptyView } from './EmptyView';
import { Spinner } from './Spinner';

/** Takes the place of server data that has neither arrived nor been saved before. */
export function LoadingView() {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  if (!isOffline) return <Spinner size="large" style={styles.spinner} />;
  return (
    <EmptyView
      icon="cloud-offline-outline"
      title={t('common.notCached.title')}
      message={t('common.notCached.message')}
    />
  );
}

const styles = StyleSheet.create({ spinner: { paddingVertical: 64 } });
