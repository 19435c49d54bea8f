import * as logger from 'firebase-functions/logger';

import {
  DEVICE_ERROR_CODES,
  type BulkAction,
  type BulkResult,
} from '@/shared/api/deviceOperations';
import { hasErrorCode } from '@/shared/errors';

import { readActor } from '../activity/namedUser';
import type { Handler } from '../api/handler';
import type { MemberContext } from '../context';
import { createReleaseMutation } from '../shares/mutations';
import { shareDevices } from '../shares/shareDevices';
import { mutateDevices, type MutationResult } from './mutateDevices';
import { createDeleteMutation, createPushMutation, createTransferMutation } from './mutations';

async function applyAction(
  context: MemberContext,
  deviceIds: string[],
  action: BulkAction,
): Promise<MutationResult[]> {
  const actor = await readActor(context);
  switch (action.type) {
    case 'share':
      return shareDevices(context, actor, deviceIds, action);
    case 'transfer':
      return mutateDevices(context, deviceIds, createTransferMutation(actor, action.guestId));
    case 'release':
      return mutateDevices(context, deviceIds, createReleaseMutation(actor));
    case 'delete':
      return mutateDevices(context, deviceIds, createDeleteMutation(actor));
    case 'push':
      return mutateDevices(context, deviceIds, createPushMutation(actor, action.pushEnabled));
  }
}

function reportResult({ deviceId, error }: MutationResult): BulkResult {
  if (error === null) return { deviceId, error: null };
  const refusalCode = DEVICE_ERROR_CODES.find((code) => hasErrorCode(error, code));
  if (refusalCode) return { deviceId, error: refusalCode };

  logger.error(`The bulk action failed for device ${deviceId}`, error);
  return { deviceId, error: 'internal' };
}

/** Runs `action` on one device, and throws its refusal or failure. */
export async function runSingleAction(
  context: MemberContext,
  deviceId: string,
  action: BulkAction,
): Promise<void> {
  const [result] = await applyAction(context, [deviceId], action);
  if (result?.error) throw result.error;
}

export const runBulkAction: Handler<'runBulkAction'> = async (context, { deviceIds, action }) => {
  const results = await applyAction(context, deviceIds, action);
  return { results: results.map(reportResult) };
};
