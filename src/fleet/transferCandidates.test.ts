import assert from 'node:assert/strict';
import { test } from 'node:test';

import { listTransferCandidates } from './transferCandidates';

const SHARES = [
  { deviceId: 'press', guestId: 'electrician', guestName: 'Electrician' },
  { deviceId: 'press', guestId: 'operator', guestName: 'Operator' },
  { deviceId: 'mixer', guestId: 'operator', guestName: 'Operator' },
];

test('the guest of the most devices comes first', () => {
  const candidates = listTransferCandidates(SHARES, ['press', 'mixer']);
  assert.deepEqual(
    candidates.map(({ guestId }) => guestId),
    ['operator', 'electrician'],
  );
});

test('shares of other devices are not counted', () => {
  assert.deepEqual(listTransferCandidates(SHARES, ['mixer']), [
    { guestId: 'operator', guestName: 'Operator', sharedCount: 1 },
  ]);
});
