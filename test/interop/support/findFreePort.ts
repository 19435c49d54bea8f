import { createServer } from 'node:net';

import { listen } from '../../../dev/listen';

/** Returns an unused loopback port, for a program that cannot listen on port 0. */
export async function findFreePort() {
  const listener = await listen(createServer());
  listener.close();
  return listener.port;
}
