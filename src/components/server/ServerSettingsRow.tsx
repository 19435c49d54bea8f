import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { formatServerAddress } from '@/services/server/serverConfig';
import { useServerStore } from '@/stores/serverStore';

import { CardRow } from '../CardRow';

export function ServerSettingsRow() {
  const { t } = useTranslation();
  const server = useServerStore((state) => state.server);
  return (
    <CardRow
      icon="server-outline"
      title={t('server.title')}
      caption={formatServerAddress(server)}
      onPress={() => router.navigate('/server-settings')}
    />
  );
}
