import { useEffect, useEffectEvent, useState } from 'react';

import { useAsyncAction } from '@/lib/useAsyncAction';
import { fetchActivityPage, type ActivityLog } from '@/services/activity/fetchActivity';
import { useIsOffline } from '@/stores/reachabilityStore';

const PAGE_SIZE = 50;

/** Loads a device's log page by page. `entries` is undefined until the first page arrives. */
export function useActivityLog(deviceId: string) {
  const isOffline = useIsOffline();
  const [log, setLog] = useState<ActivityLog | null>(null);
  const hasMore = Boolean(log?.cursor);

  const firstPage = useAsyncAction(async () =>
    setLog(await fetchActivityPage(deviceId, PAGE_SIZE, null)),
  );
  const nextPage = useAsyncAction(async () => {
    if (!hasMore) return;
    const extendedLog = await fetchActivityPage(deviceId, PAGE_SIZE, log);
    // A refresh in the meantime has replaced the log that this page extends.
    setLog((currentLog) => (currentLog === log ? extendedLog : currentLog));
  });

  const loadIfEmpty = useEffectEvent(() => {
    if (!log) void firstPage.run();
  });
  useEffect(() => {
    if (!isOffline) loadIfEmpty();
  }, [isOffline]);

  return { entries: log?.entries, hasMore, firstPage, nextPage };
}
