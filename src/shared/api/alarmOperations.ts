import { z } from 'zod';

import { defineOperation } from './defineOperation';
import { documentIdSchema } from './ids';

export const MAX_ALARMS_PER_CALL = 500;

export const ALARM_ERROR_CODES = ['alarm-not-found'] as const;

export const alarmOperations = {
  acknowledgeAlarm: defineOperation({
    access: 'member',
    input: z.object({ alarmId: documentIdSchema }),
    /** `isFirst` is false if another user's acknowledgement stands. */
    output: z.object({ isFirst: z.boolean() }),
  }),
  acknowledgeAlarms: defineOperation({
    access: 'member',
    input: z.object({ alarmIds: z.array(documentIdSchema).min(1).max(MAX_ALARMS_PER_CALL) }),
    output: z.void(),
  }),
};
