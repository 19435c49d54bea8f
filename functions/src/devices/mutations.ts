import { ALL_RIGHTS } from '@/shared/rights';

import type { NamedUser } from '../activity/buildActivity';
import { getActiveShare, getGuest } from '../shares/mutations';
import { assertOwner } from './access';
import type { DeviceChange, DeviceMutation } from './deviceChange';

/** The document stays until the clean-up, so its position and its owner's text are cleared now. */
export const DELETION: DeviceChange = {
  fields: { ownerId: null, name: '', notes: '', vncAddress: null, lat: null, lng: null },
  shares: [],
  activity: [{ event: { type: 'deleted' }, actor: null }],
};

/** Swaps the roles of `actor` and the guest. The former owner keeps all rights, without expiry. */
export function createTransferMutation(
  actor: NamedUser,
  guestId: string,
  requestId: string,
): DeviceMutation {
  return (state, now) => {
    assertOwner(actor.id, state.device);
    const newOwner = getGuest(getActiveShare(state, guestId, now));
    const otherShares = state.shares.filter((share) => share.guestId !== guestId);
    const formerOwnerShare = {
      ...ALL_RIGHTS,
      deviceId: state.deviceId,
      guestId: actor.id,
      guestName: actor.name,
      expiresAt: null,
      createdAt: now,
    };
    return {
      fields: { ownerId: newOwner.id },
      shares: [...otherShares, formerOwnerShare].map((share) => ({
        ...share,
        ownerId: newOwner.id,
        ownerName: newOwner.name,
      })),
      activity: [{ event: { type: 'transferred', requestId }, actor, subject: newOwner }],
    };
  };
}

export function createDeleteMutation(actor: NamedUser, requestId: string): DeviceMutation {
  return ({ device }) => {
    assertOwner(actor.id, device);
    return { ...DELETION, activity: [{ event: { type: 'deleted', requestId }, actor }] };
  };
}

export function createPushMutation(actor: NamedUser, pushEnabled: boolean): DeviceMutation {
  return ({ device }) => {
    assertOwner(actor.id, device);
    return { fields: { pushEnabled } };
  };
}
