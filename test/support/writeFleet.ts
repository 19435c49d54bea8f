import { randomBytes, randomUUID } from 'node:crypto';

import { range } from 'es-toolkit';

import { getTimestamp, type DatabaseContext } from '../../functions/src/context';
import { buildDevice } from '../../functions/src/devices/addDevice';
import { buildUnit, type UnitCredentials } from '../../functions/src/units/unit';

export function createUnitCredentials(): UnitCredentials {
  const createCode = () => randomBytes(6).toString('hex').toUpperCase();
  return { serial: `PH${createCode()}`, key: createCode(), secret: randomUUID() };
}

/** Writes `deviceCount` devices with their units in one commit: far faster than `addDevice`. */
export async function writeFleet(context: DatabaseContext, ownerId: string, deviceCount: number) {
  const { db, collections } = context;
  const createdAt = getTimestamp(context);
  const devices = range(1, deviceCount + 1).map((number) => ({
    ...createUnitCredentials(),
    id: randomUUID(),
    name: `Line ${number}`,
  }));

  const batch = db.batch();
  for (const device of devices) {
    const { id, serial, name } = device;
    const unit = { ...buildUnit(device), deviceId: id, epoch: 1 };
    batch.create(collections.units.doc(serial), unit);
    batch.create(
      collections.devices.doc(id),
      buildDevice(unit, { serial, name, ownerId, createdAt }),
    );
  }
  await batch.commit();
  return devices;
}
