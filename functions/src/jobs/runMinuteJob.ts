import { expireLeases } from '../control/expireLeases';
import { checkHeartbeats, type HeartbeatCheckContext } from '../heartbeatCheck/checkHeartbeats';
import { watchShareExpiry } from '../shares/watchShareExpiry';

/** The work that starts every minute. A run lasts up to 65 s; a failed task stops no other. */
export async function runMinuteJob(context: HeartbeatCheckContext): Promise<void> {
  const tasks = [checkHeartbeats(context), watchShareExpiry(context), expireLeases(context)];
  const failures = (await Promise.allSettled(tasks)).filter((task) => task.status === 'rejected');
  if (failures.length > 0) {
    const errors = failures.map(({ reason }): unknown => reason);
    throw new AggregateError(errors, `The minute job failed: ${errors.join('; ')}`);
  }
}
