import { isEqual } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';

import type { Frame, VncClient } from '@/platform/vncClient';

import {
  convertVncError,
  isPasswordFailure,
  isTransient,
  type ConnectionFailure,
} from './connectionFailure';
import {
  connectToPanel,
  type ConnectedPanel,
  type ConnectResult,
  type PanelAccess,
} from './connectToPanel';
import { startLivenessMonitor, type LivenessMonitor } from './livenessMonitor';
import { PanelInput, type InputPermit } from './panelInput';
import type { Size } from './viewport';

export const RETRY_DELAYS_MS = [1000, 2000, 4000];

/** A connection that drops sooner after going live does not reset the retries. */
const MIN_STABLE_DURATION_MS = 2000;

export interface ConnectionState {
  status: 'connecting' | 'live' | 'stale' | 'closed' | 'error';
  /** The number of the current retry, or 0 for a first attempt. */
  retryNumber: number;
  failure: ConnectionFailure | null;
  /** The panel and its screen size stay set after the connection has ended. */
  panel: ConnectedPanel | null;
  frameSize: Size | null;
}

export interface PanelSource {
  getAccess(): Promise<PanelAccess>;
  /** True if the panel replaces its password, so that a refused one is worth fetching again. */
  rotatesPassword: boolean;
  onConnect?(): void;
}

export interface ConnectionOptions {
  source: PanelSource;
  createClient(): VncClient;
  permit?: InputPermit;
  updateIntervalMs: number;
}

export function isConnectionOpen(status: ConnectionState['status']): boolean {
  return status !== 'closed' && status !== 'error';
}

/** The live view of one panel: connects, detects a stale picture, and retries after a drop. */
export class PanelConnection {
  readonly store = createStore<ConnectionState>(() => ({
    status: 'connecting',
    retryNumber: 0,
    failure: null,
    panel: null,
    frameSize: null,
  }));
  readonly input: PanelInput;

  private readonly options: ConnectionOptions;
  private readonly frameHandlers = new Set<(frame: Frame) => void>();
  private attempt: AbortController | undefined;
  private link: { client: VncClient; liveness: LivenessMonitor; liveAt?: number } | undefined;
  private attemptTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(options: ConnectionOptions) {
    this.options = options;
    const channel = { getClient: () => this.link?.client, isReady: () => this.isReadyForInput() };
    this.input = new PanelInput(channel, options.permit);
  }

  /** `handler` must copy the pixels before it returns. */
  onFrame(handler: (frame: Frame) => void): () => void {
    this.frameHandlers.add(handler);
    return () => this.frameHandlers.delete(handler);
  }

  open(delayMs = 0): void {
    this.endAttempt();
    this.store.setState({ status: 'connecting', retryNumber: 0, failure: null });
    this.attemptTimer = setTimeout(() => void this.runAttempt(), delayMs);
  }

  close(): void {
    if (this.link?.liveness.isResponseOverdue()) this.input.handleInterruption();
    this.endAttempt();
    this.store.setState({ status: 'closed', failure: null });
  }

  /** Records that the user recognised the picture. It holds for the current link only. */
  confirmPanel(): void {
    this.store.setState(({ panel }) => ({
      panel: panel && { ...panel, needsConfirmation: false },
    }));
  }

  private isReadyForInput(): boolean {
    const { status, panel } = this.store.getState();
    return status === 'live' && !panel?.needsConfirmation && !!this.link?.liveness.isFresh();
  }

  private async runAttempt(): Promise<void> {
    this.attempt = new AbortController();
    const { signal } = this.attempt;
    const result = await this.options.source.getAccess().then(
      (access) => this.connect(access, signal),
      (cause): ConnectResult => ({ failure: { reason: 'noAccess', cause } }),
    );
    if (signal.aborted) return;
    if (result.failure) this.handleFailure(result.failure);
    else this.attachClient(result.client, result.panel);
  }

  private connect(access: PanelAccess, signal: AbortSignal): Promise<ConnectResult> {
    return connectToPanel(this.options.createClient, access, this.store.getState().panel, signal);
  }

  private attachClient(client: VncClient, panel: ConnectedPanel): void {
    const liveness = startLivenessMonitor({
      sendProbe: () => client.sendProbe(),
      isPressHeld: () => this.input.isPressed(),
      onStale: () => this.handleStale(),
      onTimeout: () => this.handleFailure({ reason: 'connectionLost' }),
    });
    this.link = { client, liveness };
    this.input.repeatLostRelease();
    client.setUpdateInterval(this.options.updateIntervalMs);
    client.onFrame((frame) => this.handleFrame(frame));
    client.onResponse((extent) =>
      extent === 'complete' ? this.handleResponse() : liveness.recordProgress(),
    );
    client.onClose((error) => error && this.handleFailure(convertVncError(error)));
    this.store.setState({ panel });
    this.options.source.onConnect?.();
  }

  private handleFrame(frame: Frame): void {
    if (!this.link) return;
    for (const handler of this.frameHandlers) handler(frame);

    const frameSize = { width: frame.width, height: frame.height };
    if (!isEqual(frameSize, this.store.getState().frameSize)) this.store.setState({ frameSize });
    if (this.link.liveAt !== undefined) return;
    this.link.liveAt = performance.now();
    this.store.setState({ status: 'live', failure: null });
  }

  private handleResponse(): void {
    this.link?.liveness.recordResponse();
    this.input.handleResponse();
    if (this.store.getState().status === 'stale') this.store.setState({ status: 'live' });
  }

  private handleStale(): void {
    if (this.store.getState().status !== 'live') return;
    this.input.handleInterruption();
    this.store.setState({ status: 'stale' });
  }

  private handleFailure(failure: ConnectionFailure): void {
    const liveDurationMs = performance.now() - (this.link?.liveAt ?? Infinity);
    const wasStable = liveDurationMs >= MIN_STABLE_DURATION_MS;
    const retryCount = wasStable ? 0 : this.store.getState().retryNumber;
    const delayMs = this.isRetryable(failure) ? RETRY_DELAYS_MS[retryCount] : undefined;
    this.input.handleInterruption();
    this.endAttempt();

    if (delayMs === undefined) return this.store.setState({ status: 'error', failure });
    this.store.setState({ status: 'connecting', retryNumber: retryCount + 1, failure });
    this.attemptTimer = setTimeout(() => void this.runAttempt(), delayMs);
  }

  /** Servers lock out a phone after a few wrong passwords, so a second refusal is final. */
  private isRetryable(failure: ConnectionFailure): boolean {
    if (!isPasswordFailure(failure)) return isTransient(failure);
    const previousFailure = this.store.getState().failure;
    const isRepeated = previousFailure !== null && isPasswordFailure(previousFailure);
    return this.options.source.rotatesPassword && !isRepeated;
  }

  private endAttempt(): void {
    this.input.release();
    clearTimeout(this.attemptTimer);
    this.link?.liveness.stop();
    this.link = undefined;
    this.attempt?.abort();
  }
}
