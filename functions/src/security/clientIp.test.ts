import assert from 'node:assert/strict';
import { test } from 'node:test';

import { getClientIp } from './clientIp';

const parseHeader = (forwardedFor) => getClientIp({ headers: { 'x-forwarded-for': forwardedFor } });

test('the entries that the client sent are ignored', () => {
  assert.equal(parseHeader('198.51.100.1, 192.0.2.7'), '192.0.2.7');
});

test('two IPv6 addresses of one subnet are one client', () => {
  assert.equal(parseHeader('2001:db8:1:1::1'), parseHeader('2001:db8:1:1:a:b:c:d'));
});

test('IPv6 addresses of two sites are two clients', () => {
  assert.notEqual(parseHeader('2001:db8:1::1'), parseHeader('2001:db8:2::1'));
});
