import { AppError } from '@/shared/errors';

import type { NamedUser } from '../activity/buildActivity';
import { getTimestamp, type DatabaseContext } from '../context';
import { readDocuments } from '../database/transactions';

/**
 * Acknowledges those of `alarmIds` that have no acknowledgement yet, in one transaction. Returns
 * the ids of the alarms that another user acknowledged first.
 */
export function acknowledgeAlarms(
  context: DatabaseContext,
  actor: NamedUser,
  alarmIds: string[],
): Promise<string[]> {
  const refs = alarmIds.map((alarmId) => context.collections.alarms.doc(alarmId));
  const acknowledgement = {
    userId: actor.id,
    username: actor.name,
    acknowledgedAt: getTimestamp(context),
  };

  return context.db.runTransaction(async (transaction) => {
    const alarms = await readDocuments(transaction, refs);
    const conflictingIds: string[] = [];
    for (const ref of refs) {
      const alarm = alarms.get(ref.id);
      if (!alarm?.recipientIds.includes(actor.id)) throw new AppError('alarm-not-found');

      if (!alarm.acknowledgement) transaction.update(ref, { acknowledgement });
      else if (alarm.acknowledgement.userId !== actor.id) conflictingIds.push(ref.id);
    }
    return conflictingIds;
  });
}
