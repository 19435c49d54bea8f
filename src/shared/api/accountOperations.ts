import { z } from 'zod';

import { LANGUAGES } from '../documents/user';
import {
  currentPasswordSchema,
  passwordSchema,
  verificationCodeSchema,
} from '../validation/credentials';
import { emailSchema, identifierSchema, phoneSchema } from '../validation/identifier';
import { usernameSchema } from '../validation/text';
import { defineOperation } from './defineOperation';
import { userIdSchema } from './ids';

export const ACCOUNT_ERROR_CODES = [
  'mail-not-offered',
  'sms-not-offered',
  'code-not-sent',
  'code-cooldown',
  'code-wrong',
  'code-expired',
  'code-exhausted',
  'code-used',
  'identifier-taken',
  'identifier-unchanged',
  'not-registered',
  'registration-incomplete',
  'wrong-credentials',
  'wrong-password',
  'account-disabled',
] as const;

export const CODE_LIFETIME_MINUTES = 10;
export const RESEND_COOLDOWN_SECONDS = 60;

const languageSchema = z.enum(LANGUAGES);
const visitorPurposeSchema = z.enum(['register', 'signIn', 'resetPassword']);
const emailCodeSchema = z.object({ identifier: emailSchema, code: verificationCodeSchema });
const phoneCodeSchema = z.object({ identifier: phoneSchema, code: verificationCodeSchema });
const anyCodeSchema = z.object({ identifier: identifierSchema, code: verificationCodeSchema });
const profileFields = { username: usernameSchema, language: languageSchema };
const customTokenSchema = z.object({ customToken: z.string() });

/** What a signed-out user can request a code for. */
export type VisitorCodePurpose = z.infer<typeof visitorPurposeSchema>;

export const accountOperations = {
  /** The response is the same whether or not `identifier` has an account. */
  requestCode: defineOperation({
    access: 'public',
    input: z.object({
      identifier: identifierSchema,
      purpose: visitorPurposeSchema,
      language: languageSchema,
    }),
    output: z.void(),
  }),
  /** Frees the address in Firebase Authentication, so that the app can create the account. */
  prepareEmailRegistration: defineOperation({
    access: 'public',
    input: emailCodeSchema,
    output: z.void(),
  }),
  /** `userId` is the account that the app created after `prepareEmailRegistration`. */
  completeEmailRegistration: defineOperation({
    access: 'public',
    input: emailCodeSchema.extend({ ...profileFields, userId: userIdSchema }),
    output: z.void(),
  }),
  registerPhone: defineOperation({
    access: 'public',
    input: phoneCodeSchema.extend({ ...profileFields, password: passwordSchema }),
    output: customTokenSchema,
  }),
  signInWithCode: defineOperation({
    access: 'public',
    input: phoneCodeSchema,
    output: customTokenSchema,
  }),
  signInWithPassword: defineOperation({
    access: 'public',
    input: z.object({ identifier: identifierSchema, password: currentPasswordSchema }),
    output: customTokenSchema,
  }),
  resetPassword: defineOperation({
    access: 'public',
    input: anyCodeSchema.extend({ password: passwordSchema }),
    output: z.void(),
  }),
  /** Sends a code to `identifier`, the caller's new e-mail address or mobile number. */
  requestIdentifierChange: defineOperation({
    access: 'member',
    input: z.object({
      identifier: identifierSchema,
      password: currentPasswordSchema,
      language: languageSchema,
    }),
    output: z.void(),
  }),
  changeIdentifier: defineOperation({
    access: 'member',
    deduplicated: true,
    input: anyCodeSchema,
    output: z.void(),
  }),
  checkSession: defineOperation({ access: 'member', input: z.object({}), output: z.void() }),
  deleteAccount: defineOperation({
    access: 'member',
    input: z.object({ password: currentPasswordSchema }),
    output: z.void(),
  }),
};
