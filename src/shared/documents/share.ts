import type { Rights } from '../rights';

/** `shares/{deviceId_guestId}`. It carries both names, since users cannot read other profiles. */
export interface Share<Time = number> extends Rights {
  deviceId: string;
  guestId: string;
  guestName: string;
  ownerId: string;
  ownerName: string;
  /** Null for a share that does not expire. */
  expiresAt: Time | null;
  createdAt: Time;
}

export function getShareId(deviceId: string, guestId: string): string {
  return `${deviceId}_${guestId}`;
}
