import type { Socket } from 'node:net';

import { debounce } from 'es-toolkit';

import type { Access, Desktop, InputEvent } from './desktop';
import { createInputTracker } from './inputTracker';
import { NATIVE_PIXEL_FORMAT } from './pixelFormat';
import { readClientMessage, type ClientMessage } from './readClientMessage';
import type { ReadBytes } from './socketReader';
import { createUpdateSender } from './updateSender';
import { encodeUint16, prefixLength } from './wireFormat';

const POLL_INTERVAL_MS = 50;
const SILENCE_TIMEOUT_MS = 5000;

export interface ViewerOptions {
  desktop: Desktop;
  desktopName: string;
  /** Receives every input message, including those of view-only viewers, which have no effect. */
  onInput?(event: InputEvent): void;
}

/** Serves an authenticated viewer. Rejects when the connection ends. */
export async function serveViewer(
  socket: Socket,
  readBytes: ReadBytes,
  access: Access,
  { desktop, desktopName, onInput }: ViewerOptions,
): Promise<never> {
  // ClientInit's shared flag is ignored: a panel never disconnects one viewer for another.
  await readBytes(1);
  const size = encodeUint16(desktop.size.width, desktop.size.height);
  socket.write(Buffer.concat([size, NATIVE_PIXEL_FORMAT, prefixLength(Buffer.from(desktopName))]));

  const updates = createUpdateSender(socket, desktop);
  const input = createInputTracker(desktop);

  function handleMessage(message: ClientMessage): void {
    switch (message.type) {
      case 'setPixelFormat':
        return updates.setPixelFormat(message.format);
      case 'setEncodings':
        return updates.setEncodings(message.encodings);
      case 'updateRequest':
        return updates.requestUpdate(message.incremental ? undefined : message.area);
      case 'pointer':
      case 'key':
        if (access === 'operate') input.forwardInput(message);
        return onInput?.(message);
    }
  }

  const pollTimer = setInterval(() => updates.sendPendingUpdate(), POLL_INTERVAL_MS);
  // Besides releasing held input, this discards input that TCP would deliver late.
  const disconnectAfterSilence = debounce(() => socket.destroy(), SILENCE_TIMEOUT_MS);
  try {
    while (true) {
      handleMessage(await readClientMessage(readBytes));
      if (access === 'operate') disconnectAfterSilence();
    }
  } finally {
    clearInterval(pollTimer);
    disconnectAfterSilence.cancel();
    input.releaseAll();
  }
}
