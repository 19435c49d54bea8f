import { startOfDay } from 'date-fns/startOfDay';

import type { FeedAlarm } from './alarmFeed';
import { foldAlarms, type AlarmGroup } from './foldAlarms';

export type FeedRow =
  | { type: 'day'; key: string; startTime: number }
  | { type: 'group'; key: string; group: AlarmGroup; isExpanded: boolean }
  | { type: 'alarm'; key: string; alarm: FeedAlarm; isNested: boolean };

interface Day {
  startTime: number;
  alarms: FeedAlarm[];
}

function splitByDay(alarms: FeedAlarm[]): Day[] {
  const days: Day[] = [];
  let day: Day | undefined;
  for (const alarm of alarms) {
    if (!day || alarm.raisedAt < day.startTime) {
      day = { startTime: startOfDay(alarm.raisedAt).getTime(), alarms: [] };
      days.push(day);
    }
    day.alarms.push(alarm);
  }
  return days;
}

/** A group has no stable id, since it grows at both ends. Any of its alarms' ids stands for it. */
function isGroupExpanded(group: AlarmGroup, expandedIds: ReadonlySet<string>): boolean {
  return group.alarms.some((alarm) => expandedIds.has(alarm.id));
}

export function toggleGroup(group: AlarmGroup, expandedIds: ReadonlySet<string>): Set<string> {
  const nextIds = new Set(expandedIds);
  if (!isGroupExpanded(group, expandedIds)) return nextIds.add(group.newest.id);
  for (const alarm of group.alarms) nextIds.delete(alarm.id);
  return nextIds;
}

function buildGroupRows(group: AlarmGroup, expandedIds: ReadonlySet<string>): FeedRow[] {
  const { newest, alarms } = group;
  if (alarms.length === 1)
    return [{ type: 'alarm', key: newest.id, alarm: newest, isNested: false }];

  const isExpanded = isGroupExpanded(group, expandedIds);
  const groupRow: FeedRow = { type: 'group', key: `group-${newest.id}`, group, isExpanded };
  if (!isExpanded) return [groupRow];
  return [
    groupRow,
    ...alarms.map((alarm): FeedRow => ({ type: 'alarm', key: alarm.id, alarm, isNested: true })),
  ];
}

/** Returns a heading for each day in the phone's time zone, followed by that day's folded alarms. */
export function buildFeedRows(alarms: FeedAlarm[], expandedIds: ReadonlySet<string>): FeedRow[] {
  return splitByDay(alarms).flatMap((day): FeedRow[] => [
    { type: 'day', key: `day-${day.startTime}`, startTime: day.startTime },
    ...foldAlarms(day.alarms).flatMap((group) => buildGroupRows(group, expandedIds)),
  ]);
}
