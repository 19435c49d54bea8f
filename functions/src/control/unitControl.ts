/** The rules of control as pure transitions. Times are milliseconds since the Unix epoch. */
import { LEASE_DURATION_MS } from '@/shared/api/controlOperations';
import type { ControlRequestStatus } from '@/shared/documents/vncSession';
import { AppError } from '@/shared/errors';

import type { NamedUser } from '../activity/buildActivity';

export const REQUEST_DURATION_MS = 60_000;
/** How long a free unit stays reserved for the user who asked for it. */
export const RESERVATION_DURATION_MS = 15_000;

export interface Claimant {
  deviceId: string;
  user: NamedUser;
}

export interface Lease extends Claimant {
  id: string;
  startedAt: number;
  expiresAt: number;
}

export interface ControlRequest extends Claimant {
  status: ControlRequestStatus;
  expiresAt: number;
}

export interface UnitControl {
  lease: Lease | null;
  request: ControlRequest | null;
}

/** Returns the request whose user gets the unit next. */
export function getSuccessor({ request }: UnitControl): ControlRequest | null {
  return request?.status === 'declined' ? null : request;
}

export function getOccupant(control: UnitControl): Lease | ControlRequest | null {
  return control.lease ?? getSuccessor(control);
}

export function holdsLease({ lease }: UnitControl, userId: string, leaseId: string): boolean {
  return lease?.id === leaseId && lease.user.id === userId;
}

function endLease(control: UnitControl, endedAt: number): UnitControl {
  const successor = getSuccessor(control);
  const expiresAt = endedAt + RESERVATION_DURATION_MS;
  const isWaiting = successor !== null && successor.expiresAt > endedAt;
  return { lease: null, request: isWaiting ? { ...successor, expiresAt } : null };
}

export function removeExpired(control: UnitControl, now: number): UnitControl {
  const expiresAt = control.lease?.expiresAt ?? Infinity;
  const { lease, request } = expiresAt <= now ? endLease(control, expiresAt) : control;
  return { lease, request: request && request.expiresAt > now ? request : null };
}

export function renewLease(
  control: UnitControl,
  { user }: Claimant,
  leaseId: string,
  now: number,
): UnitControl {
  const { lease, request } = control;
  if (!lease || !holdsLease(control, user.id, leaseId)) return control;
  if (request?.status === 'forced') return control;
  return { lease: { ...lease, user, expiresAt: now + LEASE_DURATION_MS }, request };
}

export function acquireLease(
  control: UnitControl,
  claimant: Claimant,
  leaseId: string,
  now: number,
): UnitControl {
  if (control.lease) return renewLease(control, claimant, leaseId, now);
  const successor = getSuccessor(control);
  if (successor && successor.user.id !== claimant.user.id) return control;
  const lease = { ...claimant, id: leaseId, startedAt: now, expiresAt: now + LEASE_DURATION_MS };
  return { lease, request: null };
}

export function releaseLease(
  control: UnitControl,
  userId: string,
  leaseId: string,
  now: number,
): UnitControl {
  return holdsLease(control, userId, leaseId) ? endLease(control, now) : control;
}

export function addRequest(control: UnitControl, claimant: Claimant, now: number): UnitControl {
  const successor = getSuccessor(control);
  if (successor?.user.id === claimant.user.id) return control;
  if (successor) throw new AppError('control-already-requested');
  const expiresAt = now + (control.lease ? REQUEST_DURATION_MS : RESERVATION_DURATION_MS);
  return { ...control, request: { ...claimant, status: 'pending', expiresAt } };
}

/** Leaves the lease in place: its holder may be cut off from the server and still sending input. */
export function forceRequest({ lease }: UnitControl, claimant: Claimant, now: number): UnitControl {
  const expiresAt = (lease?.expiresAt ?? now) + RESERVATION_DURATION_MS;
  return { lease, request: { ...claimant, status: 'forced', expiresAt } };
}

export function withdrawRequest(control: UnitControl, userId: string): UnitControl {
  return control.request?.user.id === userId ? { ...control, request: null } : control;
}

export function declineRequest(control: UnitControl, requesterId: string): UnitControl {
  const { request } = control;
  if (request?.status !== 'pending' || request.user.id !== requesterId) return control;
  return { ...control, request: { ...request, status: 'declined' } };
}
