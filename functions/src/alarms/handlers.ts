import { uniq } from 'es-toolkit';

import type { alarmOperations } from '@/shared/api/alarmOperations';

import { readActor } from '../activity/namedUser';
import type { Handlers } from '../api/handler';
import { mapChunks } from '../database/transactions';
import { acknowledgeAlarms } from './acknowledgeAlarms';

export const alarmHandlers: Handlers<typeof alarmOperations> = {
  async acknowledgeAlarm(context, { alarmId }) {
    const conflictingIds = await acknowledgeAlarms(context, await readActor(context), [alarmId]);
    return { isFirst: conflictingIds.length === 0 };
  },

  async acknowledgeAlarms(context, { alarmIds }) {
    const actor = await readActor(context);
    await mapChunks(uniq(alarmIds), (chunkIds) => acknowledgeAlarms(context, actor, chunkIds));
  },
};
