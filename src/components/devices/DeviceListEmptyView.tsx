import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useDeviceStore } from '@/stores/deviceStore';

import { EmptyView } from '../EmptyView';
import { LoadingView } from '../LoadingView';

export function DeviceListEmptyView({ onShowAll }: { onShowAll: () => void }) {
  const { t } = useTranslation();
  const isLoaded = useDeviceStore((state) => state.isLoaded);
  const hasDevices = useDeviceStore((state) => state.devices.length > 0);

  if (!isLoaded) return <LoadingView />;
  if (hasDevices) {
    return (
      <EmptyView
        icon="search-outline"
        title={t('devices.list.noMatch')}
        message={t('devices.list.noMatchMessage')}
        action={{ label: t('devices.list.showAll'), variant: 'secondary', onPress: onShowAll }}
      />
    );
  }
  return (
    <EmptyView
      icon="qr-code-outline"
      title={t('devices.list.empty')}
      message={t('devices.list.emptyMessage')}
      action={{
        label: t('devices.list.emptyAction'),
        icon: 'scan-outline',
        requiresServer: true,
        onPress: () => router.navigate('/add'),
      }}
    />
  );
}
