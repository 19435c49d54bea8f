import { getTimestamp, type DatabaseContext } from '../context';
import { isAlreadyExists } from '../database/writeConflicts';
import type { PanelAlarm } from '../gateway/panelSchemas';
import { readBoundDevice } from '../units/boundDevices';
import type { UnitSnapshot } from '../units/unit';
import { buildAlarm } from './buildAlarm';

/** Stores a panel's alarm once per `id`. The alarm of a unit without an owner is discarded. */
export async function raiseCustomAlarm(
  context: DatabaseContext,
  unit: UnitSnapshot,
  { id, text }: PanelAlarm,
): Promise<void> {
  const device = await readBoundDevice(context, unit);
  if (!device) return;

  const raisedAt = getTimestamp(context);
  const alarm = buildAlarm(context, device, { type: 'custom', eventKey: id, raisedAt, text });
  try {
    await alarm.ref.create(alarm.data);
  } catch (error) {
    if (!isAlreadyExists(error)) throw error;
  }
}
