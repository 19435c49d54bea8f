import assert from 'node:assert/strict';
import { test } from 'node:test';

import { CODE_PURPOSES, formatCodeMessage } from './codeMessages';

const MAX_SMS_LENGTH = { en: 160, zh: 70 };

for (const [language, maxLength] of Object.entries(MAX_SMS_LENGTH)) {
  test(`every code message in "${language}" fits into one SMS`, () => {
    for (const purpose of CODE_PURPOSES) {
      const { text } = formatCodeMessage(language, purpose, '012345');
      assert.ok(text.includes('012345') && text.length <= maxLength, text);
    }
  });
}
