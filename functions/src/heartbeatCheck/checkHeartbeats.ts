import { remove } from 'es-toolkit';
import { logger } from 'firebase-functions/logger';

import type { GatewayProbe } from '../adapters';
import type { Context, DatabaseContext } from '../context';
import { pollDeadlines } from '../jobs/pollDeadlines';
import type { UnitSnapshot } from '../units/unit';
import { findUnitsDueBy, getDeadline, isOverdue } from './deadlines';
import { recordRunStart, startGracePeriod } from './gracePeriod';
import { markOffline } from './markOffline';

/** A unit that is due within this time has missed a heartbeat, so healthy units are not loaded. */
const LOOKAHEAD_MS = 55_000;
const MAX_QUEUE_LENGTH = 2000;

export type HeartbeatCheckContext = DatabaseContext & Pick<Context, 'gatewayProbe'>;

async function isGatewayReachable(gatewayProbe: GatewayProbe): Promise<boolean> {
  try {
    await gatewayProbe.checkHealth();
    return true;
  } catch (error) {
    logger.error('The gateway is unreachable; no panel is marked offline', error);
    return false;
  }
}

/** Marks each unit offline when its deadline passes, unless the server itself was unavailable. */
export async function checkHeartbeats(context: HeartbeatCheckContext): Promise<void> {
  const { clock, gatewayProbe } = context;
  let graceUntil = await recordRunStart(context);
  // Loaded ahead of their deadlines, so that the time a query takes delays no alarm.
  let queuedUnits: UnitSnapshot[] = [];

  await pollDeadlines(clock, {
    async findNextDeadline(endTime) {
      if (queuedUnits.length === 0) {
        const lookaheadTime = Math.min(endTime, clock.now() + LOOKAHEAD_MS);
        queuedUnits = await findUnitsDueBy(context, lookaheadTime, MAX_QUEUE_LENGTH);
      }
      const unit = queuedUnits[0] ?? (await findUnitsDueBy(context, endTime, 1))[0];
      return unit && getDeadline(unit);
    },
    async poll() {
      if (!(await isGatewayReachable(gatewayProbe))) graceUntil = await startGracePeriod(context);
      if (clock.now() < graceUntil) return;
      const overdueUnits = remove(queuedUnits, (unit) => isOverdue(unit, clock.now()));
      await markOffline(context, overdueUnits);
    },
  });
}
