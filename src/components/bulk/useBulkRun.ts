import { randomUUID } from 'expo-crypto';
import { useEffect, useRef, useState } from 'react';

import { createBulkRun, isRejected, prepareRetry, type BulkRun } from '@/fleet/bulkRun';
import type { FleetDevice } from '@/fleet/fleetDevice';
import { sendBulkRun } from '@/services/devices/sendBulkRun';
import type { BulkAction } from '@/shared/api/deviceOperations';

/** Runs one bulk action. No further request is sent after the component unmounts. */
export function useBulkRun() {
  const [run, setRun] = useState<BulkRun | null>(null);
  const isMountedRef = useRef(false);
  const isCancelled = () => !isMountedRef.current;

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  /** If the action is rejected as a whole, `run` stays null, so that its form keeps the input. */
  async function startRun(action: BulkAction, devices: FleetDevice[]): Promise<void> {
    const finalRun = await sendBulkRun(createBulkRun(action, devices, randomUUID), {
      onProgress: (currentRun) => setRun(isRejected(currentRun) ? null : currentRun),
      isCancelled,
    });
    if (isRejected(finalRun)) throw finalRun.error;
  }

  async function retryRun(interruptedRun: BulkRun): Promise<void> {
    const nextRun = prepareRetry(interruptedRun, randomUUID);
    setRun(nextRun);
    await sendBulkRun(nextRun, { onProgress: setRun, isCancelled });
  }

  return { run, startRun, retryRun };
}
