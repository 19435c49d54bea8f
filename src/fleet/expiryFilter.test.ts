import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createExpiryFilter } from './expiryFilter';

/** Returns the number of shares in each emission, given one share that expires after 5 s. */
function listShareCounts(testContext, elapsedMs) {
  testContext.mock.timers.enable({ apis: ['setInterval', 'Date'] });
  const shareCounts = [];
  const filter = createExpiryFilter(Date.now, ({ shares }) => shareCounts.push(shares.length));
  filter.update({ shares: [{ expiresAt: null }, { expiresAt: 5000 }] });
  testContext.mock.timers.tick(elapsedMs);
  return shareCounts;
}

test('nothing is emitted again before a share expires', (t) => {
  assert.deepEqual(listShareCounts(t, 4000), [2]);
});

test('a share is removed at its end without an update from the server', (t) => {
  assert.equal(listShareCounts(t, 5000).at(-1), 1);
});
