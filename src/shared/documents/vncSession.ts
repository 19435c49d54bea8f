export type VncState = 'connecting' | 'live' | 'occupied' | 'closed' | 'error';

/** `forced` is the owner's take-over, which the occupant cannot decline. */
export const CONTROL_REQUEST_STATUSES = ['pending', 'declined', 'forced'] as const;
export type ControlRequestStatus = (typeof CONTROL_REQUEST_STATUSES)[number];

/** `vncSessions/{deviceId}`: who operates the device. It mirrors the lease of the device's unit. */
export interface VncSession<Time = number> {
  deviceId: string;
  /** The leased unit. After Replace it differs from the device's serial. */
  serial: string;
  /** The occupant's username. */
  occupiedBy: string | null;
  occupantId: string | null;
  /** `connecting` while control is reserved for the occupant, who has not yet acquired it. */
  state: VncState;
  /** The occupancy is void from this time, even if the document has not been updated. */
  expiresAt: Time | null;
  requestStatus: ControlRequestStatus | null;
}
