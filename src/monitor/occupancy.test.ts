import assert from 'node:assert/strict';
import { test } from 'node:test';

import { getOccupancy } from './occupancy';

const SESSION = {
  serial: 'PH1001',
  occupiedBy: 'Guest',
  occupantId: 'guest',
  expiresAt: 30_000,
  requestStatus: null,
};

test('a current session names its occupant', () => {
  assert.deepEqual(getOccupancy(SESSION, 'PH1001', 29_999).occupant, {
    id: 'guest',
    name: 'Guest',
  });
});

test("T6: a dead phone's session is vacant from its expiry", () => {
  assert.equal(getOccupancy(SESSION, 'PH1001', 30_000).occupant, null);
});

test('the session of a replaced unit is vacant', () => {
  assert.equal(getOccupancy(SESSION, 'PH2002', 0).occupant, null);
});
