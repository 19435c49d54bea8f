import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

import { runDailyCleanup } from '../../functions/src/jobs/runDailyCleanup';
import { runMinuteJob } from '../../functions/src/jobs/runMinuteJob';
import { getDevContext } from '../functions/getDevContext';
import { onShutdown } from './lifecycle';

const SCHEDULE = [
  { runJob: runMinuteJob, intervalMs: millisecondsInMinute },
  { runJob: runDailyCleanup, intervalMs: millisecondsInDay },
];

/** Stands in for Cloud Scheduler: runs each job now, and then at its interval. */
export function startScheduler(): void {
  for (const { runJob, intervalMs } of SCHEDULE) {
    const startRun = () => {
      runJob(getDevContext()).catch((error) => console.error(`${runJob.name} failed:`, error));
    };
    const timer = setInterval(startRun, intervalMs);
    onShutdown(() => clearInterval(timer));
    startRun();
  }
}
