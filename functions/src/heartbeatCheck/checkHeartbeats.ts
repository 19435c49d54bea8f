import { logger } from 'firebase-functions/logger';

import type { GatewayProbe } from '../adapters';
import type { Context, DatabaseContext } from '../context';
import { pollDeadlines } from '../jobs/pollDeadlines';
import { findUnitsDueBy, getDeadline } from './deadlines';
import { recordRunStart, startGracePeriod } from './gracePeriod';
import { markOffline } from './markOffline';

const UNITS_PER_POLL = 1000;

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

  await pollDeadlines(clock, {
    async findNextDeadline(endTime) {
      const [unit] = await findUnitsDueBy(context, endTime, 1);
      return unit && getDeadline(unit);
    },
    async poll(deadline) {
      if (!(await isGatewayReachable(gatewayProbe))) graceUntil = await startGracePeriod(context);
      if (clock.now() < Math.max(deadline, graceUntil)) return;
      await markOffline(context, await findUnitsDueBy(context, clock.now(), UNITS_PER_POLL));
    },
  });
}
