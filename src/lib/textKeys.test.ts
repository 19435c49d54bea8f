import assert from 'node:assert/strict';
import { test } from 'node:test';

import { foldText, getNaturalSortKey } from './textKeys';

test('folding removes case, accents and character width', () => {
  assert.equal(foldText('Kühlstraße ŁÓDŹ ２'), 'kuhlstrasse lodz 2');
});

test('numbers inside names sort by value', () => {
  assert.ok(getNaturalSortKey('Line 2') < getNaturalSortKey('line 10'));
});
