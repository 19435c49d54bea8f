import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { LocalDevice } from '@/lan/localDevice';
import { getLocalPassword, updateLocalPanel } from '@/stores/localPanelStore';
import { showErrorToast } from '@/stores/toastStore';

import { ScrollPage } from '../page/ScrollPage';
import { LocalPanelForm } from './LocalPanelForm';

export function EditLocalPanelScreen({ panel }: { panel: LocalDevice }) {
  const { t } = useTranslation();
  const [vncPassword, setVncPassword] = useState<string>();

  useEffect(() => {
    void getLocalPassword(panel.id)
      .catch(showErrorToast)
      .then((password) => setVncPassword(password ?? ''));
  }, [panel.id]);

  return (
    <ScrollPage title={t('local.edit')} worksOffline>
      {vncPassword !== undefined && (
        <LocalPanelForm
          panelId={panel.id}
          defaultValues={{ name: panel.name, ip: panel.ip, port: String(panel.port), vncPassword }}
          onSave={(settings) => updateLocalPanel(panel.id, settings)}
        />
      )}
    </ScrollPage>
  );
}
