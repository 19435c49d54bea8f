import type { deviceOperations } from '@/shared/api/deviceOperations';

import { readActor } from '../activity/namedUser';
import type { Handlers } from '../api/handler';
import {
  createLeaveMutation,
  createRemoveGuestMutation,
  createUpdateShareMutation,
} from '../shares/mutations';
import { resolveExpiry } from '../shares/shareDevices';
import { addDevice } from './addDevice';
import { mutateDevice } from './mutateDevices';
import { replaceDevice } from './replaceDevice';
import { runBulkAction, runSingleAction } from './runBulkAction';
import { unpinDevice } from './unpinDevice';

export const deviceHandlers: Handlers<typeof deviceOperations> = {
  addDevice,
  replaceDevice,
  runBulkAction,
  unpinDevice,

  shareDevice: (context, { deviceId, ...request }) =>
    runSingleAction(context, deviceId, { type: 'share', ...request }),
  transferDevice: (context, { deviceId, guestId }) =>
    runSingleAction(context, deviceId, { type: 'transfer', guestId }),
  releaseDevice: (context, { deviceId }) => runSingleAction(context, deviceId, { type: 'release' }),
  deleteDevice: (context, { deviceId }) => runSingleAction(context, deviceId, { type: 'delete' }),
  leaveDevice: (context, { deviceId }) =>
    mutateDevice(context, deviceId, createLeaveMutation(context.userId)),

  async updateShare(context, { deviceId, guestId, rights, expiry }) {
    const settings = { rights, expiresAt: expiry && resolveExpiry(context, expiry) };
    const actor = await readActor(context);
    await mutateDevice(context, deviceId, createUpdateShareMutation(actor, guestId, settings));
  },

  async removeGuest(context, { deviceId, guestId }) {
    const actor = await readActor(context);
    await mutateDevice(context, deviceId, createRemoveGuestMutation(actor, guestId));
  },
};
