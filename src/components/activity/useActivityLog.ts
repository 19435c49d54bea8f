import { useEffect, useState } from 'react';

import { watchActivity } from '@/services/activity/activityLog';
import type { Activity } from '@/shared/documents/activity';
import type { WithId } from '@/shared/documents/withId';

const FIRST_PAGE_SIZE = 50;

/** The newest entries of a device's log, live. `entries` is null until they arrive. */
export function useActivityLog(deviceId: string) {
  const [entryLimit, setEntryLimit] = useState(FIRST_PAGE_SIZE);
  const [log, setLog] = useState({ entries: null as WithId<Activity>[] | null, hasMore: false });

  useEffect(
    () =>
      watchActivity(deviceId, entryLimit, (entries) =>
        setLog({ entries, hasMore: entries.length === entryLimit }),
      ),
    [deviceId, entryLimit],
  );

  /** A new limit reads the loaded entries again. Doubling it keeps all reads below twice the list. */
  function loadMore() {
    if (log.entries && log.hasMore) setEntryLimit(2 * log.entries.length);
  }

  return { ...log, loadMore };
}
