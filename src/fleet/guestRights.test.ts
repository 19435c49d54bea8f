import assert from 'node:assert/strict';
import { test } from 'node:test';

import { ALL_RIGHTS, NO_RIGHTS } from '@/shared/rights';

import { setRight } from './guestRights';

test('granting the operate right grants the view right', () => {
  const expected = { canView: true, canOperate: true, canReceiveAlarms: false };
  assert.deepEqual(setRight(NO_RIGHTS, 'canOperate', true), expected);
});

test('revoking the view right revokes the operate right', () => {
  const expected = { canView: false, canOperate: false, canReceiveAlarms: true };
  assert.deepEqual(setRight(ALL_RIGHTS, 'canView', false), expected);
});

test('revoking the operate right keeps the view right', () => {
  const expected = { canView: true, canOperate: false, canReceiveAlarms: true };
  assert.deepEqual(setRight(ALL_RIGHTS, 'canOperate', false), expected);
});
