import { AppError } from '@/shared/errors';

import { readActor } from '../activity/namedUser';
import { buildAlarm } from '../alarms/buildAlarm';
import type { Handler } from '../api/handler';
import { getTimestamp } from '../context';
import { writeDeviceChange } from './deviceChange';
import { readDeviceStates } from './deviceState';
import { verifyLabel } from './verifyLabel';

/** Binds the device to another unit and frees the previous one, in one transaction. */
export const replaceDevice: Handler<'replaceDevice'> = async (context, { deviceId, ...label }) => {
  const { serial } = label;
  const unitRef = context.collections.units.doc(serial);
  const [actor] = await Promise.all([readActor(context), verifyLabel(context, label)]);

  await context.db.runTransaction(async (transaction) => {
    const state = (await readDeviceStates(context, transaction, [deviceId])).get(deviceId);
    if (state?.device.ownerId !== actor.id) throw new AppError('not-owner');

    const unit = (await transaction.get(unitRef)).data();
    if (!unit) throw new AppError('unknown-serial');
    if (unit.deviceId === deviceId) throw new AppError('same-unit');
    if (unit.deviceId !== null) throw new AppError('already-owned');

    const { device } = state;
    const { lat, lng } = device.pinned || unit.lat === null ? device : unit;
    transaction.update(unitRef, { deviceId, epoch: unit.epoch + 1 });
    writeDeviceChange(context, transaction, state, {
      fields: { serial, online: unit.online, onlineSince: unit.onlineSince, lat, lng },
      activity: [{ event: { type: 'replaced', serial, previousSerial: device.serial }, actor }],
    });

    if (unit.online === device.online) return;
    const type = unit.online ? 'online' : 'offline';
    const event = { type, eventKey: context.requestId, raisedAt: getTimestamp(context) } as const;
    const alarm = buildAlarm(context, { ...state, device: { ...device, serial } }, event);
    transaction.create(alarm.ref, alarm.data);
  });
};
