import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createTimeFormatter } from './formatTime';

const HOUR_MS = 3_600_000;
const NOW = new Date(2027, 2, 4, 0, 30).getTime();

test('an English date names its month', () => {
  assert.equal(createTimeFormatter('en').formatDateTime(NOW), '4 Mar 2027 00:30');
});

test('a Chinese date starts with the year', () => {
  assert.equal(createTimeFormatter('zh').formatDateTime(NOW), '2027-03-04 00:30');
});

test('a time before midnight is yesterday, even if only an hour has passed', () => {
  assert.equal(createTimeFormatter('en').formatDay(NOW - HOUR_MS, NOW), 'Yesterday');
});

test('a duration uses the units of the language', () => {
  assert.equal(createTimeFormatter('zh').formatDuration(3 * HOUR_MS), '3 小时');
});
