import type { Timestamp } from 'firebase-admin/firestore';

import type { Device } from '@/shared/documents/device';
import type { Share } from '@/shared/documents/share';
import { AppError } from '@/shared/errors';
import { ALL_RIGHTS, NO_RIGHTS, pickRights, type Rights } from '@/shared/rights';

/** Returns true if the device is in the device list of `userId`, with whatever rights. */
export function hasAccess(userId: string, device: Device<Timestamp>): boolean {
  return device.ownerId === userId || device.guestIds.includes(userId);
}

export function assertOwner(userId: string, device: Device<Timestamp>): void {
  if (device.ownerId !== userId) throw new AppError('not-owner');
}

export function isShareExpired(share: Share<Timestamp>, now: number): boolean {
  return share.expiresAt !== null && share.expiresAt.toMillis() <= now;
}

/** Returns the rights of `userId`. An expired share grants none, even before it is deleted. */
export function getEffectiveRights(
  userId: string,
  device: Device<Timestamp>,
  share: Share<Timestamp> | undefined,
  now: number,
): Rights {
  if (device.ownerId === userId) return ALL_RIGHTS;
  return share && !isShareExpired(share, now) ? pickRights(share) : NO_RIGHTS;
}
