import { getTimestamp, type DatabaseContext } from '../context';
import { createIfAbsent } from '../database/writeConflicts';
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
  const boundDevice = await readBoundDevice(context, unit);
  if (!boundDevice) return;

  const raisedAt = getTimestamp(context);
  const alarm = buildAlarm(context, boundDevice, { type: 'custom', eventKey: id, raisedAt, text });
  await createIfAbsent(alarm.ref, alarm.data);
}
