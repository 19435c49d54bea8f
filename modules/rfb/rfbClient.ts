import { clamp } from 'es-toolkit';

import type { OpenTcp, TcpStream } from '../../src/platform/tcp';
import type { Frame, VncClient, VncServerInfo, VncTarget } from '../../src/platform/vncClient';
import { ByteQueue } from './byteQueue';
import {
  encodeKeyEvent,
  encodePointerEvent,
  encodeSetEncodings,
  encodeSetPixelFormat,
} from './clientMessages';
import { chooseEncodings } from './decoders';
import { Emitter } from './emitter';
import { Framebuffer } from './framebuffer';
import { performHandshake, type HandshakeResult } from './handshake';
import { createChunkHandler, type Parser } from './parser';
import { PixelConverter } from './pixelConverter';
import { choosePixelFormat } from './pixelFormat';
import { RfbError } from './rfbError';
import { ServerMessageReader, type UpdateContent } from './serverMessages';
import { UpdateRequester } from './updateRequester';

const DEFAULT_CONNECT_TIMEOUT_MS = 8000;

/** The state that exists only between ServerInit and the close. */
interface Session {
  framebuffer: Framebuffer;
  converter: PixelConverter;
  messages: ServerMessageReader;
  requester: UpdateRequester;
}

interface PendingConnect {
  resolve: (serverInfo: VncServerInfo) => void;
  reject: (error: RfbError) => void;
}

export class RfbClient implements VncClient {
  private readonly frameEvent = new Emitter<Frame>();
  private readonly responseEvent = new Emitter<'partial' | 'complete'>();
  private readonly closeEvent = new Emitter<Error | undefined>();
  readonly onFrame = this.frameEvent.subscribe;
  readonly onResponse = this.responseEvent.subscribe;
  readonly onClose = this.closeEvent.subscribe;

  private readonly openTcp: OpenTcp;
  private readonly input = new ByteQueue();
  private stream: TcpStream | undefined;
  private pendingConnect: PendingConnect | undefined;
  private handshakeTimer: ReturnType<typeof setTimeout> | undefined;
  private session: Session | undefined;
  private updateIntervalMs = 0;
  private isClosed = false;

  constructor(openTcp: OpenTcp) {
    this.openTcp = openTcp;
  }

  connect(target: VncTarget): Promise<VncServerInfo> {
    const { host, port, connectTimeoutMs = DEFAULT_CONNECT_TIMEOUT_MS } = target;
    return new Promise((resolve, reject) => {
      if (this.pendingConnect || this.session || this.isClosed) {
        throw new RfbError('connection-lost', 'connect() was called on a used or closed client');
      }
      this.pendingConnect = { resolve, reject };
      this.openTcp(host, port, connectTimeoutMs).then(
        (stream) => this.attachStream(stream, target, connectTimeoutMs),
        (cause) =>
          this.terminate(new RfbError('unreachable', `Cannot connect to ${host}:${port}`, cause)),
      );
    });
  }

  sendPointer(x: number, y: number, pressed: boolean): void {
    if (!this.session) return;
    const { width, height } = this.session.framebuffer;
    const column = clamp(Math.floor(x), 0, width - 1);
    const row = clamp(Math.floor(y), 0, height - 1);
    this.write(encodePointerEvent(column, row, pressed));
  }

  sendKey(keysym: number, pressed: boolean): void {
    if (this.session) this.write(encodeKeyEvent(keysym, pressed));
  }

  sendProbe(): void {
    this.session?.requester.sendProbe();
  }

  setUpdateInterval(intervalMs: number): void {
    this.updateIntervalMs = intervalMs;
    this.session?.requester.setInterval(intervalMs);
  }

  close(): void {
    this.terminate();
  }

  private readonly write = (bytes: Uint8Array): void => this.stream?.write(bytes);

  private attachStream(stream: TcpStream, target: VncTarget, timeoutMs: number): void {
    if (this.isClosed) return stream.close();

    this.stream = stream;
    this.handshakeTimer = setTimeout(
      () => this.terminate(new RfbError('timeout', `The handshake exceeded ${timeoutMs} ms`)),
      timeoutMs,
    );
    const parseChunk = createChunkHandler(this.input, this.runProtocol(target));
    stream.onData((chunk) => this.receiveChunk(chunk, parseChunk));
    stream.onClose((cause) =>
      this.terminate(new RfbError('connection-lost', 'The connection closed unexpectedly', cause)),
    );
  }

  private receiveChunk(chunk: Uint8Array, parseChunk: (chunk: Uint8Array) => void): void {
    if (this.isClosed) return;
    try {
      parseChunk(chunk);
    } catch (error) {
      if (error instanceof RfbError) return this.terminate(error);
      // An exception from a subscriber has ended the parser, so the picture would freeze.
      this.terminate(new RfbError('connection-lost', 'An exception stopped the parser', error));
      throw error;
    }
    if (this.session?.messages.isReadingUpdate) this.responseEvent.emit('partial');
  }

  private *runProtocol(target: VncTarget): Parser {
    const handshake = yield* performHandshake(this.input, this.write, target);
    if (this.isClosed) return;

    const session = this.startSession(handshake);
    while (!this.isClosed) {
      // A server merges pending requests, so even the reply to a probe consumes the previous one.
      session.requester.requestUpdate();
      this.publishUpdate(session, yield* session.messages.readNextUpdate());
    }
  }

  private startSession({
    name,
    width,
    height,
    pixelFormat,
    roundTripMs,
  }: HandshakeResult): Session {
    const format = choosePixelFormat(pixelFormat);
    const converter = new PixelConverter(format);
    const framebuffer = new Framebuffer(width, height);
    const session = {
      framebuffer,
      converter,
      messages: new ServerMessageReader({ input: this.input, framebuffer, converter }),
      requester: new UpdateRequester(framebuffer, this.write, this.updateIntervalMs),
    };

    clearTimeout(this.handshakeTimer);
    this.session = session;
    this.pendingConnect?.resolve({ name, width, height });
    this.pendingConnect = undefined;

    // Sent even for the native format: servers are tested against viewers that always send it.
    this.write(encodeSetPixelFormat(format));
    this.write(encodeSetEncodings(chooseEncodings(roundTripMs)));
    return session;
  }

  private publishUpdate(session: Session, content: UpdateContent): void {
    const isProbeReply = content === 'probe' && session.requester.hasSentProbe;
    if (content !== 'none' && !isProbeReply) {
      const { width, height, pixels } = session.framebuffer;
      const order = session.converter.frameOrder;
      this.frameEvent.emit({ width, height, pixels: new Uint8Array(pixels.buffer), order });
    }
    if (!this.isClosed) this.responseEvent.emit('complete');
  }

  private terminate(error?: RfbError): void {
    if (this.isClosed) return;
    const { stream, session, pendingConnect } = this;
    this.isClosed = true;
    this.stream = this.session = this.pendingConnect = undefined;

    clearTimeout(this.handshakeTimer);
    session?.requester.dispose();
    stream?.close();
    pendingConnect?.reject(error ?? new RfbError('connection-lost', 'close() aborted connect()'));
    if (session) this.closeEvent.emit(error);
  }
}
