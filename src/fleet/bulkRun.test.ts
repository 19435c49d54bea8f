import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { countBy, range } from 'es-toolkit';

import { AppError } from '@/shared/errors';

import {
  countResults,
  createBulkRun,
  isRejected,
  prepareRetry,
  recordInterruption,
  recordResults,
  sortByStatus,
} from './bulkRun';

function createRun(deviceCount) {
  const devices = range(deviceCount).map((index) => ({ id: `device-${index}` }));
  return createBulkRun({ type: 'delete' }, devices, randomUUID);
}

/** Answers the next request. A device without an entry in `errors` succeeds. */
function resolveNextRequest(run, errors = []) {
  const [request] = run.pendingRequests;
  const results = request.deviceIds.map((deviceId, index) => ({
    deviceId,
    error: errors[index] ?? null,
  }));
  return recordResults(run, request, results);
}

function failNextRequest(run, code) {
  return recordInterruption(run, run.pendingRequests[0], new AppError(code));
}

function countStatuses({ items }) {
  return countBy(items, ({ status }) => status);
}

test('550 devices are sent in three requests', () => {
  const sizes = createRun(550).pendingRequests.map(({ deviceIds }) => deviceIds.length);
  assert.deepEqual(sizes, [250, 250, 50]);
});

test('a refused device counts as skipped, and a failed one as remaining', () => {
  const run = resolveNextRequest(createRun(4), ['not-owner', 'not-guest', 'internal']);
  assert.deepEqual(countResults(run), { doneCount: 1, skippedCount: 2, remainingCount: 1 });
});

test('failed and skipped devices are listed before the done ones', () => {
  const { items } = resolveNextRequest(createRun(3), [null, 'not-owner', 'internal']);
  assert.deepEqual(
    sortByStatus(items).map(({ status }) => status),
    ['failed', 'notOwner', 'done'],
  );
});

test('a lost response leaves its devices not confirmed and the later ones not sent', () => {
  const run = failNextRequest(resolveNextRequest(createRun(550)), 'not-confirmed');
  assert.deepEqual(countStatuses(run), { done: 250, notConfirmed: 250, notSent: 50 });
});

test('a request that could not be sent leaves no device unconfirmed', () => {
  const run = failNextRequest(resolveNextRequest(createRun(550)), 'offline');
  assert.deepEqual(countStatuses(run), { done: 250, notSent: 300 });
});

test('a refusal of the first request rejects the run', () => {
  assert.equal(isRejected(failNextRequest(createRun(550), 'account-not-found')), true);
});

test('a lost response to the first request does not reject the run', () => {
  assert.equal(isRejected(failNextRequest(createRun(550), 'not-confirmed')), false);
});

test('a retry repeats the unanswered requests with their ids', () => {
  const run = resolveNextRequest(createRun(550));
  const retry = prepareRetry(failNextRequest(run, 'not-confirmed'), randomUUID);
  assert.deepEqual(retry.pendingRequests, run.pendingRequests);
});

test('a retry sends only the failed devices of an answered request, with a new id', () => {
  const run = resolveNextRequest(createRun(3), ['not-owner', 'internal']);
  assert.deepEqual(prepareRetry(run, () => 'new-id').pendingRequests, [
    { requestId: 'new-id', deviceIds: ['device-1'] },
  ]);
});

test('an unconfirmed device stays unconfirmed if its retry cannot be sent', () => {
  const retry = prepareRetry(failNextRequest(createRun(1), 'not-confirmed'), randomUUID);
  assert.deepEqual(countStatuses(failNextRequest(retry, 'offline')), { notConfirmed: 1 });
});
