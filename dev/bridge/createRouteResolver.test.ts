import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createRouteResolver } from './createRouteResolver';

const ADDRESS = { host: '192.0.2.10', port: 5900 };

test("a panel's address leads to its loopback port", () => {
  const resolveRoute = createRouteResolver([{ ...ADDRESS, getBoundPort: () => 40_000 }]);
  assert.deepEqual(resolveRoute(ADDRESS), { host: '127.0.0.1', port: 40_000 });
});

test('a panel that is off has no route', () => {
  const resolveRoute = createRouteResolver([{ ...ADDRESS, getBoundPort: () => undefined }]);
  assert.equal(resolveRoute(ADDRESS), undefined);
});

test('an unlisted host has no route, even on loopback', () => {
  const resolveRoute = createRouteResolver([]);
  assert.equal(resolveRoute({ host: '127.0.0.1', port: 8080 }), undefined);
  assert.equal(resolveRoute({ host: '', port: 8080 }), undefined);
});

test('a listed host keeps its own address', () => {
  const resolveRoute = createRouteResolver([], '192.0.2.9, 192.0.2.10');
  assert.deepEqual(resolveRoute(ADDRESS), ADDRESS);
});
