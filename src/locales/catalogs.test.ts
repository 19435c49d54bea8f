import assert from 'node:assert/strict';
import { test } from 'node:test';

import { flattenObject, mapValues, omitBy } from 'es-toolkit';

import { CATALOGS, matchLanguage } from './catalogs';

/** A singular form may spell its count out, so it is not compared. */
function listPlaceholders(catalog) {
  const messages = omitBy(flattenObject(catalog), (_message, key) => key.endsWith('_one'));
  return mapValues(messages, (message) => new Set(String(message).match(/{{.+?}}/g)));
}

test('the Chinese catalog has the keys and placeholders of the English one', () => {
  assert.deepEqual(listPlaceholders(CATALOGS.zh), listPlaceholders(CATALOGS.en));
});

test("the first of the phone's languages that has a catalog is used", () => {
  assert.equal(matchLanguage(['de', 'zh', 'en']), 'zh');
});

test('English is used if no language of the phone has a catalog', () => {
  assert.equal(matchLanguage(['de', null]), 'en');
});
