import { isEqual } from 'es-toolkit';
import type { Timestamp } from 'firebase-admin/firestore';

import type { Share } from '@/shared/documents/share';
import { AppError } from '@/shared/errors';
import { pickRights, type Rights } from '@/shared/rights';

import type { NamedUser } from '../activity/buildActivity';
import { assertOwner, isShareExpired } from '../devices/access';
import type { DeviceChange, DeviceMutation } from '../devices/deviceChange';
import type { DeviceState } from '../devices/deviceState';

export interface ShareSettings {
  rights: Rights;
  expiresAt: Timestamp | null;
}

export function getGuest({ guestId, guestName }: Share<Timestamp>): NamedUser {
  return { id: guestId, name: guestName };
}

function getShare({ shares }: DeviceState, guestId: string): Share<Timestamp> {
  const share = shares.find((candidate) => candidate.guestId === guestId);
  if (!share) throw new AppError('not-guest');
  return share;
}

/** Throws `not-guest` unless `guestId` has a share that has not expired. */
export function getActiveShare(
  state: DeviceState,
  guestId: string,
  now: Timestamp,
): Share<Timestamp> {
  const share = getShare(state, guestId);
  if (isShareExpired(share, now.toMillis())) throw new AppError('not-guest');
  return share;
}

function changeShare(
  { shares }: DeviceState,
  share: Share<Timestamp>,
  { rights = pickRights(share), expiresAt = share.expiresAt }: Partial<ShareSettings>,
  actor: NamedUser,
): DeviceChange {
  const changedShare = { ...share, ...rights, expiresAt };
  if (isEqual(changedShare, share)) return {};
  return {
    shares: shares.map((candidate) => (candidate === share ? changedShare : candidate)),
    activity: [
      { event: { type: 'shareChanged', rights, expiresAt }, actor, subject: getGuest(share) },
    ],
  };
}

function removeShares(
  { shares }: DeviceState,
  removedShares: Share<Timestamp>[],
  type: 'guestRemoved' | 'guestLeft' | 'shareExpired',
  actor: NamedUser | null,
): DeviceChange {
  return {
    shares: shares.filter((share) => !removedShares.includes(share)),
    activity: removedShares.map((share) => ({ event: { type }, actor, subject: getGuest(share) })),
  };
}

/** For a user who is already a guest, `settings` replace those of the existing share. */
export function createShareMutation(
  actor: NamedUser,
  guest: NamedUser,
  settings: ShareSettings,
): DeviceMutation {
  return (state, now) => {
    assertOwner(actor.id, state.device);
    const existingShare = state.shares.find(({ guestId }) => guestId === guest.id);
    if (existingShare) return changeShare(state, existingShare, settings, actor);

    const share: Share<Timestamp> = {
      ...settings.rights,
      deviceId: state.deviceId,
      guestId: guest.id,
      guestName: guest.name,
      ownerId: actor.id,
      ownerName: actor.name,
      expiresAt: settings.expiresAt,
      createdAt: now,
    };
    return {
      shares: [...state.shares, share],
      activity: [{ event: { type: 'shared', ...settings }, actor, subject: guest }],
    };
  };
}

export function createUpdateShareMutation(
  actor: NamedUser,
  guestId: string,
  settings: Partial<ShareSettings>,
): DeviceMutation {
  return (state, now) => {
    assertOwner(actor.id, state.device);
    return changeShare(state, getActiveShare(state, guestId, now), settings, actor);
  };
}

export function createRemoveGuestMutation(actor: NamedUser, guestId: string): DeviceMutation {
  return (state) => {
    assertOwner(actor.id, state.device);
    return removeShares(state, [getShare(state, guestId)], 'guestRemoved', actor);
  };
}

export function createReleaseMutation(actor: NamedUser): DeviceMutation {
  return (state) => {
    assertOwner(actor.id, state.device);
    return removeShares(state, state.shares, 'guestRemoved', actor);
  };
}

export function createLeaveMutation(guestId: string): DeviceMutation {
  return (state) => {
    const share = getShare(state, guestId);
    return removeShares(state, [share], 'guestLeft', getGuest(share));
  };
}

export const removeExpiredShares: DeviceMutation = (state, now) => {
  const expiredShares = state.shares.filter((share) => isShareExpired(share, now.toMillis()));
  return removeShares(state, expiredShares, 'shareExpired', null);
};
