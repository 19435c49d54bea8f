import { chunk } from 'es-toolkit';
import pMap from 'p-map';

import { buildAlarm } from '../alarms/buildAlarm';
import { getTimestamp, type DatabaseContext } from '../context';
import { isWriteConflict } from '../database/writeConflicts';
import { readBoundDevices } from '../units/boundDevices';
import type { UnitSnapshot } from '../units/unit';
import { getDeadline } from './deadlines';

const UNITS_PER_COMMIT = 100;
const COMMIT_CONCURRENCY = 5;
const OFFLINE_STATE = { online: false, onlineSince: null };

async function commitOffline(context: DatabaseContext, units: UnitSnapshot[]): Promise<void> {
  const devicesBySerial = await readBoundDevices(context, units);
  const raisedAt = getTimestamp(context);
  const batch = context.db.batch();

  for (const unit of units) {
    batch.update(unit.ref, OFFLINE_STATE, { lastUpdateTime: unit.updateTime });
    const device = devicesBySerial.get(unit.id);
    if (!device) continue;

    const { snapshot } = device;
    const event = { type: 'offline', eventKey: getDeadline(unit), raisedAt } as const;
    const alarm = buildAlarm(context, device, event);
    batch.update(snapshot.ref, OFFLINE_STATE, { lastUpdateTime: snapshot.updateTime });
    batch.create(alarm.ref, alarm.data);
  }
  await batch.commit();
}

/** One conflict fails a whole commit, so a failed commit is split until the conflict is alone. */
async function commitOrSplit(context: DatabaseContext, units: UnitSnapshot[]): Promise<void> {
  try {
    await commitOffline(context, units);
  } catch (error) {
    if (!isWriteConflict(error)) throw error;
    if (units.length === 1) return;
    const halves = chunk(units, Math.ceil(units.length / 2));
    await Promise.all(halves.map((half) => commitOrSplit(context, half)));
  }
}

/**
 * Marks `units` and their devices offline, with one alarm each. A unit that has changed since it
 * was read is skipped, so a concurrent heartbeat wins; if it is still overdue, the next poll has it.
 */
export async function markOffline(context: DatabaseContext, units: UnitSnapshot[]): Promise<void> {
  await pMap(chunk(units, UNITS_PER_COMMIT), (unitChunk) => commitOrSplit(context, unitChunk), {
    concurrency: COMMIT_CONCURRENCY,
  });
}
