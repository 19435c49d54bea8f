export type VncState = 'connecting' | 'live' | 'occupied' | 'closed' | 'error';

/** `vncSessions/{deviceId}`: who operates the device. */
export interface VncSession<Time = number> {
  deviceId: string;
  /** The occupant's username. */
  occupiedBy: string | null;
  occupantId: string | null;
  state: VncState;
  expiresAt: Time | null;
}
