import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { DEFAULT_VNC_PORT } from '@/shared/validation/network';
import { addLocalPanel } from '@/stores/localPanelStore';

import { ScrollPage } from '../page/ScrollPage';
import { LocalPanelForm } from './LocalPanelForm';

export function NewLocalPanelScreen() {
  const { t } = useTranslation();
  const { ip = '' } = useLocalSearchParams<{ ip?: string }>();
  return (
    <ScrollPage title={t('local.addTitle')} worksOffline>
      <LocalPanelForm
        defaultValues={{ ip, port: String(DEFAULT_VNC_PORT), name: '', vncPassword: '' }}
        onSave={addLocalPanel}
      />
    </ScrollPage>
  );
}
