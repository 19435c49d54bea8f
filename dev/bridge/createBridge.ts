import { createServer, type Server } from 'node:http';
import { connect, type Socket } from 'node:net';

import { WebSocketServer, type WebSocket } from 'ws';

import { APP_URL, LOOPBACK_HOST, PORTS } from '../config';
import type { Endpoint } from '../listen';
import { decodeMessage, encodeMessage, MESSAGE_TYPES } from './protocol';

const ALLOWED_ORIGINS = [APP_URL, `http://${LOOPBACK_HOST}:${PORTS.app}`];

/** Maps the address that a page asks for to the one to dial. Undefined means no such host. */
export type ResolveRoute = (requested: Endpoint) => Endpoint | undefined;

function servePage(webSocket: WebSocket, resolveRoute: ResolveRoute): void {
  const sockets = new Map<number, Socket>();

  function openConnection(connectionId: number, address: string): void {
    const [host = '', port] = address.split(':');
    const target = resolveRoute({ host, port: Number(port) });
    // Like an unused address on a real network, an unknown one never answers.
    if (!target) return;

    const send = (type: number, payload?: Uint8Array | string) =>
      webSocket.send(encodeMessage(type, connectionId, payload));
    const socket = connect({ ...target, noDelay: true })
      .on('connect', () => send(MESSAGE_TYPES.open))
      .on('data', (bytes) => send(MESSAGE_TYPES.data, bytes))
      .on('error', (error) => send(MESSAGE_TYPES.close, error.message))
      .on('close', (hadError) => {
        sockets.delete(connectionId);
        if (!hadError) send(MESSAGE_TYPES.close);
      });
    sockets.set(connectionId, socket);
  }

  webSocket.on('message', (message: Buffer) => {
    const { type, connectionId, payload } = decodeMessage(message);
    const socket = sockets.get(connectionId);
    if (type === MESSAGE_TYPES.open)
      openConnection(connectionId, new TextDecoder().decode(payload));
    else if (type === MESSAGE_TYPES.data) socket?.write(payload);
    else if (socket?.connecting) socket.destroy();
    else socket?.destroySoon();
  });
  webSocket.on('error', (error) => console.warn(`Bridge connection failed: ${error.message}`));
  webSocket.on('close', () => sockets.forEach((socket) => socket.destroy()));
}

/** Creates the server through which the browser entry opens TCP connections. */
export function createBridge(resolveRoute: ResolveRoute): Server {
  const webSocketServer = new WebSocketServer({ noServer: true });
  return createServer().on('upgrade', (request, socket, head) => {
    if (!ALLOWED_ORIGINS.includes(request.headers.origin ?? '')) {
      socket.end('HTTP/1.1 403 Forbidden\r\n\r\n');
      return;
    }
    webSocketServer.handleUpgrade(request, socket, head, (webSocket) => {
      servePage(webSocket, resolveRoute);
    });
  });
}
