import { encodeUpdateRequest } from './clientMessages';
import type { Framebuffer, Rectangle } from './framebuffer';

const PROBE_AREA: Rectangle = { x: 0, y: 0, width: 1, height: 1 };

export function isProbeArea({ x, y, width, height }: Rectangle): boolean {
  return x + width <= PROBE_AREA.width && y + height <= PROBE_AREA.height;
}

/** Sends FramebufferUpdateRequest messages for the screen, at most one per interval. */
export class UpdateRequester {
  hasSentProbe = false;
  private readonly framebuffer: Framebuffer;
  private readonly write: (bytes: Uint8Array) => void;
  private intervalMs: number;
  private intervalTimer: ReturnType<typeof setTimeout> | undefined;
  private isRequestDeferred = false;
  private lastRequestedArea: Rectangle | undefined;

  constructor(framebuffer: Framebuffer, write: (bytes: Uint8Array) => void, intervalMs: number) {
    this.framebuffer = framebuffer;
    this.write = write;
    this.intervalMs = intervalMs;
  }

  /** Requests the screen's changes, or all of it at first and after a resize. */
  requestUpdate(): void {
    this.isRequestDeferred = this.intervalTimer !== undefined;
    if (this.isRequestDeferred) return;

    const { width, height } = this.framebuffer;
    const isIncremental =
      width === this.lastRequestedArea?.width && height === this.lastRequestedArea.height;
    this.lastRequestedArea = { x: 0, y: 0, width, height };
    if (this.intervalMs > 0) this.startInterval();
    this.write(encodeUpdateRequest(this.lastRequestedArea, isIncremental));
  }

  /** Bypasses the interval and does not restart it. */
  sendProbe(): void {
    this.hasSentProbe = true;
    this.write(encodeUpdateRequest(PROBE_AREA, false));
  }

  setInterval(intervalMs: number): void {
    if (intervalMs === this.intervalMs) return;
    this.intervalMs = intervalMs;
    clearTimeout(this.intervalTimer);
    if (intervalMs > 0) this.startInterval();
    else this.endInterval();
  }

  dispose(): void {
    clearTimeout(this.intervalTimer);
  }

  private startInterval(): void {
    this.intervalTimer = setTimeout(() => this.endInterval(), this.intervalMs);
  }

  private endInterval(): void {
    this.intervalTimer = undefined;
    if (this.isRequestDeferred) this.requestUpdate();
  }
}
