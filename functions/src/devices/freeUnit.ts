import { AppError } from '@/shared/errors';

import type { DatabaseContext } from '../context';
import { writeDeviceChange } from './deviceChange';
import { readDeviceStates } from './deviceState';
import { DELETION } from './mutations';

/**
 * Deletes the device that the unit is bound to, whoever owns it. Returns false if the unit was
 * already free, and throws `unknown-serial` if it does not exist.
 */
export function freeUnit(context: DatabaseContext, serial: string): Promise<boolean> {
  return context.db.runTransaction(async (transaction) => {
    const unit = (await transaction.get(context.collections.units.doc(serial))).data();
    if (!unit) throw new AppError('unknown-serial');
    const { deviceId } = unit;
    if (deviceId === null) return false;

    const state = (await readDeviceStates(context, transaction, [deviceId])).get(deviceId);
    if (!state) throw new Error(`Unit ${serial} is bound to the missing device ${deviceId}`);
    writeDeviceChange(context, transaction, state, DELETION);
    return true;
  });
}
