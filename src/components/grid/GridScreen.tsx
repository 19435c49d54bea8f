import { router, useIsFocused } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { getGridPage } from '@/monitor/gridLayout';
import { useMonitorConfigStore } from '@/stores/monitorConfigStore';
import { SPACE } from '@/theme/metrics';

import { Banner } from '../Banner';
import { EmptyView } from '../EmptyView';
import { IconButton } from '../IconButton';
import { LoadingView } from '../LoadingView';
import { KeepAwake } from '../monitor/KeepAwake';
import { FixedPage } from '../page/FixedPage';
import { GridPage } from './GridPage';
import { GridPager } from './GridPager';
import { useGridPanels } from './useGridPanels';

export function GridScreen() {
  const { t } = useTranslation();
  const window = useWindowDimensions();
  const isFocused = useIsFocused();
  const layout = useMonitorConfigStore((state) => state.layout);
  const { groupName, panels, hiddenCount, needsServer, isLoaded } = useGridPanels();
  // A panel's index, not a page's, so that a change of the layout keeps that panel in view.
  const [firstPanelIndex, setFirstPanelIndex] = useState(0);

  const { items, pageIndex, pageCount, pageSize } = getGridPage(panels, layout, firstPanelIndex);
  const isPortrait = window.height >= window.width;
  const pager = pageCount > 1 && (
    <GridPager
      pageIndex={pageIndex}
      pageCount={pageCount}
      onChange={(index) => setFirstPanelIndex(index * pageSize)}
    />
  );
  const emptyView = isLoaded ? (
    <EmptyView
      icon="grid-outline"
      title={t('monitor.grid.empty.title')}
      message={t('monitor.grid.empty.message')}
    />
  ) : (
    <LoadingView />
  );

  return (
    <FixedPage
      title={groupName ?? t('monitor.grid.title')}
      worksOffline={!needsServer}
      actions={
        <>
          {!isPortrait && pager}
          <IconButton
            icon="options-outline"
            label={t('monitor.settings.title')}
            onPress={() => router.navigate('/monitoring-settings')}
          />
        </>
      }
    >
      {isFocused && items.length > 0 && <KeepAwake />}
      <SafeAreaView edges={['bottom']} style={styles.content}>
        {hiddenCount > 0 && (
          <Banner
            tone="accent"
            icon="eye-off-outline"
            title={t('monitor.grid.hidden', { count: hiddenCount })}
          />
        )}
        {items.length > 0 ? (
          <GridPage panels={items} layout={layout} showsList={isPortrait} />
        ) : (
          emptyView
        )}
        {isPortrait && pager}
      </SafeAreaView>
    </FixedPage>
  );
}

const styles = StyleSheet.create({ content: { flex: 1, gap: SPACE.sm, padding: SPACE.sm } });
