import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { findByAddress, formatLocalAddress } from '@/lan/localDevice';
import { useTimeFormatter } from '@/lib/useTimeFormatter';
import type { ScanResult } from '@/services/lan/scanLan';
import { DEFAULT_VNC_PORT } from '@/shared/validation/network';
import { useLocalPanelStore } from '@/stores/localPanelStore';

import { Badge } from '../Badge';
import { Icon } from '../Icon';
import { IconTile } from '../IconTile';
import { ListRow } from '../ListRow';
import { ThemedText } from '../ThemedText';

export function ScanResultRow({
  result: { ip, respondedAt, isFromHistory },
}: {
  result: ScanResult;
}) {
  const { t } = useTranslation();
  const { formatTime } = useTimeFormatter();
  const address = { ip, port: DEFAULT_VNC_PORT };
  const savedPanel = useLocalPanelStore((state) => findByAddress(state.panels, address));

  function openResult() {
    if (savedPanel) router.navigate(`/local-panels/${savedPanel.id}`);
    else router.navigate({ pathname: '/local-panels/new', params: { ip } });
  }

  return (
    <ListRow
      title={savedPanel?.name ?? t('local.scan.newPanel')}
      subtitle={
        <>
          <ThemedText variant="mono">{formatLocalAddress(address)}</ThemedText>
          {isFromHistory && (
            <ThemedText variant="caption">
              {t('local.scan.respondedAt', { time: formatTime(respondedAt) })}
            </ThemedText>
          )}
        </>
      }
      leading={<IconTile icon="tablet-landscape-outline" />}
      trailing={
        savedPanel ? (
          <Badge label={t('common.saved')} tone="muted" />
        ) : (
          <Icon name="add-circle-outline" size={24} tone="accent" />
        )
      }
      onPress={openResult}
    />
  );
}
