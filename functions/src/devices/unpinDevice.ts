import { AppError } from '@/shared/errors';

import type { Handler } from '../api/handler';

/** Restores the position that the panel reports. A panel that does not move would never do so. */
export const unpinDevice: Handler<'unpinDevice'> = ({ db, collections, userId }, { deviceId }) =>
  db.runTransaction(async (transaction) => {
    const deviceRef = collections.devices.doc(deviceId);
    const device = (await transaction.get(deviceRef)).data();
    if (device?.ownerId !== userId) throw new AppError('not-owner');

    const unit = (await transaction.get(collections.units.doc(device.serial))).data();
    if (!unit) throw new Error(`Device ${deviceId} is bound to the missing unit ${device.serial}`);
    transaction.update(deviceRef, { pinned: false, lat: unit.lat, lng: unit.lng });
  });
