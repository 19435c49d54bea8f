import { once } from 'node:events';
import { connect } from 'node:net';

import type { OpenTcp } from '@/platform/tcp';

export const openNodeTcp: OpenTcp = async (host, port, timeoutMs) => {
  const socket = connect({ host, port, noDelay: true });
  await once(socket, 'connect', { signal: AbortSignal.timeout(timeoutMs) });
  let failure: Error | undefined;
  socket.on('error', (error) => (failure = error));
  return {
    write: (bytes) => socket.write(bytes),
    onData: (handler) => socket.on('data', handler),
    onClose: (handler) => socket.on('close', () => handler(failure)),
    close: () => socket.destroySoon(),
  };
};
