import type { OpenTcp } from '@/platform/tcp';

import { decodeMessage, encodeMessage, MESSAGE_TYPES } from '../bridge/protocol';
import { LOOPBACK_HOST, PORTS } from '../config';

interface ConnectionHandlers {
  onOpen(): void;
  onData?(bytes: Uint8Array): void;
  onClose(error?: Error): void;
}

const connections = new Map<number, ConnectionHandlers>();
let nextConnectionId = 0;
let bridge: Promise<WebSocket> | undefined;

function endConnection(connectionId: number, errorMessage?: string): void {
  const handlers = connections.get(connectionId);
  connections.delete(connectionId);
  handlers?.onClose(errorMessage ? new Error(errorMessage) : undefined);
}

function handleMessage({ data }: MessageEvent<ArrayBuffer>): void {
  const { type, connectionId, payload } = decodeMessage(new Uint8Array(data));
  if (type === MESSAGE_TYPES.open) connections.get(connectionId)?.onOpen();
  else if (type === MESSAGE_TYPES.data) connections.get(connectionId)?.onData?.(payload);
  else endConnection(connectionId, new TextDecoder().decode(payload));
}

function connectBridge(): Promise<WebSocket> {
  return new Promise((resolve) => {
    const webSocket = new WebSocket(`ws://${LOOPBACK_HOST}:${PORTS.bridge}`);
    webSocket.binaryType = 'arraybuffer';
    webSocket.onopen = () => resolve(webSocket);
    webSocket.onmessage = handleMessage;
    webSocket.onclose = () => {
      bridge = undefined;
      for (const id of [...connections.keys()]) endConnection(id, 'The bridge is unreachable');
    };
  });
}

function sendMessage(type: number, connectionId: number, payload?: Uint8Array | string): void {
  if (!connections.has(connectionId)) return;
  const message = encodeMessage(type, connectionId, payload);
  bridge ??= connectBridge();
  void bridge.then((webSocket) => webSocket.send(message));
}

function closeConnection(connectionId: number, errorMessage?: string): void {
  sendMessage(MESSAGE_TYPES.close, connectionId);
  queueMicrotask(() => endConnection(connectionId, errorMessage));
}

/** Opens a TCP connection through the bridge in dev/bridge. */
export const openTcp: OpenTcp = (host, port, timeoutMs) =>
  new Promise((resolve, reject) => {
    const connectionId = nextConnectionId++;
    const timer = setTimeout(() => {
      closeConnection(connectionId, `No connection to ${host}:${port} within ${timeoutMs} ms`);
    }, timeoutMs);

    const handlers: ConnectionHandlers = {
      onClose: reject,
      onOpen() {
        clearTimeout(timer);
        resolve({
          write: (bytes) => sendMessage(MESSAGE_TYPES.data, connectionId, bytes),
          onData: (onData) => Object.assign(handlers, { onData }),
          onClose: (onClose) => Object.assign(handlers, { onClose }),
          close: () => closeConnection(connectionId),
        });
      },
    };
    connections.set(connectionId, handlers);
    sendMessage(MESSAGE_TYPES.open, connectionId, `${host}:${port}`);
  });
