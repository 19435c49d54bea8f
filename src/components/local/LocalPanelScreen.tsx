import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { LocalDevice } from '@/lan/localDevice';
import { goBack } from '@/navigation/goBack';
import { requestConfirmation } from '@/stores/confirmationStore';
import { removeLocalPanel } from '@/stores/localPanelStore';
import { showErrorToast } from '@/stores/toastStore';

import { Button } from '../Button';
import { Card } from '../Card';
import { DetailRow } from '../DetailRow';
import { IconButton } from '../IconButton';
import { LiveViewButtons } from '../monitor/LiveViewButtons';
import { ScrollPage } from '../page/ScrollPage';
import { useLastSeenLabel } from './useLastSeenLabel';

export function LocalPanelScreen({ panel }: { panel: LocalDevice }) {
  const { t } = useTranslation();
  const lastSeen = useLastSeenLabel(panel);

  async function confirmRemoval() {
    const isConfirmed = await requestConfirmation({
      title: t('local.remove.title', { name: panel.name }),
      message: t('local.remove.message'),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    goBack();
    await removeLocalPanel(panel.id).catch(showErrorToast);
  }

  return (
    <ScrollPage
      title={panel.name}
      worksOffline
      actions={
        <IconButton
          icon="create-outline"
          label={t('local.edit')}
          onPress={() => router.navigate(`/local-panels/${panel.id}/edit`)}
        />
      }
    >
      <Card>
        <LiveViewButtons
          hint={t('devices.detail.operateHint')}
          onOpen={(screen) => router.navigate(`/local-panels/${panel.id}/${screen}`)}
        />
      </Card>
      <Card>
        <DetailRow label={t('local.name')} value={panel.name} />
        <DetailRow label={t('local.ip')} value={panel.ip} isMonospaced />
        <DetailRow label={t('local.port')} value={String(panel.port)} isMonospaced />
        <DetailRow label={t('local.lastSeen')} value={lastSeen} />
      </Card>
      <Button variant="destructive" label={t('local.remove.action')} onPress={confirmRemoval} />
    </ScrollPage>
  );
}
