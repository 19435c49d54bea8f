import assert from 'node:assert/strict';
import { test } from 'node:test';

import { convertTextToKeysyms } from './keysyms';

test('a Latin-1 character is its own keysym, also when typed with a combining mark', () => {
  assert.deepEqual(convertTextToKeysyms('A-1°e\u0301'), [0x41, 0x2d, 0x31, 0xb0, 0xe9]);
});

test('any other character is one Unicode keysym', () => {
  assert.deepEqual(convertTextToKeysyms('泵𠮷'), [0x0100_6cf5, 0x0102_0bb7]);
});

test('pasted line breaks and tabs press no key', () => {
  assert.deepEqual(convertTextToKeysyms('4\t2\r\n'), [0x34, 0x32]);
});
