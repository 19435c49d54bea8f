export interface VncAddress {
  host: string;
  port: number;
}

/** `devices/{uuid}`: what a user owns. The hardware behind it is a unit, which no client reads. */
export interface Device<Time = number> {
  serial: string;
  name: string;
  notes: string;
  /** Null after Delete, until the clean-up removes the document. */
  ownerId: string | null;
  /** Always equal to the `guestId` values of the device's shares. */
  guestIds: string[];
  online: boolean;
  onlineSince: Time | null;
  lat: number | null;
  lng: number | null;
  /** True if the owner set `lat` and `lng`; heartbeats then leave them unchanged. */
  pinned: boolean;
  pushEnabled: boolean;
  /** Overrides the addresses that the panel reports. */
  vncAddress: VncAddress | null;
  /** True from an increment of the unit's `epoch` until the panel reports that epoch. */
  revocationPending: boolean;
  createdAt: Time;
}
