import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { describe, test } from 'node:test';

import { uniq } from 'es-toolkit';
import {
  collection,
  deleteDoc,
  doc,
  getDocFromServer,
  getDocsFromServer,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import { globSync } from 'tinyglobby';

import { COLLECTION_TABLE, getSamplePath, writeSample } from './support/collectionTable';
import { createRulesEnvironment, RULES } from './support/rulesEnvironment';

const RULES_COLLECTION_PATTERN = /match \/(\w+)\/\{\w+\} \{/g;
const SOURCE_COLLECTION_PATTERN = /(?:getCollection<.+>\([\s\w.]+,\s*|\.collection\()'(\w+)'/g;

const { adminDb, listAllowedPeople } = await createRulesEnvironment();

/** Returns a different value, of the same type if `value` has one. */
function changeValue(value) {
  if (typeof value === 'boolean') return !value;
  if (value instanceof Date) return new Date(0);
  return Array.isArray(value) ? [...value, 'stranger'] : 'stranger';
}

test('the table has a row for each collection in the rules and in the functions', () => {
  const sources = globSync('functions/src/**/*.ts').map((path) => readFileSync(path, 'utf8'));
  const names = [
    ...RULES.matchAll(RULES_COLLECTION_PATTERN),
    ...sources.join('\n').matchAll(SOURCE_COLLECTION_PATTERN),
  ].map(([, name]) => name);
  assert.deepEqual(Object.keys(COLLECTION_TABLE).sort(), uniq(names).sort());
});

for (const [name, row] of Object.entries(COLLECTION_TABLE)) {
  const { document, allowed, queries = [], clientFields = {} } = row;
  const path = getSamplePath(name);

  const requests = {
    get: (client) => getDocFromServer(doc(client, path)),
    create: async (client) => {
      await adminDb.doc(path).delete();
      await setDoc(doc(client, path), document);
    },
    update: (client) => setDoc(doc(client, path), { ...document, ...clientFields }),
    delete: (client) => deleteDoc(doc(client, path)),
  };

  /** Restores the sample after each allowed request, so that every person meets the same data. */
  const assertAllowedPeople = async (expectedPeople, sendRequest) => {
    await Promise.all([writeSample(adminDb, 'devices'), writeSample(adminDb, name)]);
    const allowedPeople = await listAllowedPeople(async (client) => {
      await sendRequest(client);
      await writeSample(adminDb, name);
    });
    assert.deepEqual(allowedPeople, expectedPeople);
  };

  const testRequest = (title, expectedPeople, sendRequest) =>
    test(`${title}: ${expectedPeople.join(', ') || 'nobody'}`, () =>
      assertAllowedPeople(expectedPeople, sendRequest));

  describe(name, () => {
    for (const [method, sendRequest] of Object.entries(requests)) {
      testRequest(method, allowed[method] ?? [], sendRequest);
    }

    testRequest('list without a filter', [], (client) =>
      getDocsFromServer(collection(client, name)),
    );
    for (const { filter, allowed: allowedPeople } of queries) {
      testRequest(`list where ${filter.map(String).join(' ')}`, allowedPeople, (client) =>
        getDocsFromServer(query(collection(client, name), where(...filter))),
      );
    }

    for (const [field, value] of Object.entries(document)) {
      const isClientField = field in clientFields;
      const newValue = isClientField ? clientFields[field] : changeValue(value);
      testRequest(`write ${field}`, isClientField ? ['owner'] : [], (client) =>
        updateDoc(doc(client, path), { [field]: newValue }),
      );
    }
    testRequest('add a field', [], (client) => updateDoc(doc(client, path), { role: 'admin' }));
  });
}
