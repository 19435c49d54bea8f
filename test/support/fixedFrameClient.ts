import { EventEmitter } from 'node:events';

export const FIXED_FRAME = {
  width: 800,
  height: 480,
  pixels: new Uint8Array(800 * 480 * 4),
  order: 'rgbx',
};

function createVncError(code) {
  return Object.assign(new Error(code), { name: 'VncError', code });
}

/**
 * A `VncClient` that emits one fixed frame. It reads `name`, `isSilent` and `getErrorCode(target)`
 * from `panel`, and appends what it is asked to do to `panel.targets` and `panel.messages`.
 */
export function createFixedFrameClient(panel) {
  const events = new EventEmitter();
  let isConnected = false;

  const createSubscriber = (name) => (handler) => {
    events.on(name, handler);
    return () => events.off(name, handler);
  };

  function send(message) {
    if (isConnected) panel.messages.push(message);
  }

  function respond(frame) {
    setTimeout(() => {
      if (!isConnected || panel.isSilent) return;
      if (frame) events.emit('frame', frame);
      events.emit('response', 'complete');
    }, 1);
  }

  function disconnect(error) {
    if (!isConnected) return;
    isConnected = false;
    events.emit('close', error);
  }

  return {
    async connect(target) {
      panel.targets.push(target);
      const errorCode = panel.getErrorCode(target);
      if (errorCode) throw createVncError(errorCode);
      isConnected = true;
      panel.dropConnection = () => disconnect(createVncError('connection-lost'));
      panel.sendPartialUpdate = () => events.emit('response', 'partial');
      respond(FIXED_FRAME);
      return { name: panel.name, width: FIXED_FRAME.width, height: FIXED_FRAME.height };
    },
    onFrame: createSubscriber('frame'),
    onResponse: createSubscriber('response'),
    onClose: createSubscriber('close'),
    sendPointer: (x, y, pressed) => send(`${pressed ? 'press' : 'release'} ${x},${y}`),
    sendKey: (keysym, pressed) => send(`${pressed ? 'keydown' : 'keyup'} ${keysym}`),
    sendProbe() {
      panel.probeCount++;
      respond();
    },
    setUpdateInterval() {},
    close() {
      send('close');
      disconnect();
    },
  };
}
