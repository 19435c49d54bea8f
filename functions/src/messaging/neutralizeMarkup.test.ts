import assert from 'node:assert/strict';
import { test } from 'node:test';

import { neutralizeMarkup } from './neutralizeMarkup';

const CASES = {
  'a Slack mention': ['<!channel>', '＜!channel＞'],
  'a Mattermost mention': ['@all', '＠all'],
  'a Markdown link': ['[Reset](https://example.com)', '［Reset］(https://example.com)'],
  formatting: ['*a* _b_ ~c~ `d`', '＊a＊ ＿b＿ ～c～ ｀d｀'],
  'an entity': ['&lt; &#64;', '＆lt; ＆#64;'],
  'a line break': ['Line 1\n# Heading', 'Line 1 # Heading'],
};

for (const [name, [text, expected]] of Object.entries(CASES)) {
  test(`${name} becomes plain text`, () => assert.equal(neutralizeMarkup(text), expected));
}

test('an ordinary name is unchanged', () => {
  const name = "Pump_2 (R&D) #4, Müller's 油温 92 °C / 5.5 bar";
  assert.equal(neutralizeMarkup(name), name);
});
