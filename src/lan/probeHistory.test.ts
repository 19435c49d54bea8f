import assert from 'node:assert/strict';
import { test } from 'node:test';

import { listExhaustedServers, removeExpiredProbes } from './probeHistory';

const PHONE_IP = '192.0.2.100';
const FIRST_PROBE = { phoneIp: PHONE_IP, ip: '192.0.2.10', respondedAt: 1000 };
const SECOND_PROBE = { ...FIRST_PROBE, respondedAt: 2000 };

test('a server that answered one probe may be probed again', () => {
  assert.deepEqual(listExhaustedServers([FIRST_PROBE], PHONE_IP), []);
});

test('a server that answered two probes is listed with its latest answer', () => {
  assert.deepEqual(listExhaustedServers([FIRST_PROBE, SECOND_PROBE], PHONE_IP), [SECOND_PROBE]);
});

test('probes from another phone address do not count', () => {
  assert.deepEqual(listExhaustedServers([FIRST_PROBE, SECOND_PROBE], '192.0.2.101'), []);
});

test('a probe expires after 12 hours', () => {
  const now = FIRST_PROBE.respondedAt + 12 * 3_600_000;
  assert.deepEqual(removeExpiredProbes([FIRST_PROBE, SECOND_PROBE], now), [SECOND_PROBE]);
});
