import { recordInterruption, recordResults, type BulkRun } from '@/fleet/bulkRun';

import { callApi } from '../firebase/callApi';

interface Options {
  onProgress: (run: BulkRun) => void;
  /** Checked before each request. */
  isCancelled: () => boolean;
}

/** Sends the unanswered requests in turn until one fails, and returns the final state. */
export async function sendBulkRun(
  initialRun: BulkRun,
  { onProgress, isCancelled }: Options,
): Promise<BulkRun> {
  let run = initialRun;
  for (const request of initialRun.pendingRequests) {
    if (run.error !== null || isCancelled()) break;
    const { deviceIds, requestId } = request;
    try {
      const output = await callApi(
        'runBulkAction',
        { deviceIds, action: run.action },
        { requestId },
      );
      run = recordResults(run, request, output.results);
    } catch (error) {
      run = recordInterruption(run, request, error);
    }
    onProgress(run);
  }
  return run;
}
