import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';

import { difference, uniq } from 'es-toolkit';
import { globSync } from 'tinyglobby';

import indexConfig from '../../../firestore.indexes.json' with { type: 'json' };
import { findClauses } from './findClauses';
import { isIndexed, matchesCompositeIndex, parseQuery } from './indexModel';
import { QUERIES_BY_FILE } from './queries';

/** Lint allows no other code to import Firebase. */
const SOURCE_FILES = globSync('{src/services,functions,scripts}/**/*.ts', {
  ignore: ['**/*.test.ts', '**/node_modules/**'],
});
const QUERY_TEXTS = uniq(Object.values(QUERIES_BY_FILE).flat());

const UNINDEXED_QUERIES = [
  'projects: userId ==, downloadedAt desc',
  'activity: deviceId ==, occurredAt asc',
  'activity: deviceId ==, occurredAt <',
  'alarms: recipientIds array-contains, raisedAt desc, documentId() asc',
  'units: lastHeartbeatAt <=',
  'units: vnc.name ==',
];

const readSourceClauses = (file) => findClauses(readFileSync(file, 'utf8'));
const getListedClauses = (file) =>
  (QUERIES_BY_FILE[file] ?? []).flatMap((text) => parseQuery(text).clauses);
const countOccurrences = (clauses, clause) => clauses.filter((other) => other === clause).length;

test('queries.ts lists every filter and order in the source', () => {
  const unlistedClauses = SOURCE_FILES.flatMap((file) => {
    const found = readSourceClauses(file);
    const listed = getListedClauses(file);
    return found
      .filter((clause) => countOccurrences(found, clause) > countOccurrences(listed, clause))
      .map((clause) => `${file}: ${clause}`);
  });
  assert.deepEqual(unlistedClauses, []);
});

test('queries.ts lists no filter or order that the source lacks', () => {
  const staleClauses = Object.keys(QUERIES_BY_FILE).flatMap((file) =>
    difference(getListedClauses(file), readSourceClauses(file)).map(
      (clause) => `${file}: ${clause}`,
    ),
  );
  assert.deepEqual(staleClauses, []);
});

test('firestore.indexes.json serves every query', () => {
  const unindexedQueries = QUERY_TEXTS.filter((text) => !isIndexed(parseQuery(text), indexConfig));
  assert.deepEqual(unindexedQueries, []);
});

test('every composite index serves a query', () => {
  const unusedIndexes = indexConfig.indexes.filter(
    (index) => !QUERY_TEXTS.some((text) => matchesCompositeIndex(parseQuery(text), index)),
  );
  assert.deepEqual(unusedIndexes, []);
});

for (const queryText of UNINDEXED_QUERIES) {
  test(`the index model refuses "${queryText}"`, () => {
    assert.equal(isIndexed(parseQuery(queryText), indexConfig), false);
  });
}

test('no TTL policy deletes shares, whose removal must also revoke access', () => {
  const ttlPolicies = indexConfig.fieldOverrides.filter(({ ttl }) => ttl);
  assert.ok(ttlPolicies.every(({ collectionGroup }) => collectionGroup !== 'shares'));
});
