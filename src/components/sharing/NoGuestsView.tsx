import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { EmptyView } from '../EmptyView';

export function NoGuestsView({ deviceId, message }: { deviceId: string; message: string }) {
  const { t } = useTranslation();
  return (
    <EmptyView
      icon="people-outline"
      title={t('sharing.guests.empty')}
      message={message}
      action={{
        label: t('sharing.title'),
        icon: 'person-add-outline',
        requiresServer: true,
        onPress: () => router.navigate(`/devices/${deviceId}/share`),
      }}
    />
  );
}
