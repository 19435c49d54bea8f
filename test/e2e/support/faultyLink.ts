import { connect, createServer } from 'node:net';
import { pipeline, Transform } from 'node:stream';

import { LOOPBACK_HOST } from '../../../dev/config';
import { listen } from '../../../dev/listen';

/** A network link that a test can cut, freeze and restore. It carries any number of TCP relays. */
export function createFaultyLink() {
  const listeners = [];
  const sockets = new Set();
  const heldCallbacks = [];
  let state = 'up';

  function runUnlessFrozen(callback) {
    if (state === 'frozen') heldCallbacks.push(callback);
    else callback();
  }

  function createGate() {
    return new Transform({
      transform: (chunk, _encoding, done) => runUnlessFrozen(() => done(null, chunk)),
      flush: runUnlessFrozen,
    });
  }

  function relaySocket(socket, port) {
    if (state === 'cut' || port === undefined) return socket.resetAndDestroy();
    const upstream = connect({ host: LOOPBACK_HOST, port, noDelay: true });
    sockets.add(socket);
    pipeline(socket, createGate(), upstream, createGate(), socket, () => sockets.delete(socket));
  }

  return {
    /** Resolves to a loopback port that leads over this link to `getTargetPort()`. */
    async openRelay(getTargetPort) {
      const server = createServer({ noDelay: true, allowHalfOpen: true }, (socket) =>
        relaySocket(socket, getTargetPort()),
      );
      const listener = await listen(server);
      listeners.push(listener);
      return listener.port;
    },
    /** Resets every open connection, and each new one. */
    cut() {
      state = 'cut';
      for (const socket of sockets) socket.destroy();
    },
    /** Keeps connections open and accepts new ones, but delivers nothing until `restore`. */
    freeze() {
      state = 'frozen';
    },
    restore() {
      state = 'up';
      for (const callback of heldCallbacks.splice(0)) callback();
    },
    close() {
      for (const listener of listeners) listener.close();
    },
  };
}
