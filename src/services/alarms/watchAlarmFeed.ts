import {
  documentId,
  endAt,
  limit,
  orderBy,
  query,
  startAfter,
  Timestamp,
  where,
  type QueryConstraint,
  type Unsubscribe,
} from 'firebase/firestore';

import type { AlarmFeed, FeedAlarm } from '@/alarms/alarmFeed';
import type { AlarmType } from '@/shared/documents/alarm';

import { getCollectionRef } from '../firebase/documents';
import { watchQuery } from '../firebase/listeners';

export const ALARM_PAGE_SIZE = 100;

/** Panels that go offline together share one `raisedAt`, so a cursor needs the id too. */
export function createAlarmQuery(userId: string, type?: AlarmType) {
  const allAlarms = query(
    getCollectionRef('alarms'),
    where('recipientIds', 'array-contains', userId),
    orderBy('raisedAt', 'desc'),
    orderBy(documentId(), 'desc'),
  );
  return type ? query(allAlarms, where('type', '==', type)) : allAlarms;
}

/** Each page has a listener of its own, so loading one does not read the earlier pages again. */
export function watchAlarmFeed(
  { userId, type }: { userId: string; type?: AlarmType },
  onFeed: (feed: AlarmFeed) => void,
): Unsubscribe {
  const alarmQuery = createAlarmQuery(userId, type);
  const pages: FeedAlarm[][] = [];
  const listeners: Unsubscribe[] = [];

  function watchPage(index: number, ...constraints: QueryConstraint[]): void {
    listeners[index]?.();
    listeners[index] = watchQuery(query(alarmQuery, ...constraints), (alarms) => {
      pages[index] = alarms;
      onFeed({ alarms: pages.flat(), hasMore: pages.at(-1)?.length === ALARM_PAGE_SIZE, loadMore });
    });
  }

  function loadMore(): void {
    const oldestAlarm = pages.at(-1)?.[ALARM_PAGE_SIZE - 1];
    const isLoading = listeners.length > pages.length;
    if (!oldestAlarm || isLoading) return;

    const cursor = [Timestamp.fromMillis(oldestAlarm.raisedAt), oldestAlarm.id];
    // With its limit, the first page would drop an alarm for each new one and leave a gap.
    if (pages.length === 1) watchPage(0, endAt(...cursor));
    watchPage(pages.length, startAfter(...cursor), limit(ALARM_PAGE_SIZE));
  }

  watchPage(0, limit(ALARM_PAGE_SIZE));
  return () => {
    for (const unsubscribe of listeners) unsubscribe();
    // Makes a late `loadMore` do nothing.
    pages.length = 0;
  };
}
