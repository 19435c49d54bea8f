import { isSameDay } from 'date-fns/isSameDay';
import { useTranslation } from 'react-i18next';

import type { FleetDevice } from '@/fleet/fleetDevice';

import { Banner } from '../Banner';
import { DayHeading } from '../DayHeading';
import { DeviceCaption } from '../devices/DeviceCaption';
import { EmptyView } from '../EmptyView';
import { LoadingView } from '../LoadingView';
import { ListPage } from '../page/ListPage';
import { Section } from '../Section';
import { ActivityRow } from './ActivityRow';
import { ExportActivityButton } from './ExportActivityButton';
import { useActivityLog } from './useActivityLog';

function LoadFailureBanner({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  return (
    <Banner
      title={t('activity.loadFailed')}
      action={{ label: t('common.retry'), requiresServer: true, onPress: onRetry }}
    />
  );
}

export function ActivityScreen({ device }: { device: FleetDevice }) {
  const { t } = useTranslation();
  const { entries, hasMore, firstPage, nextPage } = useActivityLog(device.id);

  const rows = entries?.map((entry, index) => ({
    entry,
    startsDay: !isSameDay(entry.occurredAt, entries[index - 1]?.occurredAt ?? 0),
  }));

  const header = (
    <Section>
      <DeviceCaption device={device} />
      {firstPage.error ? (
        <LoadFailureBanner onRetry={firstPage.run} />
      ) : (
        !entries && <LoadingView />
      )}
      {entries?.length === 0 && (
        <EmptyView
          icon="time-outline"
          title={t('activity.empty.title')}
          message={t('activity.empty.message')}
        />
      )}
    </Section>
  );
  const footer = nextPage.error ? <LoadFailureBanner onRetry={nextPage.run} /> : <LoadingView />;

  return (
    <ListPage
      title={t('activity.title')}
      actions={<ExportActivityButton device={device} />}
      list={{
        data: rows ?? [],
        keyExtractor: ({ entry }) => entry.id,
        renderItem: ({ item: { entry, startsDay } }) => (
          <>
            {startsDay && <DayHeading time={entry.occurredAt} />}
            <ActivityRow entry={entry} />
          </>
        ),
        refreshing: entries !== undefined && firstPage.isRunning,
        onRefresh: firstPage.run,
        onEndReached: nextPage.run,
        ListHeaderComponent: header,
        ListFooterComponent: hasMore ? footer : null,
      }}
    />
  );
}
