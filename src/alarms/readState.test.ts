import assert from 'node:assert/strict';
import { test } from 'node:test';

import { formatBadge, getUnreadFeed } from './readState';

const FEED = {
  alarms: [
    { id: 'c', raisedAt: 30 },
    { id: 'b', raisedAt: 20 },
    { id: 'a', raisedAt: 10 },
  ],
  hasMore: true,
};

function filterFeed({ readUntil = 0, readIds = [] }) {
  const { alarms, hasMore } = getUnreadFeed(FEED, { readUntil, readIds: new Set(readIds) });
  return { ids: alarms.map((alarm) => alarm.id), hasMore };
}

test('an alarm raised at or before readUntil is read', () => {
  assert.deepEqual(filterFeed({ readUntil: 20 }).ids, ['c']);
});

test('an alarm with a read mark is read', () => {
  assert.deepEqual(filterFeed({ readIds: ['b'] }).ids, ['c', 'a']);
});

test('older pages can hold unread alarms although every loaded alarm has a read mark', () => {
  assert.deepEqual(filterFeed({ readIds: ['a', 'b', 'c'] }), { ids: [], hasMore: true });
});

test('no older page holds an unread alarm once the feed reaches readUntil', () => {
  assert.equal(filterFeed({ readUntil: 10 }).hasMore, false);
});

test('the badge is absent at zero and stops at 99+', () => {
  assert.deepEqual([0, 1, 99, 100].map(formatBadge), [undefined, '1', '99', '99+']);
});
