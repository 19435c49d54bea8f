import type { ControlRequestStatus, VncSession } from '@/shared/documents/vncSession';

export interface Occupancy {
  occupant: { id: string; name: string } | null;
  requestStatus: ControlRequestStatus | null;
}

const VACANCY: Occupancy = { occupant: null, requestStatus: null };

/** A session is void once it has expired or Replace has changed the unit, whatever it says. */
export function getOccupancy(session: VncSession | null, serial: string, now: number): Occupancy {
  if (session?.serial !== serial || (session.expiresAt ?? 0) <= now) return VACANCY;
  const { occupantId: id, occupiedBy: name, requestStatus } = session;
  return id === null || name === null ? VACANCY : { occupant: { id, name }, requestStatus };
}
