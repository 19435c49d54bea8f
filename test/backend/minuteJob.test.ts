import assert from 'node:assert/strict';
import { test } from 'node:test';

import { runMinuteJob } from '../../functions/src/jobs/runMinuteJob';
import { createConnectedPanel } from './support/connectedPanel';
import { createSharedDevice } from './support/sharedDevice';

test('the minute job removes a share within a second of its end', async () => {
  const expiry = { type: 'after', durationMs: 20_500 };
  const { backend, clock } = await createSharedDevice({ expiry });
  const endTime = clock.now() + expiry.durationMs;
  await runMinuteJob(backend.context);

  const activity = await backend.readCollection('activity');
  const { occurredAt } = activity.find(({ type }) => type === 'shareExpired');
  const delayMs = occurredAt.toMillis() - endTime;
  assert.ok(delayMs >= 0 && delayMs <= 1000, `removed after ${delayMs} ms`);
  assert.deepEqual(await backend.readCollection('shares'), []);
});

test('the minute job leaves a share that ends after the next run starts', async () => {
  const { backend } = await createSharedDevice({ expiry: { type: 'after', durationMs: 120_000 } });
  await runMinuteJob(backend.context);
  assert.equal((await backend.readCollection('shares')).length, 1);
});

test('the minute job marks a silent panel offline', async () => {
  const { context, clock, sendHeartbeat, readDevice } = await createConnectedPanel();
  await sendHeartbeat();
  clock.advance(90_000);
  await runMinuteJob(context);
  assert.equal((await readDevice()).online, false);
});
