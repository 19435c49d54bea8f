import { useEffect } from 'react';

import { formatBadge, getUnreadFeed, MAX_BADGE_COUNT } from '@/alarms/readState';
import { useAlarmStore, useReadState } from '@/stores/alarmStore';

/** Returns the text of the Messages tab's badge. It loads older pages until that text is certain. */
export function useUnreadBadge(): string | undefined {
  const feed = useAlarmStore((state) => state.feed);
  const readState = useReadState();
  const unreadFeed = feed && getUnreadFeed(feed, readState);

  useEffect(() => {
    if (unreadFeed?.hasMore && unreadFeed.alarms.length <= MAX_BADGE_COUNT) unreadFeed.loadMore?.();
  }, [unreadFeed]);

  return formatBadge(unreadFeed?.alarms.length ?? 0);
}
