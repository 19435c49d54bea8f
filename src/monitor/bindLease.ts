import type { LeaseKeeper } from './leaseKeeper';
import { isConnectionOpen, type PanelConnection } from './panelConnection';

/**
 * Ties a lease to a connection. It is acquired when the picture arrives, so a phone that cannot
 * reach the panel occupies nothing. It lasts through retries, and its end releases any press.
 */
export function bindLease(connection: PanelConnection, lease: LeaseKeeper): void {
  connection.store.subscribe(({ status }) => {
    if (status === 'live') lease.resume();
    if (!isConnectionOpen(status)) lease.suspend();
  });
  lease.store.subscribe(({ status }) => {
    if (status === 'held') connection.input.repeatLostRelease();
    else connection.input.release();
    // A claim can follow a confirmation dialog that stayed open while the connection ended.
    if (!isConnectionOpen(connection.store.getState().status)) lease.suspend();
  });
}
