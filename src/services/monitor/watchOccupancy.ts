import { isEqual } from 'es-toolkit';

import { getOccupancy, type Occupancy } from '@/monitor/occupancy';
import type { VncSession } from '@/shared/documents/vncSession';

import { getDocumentRef } from '../firebase/documents';
import { watchDocument } from '../firebase/listeners';
import { getServerTime } from '../server/serverClock';
import type { BoundUnit } from './createCloudSource';

/** An interval, not a timeout at the expiry, since the estimate of the server's time can change. */
const EXPIRY_CHECK_INTERVAL_MS = 1000;

/** Emits when the occupancy changes, which includes the expiry of a dead phone's lease. */
export function watchOccupancy(
  { deviceId, serial }: BoundUnit,
  onOccupancy: (occupancy: Occupancy) => void,
): () => void {
  let session: VncSession | null | undefined;
  let lastOccupancy: Occupancy | undefined;

  function emitChange(): void {
    if (session === undefined) return;
    const occupancy = getOccupancy(session, serial, getServerTime());
    if (!isEqual(occupancy, lastOccupancy)) onOccupancy(occupancy);
    lastOccupancy = occupancy;
  }

  const timer = setInterval(emitChange, EXPIRY_CHECK_INTERVAL_MS);
  const unsubscribe = watchDocument(getDocumentRef('vncSessions', deviceId), (document) => {
    session = document;
    emitChange();
  });
  return () => {
    clearInterval(timer);
    unsubscribe();
  };
}
