import { Timestamp } from 'firebase-admin/firestore';

import { deliverAlarm } from '../../functions/src/messaging/deliverAlarm';
import { getDevContext } from '../functions/getDevContext';
import { onShutdown, shutDown } from './lifecycle';

/** The emulator evaluates a listener's whole query on every write. */
const MAX_WATCHED_ALARMS = 100;

/**
 * Stands in for the Firestore trigger. The Functions emulator would start a process for each
 * concurrent event, and an outage raises many alarms at once.
 */
export function startAlarmTrigger(): void {
  const context = getDevContext();
  const newAlarms = context.collections.alarms
    .where('raisedAt', '>=', Timestamp.now())
    .orderBy('raisedAt', 'desc')
    .limit(MAX_WATCHED_ALARMS);

  const unsubscribe = newAlarms.onSnapshot((snapshot) => {
    for (const { type, doc } of snapshot.docChanges()) {
      if (type !== 'added') continue;
      deliverAlarm(context, doc.id).catch((error) => console.error('deliverAlarm failed:', error));
    }
  }, shutDown);
  onShutdown(unsubscribe);
}
