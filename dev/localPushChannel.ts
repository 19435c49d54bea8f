import { differenceBy } from 'es-toolkit';

import type { FeedAlarm } from '@/alarms/alarmFeed';
import type { PushChannel, PushMessage } from '@/platform/pushChannel';
import { watchAlarmFeed } from '@/services/alarms/watchAlarmFeed';
import { getUserId } from '@/stores/sessionStore';

/** Calls `onAlarm`, oldest first, for each alarm that arrives after the server's first result. */
function watchNewAlarms(userId: string, onAlarm: (alarm: FeedAlarm) => void): () => void {
  let knownAlarms: FeedAlarm[] | undefined;
  return watchAlarmFeed({ userId }, ({ alarms }) => {
    const newAlarms = differenceBy(alarms, knownAlarms ?? alarms, (alarm) => alarm.id);
    knownAlarms = alarms;
    for (const alarm of newAlarms.reverse()) onAlarm(alarm);
  });
}

/** Stands in for a push vendor: fires from the Firestore alarm listener while the app is open. */
export function createLocalPushChannel(): PushChannel {
  const handlers = new Set<(message: PushMessage) => void>();
  let stopListener: (() => void) | undefined;

  function deliverAlarm({ id, deviceId, deviceName, type, text, pushEnabled }: FeedAlarm): void {
    if (!pushEnabled) return;
    for (const handler of handlers) handler({ alarmId: id, deviceId, deviceName, type, text });
  }

  return {
    async register() {
      stopListener?.();
      stopListener = watchNewAlarms(getUserId(), deliverAlarm);
    },
    onMessage(handler) {
      handlers.add(handler);
      return () => {
        handlers.delete(handler);
        if (handlers.size === 0) stopListener?.();
      };
    },
  };
}
