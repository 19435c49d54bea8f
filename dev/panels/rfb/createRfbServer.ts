import { createServer, type Socket } from 'node:net';

import { authenticateViewer, type Credential } from './authenticateViewer';
import type { Access } from './desktop';
import { serveViewer, type ViewerOptions } from './serveViewer';
import { createSocketReader, DisconnectedError } from './socketReader';

interface RfbServerOptions extends ViewerOptions {
  getCredentials(): Credential[];
}

export function createRfbServer(options: RfbServerOptions) {
  /** The access is undefined until the viewer has authenticated. */
  const connections = new Map<Socket, Access | undefined>();

  async function handleConnection(socket: Socket): Promise<void> {
    const readBytes = createSocketReader(socket);
    connections.set(socket, undefined);
    try {
      const access = await authenticateViewer(socket, readBytes, options.getCredentials());
      connections.set(socket, access);
      if (access) await serveViewer(socket, readBytes, access, options);
    } catch (error) {
      if (error instanceof DisconnectedError) return;
      console.warn(`${options.desktopName} disconnected a viewer: ${String(error)}`);
    } finally {
      connections.delete(socket);
      socket.destroySoon();
    }
  }

  return {
    server: createServer({ noDelay: true }, (socket) => void handleConnection(socket)),
    /** Returns the access of each authenticated viewer. */
    getViewers: () => [...connections.values()].filter((access) => access !== undefined),
    disconnectViewers() {
      for (const socket of connections.keys()) socket.destroy();
    },
  };
}
