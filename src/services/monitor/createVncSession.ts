import { randomUUID } from 'expo-crypto';

import { bindLease } from '@/monitor/bindLease';
import type { ControlApi } from '@/monitor/controlState';
import { LeaseKeeper } from '@/monitor/leaseKeeper';

import { callApi } from '../firebase/callApi';
import { createConnection } from './createConnection';
import { createCloudSource, type BoundUnit } from './createCloudSource';

/** Leaves time for a second attempt before the lease's input deadline. */
const RENEWAL_TIMEOUT_MS = 7000;

function createControlApi(unit: BoundUnit): ControlApi {
  return {
    acquire: (leaseId) => callApi('acquireControl', { ...unit, leaseId }),
    renew: (leaseId) =>
      callApi('renewControl', { ...unit, leaseId }, { timeoutMs: RENEWAL_TIMEOUT_MS }),
    release: (leaseId) => callApi('releaseControl', { ...unit, leaseId }),
    decline: (leaseId, requesterId) =>
      callApi('declineControlRequest', { ...unit, leaseId, requesterId }),
    request: () => callApi('requestControl', unit),
    takeOver: () => callApi('takeOverControl', unit),
    withdraw: () => callApi('withdrawControlRequest', unit),
  };
}

/** Creates a connection to a cloud panel that sends input only while it holds the unit's lease. */
export function createVncSession(unit: BoundUnit, canOperate: boolean) {
  const lease = new LeaseKeeper(createControlApi(unit), randomUUID);
  const connection = createConnection(createCloudSource(unit), { permit: lease });
  if (canOperate) bindLease(connection, lease);
  return { connection, lease };
}
