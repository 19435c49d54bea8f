import { z } from 'zod';

import type { AlarmFeed } from '@/alarms/alarmFeed';
import { ALARM_TYPES } from '@/shared/documents/alarm';

import { watchWithOfflineCache } from '../storage/offlineCache';
import { ALARM_PAGE_SIZE, watchAlarmFeed } from './watchAlarmFeed';

const MAX_SAVED_ALARMS = 3 * ALARM_PAGE_SIZE;

const savedAlarmSchema = z.object({
  id: z.string(),
  deviceId: z.string(),
  deviceName: z.string(),
  serial: z.string(),
  type: z.enum(ALARM_TYPES),
  text: z.string(),
  raisedAt: z.number(),
  recipientIds: z.array(z.string()),
  pushEnabled: z.boolean(),
  acknowledgement: z
    .object({
      userId: z.string().nullable(),
      username: z.string().nullable(),
      acknowledgedAt: z.number(),
    })
    .nullable(),
});

const savedFeedSchema: z.ZodType<AlarmFeed> = z.object({
  alarms: z.array(savedAlarmSchema),
  hasMore: z.boolean(),
});

/** Watches the user's alarms of every type. */
export function watchAlarms(userId: string, onFeed: (feed: AlarmFeed) => void) {
  return watchWithOfflineCache(
    {
      userId,
      name: 'alarms',
      schema: savedFeedSchema,
      watch: (onValue) => watchAlarmFeed({ userId }, onValue),
      limitSavedCopy: ({ alarms, hasMore }) => ({
        alarms: alarms.slice(0, MAX_SAVED_ALARMS),
        hasMore: hasMore || alarms.length > MAX_SAVED_ALARMS,
      }),
    },
    onFeed,
  );
}
