import { buildAlarm } from '../alarms/buildAlarm';
import { getTimestamp, type DatabaseContext } from '../context';
import { getExisting } from '../database/snapshots';
import { mapChunks } from '../database/transactions';
import { retryOnConflict } from '../database/writeConflicts';
import { readBoundDevices, updateBoundDevice } from '../units/boundDevices';
import { CLEARED_SITE_FIELDS, type UnitSnapshot } from '../units/unit';
import { getDeadline, isOverdue } from './deadlines';

const OFFLINE_STATE = { online: false, onlineSince: null };

/** A deleted or replaced panel reports its site again for as long as it runs there. */
const UNBOUND_OFFLINE_STATE = { ...OFFLINE_STATE, ...CLEARED_SITE_FIELDS };

async function commitOffline(context: DatabaseContext, refs: UnitSnapshot['ref'][]): Promise<void> {
  const raisedAt = getTimestamp(context);
  const units = await getExisting(context.db, refs);
  const overdueUnits = units.filter((unit) => isOverdue(unit, raisedAt.toMillis()));
  if (overdueUnits.length === 0) return;

  const devicesBySerial = await readBoundDevices(context, overdueUnits);
  const batch = context.db.batch();
  for (const unit of overdueUnits) {
    const boundDevice = devicesBySerial.get(unit.id);
    const unitState = boundDevice ? OFFLINE_STATE : UNBOUND_OFFLINE_STATE;
    batch.update(unit.ref, unitState, { lastUpdateTime: unit.updateTime });
    if (!boundDevice) continue;

    const event = { type: 'offline', eventKey: getDeadline(unit), raisedAt } as const;
    const alarm = buildAlarm(context, boundDevice, event);
    updateBoundDevice(context, batch, boundDevice, OFFLINE_STATE);
    batch.create(alarm.ref, alarm.data);
  }
  await batch.commit();
}

/**
 * Marks those of `units` that are still overdue offline, with their devices and one alarm each.
 * A concurrent heartbeat fails the commit's precondition, and the retry then omits that unit.
 */
export async function markOffline(context: DatabaseContext, units: UnitSnapshot[]): Promise<void> {
  const unitRefs = units.map(({ ref }) => ref);
  await mapChunks(unitRefs, (refs) => retryOnConflict(() => commitOffline(context, refs)));
}
