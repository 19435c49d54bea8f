import { logger } from 'firebase-functions/logger';

import {
  DEVICE_ERROR_CODES,
  type BulkAction,
  type BulkResult,
} from '@/shared/api/deviceOperations';
import { hasErrorCode } from '@/shared/errors';

import { readActor } from '../activity/namedUser';
import type { Handler, MemberRequestContext } from '../api/handler';
import { createReleaseMutation } from '../shares/mutations';
import { shareDevices } from '../shares/shareDevices';
import { mutateDevices, type MutationResult } from './mutateDevices';
import { createDeleteMutation, createPushMutation, createTransferMutation } from './mutations';

async function applyAction(
  context: MemberRequestContext,
  deviceIds: string[],
  action: BulkAction,
): Promise<MutationResult[]> {
  const { requestId } = context;
  const actor = await readActor(context);
  switch (action.type) {
    case 'share':
      return shareDevices(context, actor, deviceIds, action);
    case 'transfer':
      return mutateDevices(
        context,
        deviceIds,
        createTransferMutation(actor, action.guestId, requestId),
      );
    case 'release':
      return mutateDevices(context, deviceIds, createReleaseMutation(actor));
    case 'delete':
      return mutateDevices(context, deviceIds, createDeleteMutation(actor, requestId));
    case 'push':
      return mutateDevices(context, deviceIds, createPushMutation(actor, action.pushEnabled));
  }
}

/**
 * An attempt can end after some of its commits and before it stores its result. Its retry is then
 * refused for the devices that it transferred or deleted, so the log decides whether they succeeded.
 */
async function runAction(
  context: MemberRequestContext,
  deviceIds: string[],
  action: BulkAction,
): Promise<MutationResult[]> {
  const results = await applyAction(context, deviceIds, action);
  if (results.every(({ error }) => error === null)) return results;

  const entries = await context.collections.activity
    .where('requestId', '==', context.requestId)
    .where('actorId', '==', context.userId)
    .get();
  const changedIds = new Set(entries.docs.map((entry) => entry.data().deviceId));
  return results.map((result) =>
    changedIds.has(result.deviceId) ? { ...result, error: null } : result,
  );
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
  context: MemberRequestContext,
  deviceId: string,
  action: BulkAction,
): Promise<void> {
  const [result] = await runAction(context, [deviceId], action);
  if (result?.error) throw result.error;
}

export const runBulkAction: Handler<'runBulkAction'> = async (context, { deviceIds, action }) => {
  const results = await runAction(context, deviceIds, action);
  return { results: results.map(reportResult) };
};
