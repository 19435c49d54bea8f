import { uniq } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';
import { logger } from 'firebase-functions/logger';
import pMap from 'p-map';

import { AppError } from '@/shared/errors';

import { getTimestamp, type DatabaseContext } from '../context';
import { mapChunks } from '../database/transactions';
import { writeDeviceChange, type DeviceMutation } from './deviceChange';
import { readDeviceStates } from './deviceState';

const MAX_CONCURRENT_RETRIES = 5;

/** Reads another document that the mutation depends on, and throws if it must not run. */
type PreconditionCheck = (transaction: Transaction) => Promise<void>;

export interface MutationResult {
  deviceId: string;
  /** Null on success, an `AppError` for a refusal, and anything else for a failed transaction. */
  error: unknown;
}

function mutateInOneTransaction(
  context: DatabaseContext,
  deviceIds: string[],
  mutation: DeviceMutation,
  checkPrecondition?: PreconditionCheck,
): Promise<MutationResult[]> {
  return context.db.runTransaction(async (transaction) => {
    await checkPrecondition?.(transaction);
    const states = await readDeviceStates(context, transaction, deviceIds);
    const now = getTimestamp(context);

    return deviceIds.map((deviceId) => {
      const state = states.get(deviceId);
      if (!state) return { deviceId, error: new AppError('not-owner') };
      try {
        writeDeviceChange(context, transaction, state, mutation(state, now));
        return { deviceId, error: null };
      } catch (error) {
        if (error instanceof AppError) return { deviceId, error };
        throw error;
      }
    });
  });
}

/** If the chunk's transaction fails, retries each device alone, so that one stops no other. */
async function mutateChunk(
  context: DatabaseContext,
  deviceIds: string[],
  mutation: DeviceMutation,
  checkPrecondition?: PreconditionCheck,
): Promise<MutationResult[]> {
  try {
    return await mutateInOneTransaction(context, deviceIds, mutation, checkPrecondition);
  } catch (error) {
    if (deviceIds.length === 1) return deviceIds.map((deviceId) => ({ deviceId, error }));
    logger.warn(`The transaction of ${deviceIds.length} devices failed; retrying each`, error);
    const retryAlone = (deviceId: string) =>
      mutateChunk(context, [deviceId], mutation, checkPrecondition);
    return (await pMap(deviceIds, retryAlone, { concurrency: MAX_CONCURRENT_RETRIES })).flat();
  }
}

/** Applies `mutation` to each distinct device, and returns their results in the same order. */
export async function mutateDevices(
  context: DatabaseContext,
  deviceIds: string[],
  mutation: DeviceMutation,
  checkPrecondition?: PreconditionCheck,
): Promise<MutationResult[]> {
  const results = await mapChunks(uniq(deviceIds), (ids) =>
    mutateChunk(context, ids, mutation, checkPrecondition),
  );
  return results.flat();
}

/** Applies `mutation` to one device, and throws its refusal or failure. */
export async function mutateDevice(
  context: DatabaseContext,
  deviceId: string,
  mutation: DeviceMutation,
): Promise<void> {
  const [result] = await mutateInOneTransaction(context, [deviceId], mutation);
  if (result?.error) throw result.error;
}

/**
 * Applies `mutation` to devices that a query found. A refusal means that the device has changed
 * since the query and needs nothing more, so only failed transactions are thrown.
 */
export async function mutateQueriedDevices(
  context: DatabaseContext,
  deviceIds: string[],
  mutation: DeviceMutation,
): Promise<void> {
  const failures = (await mutateDevices(context, deviceIds, mutation))
    .map(({ error }) => error)
    .filter((error) => error !== null && !(error instanceof AppError));
  if (failures.length > 0) {
    throw new AggregateError(failures, `The transaction failed for ${failures.length} devices`);
  }
}
