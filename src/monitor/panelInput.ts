import { isEqual } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';

import type { VncClient } from '@/platform/vncClient';

import type { PointerTarget } from './touchInterpreter';
import type { Point } from './viewport';

/** RFB acknowledges no input. A response this long after a release implies that it arrived. */
const DELIVERY_TIME_MS = 1000;

/** The authority to send input. */
export interface InputPermit {
  isValid(): boolean;
  recordInput(): void;
}

interface InputChannel {
  getClient(): VncClient | undefined;
  /** True if the user sees the current picture of the right machine. */
  isReady(): boolean;
}

/** The only sender of input. What cannot be sent at once is dropped, never queued. */
export class PanelInput implements PointerTarget {
  readonly store = createStore(() => ({ isLocked: false, isReleaseUncertain: false }));
  private readonly channel: InputChannel;
  private readonly permit: InputPermit | undefined;
  private pressedPoint: Point | null = null;
  private unconfirmedRelease: { point: Point; sentAt: number; client?: VncClient } | null = null;

  /** Without a `permit`, no input is ever sent. */
  constructor(channel: InputChannel, permit?: InputPermit) {
    this.channel = channel;
    this.permit = permit;
  }

  isEnabled(): boolean {
    return !!this.permit?.isValid() && this.channel.isReady() && !this.store.getState().isLocked;
  }

  isPressed(): boolean {
    return this.pressedPoint !== null;
  }

  setLocked(isLocked: boolean): void {
    if (isLocked) this.release();
    this.store.setState({ isLocked });
  }

  press(point: Point): void {
    if (!this.isEnabled()) return this.release();
    this.pressedPoint = point;
    this.channel.getClient()?.sendPointer(point.x, point.y, true);
    this.permit?.recordInput();
  }

  /** Does nothing after a forced release, so that a resting finger does not press again. */
  move(point: Point): void {
    if (this.pressedPoint && !isEqual(point, this.pressedPoint)) this.press(point);
  }

  release(): void {
    if (this.pressedPoint) this.sendRelease(this.pressedPoint);
    this.pressedPoint = null;
  }

  /** Presses and releases each key. Returns false if nothing was sent. */
  typeKeys(keysyms: number[]): boolean {
    if (!this.isEnabled()) return false;
    for (const keysym of keysyms) {
      this.channel.getClient()?.sendKey(keysym, true);
      this.channel.getClient()?.sendKey(keysym, false);
    }
    this.permit?.recordInput();
    return true;
  }

  dismissWarning(): void {
    this.store.setState({ isReleaseUncertain: false });
  }

  handleResponse(): void {
    const release = this.unconfirmedRelease;
    if (!release) return;
    if (release.client !== this.channel.getClient()) return this.repeatLostRelease();
    if (performance.now() - release.sentAt >= DELIVERY_TIME_MS) this.unconfirmedRelease = null;
  }

  handleInterruption(): void {
    this.release();
    if (this.unconfirmedRelease) this.store.setState({ isReleaseUncertain: true });
  }

  /**
   * Repeats a release that an earlier connection may not have delivered. It waits for a valid
   * permit, since it could otherwise end another user's press.
   */
  repeatLostRelease(): void {
    const release = this.unconfirmedRelease;
    const isLost = release && release.client !== this.channel.getClient();
    if (isLost && this.permit?.isValid()) this.sendRelease(release.point);
  }

  private sendRelease(point: Point): void {
    const client = this.channel.getClient();
    client?.sendPointer(point.x, point.y, false);
    this.unconfirmedRelease = { point, sentAt: performance.now(), client };
  }
}
