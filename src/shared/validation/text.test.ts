import { testSchema } from '../../../test/support/testSchema';
import { companySchema, notesSchema, usernameSchema } from './text';

testSchema('a username', usernameSchema, {
  accepts: [
    ['  Service \n Engineer ', 'Service Engineer'],
    ['维修　工程师', '维修 工程师'],
    ['=Lead <b>', '=Lead <b>'],
    ['🔧'.repeat(40), '🔧'.repeat(40)],
  ],
  refuses: [
    [' \t ', 'required'],
    ['\u200b \u200e', 'required'],
    ['a'.repeat(41), 'tooLong'],
  ],
});

testSchema('a company', companySchema, {
  accepts: [['  ', '']],
  refuses: [['a'.repeat(81), 'tooLong']],
});

testSchema('notes', notesSchema, {
  accepts: [[' Cabinet 2\n\nKey at the gate\n', 'Cabinet 2\n\nKey at the gate']],
  refuses: [['a'.repeat(2001), 'tooLong']],
});
