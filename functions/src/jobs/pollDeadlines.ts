import { clamp } from 'es-toolkit';

import type { Clock } from '../clock';

/** The minute until the next run, and a margin for a late start of that run. */
const RUN_DURATION_MS = 65_000;
const MIN_POLL_INTERVAL_MS = 1000;
const MAX_POLL_INTERVAL_MS = 2000;

interface DeadlineTask {
  /** Returns the earliest unhandled deadline at or before `endTime`, if there is one. */
  findNextDeadline(endTime: number): Promise<number | undefined>;
  /** Handles what is overdue. `deadline` is the earliest one, and may still be in the future. */
  poll(deadline: number): Promise<void>;
}

/**
 * Cloud Scheduler starts a job at most once a minute. To meet deadlines in between, this polls
 * `task` for as long as one falls before the next start.
 */
export async function pollDeadlines(clock: Clock, task: DeadlineTask): Promise<void> {
  const endTime = clock.now() + RUN_DURATION_MS;
  while (clock.now() <= endTime) {
    const pollTime = clock.now();
    const deadline = await task.findNextDeadline(endTime);
    if (deadline === undefined) return;

    await task.poll(deadline);
    const intervalMs = clamp(deadline - pollTime, MIN_POLL_INTERVAL_MS, MAX_POLL_INTERVAL_MS);
    await clock.sleep(Math.max(0, pollTime + intervalMs - clock.now()));
  }
}
