import type { OperationOutput } from '@/shared/api/operations';

export type AcquireResult = OperationOutput<'acquireControl'>;
export type RenewResult = OperationOutput<'renewControl'>;

/** The control operations of `api`, bound to one device and unit. */
export interface ControlApi {
  acquire(leaseId: string): Promise<AcquireResult>;
  renew(leaseId: string): Promise<RenewResult>;
  release(leaseId: string): Promise<void>;
  decline(leaseId: string, requesterId: string): Promise<void>;
  request(): Promise<void>;
  takeOver(): Promise<void>;
  withdraw(): Promise<void>;
}

export type EndReason =
  /** The screen is not visible. Control is acquired again when it is. */
  | 'suspended'
  | 'released'
  | 'occupied'
  | 'declined'
  | 'unanswered'
  | 'handedOver'
  | 'takenOver'
  | 'idle'
  | 'expired'
  | 'failed';

export type ControlState =
  | { status: 'acquiring' | 'requesting' | 'takingOver' }
  | { status: 'held'; requester: { id: string; name: string } | null; isIdle: boolean }
  | { status: 'ended'; reason: EndReason; error?: unknown };

export function isWaiting({ status }: ControlState): boolean {
  return status === 'requesting' || status === 'takingOver';
}

/** Returns why a refusal ends the claim, or null if the user's request is still open. */
export function getRefusalReason(
  state: ControlState,
  refusal: Extract<AcquireResult | RenewResult, { isGranted: false }>,
): EndReason | null {
  if ('reason' in refusal) return refusal.reason;
  if (!isWaiting(state)) return 'occupied';
  if (refusal.requestStatus === 'declined') return 'declined';
  return refusal.requestStatus === null ? 'unanswered' : null;
}
