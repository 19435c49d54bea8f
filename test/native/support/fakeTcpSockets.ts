/**
 * Installs a fake of react-native-tcp-socket's native module, so that the library's own JavaScript
 * runs unchanged. Import this file before the library.
 */
import { DeviceEventEmitter, NativeModules } from 'react-native';

class FakeNativeSocket {
  noDelay = false;
  isDestroyed = false;
  /** The bytes that reached the network. */
  sentBytes = [];
  queuedWrites = [];

  constructor(id, options) {
    this.id = id;
    this.options = options;
  }

  emit(eventName, payload = {}) {
    DeviceEventEmitter.emit(eventName, { id: this.id, ...payload });
  }

  completeConnect() {
    this.emit('connect', { connection: {} });
  }

  receiveBytes(bytes) {
    this.emit('data', { data: Buffer.from(bytes).toString('base64') });
  }

  completeNextWrite() {
    const { base64, msgId } = this.queuedWrites.shift();
    this.sentBytes.push(...Buffer.from(base64, 'base64'));
    this.emit('written', { msgId });
  }

  /** Drops queued writes, as a close does on Android. */
  destroy() {
    if (this.isDestroyed) return;
    this.isDestroyed = true;
    this.queuedWrites = [];
    void Promise.resolve().then(() => this.emit('close'));
  }
}

/** Every socket that the library has asked for, oldest first. */
export const nativeSockets = [];

const findSocket = (id) => nativeSockets.find((socket) => socket.id === id);

function getOpenSocket(id) {
  if (findSocket(id).isDestroyed) throw new Error(`No socket with id ${id}`);
  return findSocket(id);
}

NativeModules.TcpSockets = {
  addListener() {},
  removeListeners() {},
  connect: (id, _host, _port, options) => nativeSockets.push(new FakeNativeSocket(id, options)),
  setNoDelay: (id, noDelay) => (getOpenSocket(id).noDelay = noDelay),
  write: (id, base64, msgId) => getOpenSocket(id).queuedWrites.push({ base64, msgId }),
  end: (id) => findSocket(id).destroy(),
  destroy: (id) => findSocket(id).destroy(),
};
