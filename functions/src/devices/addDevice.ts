import { randomUUID } from 'node:crypto';

import type { Timestamp } from 'firebase-admin/firestore';

import type { OperationOutput } from '@/shared/api/operations';
import type { Device } from '@/shared/documents/device';
import { AppError } from '@/shared/errors';

import { buildActivity, type NamedUser } from '../activity/buildActivity';
import { readActor } from '../activity/namedUser';
import type { Handler } from '../api/handler';
import { getTimestamp, type DatabaseContext } from '../context';
import { retryOnConflict } from '../database/writeConflicts';
import type { Unit } from '../units/unit';
import { verifyLabel } from './verifyLabel';

type NewDeviceFields = Pick<Device<Timestamp>, 'serial' | 'name' | 'ownerId' | 'createdAt'>;

export function buildDevice(unit: Unit, fields: NewDeviceFields): Device<Timestamp> {
  return {
    ...fields,
    notes: '',
    guestIds: [],
    online: unit.online,
    onlineSince: unit.onlineSince,
    lat: unit.lat,
    lng: unit.lng,
    pinned: false,
    pushEnabled: true,
    vncAddress: null,
    revocationPending: true,
  };
}

/** Binds a free unit to a new device. A precondition on the unit lets one racing claim win. */
async function claimUnit(
  context: DatabaseContext,
  actor: NamedUser,
  serial: string,
  name: string,
): Promise<OperationOutput<'addDevice'>> {
  const { db, collections } = context;
  const unitSnapshot = await collections.units.doc(serial).get();
  const unit = unitSnapshot.data();
  if (!unit) throw new AppError('unknown-serial');

  if (unit.deviceId !== null) {
    const boundDevice = (await collections.devices.doc(unit.deviceId).get()).data();
    // If the unit was freed after it was read, the precondition below fails and causes a retry.
    if (boundDevice?.ownerId && boundDevice.serial === serial) {
      if (boundDevice.ownerId !== actor.id) throw new AppError('already-owned');
      return { deviceId: unit.deviceId, alreadyAdded: true };
    }
  }

  const deviceId = randomUUID();
  const now = getTimestamp(context);
  const device = buildDevice(unit, { serial, name, ownerId: actor.id, createdAt: now });
  const entry = buildActivity({ type: 'added', serial }, { deviceId, occurredAt: now, actor });
  const precondition = { lastUpdateTime: unitSnapshot.updateTime };
  await db
    .batch()
    .update(unitSnapshot.ref, { deviceId, epoch: unit.epoch + 1 }, precondition)
    .create(collections.devices.doc(deviceId), device)
    .create(collections.activity.doc(randomUUID()), entry)
    .commit();
  return { deviceId, alreadyAdded: false };
}

/** A repeated scan by the owner succeeds, so that they are not told that someone else owns it. */
export const addDevice: Handler<'addDevice'> = async (context, { serial, key, name }) => {
  const [actor] = await Promise.all([readActor(context), verifyLabel(context, { serial, key })]);
  return retryOnConflict(() => claimUnit(context, actor, serial, name));
};
