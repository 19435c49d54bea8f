import type { controlOperations } from '@/shared/api/controlOperations';

import type { Handlers } from '../api/handler';
import { assertOwner } from '../devices/access';
import { authorizeCaller } from './authorizeCaller';
import { getVncAccess } from './getVncAccess';
import {
  acquireLease,
  addRequest,
  declineRequest,
  forceRequest,
  holdsLease,
  releaseLease,
  renewLease,
  withdrawRequest,
  type UnitControl,
} from './unitControl';
import { updateControl } from './updateControl';

function buildGrant({ request }: UnitControl) {
  const requester = request?.status === 'pending' ? request.user : null;
  return { isGranted: true, requester } as const;
}

function isTakenOver({ request }: UnitControl): boolean {
  return request?.status === 'forced';
}

export const controlHandlers: Handlers<typeof controlOperations> = {
  getVncAccess,

  async acquireControl(context, { leaseId, ...unit }) {
    const { claimant } = await authorizeCaller(context, unit, 'canOperate');
    const control = await updateControl(context, unit.serial, (current, now) =>
      acquireLease(current, claimant, leaseId, now),
    );
    const { userId } = context;
    if (holdsLease(control, userId, leaseId) && !isTakenOver(control)) return buildGrant(control);
    const { request } = control;
    return { isGranted: false, requestStatus: request?.user.id === userId ? request.status : null };
  },

  async renewControl(context, { leaseId, ...unit }) {
    const { claimant } = await authorizeCaller(context, unit, 'canOperate');
    const control = await updateControl(context, unit.serial, (current, now) =>
      renewLease(current, claimant, leaseId, now),
    );
    if (isTakenOver(control)) return { isGranted: false, reason: 'takenOver' };
    if (holdsLease(control, context.userId, leaseId)) return buildGrant(control);
    return { isGranted: false, reason: 'expired' };
  },

  async requestControl(context, unit) {
    const { claimant } = await authorizeCaller(context, unit, 'canOperate');
    await updateControl(context, unit.serial, (current, now) => addRequest(current, claimant, now));
  },

  async takeOverControl(context, unit) {
    const { device, claimant } = await authorizeCaller(context, unit, 'canOperate');
    assertOwner(context.userId, device);
    await updateControl(context, unit.serial, (current, now) =>
      forceRequest(current, claimant, now),
    );
  },

  // The next three require no right: a user who has just lost it must still be able to release.

  async releaseControl(context, { serial, leaseId }) {
    await updateControl(context, serial, (current, now) =>
      releaseLease(current, context.userId, leaseId, now),
    );
  },

  async declineControlRequest(context, { serial, leaseId, requesterId }) {
    await updateControl(context, serial, (current) =>
      holdsLease(current, context.userId, leaseId) ? declineRequest(current, requesterId) : current,
    );
  },

  async withdrawControlRequest(context, { serial }) {
    await updateControl(context, serial, (current) => withdrawRequest(current, context.userId));
  },
};
