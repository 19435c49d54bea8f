import { once } from 'node:events';
import type { AddressInfo, Server, Socket } from 'node:net';

import { LOOPBACK_HOST } from './config';

export interface Endpoint {
  host: string;
  port: number;
}

export interface Listener {
  port: number;
  /** Stops listening and destroys every open connection. */
  close(): void;
}

/** Starts `server`. With `port` 0, the system picks a free port. */
export async function listen(server: Server, port = 0, host = LOOPBACK_HOST): Promise<Listener> {
  const sockets = new Set<Socket>();
  function trackSocket(socket: Socket): void {
    sockets.add(socket);
    socket.on('close', () => sockets.delete(socket));
  }
  server.on('connection', trackSocket);
  await once(server.listen(port, host), 'listening');

  return {
    port: (server.address() as AddressInfo).port,
    close() {
      server.off('connection', trackSocket).close();
      for (const socket of sockets) socket.destroy();
    },
  };
}
