import { range } from 'es-toolkit';
import { Timestamp } from 'firebase-admin/firestore';

import type { DatabaseContext } from '../context';
import { UNIT_SHARD_COUNT, type UnitSnapshot } from '../units/unit';

export const OFFLINE_TIMEOUT_MS = 90_000;

/** Returns the time from which `unit` counts as offline unless it sends a heartbeat. */
export function getDeadline(unit: UnitSnapshot): number {
  return (unit.data().lastHeartbeatAt?.toMillis() ?? 0) + OFFLINE_TIMEOUT_MS;
}

export function isOverdue(unit: UnitSnapshot, now: number): boolean {
  return unit.data().online && getDeadline(unit) <= now;
}

/** Returns at most `limit` online units whose deadline is at or before `time`, earliest first. */
export async function findUnitsDueBy(
  { collections }: DatabaseContext,
  time: number,
  limit: number,
): Promise<UnitSnapshot[]> {
  const { docs } = await collections.units
    .where('shard', 'in', range(UNIT_SHARD_COUNT))
    .where('online', '==', true)
    .where('lastHeartbeatAt', '<=', Timestamp.fromMillis(time - OFFLINE_TIMEOUT_MS))
    .orderBy('lastHeartbeatAt')
    .limit(limit)
    .get();
  return docs;
}
