import assert from 'node:assert/strict';
import { mock, test } from 'node:test';
import { setTimeout } from 'node:timers/promises';

import { deduplicateRequest } from '../../functions/src/api/deduplicate';
import { createTestBackend } from './support/testBackend';

function createMemberContext() {
  return { ...createTestBackend().context, userId: 'first-user' };
}

test('a repeated request returns the first result', async () => {
  const context = createMemberContext();
  await deduplicateRequest(context, 'key', async () => 'first');
  assert.equal(await deduplicateRequest(context, 'key', async () => 'second'), 'first');
});

test('concurrent requests with one key execute once', async () => {
  const context = createMemberContext();
  const execute = mock.fn(() => setTimeout(300, 'result'));
  await Promise.all([1, 2, 3].map(() => deduplicateRequest(context, 'key', execute)));
  assert.equal(execute.mock.callCount(), 1);
});

test('a request that failed executes again', async () => {
  const context = createMemberContext();
  await assert.rejects(deduplicateRequest(context, 'key', () => Promise.reject(new Error())));
  assert.equal(await deduplicateRequest(context, 'key', async () => 'second'), 'second');
});

test("another user's request with the same key gets its own result", async () => {
  const context = createMemberContext();
  await deduplicateRequest(context, 'key', async () => 'first');
  const otherContext = { ...context, userId: 'second-user' };
  assert.equal(await deduplicateRequest(otherContext, 'key', async () => 'second'), 'second');
});
