import { randomUUID } from 'node:crypto';

import { Timestamp } from 'firebase-admin/firestore';

import { buildAlarm } from '../../functions/src/alarms/buildAlarm';
import { readBoundDevice } from '../../functions/src/units/boundDevices';

/**
 * Stores one alarm of `device` for each `{ type, text, raisedAt }` in `events`, addressed to the
 * device's current recipients. Returns the alarms, each with its `id`.
 */
export async function raiseAlarms({ context }, device, events) {
  const unit = await context.collections.units.doc(device.serial).get();
  const boundDevice = await readBoundDevice(context, unit);
  const alarms = events.map(({ type = 'custom', text, raisedAt = context.clock.now() }) =>
    buildAlarm(context, boundDevice, {
      type,
      text,
      eventKey: randomUUID(),
      raisedAt: Timestamp.fromMillis(raisedAt),
    }),
  );

  const batch = context.db.batch();
  for (const { ref, data } of alarms) batch.create(ref, data);
  await batch.commit();
  return alarms.map(({ ref, data }) => ({ id: ref.id, ...data }));
}

export async function raiseAlarm(backend, device, event = { text: 'Oil temperature high' }) {
  const [alarm] = await raiseAlarms(backend, device, [event]);
  return alarm;
}
