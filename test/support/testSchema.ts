import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

const MAX_TITLE_LENGTH = 60;

function formatInput(input) {
  return JSON.stringify(input).slice(0, MAX_TITLE_LENGTH);
}

/** Declares one test for each `[input, output]` of `accepts` and `[input, code]` of `refuses`. */
export function testSchema(title, schema, { accepts, refuses }) {
  describe(title, () => {
    for (const [input, expected] of accepts) {
      test(`${formatInput(input)} becomes ${formatInput(expected)}`, () => {
        assert.deepEqual(schema.parse(input), expected);
      });
    }
    for (const [input, expectedCode] of refuses) {
      test(`${formatInput(input)} fails with ${expectedCode}`, () => {
        const codes = schema.safeParse(input).error?.issues.map(({ message }) => message);
        assert.deepEqual(codes, [expectedCode]);
      });
    }
  });
}
