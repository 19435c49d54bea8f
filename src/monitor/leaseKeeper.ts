import { createStore } from 'zustand/vanilla';

import { LEASE_DURATION_MS } from '@/shared/api/controlOperations';

import { isServerOutage } from './connectionFailure';
import {
  getRefusalReason,
  isWaiting,
  type AcquireResult,
  type ControlApi,
  type ControlState,
  type EndReason,
  type RenewResult,
} from './controlState';
import type { InputPermit } from './panelInput';
import { createWatchdog } from './watchdog';

const RENEWAL_INTERVAL_MS = 10_000;
const POLL_INTERVAL_MS = 2000;
const IDLE_TIMEOUT_MS = 5 * 60 * 1000;
const IDLE_WARNING_AFTER_MS = IDLE_TIMEOUT_MS - 30_000;

/** Counted from the sending of a granted call, so input stops before the server's lease expires. */
const INPUT_DURATION_MS = LEASE_DURATION_MS - 5000;

/** Acquires, renews and releases the control lease of one VNC screen. */
export class LeaseKeeper implements InputPermit {
  readonly store = createStore<ControlState>(() => ({ status: 'ended', reason: 'suspended' }));

  private readonly api: ControlApi;
  private readonly createLeaseId: () => string;
  private readonly unreleasedLeaseIds = new Set<string>();
  private readonly idleWatchdog = createWatchdog([
    { delayMs: IDLE_WARNING_AFTER_MS, callback: () => this.setIdle(true) },
    { delayMs: IDLE_TIMEOUT_MS, callback: () => this.end('idle') },
  ]);
  private leaseId: string | null = null;
  /** On the monotonic clock, which a change of the phone's time does not affect. */
  private inputDeadline = 0;
  private pollCount = 0;
  private pollTimer: ReturnType<typeof setTimeout> | undefined;
  private deadlineTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(api: ControlApi, createLeaseId: () => string) {
    this.api = api;
    this.createLeaseId = createLeaseId;
  }

  isValid(): boolean {
    return this.store.getState().status === 'held' && performance.now() < this.inputDeadline;
  }

  recordInput(): void {
    if (!this.isValid()) return;
    this.idleWatchdog.restart();
    this.setIdle(false);
  }

  acquire(): void {
    void this.beginClaim('acquiring');
  }

  request(): void {
    void this.beginClaim('requesting', this.api.request);
  }

  takeOver(): void {
    void this.beginClaim('takingOver', this.api.takeOver);
  }

  async decline(requesterId: string): Promise<void> {
    if (this.leaseId) await this.api.decline(this.leaseId, requesterId);
    this.refresh();
  }

  /** Asks the server now instead of at the next interval. */
  refresh(): void {
    if (this.leaseId && this.pollCount > 0) void this.poll(this.leaseId);
  }

  suspend(): void {
    if (this.leaseId) this.end('suspended');
  }

  /** Control that ended for another reason is only acquired again by the user. */
  resume(): void {
    const state = this.store.getState();
    if (state.status === 'ended' && state.reason === 'suspended') this.acquire();
  }

  /** Subscribers stop their input synchronously, before the server is told. */
  end(reason: EndReason, error?: unknown): void {
    const hasRequest = isWaiting(this.store.getState());
    if (this.leaseId) this.unreleasedLeaseIds.add(this.leaseId);
    this.leaseId = null;
    clearTimeout(this.pollTimer);
    clearTimeout(this.deadlineTimer);
    this.idleWatchdog.stop();
    this.store.setState({ status: 'ended', reason, error }, true);

    Promise.all([this.releaseEndedLeases(), hasRequest && this.api.withdraw()]).catch((cause) =>
      console.warn('Control was not released, and will expire instead', cause),
    );
  }

  private async releaseEndedLeases(): Promise<void> {
    for (const leaseId of [...this.unreleasedLeaseIds]) {
      await this.api.release(leaseId);
      this.unreleasedLeaseIds.delete(leaseId);
    }
  }

  private async beginClaim(
    status: 'acquiring' | 'requesting' | 'takingOver',
    sendRequest?: () => Promise<void>,
  ): Promise<void> {
    if (this.leaseId) return;
    const leaseId = this.createLeaseId();
    this.leaseId = leaseId;
    this.pollCount = 0;
    this.store.setState({ status }, true);
    try {
      // An earlier lease of this screen would otherwise occupy the panel against it.
      await this.releaseEndedLeases();
      if (leaseId !== this.leaseId) return;
      await sendRequest?.();
      if (leaseId === this.leaseId) await this.poll(leaseId);
      // The withdrawal that `end` sent may have reached the server before the request did.
      else if (sendRequest && this.leaseId === null) await this.api.withdraw();
    } catch (error) {
      if (leaseId === this.leaseId) this.end('failed', error);
    }
  }

  /** Only the latest call counts, since responses can arrive out of order. */
  private async poll(leaseId: string): Promise<void> {
    clearTimeout(this.pollTimer);
    const pollNumber = ++this.pollCount;
    const isLatest = () => leaseId === this.leaseId && pollNumber === this.pollCount;
    const { status } = this.store.getState();
    const sentAt = performance.now();
    try {
      const result = await (status === 'held' ? this.api.renew : this.api.acquire)(leaseId);
      if (isLatest()) this.applyResult(result, sentAt);
      else if (result.isGranted && leaseId !== this.leaseId) await this.api.release(leaseId);
    } catch (error) {
      if (!isLatest()) return;
      if (isServerOutage(error) && status !== 'acquiring') this.schedulePoll(POLL_INTERVAL_MS);
      else this.end('failed', error);
    }
  }

  private applyResult(result: AcquireResult | RenewResult, sentAt: number): void {
    const state = this.store.getState();
    if (!result.isGranted) {
      const reason = getRefusalReason(state, result);
      return reason ? this.end(reason) : this.schedulePoll(POLL_INTERVAL_MS);
    }

    const elapsedMs = performance.now() - sentAt;
    this.inputDeadline = sentAt + INPUT_DURATION_MS;
    clearTimeout(this.deadlineTimer);
    this.deadlineTimer = setTimeout(() => this.end('expired'), INPUT_DURATION_MS - elapsedMs);
    this.schedulePoll(RENEWAL_INTERVAL_MS - elapsedMs);

    if (state.status !== 'held') this.idleWatchdog.restart();
    const isIdle = state.status === 'held' && state.isIdle;
    this.store.setState({ status: 'held', requester: result.requester, isIdle }, true);
  }

  private schedulePoll(delayMs: number): void {
    this.pollTimer = setTimeout(() => this.refresh(), delayMs);
  }

  private setIdle(isIdle: boolean): void {
    const state = this.store.getState();
    if (state.status !== 'held' || state.isIdle === isIdle) return;
    this.store.setState({ ...state, isIdle });
  }
}
