import { testSchema } from '../../../test/support/testSchema';
import { emailSchema, identifierSchema, phoneSchema } from './identifier';

const EMAIL = 'name@example.com';
const PHONE = '+491711234567';

testSchema('an e-mail address', emailSchema, {
  accepts: [
    ['  Name@Example.COM ', EMAIL],
    ['ｎａｍｅ＠ｅｘａｍｐｌｅ。ｃｏｍ', EMAIL],
    ['name@example.com\u200b\n', EMAIL],
    ['mailto:name@example.com', EMAIL],
    ['Service Engineer <name@example.com>', EMAIL],
    ["o'name+plant@mail.example.co.uk", "o'name+plant@mail.example.co.uk"],
  ],
  refuses: [
    [' ', 'required'],
    ['name@example', 'emailInvalid'],
    ['name@example,com', 'emailInvalid'],
    ['first last@example.com', 'emailInvalid'],
    ['first..last@example.com', 'emailInvalid'],
    ['name.@example.com', 'emailInvalid'],
    ['name@example.com, other@example.com', 'emailInvalid'],
    ['Owner <name@example.com>; Guest <other@example.com>', 'emailInvalid'],
    ['name@example.com\r\nBcc: other@example.com', 'emailInvalid'],
    [`${'a'.repeat(250)}@example.com`, 'emailInvalid'],
    ['a'.repeat(100_000), 'tooLong'],
  ],
});

testSchema('a mobile number', phoneSchema, {
  accepts: [
    ['+49 (171) 123-4567', PHONE],
    ['+49 (0)171 1234567', PHONE],
    ['0049 171 / 123 45 67', PHONE],
    ['(+49) 171.123.4567', PHONE],
    ['\u202a+49\u00a0171\u2011123\u20114567\u202c', PHONE],
    ['tel:+491711234567', PHONE],
    ['＋８６ １３８ ００１３ ８０００', '+8613800138000'],
  ],
  refuses: [
    ['', 'required'],
    ['0171 1234567', 'phoneCountryCodeMissing'],
    ['13800138000', 'phoneCountryCodeMissing'],
    ['+1 202 555', 'phoneInvalid'],
    ['+999 1234567', 'phoneInvalid'],
    ['+49 171 1234567 ext. 12', 'phoneInvalid'],
    ['+49 171 1234567 12345', 'phoneInvalid'],
  ],
});

testSchema('an identifier of either kind', identifierSchema, {
  accepts: [
    [' Name@Example.com', EMAIL],
    ['+49 171 1234567 ', PHONE],
    ['tel:+491711234567', PHONE],
  ],
  refuses: [
    ['Service Engineer', 'identifierInvalid'],
    ['name@', 'emailInvalid'],
    ['0171 1234567', 'phoneCountryCodeMissing'],
  ],
});
