import { testSchema } from '../../../test/support/testSchema';
import { currentPasswordSchema, passwordSchema, verificationCodeSchema } from './credentials';

const VALID_PASSWORDS = ['abcdefg1', `${'a'.repeat(31)}1`, ' two words 1 ', '面板密码面板密1'];

testSchema('a new password', passwordSchema, {
  accepts: VALID_PASSWORDS.map((password) => [password, password]),
  refuses: [
    ['abcdef1', 'passwordLength'],
    [`${'a'.repeat(32)}1`, 'passwordLength'],
    ['abcdefgh', 'passwordComposition'],
    ['1234-5678', 'passwordComposition'],
  ],
});

testSchema('a current password', currentPasswordSchema, {
  accepts: [[' Short ', ' Short ']],
  refuses: [
    ['', 'required'],
    ['a'.repeat(257), 'tooLong'],
  ],
});

testSchema('a verification code', verificationCodeSchema, {
  accepts: [
    ['012 345', '012345'],
    [' 012-345\n', '012345'],
    ['０１２３４５', '012345'],
  ],
  refuses: [
    ['', 'required'],
    ['12345', 'codeInvalid'],
    ['1234567', 'codeInvalid'],
    ['O12345', 'codeInvalid'],
  ],
});
