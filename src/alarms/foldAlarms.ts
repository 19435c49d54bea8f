import type { AlarmType } from '@/shared/documents/alarm';

import type { FeedAlarm } from './alarmFeed';

/** The alarms of one row. */
export interface AlarmGroup {
  kind: AlarmType | 'flapping';
  newest: FeedAlarm;
  /** Newest first. */
  alarms: FeedAlarm[];
}

/** Folds a run of at least `minLength` groups that share a key and are at most `maxGapMs` apart. */
interface FoldRule {
  getKey(group: AlarmGroup): string;
  maxGapMs: number;
  minLength: number;
  /** Defaults to the kind of the run's groups. */
  foldedKind?: AlarmGroup['kind'];
}

interface Run {
  /** Newest first. */
  groups: AlarmGroup[];
  oldestTime: number;
}

const FLAPPING_RULE: FoldRule = {
  getKey: (group) => group.newest.deviceId,
  maxGapMs: 15 * 60_000,
  minLength: 4,
  foldedKind: 'flapping',
};

/** Panels that stop together go offline up to 30 s apart, since their heartbeats are not aligned. */
const SIMULTANEOUS_RULE: FoldRule = {
  getKey: (group) => group.kind,
  maxGapMs: 45_000,
  minLength: 3,
};

/** Returns the run of each group, by index. A custom alarm has none: its text must stay visible. */
function findRuns(groups: AlarmGroup[], { getKey, maxGapMs }: FoldRule): (Run | null)[] {
  const latestRuns = new Map<string, Run>();
  return groups.map((group) => {
    if (group.kind === 'custom') return null;

    const key = getKey(group);
    const time = group.newest.raisedAt;
    let run = latestRuns.get(key);
    if (!run || run.oldestTime - time > maxGapMs) {
      run = { groups: [], oldestTime: time };
      latestRuns.set(key, run);
    }
    run.groups.push(group);
    run.oldestTime = time;
    return run;
  });
}

function mergeAlarms({ groups }: Run): FeedAlarm[] {
  return groups.flatMap((group) => group.alarms).sort((a, b) => b.raisedAt - a.raisedAt);
}

/** A folded run takes the position of its newest group. */
function applyRule(groups: AlarmGroup[], rule: FoldRule): AlarmGroup[] {
  const runs = findRuns(groups, rule);
  return groups.flatMap((group, index) => {
    const run = runs[index];
    if (!run || run.groups.length < rule.minLength) return group;
    if (group !== run.groups[0]) return [];
    return { kind: rule.foldedKind ?? group.kind, newest: group.newest, alarms: mergeAlarms(run) };
  });
}

/**
 * Folds the state changes of a panel that flaps, and then those of panels that change together.
 * `alarms` and the result are newest first.
 */
export function foldAlarms(alarms: FeedAlarm[]): AlarmGroup[] {
  const groups = alarms.map((alarm) => ({ kind: alarm.type, newest: alarm, alarms: [alarm] }));
  return applyRule(applyRule(groups, FLAPPING_RULE), SIMULTANEOUS_RULE);
}

export function countDevices({ alarms }: AlarmGroup): number {
  return new Set(alarms.map((alarm) => alarm.deviceId)).size;
}
