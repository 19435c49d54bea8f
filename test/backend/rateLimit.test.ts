import assert from 'node:assert/strict';
import { test } from 'node:test';

import { consumeAttempt, refundAttempt } from '../../functions/src/security/rateLimit';
import { createFakeClock } from './support/fakeClock';
import { createTestBackend } from './support/testBackend';

const LIMIT = { name: 'test', maxAttempts: 2, windowMs: 60_000 };

async function exhaustLimit() {
  const clock = createFakeClock();
  const { context } = createTestBackend({ clock });
  await consumeAttempt(context, LIMIT, 'subject');
  await consumeAttempt(context, LIMIT, 'subject');
  return { clock, context };
}

test('an attempt beyond maxAttempts fails with the remaining time of the window', async () => {
  const { clock, context } = await exhaustLimit();
  clock.advance(15_000);
  await assert.rejects(consumeAttempt(context, LIMIT, 'subject'), {
    code: 'rate-limited',
    params: { retryAfterSeconds: 45 },
  });
});

test('attempts are allowed again after the window', async () => {
  const { clock, context } = await exhaustLimit();
  clock.advance(LIMIT.windowMs);
  await assert.doesNotReject(consumeAttempt(context, LIMIT, 'subject'));
});

test('each subject has its own counter', async () => {
  const { context } = await exhaustLimit();
  await assert.doesNotReject(consumeAttempt(context, LIMIT, 'another subject'));
});

test('a refunded attempt can be used again', async () => {
  const { context } = await exhaustLimit();
  await refundAttempt(context, LIMIT, 'subject');
  await assert.doesNotReject(consumeAttempt(context, LIMIT, 'subject'));
});

test('parallel attempts cannot exceed maxAttempts', async () => {
  const { context } = createTestBackend();
  const attempts = Array.from({ length: 12 }, () => consumeAttempt(context, LIMIT, 'subject'));
  const results = await Promise.allSettled(attempts);
  assert.equal(results.filter(({ status }) => status === 'fulfilled').length, LIMIT.maxAttempts);
});
