import type { AlarmFeed, FeedAlarm } from './alarmFeed';

export const MAX_BADGE_COUNT = 99;

export interface ReadState {
  /** Alarms raised up to this time count as read. */
  readUntil: number;
  /** The alarms that were marked as read one by one. */
  readIds: ReadonlySet<string>;
}

export function isUnread(alarm: FeedAlarm, { readUntil, readIds }: ReadState): boolean {
  return alarm.raisedAt > readUntil && !readIds.has(alarm.id);
}

export function filterUnread(alarms: FeedAlarm[], readState: ReadState): FeedAlarm[] {
  return alarms.filter((alarm) => isUnread(alarm, readState));
}

/** Returns the unread part of `feed`. It has no more pages once `feed` reaches `readUntil`. */
export function getUnreadFeed(feed: AlarmFeed, readState: ReadState): AlarmFeed {
  const oldestTime = feed.alarms.at(-1)?.raisedAt ?? Infinity;
  return {
    ...feed,
    alarms: filterUnread(feed.alarms, readState),
    hasMore: feed.hasMore && oldestTime > readState.readUntil,
  };
}

export function formatBadge(unreadCount: number): string | undefined {
  if (unreadCount === 0) return undefined;
  return unreadCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : String(unreadCount);
}
