import type { AlarmFeed } from '@/alarms/alarmFeed';
import type { ReadState } from '@/alarms/readState';
import { watchAlarmReads } from '@/services/alarms/alarmReads';
import { watchAlarms } from '@/services/alarms/watchAlarms';

import { createUserStore } from './createUserStore';
import { useProfileStore } from './profileStore';

/** Applies until the read marks have loaded, so that read alarms never flash as unread. */
const ALL_READ: ReadState = { readUntil: Infinity, readIds: new Set() };

/** Each field is null until the saved copy or the server's first result arrives. */
interface AlarmState {
  feed: AlarmFeed | null;
  readIds: ReadonlySet<string> | null;
}

export const [useAlarmStore, subscribeToAlarms] = createUserStore<AlarmState>(
  { feed: null, readIds: null },
  (userId, setState) => {
    const unsubscribeFromFeed = watchAlarms(userId, (feed) => setState({ feed }));
    const unsubscribeFromReads = watchAlarmReads(userId, (alarmIds) =>
      setState({ readIds: new Set(alarmIds) }),
    );
    return () => {
      unsubscribeFromFeed();
      unsubscribeFromReads();
    };
  },
);

export function useReadState(): ReadState {
  const readIds = useAlarmStore((state) => state.readIds);
  const profile = useProfileStore((state) => state.profile);
  return readIds && profile ? { readUntil: profile.alarmsReadUntil ?? 0, readIds } : ALL_READ;
}
