import { mapValues } from 'es-toolkit';

import { bindLease } from '@/monitor/bindLease';
import { LeaseKeeper } from '@/monitor/leaseKeeper';

import { openFakeConnection } from './fakeConnection';

export const GRANT = { isGranted: true, requester: null };

/**
 * Opens a fake connection under a `LeaseKeeper`. A test scripts the server by replacing functions
 * of `server`. `messages` lists the calls to the server and to the panel in their order.
 */
export async function openFakeVncSession(testContext, overrides = {}) {
  const messages = [];
  const server = {
    acquire: () => GRANT,
    renew: () => GRANT,
    release() {},
    decline() {},
    request() {},
    takeOver() {},
    withdraw() {},
    ...overrides.server,
  };
  const api = mapValues(server, (_, name) => async (...args) => {
    messages.push([`api.${name}`, ...args].join(' '));
    return server[name]();
  });
  let leaseCount = 0;
  const lease = new LeaseKeeper(api, () => `lease${++leaseCount}`);
  const fakeConnection = await openFakeConnection(testContext, {
    panel: { messages, ...overrides.panel },
    options: { permit: lease },
    beforeOpen: (connection) => bindLease(connection, lease),
  });
  return { ...fakeConnection, lease, server, messages, getControl: lease.store.getState };
}
