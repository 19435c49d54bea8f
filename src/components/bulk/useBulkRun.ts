import { randomUUID } from 'expo-crypto';
import { useEffect, useRef, useState } from 'react';

import {
  createBulkRun,
  isRejected,
  listDoneDeviceIds,
  prepareRetry,
  type BulkRun,
} from '@/fleet/bulkRun';
import type { FleetDevice } from '@/fleet/fleetDevice';
import { sendBulkRun } from '@/services/devices/sendBulkRun';
import type { BulkAction } from '@/shared/api/deviceOperations';
import { removeDeletedDevices } from '@/stores/deviceStore';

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

  function showProgress(currentRun: BulkRun): void {
    setRun(currentRun);
    if (currentRun.action.type === 'delete') removeDeletedDevices(listDoneDeviceIds(currentRun));
  }

  /** If the action is rejected as a whole, `run` stays null, so that its form keeps the input. */
  async function startRun(action: BulkAction, devices: FleetDevice[]): Promise<void> {
    const finalRun = await sendBulkRun(createBulkRun(action, devices, randomUUID), {
      onProgress: (currentRun) => {
        if (!isRejected(currentRun)) showProgress(currentRun);
      },
      isCancelled,
    });
    if (isRejected(finalRun)) throw finalRun.error;
  }

  async function retryRun(interruptedRun: BulkRun): Promise<void> {
    const nextRun = prepareRetry(interruptedRun, randomUUID);
    setRun(nextRun);
    await sendBulkRun(nextRun, { onProgress: showProgress, isCancelled });
  }

  return { run, startRun, retryRun };
}
