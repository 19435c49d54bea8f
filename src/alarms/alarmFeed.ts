import type { Alarm } from '@/shared/documents/alarm';
import type { WithId } from '@/shared/documents/withId';

export type FeedAlarm = WithId<Alarm>;

/** The newest alarms of a user, without gaps. */
export interface AlarmFeed {
  /** Newest first. */
  alarms: FeedAlarm[];
  /** True if the server may have older alarms. */
  hasMore: boolean;
  /** Requests the next page. The saved copy of a feed cannot. */
  loadMore?: () => void;
}
