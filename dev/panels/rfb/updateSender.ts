import type { Socket } from 'node:net';

import { intersects, type Rectangle } from '../geometry';
import type { Desktop, Framebuffer } from './desktop';
import { hasTileChanged, splitIntoTiles } from './tiles';
import { createUpdateEncoder } from './updateEncoder';

/** Answers one viewer's update requests with the tiles that changed since its last update. */
export function createUpdateSender(socket: Socket, desktop: Desktop) {
  const { encodeUpdate, setEncodings, setPixelFormat } = createUpdateEncoder();
  const tiles = splitIntoTiles(desktop.size);
  let sentFrame: Framebuffer | undefined;
  let isRequestPending = false;

  /** Tiles that intersect `forcedArea` are sent even if they are unchanged. */
  function sendPendingUpdate(forcedArea?: Rectangle): void {
    if (!isRequestPending) return;
    const frame = desktop.getFramebuffer();
    const dirtyTiles = tiles.filter(
      (tile) =>
        !sentFrame ||
        (forcedArea && intersects(forcedArea, tile)) ||
        hasTileChanged(sentFrame, frame, tile),
    );
    sentFrame = frame;
    if (dirtyTiles.length === 0) return;
    isRequestPending = false;
    socket.write(encodeUpdate(frame, dirtyTiles));
  }

  function requestUpdate(forcedArea?: Rectangle): void {
    isRequestPending = true;
    sendPendingUpdate(forcedArea);
  }

  return { setEncodings, setPixelFormat, requestUpdate, sendPendingUpdate };
}
