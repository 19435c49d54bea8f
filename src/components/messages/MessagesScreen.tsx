import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { FeedAlarm } from '@/alarms/alarmFeed';
import { buildFeedRows, toggleGroup, type FeedRow } from '@/alarms/feedRows';
import type { AlarmGroup } from '@/alarms/foldAlarms';
import { isUnread } from '@/alarms/readState';
import { useAsyncAction } from '@/lib/useAsyncAction';
import { openDevice } from '@/navigation/openDevice';
import { refreshAlarms } from '@/services/alarms/refreshAlarms';
import { useReadState } from '@/stores/alarmStore';
import { useDeviceStore } from '@/stores/deviceStore';
import { useIsOffline } from '@/stores/reachabilityStore';
import { getUserId } from '@/stores/sessionStore';
import { showErrorToast } from '@/stores/toastStore';

import { DayHeading } from '../DayHeading';
import { IconButton } from '../IconButton';
import { ListPage } from '../page/ListPage';
import { markRead } from './alarmActions';
import { AlarmFilterBar } from './AlarmFilterBar';
import { AlarmGroupRow } from './AlarmGroupRow';
import { AlarmGroupSheet } from './AlarmGroupSheet';
import { AlarmRow } from './AlarmRow';
import { AlarmSheet } from './AlarmSheet';
import { FeedStatus } from './FeedStatus';
import { MarkAllReadButton } from './MarkAllReadButton';
import { useFilteredFeed, type AlarmFilter } from './useFilteredFeed';
import { useSheetState } from './useSheetState';

const NO_FILTER: AlarmFilter = { type: null, isUnreadOnly: false };

export function MessagesScreen() {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const [filter, setFilter] = useState(NO_FILTER);
  const [expandedIds, setExpandedIds] = useState<ReadonlySet<string>>(new Set());
  const alarmSheet = useSheetState<FeedAlarm>();
  const groupSheet = useSheetState<AlarmGroup>();
  const refresh = useAsyncAction(() => refreshAlarms(getUserId()).catch(showErrorToast));
  const readState = useReadState();
  const feed = useFilteredFeed(filter);

  const alarms = feed?.alarms ?? [];
  const selectedAlarm = alarms.find(({ id }) => id === alarmSheet.item?.id) ?? alarmSheet.item;

  function openAlarm(alarm: FeedAlarm) {
    if (!isOffline && isUnread(alarm, readState)) markRead([alarm]);
    const hasAccess = useDeviceStore.getState().devicesById.has(alarm.deviceId);
    if (hasAccess) openDevice(alarm.deviceId);
    else alarmSheet.open(alarm);
  }

  function renderRow({ item: row }: { item: FeedRow }) {
    switch (row.type) {
      case 'day':
        return <DayHeading time={row.startTime} />;
      case 'group':
        return (
          <AlarmGroupRow
            group={row.group}
            isUnread={row.group.alarms.some((alarm) => isUnread(alarm, readState))}
            isExpanded={row.isExpanded}
            onPress={(group) => setExpandedIds((ids) => toggleGroup(group, ids))}
            onShowActions={groupSheet.open}
          />
        );
      case 'alarm':
        return (
          <AlarmRow
            alarm={row.alarm}
            isUnread={isUnread(row.alarm, readState)}
            isNested={row.isNested}
            onPress={openAlarm}
            onShowDetails={alarmSheet.open}
          />
        );
    }
  }

  return (
    <ListPage
      title={t('common.tabs.messages')}
      isRoot
      actions={
        <>
          <IconButton
            icon="refresh-outline"
            label={t('messages.refresh')}
            disabled={refresh.isRunning}
            requiresServer
            onPress={refresh.run}
          />
          <MarkAllReadButton alarms={alarms} isFilteredByType={filter.type !== null} />
        </>
      }
      toolbar={<AlarmFilterBar filter={filter} onChange={setFilter} />}
      scrollResetKey={`${filter.type}/${filter.isUnreadOnly}`}
      list={{
        data: buildFeedRows(alarms, expandedIds),
        keyExtractor: (row) => row.key,
        getItemType: (row) => row.type,
        renderItem: renderRow,
        onEndReached: feed?.hasMore ? feed.loadMore : undefined,
        refreshing: refresh.isRunning,
        onRefresh: refresh.run,
        ListFooterComponent: (
          <FeedStatus
            feed={feed}
            isFiltered={filter.type !== null || filter.isUnreadOnly}
            onClearFilter={() => setFilter(NO_FILTER)}
          />
        ),
      }}
    >
      {selectedAlarm && (
        <AlarmSheet alarm={selectedAlarm} isOpen={alarmSheet.isOpen} onClose={alarmSheet.close} />
      )}
      {groupSheet.item && (
        <AlarmGroupSheet
          group={groupSheet.item}
          isOpen={groupSheet.isOpen}
          onClose={groupSheet.close}
        />
      )}
    </ListPage>
  );
}
