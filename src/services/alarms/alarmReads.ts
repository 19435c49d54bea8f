import { query, Timestamp, where } from 'firebase/firestore';
import { z } from 'zod';

import type { FeedAlarm } from '@/alarms/alarmFeed';
import { getAlarmReadId, type AlarmRead } from '@/shared/documents/alarm';

import { commitWrites } from '../firebase/commitWrites';
import { getCollectionRef, getWriteRef } from '../firebase/documents';
import { watchQuery } from '../firebase/listeners';
import { watchWithOfflineCache } from '../storage/offlineCache';

/** Emits the ids of the alarms that the user marked as read one by one. */
export function watchAlarmReads(userId: string, onAlarmIds: (alarmIds: string[]) => void) {
  const readsQuery = query(getCollectionRef('alarmReads'), where('userId', '==', userId));
  return watchWithOfflineCache(
    {
      userId,
      name: 'alarmReads',
      schema: z.array(z.string()),
      watch: (onValue) =>
        watchQuery(readsQuery, (reads) => onValue(reads.map((read) => read.alarmId))),
    },
    onAlarmIds,
  );
}

export function markAlarmsRead(userId: string, alarms: FeedAlarm[]): Promise<void> {
  return commitWrites((transaction) => {
    for (const { id, raisedAt } of alarms) {
      const read: AlarmRead<Timestamp> = {
        userId,
        alarmId: id,
        raisedAt: Timestamp.fromMillis(raisedAt),
      };
      transaction.set(getWriteRef('alarmReads', getAlarmReadId(userId, id)), read);
    }
  });
}

/** Takes the time from an alarm, since a phone clock that is ahead would hide future alarms. */
export function markAlarmsReadUntil(userId: string, newestAlarm: FeedAlarm): Promise<void> {
  const alarmsReadUntil = Timestamp.fromMillis(newestAlarm.raisedAt);
  return commitWrites((transaction) => {
    transaction.update(getWriteRef('users', userId), { alarmsReadUntil });
  });
}
