import { isSameDay } from 'date-fns/isSameDay';
import { useTranslation } from 'react-i18next';

import type { FleetDevice } from '@/fleet/fleetDevice';
import { useTimeFormatter } from '@/lib/useTimeFormatter';

import { EmptyView } from '../EmptyView';
import { LoadingView } from '../LoadingView';
import { ListPage } from '../page/ListPage';
import { Section } from '../Section';
import { ThemedText } from '../ThemedText';
import { useServerTime } from '../useServerTime';
import { ActivityRow } from './ActivityRow';
import { ExportActivityButton } from './ExportActivityButton';
import { useActivityLog } from './useActivityLog';

const CLOCK_INTERVAL_MS = 60_000;

export function ActivityScreen({ device }: { device: FleetDevice }) {
  const { t } = useTranslation();
  const { formatDay } = useTimeFormatter();
  const now = useServerTime(CLOCK_INTERVAL_MS);
  const { entries, hasMore, loadMore } = useActivityLog(device.id);

  const rows = entries?.map((entry, index) => ({
    entry,
    startsDay: !isSameDay(entry.occurredAt, entries[index - 1]?.occurredAt ?? 0),
  }));

  return (
    <ListPage
      title={t('activity.title')}
      actions={<ExportActivityButton device={device} />}
      list={{
        data: rows ?? [],
        keyExtractor: ({ entry }) => entry.id,
        renderItem: ({ item: { entry, startsDay } }) => (
          <>
            {startsDay && <Section title={formatDay(entry.occurredAt, now)} />}
            <ActivityRow entry={entry} />
          </>
        ),
        onEndReached: loadMore,
        ListHeaderComponent: (
          <ThemedText tone="muted">{t('activity.summary', { name: device.name })}</ThemedText>
        ),
        ListFooterComponent: hasMore ? <LoadingView /> : null,
        ListEmptyComponent: entries ? (
          <EmptyView
            icon="time-outline"
            title={t('activity.empty.title')}
            message={t('activity.empty.message')}
          />
        ) : (
          <LoadingView />
        ),
      }}
    />
  );
}
