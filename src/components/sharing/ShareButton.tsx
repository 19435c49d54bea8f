import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../IconButton';

export function ShareButton({ deviceId }: { deviceId: string }) {
  const { t } = useTranslation();
  return (
    <IconButton
      icon="person-add-outline"
      label={t('sharing.guests.add')}
      requiresServer
      onPress={() => router.navigate(`/devices/${deviceId}/share`)}
    />
  );
}
