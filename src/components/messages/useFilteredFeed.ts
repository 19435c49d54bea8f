import { useEffect, useState } from 'react';

import type { AlarmFeed } from '@/alarms/alarmFeed';
import { getUnreadFeed } from '@/alarms/readState';
import { watchAlarmFeed } from '@/services/alarms/watchAlarmFeed';
import type { AlarmType } from '@/shared/documents/alarm';
import { useAlarmStore, useReadState } from '@/stores/alarmStore';
import { getUserId } from '@/stores/sessionStore';

export interface AlarmFilter {
  /** Null selects every type. */
  type: AlarmType | null;
  isUnreadOnly: boolean;
}

/** The server filters by type. Until it answers, and offline, the loaded alarms are filtered. */
function useFeedOfType(type: AlarmType | null): AlarmFeed | null {
  const fullFeed = useAlarmStore((state) => state.feed);
  const [result, setResult] = useState<{ type: AlarmType; feed: AlarmFeed } | null>(null);

  useEffect(() => {
    if (!type) return;
    const unsubscribe = watchAlarmFeed({ userId: getUserId(), type }, (feed) =>
      setResult({ type, feed }),
    );
    return () => {
      unsubscribe();
      setResult(null);
    };
  }, [type]);

  if (!type || !fullFeed) return fullFeed;
  if (result?.type === type) return result.feed;
  return {
    alarms: fullFeed.alarms.filter((alarm) => alarm.type === type),
    hasMore: fullFeed.hasMore,
  };
}

/** Returns null until the saved copy or the server's first result arrives. */
export function useFilteredFeed({ type, isUnreadOnly }: AlarmFilter): AlarmFeed | null {
  const feed = useFeedOfType(type);
  const readState = useReadState();
  const filteredFeed = feed && isUnreadOnly ? getUnreadFeed(feed, readState) : feed;

  // An empty list never reports that its end was reached.
  useEffect(() => {
    if (filteredFeed?.hasMore && filteredFeed.alarms.length === 0) filteredFeed.loadMore?.();
  }, [filteredFeed]);

  return filteredFeed;
}
