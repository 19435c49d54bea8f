import assert from 'node:assert/strict';
import { test } from 'node:test';

import { testSchema } from '../../../test/support/testSchema';
import { formatLabelUrl, keySchema, parseLabelUrl, serialSchema } from './label';

const LABEL = { serial: 'PH700123', key: 'ABCD2345EFGH' };

testSchema('a serial', serialSchema, {
  accepts: [
    [' ph-700 123 ', LABEL.serial],
    ['ＰＨ７００１２３', LABEL.serial],
  ],
  refuses: [
    ['PH7', 'serialInvalid'],
    ['PH700/123', 'serialInvalid'],
  ],
});

testSchema('a key', keySchema, {
  accepts: [['abcd–2345–efgh', LABEL.key]],
  refuses: [['ABCD-234', 'keyInvalid']],
});

test("a label's URL parses to that label, in any letter case", () => {
  assert.deepEqual(parseLabelUrl(` ${formatLabelUrl(LABEL).toUpperCase()}\n`), LABEL);
});

test('a URL without a key is not a label', () => {
  assert.equal(parseLabelUrl(`panelhand://add?serial=${LABEL.serial}`), null);
});

test('a web address with the same query is not a label', () => {
  assert.equal(
    parseLabelUrl(formatLabelUrl(LABEL).replace('panelhand://', 'https://example.com/')),
    null,
  );
});
