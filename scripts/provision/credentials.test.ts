import assert from 'node:assert/strict';
import { test } from 'node:test';

import { keySchema } from '@/shared/validation/label';

import { formatKey, generateCredentials, generateKey } from './credentials';

test('keys have no look-alike characters', () => {
  assert.doesNotMatch(Array.from({ length: 200 }, generateKey).join(''), /[0OQ1IL2Z5SG8BUV]/);
});

test('a key is printed in groups of four', () => {
  assert.equal(formatKey('ACDE3467HJKM9NPR'), 'ACDE-3467-HJKM-9NPR');
});

test('the app reads a key as it is printed', () => {
  const key = generateKey();
  assert.equal(keySchema.parse(formatKey(key)), key);
});

test('a secret is neither a number nor a formula in a spreadsheet', () => {
  assert.match(generateCredentials('PH0001').secret, /^phs_[\da-f]{40}$/);
});
