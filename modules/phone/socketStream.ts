import type TcpSocket from 'react-native-tcp-socket';

import type { TcpStream } from '../../src/platform/tcp';
import { decodeBase64 } from './decodeBase64';

/** How long `close` waits for writes that a full send buffer holds up. */
const FLUSH_TIMEOUT_MS = 2000;

/** A socket of react-native-tcp-socket as a `TcpStream`. Write to it only after it has connected. */
export class SocketStream implements TcpStream {
  private readonly socket: TcpSocket.Socket;
  private readonly closed: Promise<Error | undefined>;
  private dataHandler: ((bytes: Uint8Array) => void) | undefined;
  /** Data that arrived before `onData`: a VNC server sends first. */
  private readonly earlyChunks: Uint8Array[] = [];
  private isWritable = true;
  private pendingWriteCount = 0;
  private flushTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(socket: TcpSocket.Socket) {
    this.socket = socket;
    socket.setNoDelay(true);
    // With this encoding, the patched library passes the native side's string through.
    socket.setEncoding('base64');
    socket.on('data', (base64) => this.receiveChunk(decodeBase64(base64.toString())));

    this.closed = new Promise((resolve) => {
      const markClosed = (error?: Error) => {
        // Android throws a native exception for a write to a socket that it has released.
        this.isWritable = false;
        clearTimeout(this.flushTimer);
        resolve(error);
      };
      socket.on('error', markClosed);
      socket.on('end', () => markClosed());
      socket.on('close', () => markClosed());
    });
  }

  write(bytes: Uint8Array): void {
    if (!this.isWritable) return;
    this.pendingWriteCount++;
    // A failed write also raises the socket's error event.
    this.socket.write(bytes, undefined, () => {
      this.pendingWriteCount--;
      if (!this.isWritable && this.pendingWriteCount === 0) this.socket.destroy();
    });
  }

  onData(handler: (bytes: Uint8Array) => void): void {
    this.dataHandler = handler;
    for (const chunk of this.earlyChunks.splice(0)) handler(chunk);
  }

  onClose(handler: (error?: Error) => void): void {
    void this.closed.then(handler);
  }

  /** On Android a close can overtake queued writes, such as a button's release. */
  close(): void {
    this.isWritable = false;
    if (this.pendingWriteCount === 0) this.socket.destroy();
    else this.flushTimer ??= setTimeout(() => this.socket.destroy(), FLUSH_TIMEOUT_MS);
  }

  private receiveChunk(chunk: Uint8Array): void {
    if (this.dataHandler) this.dataHandler(chunk);
    else this.earlyChunks.push(chunk);
  }
}
