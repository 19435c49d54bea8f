import { chunk, countBy, sortBy } from 'es-toolkit';

import type { BulkAction, BulkResult } from '@/shared/api/deviceOperations';
import { hasErrorCode } from '@/shared/errors';

import type { FleetDevice } from './fleetDevice';

/**
 * The server runs a request's transactions concurrently, so fewer requests are faster. This size
 * still shows progress, and is answered well within the request timeout.
 */
export const DEVICES_PER_REQUEST = 250;

/** In the order of the result list, which starts with what needs attention. */
export const BULK_STATUSES = [
  'failed',
  'notConfirmed',
  'notSent',
  'notOwner',
  'notGuest',
  'waiting',
  'done',
] as const;

export type BulkStatus = (typeof BULK_STATUSES)[number];

export interface BulkRequest {
  requestId: string;
  deviceIds: string[];
}

export interface BulkItem {
  /** A copy from the start of the run, since a deleted device leaves the device list. */
  device: FleetDevice;
  status: BulkStatus;
}

/** One action on many devices, sent as a sequence of requests. */
export interface BulkRun {
  action: BulkAction;
  items: BulkItem[];
  /** A retry sends these with the same ids, so that the server runs none of them twice. */
  pendingRequests: BulkRequest[];
  /** The failure of a whole request, which interrupted the run; otherwise null. */
  error: unknown;
}

function buildRequests(items: BulkItem[], createId: () => string): BulkRequest[] {
  return chunk(items, DEVICES_PER_REQUEST).map((requestItems) => ({
    requestId: createId(),
    deviceIds: requestItems.map(({ device }) => device.id),
  }));
}

function mapStatuses({ items }: BulkRun, getStatus: (item: BulkItem) => BulkStatus): BulkItem[] {
  return items.map((item) => ({ ...item, status: getStatus(item) }));
}

function getResultStatus({ error }: BulkResult): BulkStatus {
  if (error === null) return 'done';
  if (error === 'not-owner') return 'notOwner';
  return error === 'not-guest' ? 'notGuest' : 'failed';
}

export function createBulkRun(
  action: BulkAction,
  devices: FleetDevice[],
  createId: () => string,
): BulkRun {
  const items = devices.map((device): BulkItem => ({ device, status: 'waiting' }));
  return { action, items, pendingRequests: buildRequests(items, createId), error: null };
}

export function recordResults(run: BulkRun, request: BulkRequest, results: BulkResult[]): BulkRun {
  const statuses = new Map(results.map((result) => [result.deviceId, getResultStatus(result)]));
  return {
    ...run,
    items: mapStatuses(run, ({ device, status }) => statuses.get(device.id) ?? status),
    pendingRequests: run.pendingRequests.filter((candidate) => candidate !== request),
  };
}

/** Ends the run at `request`, which failed as a whole with `error`. */
export function recordInterruption(run: BulkRun, request: BulkRequest, error: unknown): BulkRun {
  const unconfirmedIds = new Set(hasErrorCode(error, 'not-confirmed') ? request.deviceIds : []);
  return {
    ...run,
    error,
    items: mapStatuses(run, ({ device, status }) => {
      if (unconfirmedIds.has(device.id)) return 'notConfirmed';
      return status === 'waiting' ? 'notSent' : status;
    }),
  };
}

/**
 * A failed device needs a new request id, since the old one would return the stored failure. An
 * unconfirmed device keeps its status until the server answers.
 */
export function prepareRetry(run: BulkRun, createId: () => string): BulkRun {
  const failedItems = run.items.filter(({ status }) => status === 'failed');
  return {
    ...run,
    error: null,
    items: mapStatuses(run, ({ status }) =>
      status === 'failed' || status === 'notSent' ? 'waiting' : status,
    ),
    pendingRequests: [...run.pendingRequests, ...buildRequests(failedItems, createId)],
  };
}

export function isInProgress({ error, pendingRequests }: BulkRun): boolean {
  return error === null && pendingRequests.length > 0;
}

/** Returns true if the first request was refused or not sent, so that no device has changed. */
export function isRejected({ items }: BulkRun): boolean {
  return items.every(({ status }) => status === 'notSent');
}

export function countResults({ items }: BulkRun) {
  const { done = 0, notOwner = 0, notGuest = 0 } = countBy(items, ({ status }) => status);
  const skippedCount = notOwner + notGuest;
  return { doneCount: done, skippedCount, remainingCount: items.length - done - skippedCount };
}

export function listDoneDeviceIds({ items }: BulkRun): string[] {
  return items.filter(({ status }) => status === 'done').map(({ device }) => device.id);
}

export function sortByStatus(items: BulkItem[]): BulkItem[] {
  return sortBy(items, [({ status }) => BULK_STATUSES.indexOf(status)]);
}
