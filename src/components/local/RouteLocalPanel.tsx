import { useLocalSearchParams } from 'expo-router';
import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';

import type { LocalDevice } from '@/lan/localDevice';
import { useLocalPanel } from '@/stores/localPanelStore';

import { EmptyView } from '../EmptyView';
import { ScrollPage } from '../page/ScrollPage';

/** Renders `screen` for the route's `panelId`. */
export function RouteLocalPanel({
  screen: Screen,
}: {
  screen: ComponentType<{ panel: LocalDevice }>;
}) {
  const { t } = useTranslation();
  const { panelId } = useLocalSearchParams<{ panelId: string }>();
  const panel = useLocalPanel(panelId);

  if (panel) return <Screen panel={panel} />;
  return (
    <ScrollPage title={t('local.title')} worksOffline>
      <EmptyView icon="wifi-outline" title={t('local.removed')} />
    </ScrollPage>
  );
}
