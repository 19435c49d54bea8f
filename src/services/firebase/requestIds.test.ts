import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { createRequestIdTracker } from './requestIds';

test('the retry of an unconfirmed request reuses its id', () => {
  const tracker = createRequestIdTracker(randomUUID, () => 0);
  assert.equal(tracker.getRequestId('share'), tracker.getRequestId('share'));
});

test('the repeat of a confirmed request gets a new id', () => {
  const tracker = createRequestIdTracker(randomUUID, () => 0);
  const firstId = tracker.getRequestId('share');
  tracker.confirmRequest(firstId);
  assert.notEqual(tracker.getRequestId('share'), firstId);
});

test('a repeat after a different request gets a new id', () => {
  const tracker = createRequestIdTracker(randomUUID, () => 0);
  const firstId = tracker.getRequestId('share');
  tracker.getRequestId('remove guest');
  assert.notEqual(tracker.getRequestId('share'), firstId);
});

test('a repeat after the retry window gets a new id', () => {
  let time = 0;
  const tracker = createRequestIdTracker(randomUUID, () => time);
  const firstId = tracker.getRequestId('share');
  time += 6 * 60_000;
  assert.notEqual(tracker.getRequestId('share'), firstId);
});

test('a repeat after a reset gets a new id', () => {
  const tracker = createRequestIdTracker(randomUUID, () => 0);
  const firstId = tracker.getRequestId('release');
  tracker.reset();
  assert.notEqual(tracker.getRequestId('release'), firstId);
});
