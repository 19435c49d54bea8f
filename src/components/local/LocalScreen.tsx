import { xor } from 'es-toolkit';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { triggerHaptic } from '@/lib/triggerHaptic';
import { useLocalPanelStore } from '@/stores/localPanelStore';
import { SPACE } from '@/theme/metrics';

import { CardRow } from '../CardRow';
import { EmptyView } from '../EmptyView';
import { IconButton } from '../IconButton';
import { ListPage } from '../page/ListPage';
import { SelectionToolbar } from '../SelectionToolbar';
import { LocalPanelRow } from './LocalPanelRow';
import { useWifiAddress } from './useWifiAddress';
import { WifiPrompt } from './WifiPrompt';

function ScanCard() {
  const { t } = useTranslation();
  const { wifiAddress, refreshAddress } = useWifiAddress();
  if (wifiAddress === null) return <WifiPrompt onRetry={refreshAddress} />;
  return (
    <CardRow
      icon="radio-outline"
      title={t('local.scan.title')}
      caption={wifiAddress ? t('local.scan.caption', { ip: wifiAddress }) : t('common.loading')}
      onPress={() => router.navigate('/local-panels/scan')}
    />
  );
}

function GridButton({ panelIds }: { panelIds: string[] }) {
  const { t } = useTranslation();
  return (
    <IconButton
      icon="grid-outline"
      label={t('local.monitorInGrid')}
      onPress={() =>
        router.navigate({ pathname: '/grid', params: { localIds: panelIds.join(',') } })
      }
    />
  );
}

export function LocalScreen() {
  const { t } = useTranslation();
  const panels = useLocalPanelStore((state) => state.panels);
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const isSelecting = selectedIds.length > 0;
  const addAction = {
    label: t('local.addByIp'),
    onPress: () => router.navigate('/local-panels/new'),
  };

  function togglePanel(panelId: string) {
    triggerHaptic(isSelecting ? 'choice' : 'longPress');
    setSelectedIds(xor(selectedIds, [panelId]));
  }

  return (
    <ListPage
      title={t('local.title')}
      isRoot
      worksOffline
      actions={
        !isSelecting && (
          <>
            {panels.length > 1 && <GridButton panelIds={panels.map((panel) => panel.id)} />}
            <IconButton icon="add" {...addAction} />
          </>
        )
      }
      footer={
        isSelecting && (
          <SelectionToolbar selectedCount={selectedIds.length} onCancel={() => setSelectedIds([])}>
            <GridButton panelIds={selectedIds} />
          </SelectionToolbar>
        )
      }
      list={{
        data: panels,
        keyExtractor: (panel) => panel.id,
        renderItem: ({ item: panel }) => (
          <LocalPanelRow
            panel={panel}
            isChecked={isSelecting ? selectedIds.includes(panel.id) : undefined}
            onToggle={() => togglePanel(panel.id)}
          />
        ),
        ListHeaderComponent: ScanCard,
        ListHeaderComponentStyle: { marginBottom: SPACE.sm },
        ListEmptyComponent: (
          <EmptyView
            icon="wifi-outline"
            title={t('local.empty.title')}
            message={t('local.empty.message')}
            action={{ ...addAction, label: t('local.empty.action') }}
          />
        ),
      }}
    />
  );
}
