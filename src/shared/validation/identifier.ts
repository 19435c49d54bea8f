import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { z } from 'zod';

import { failWith } from './codes';
import { asciiInputSchema } from './text';

const MAX_EMAIL_LENGTH = 254;
const PHONE_CHARACTERS = /^[\d\s+()./\-\u2010-\u2015]+$/;

export type IdentifierKind = 'email' | 'phone';

export function getIdentifierKind(identifier: string): IdentifierKind {
  return identifier.includes('@') ? 'email' : 'phone';
}

function isEmail(text: string): boolean {
  const hasTopLevelDomain = /@.+\.[a-z][a-z\d-]+$/.test(text);
  return text.length <= MAX_EMAIL_LENGTH && hasTopLevelDomain && z.regexes.html5Email.test(text);
}

/** Returns the E.164 form of an international number, or '' if it cannot be one. */
function formatE164(text: string): string {
  const phone = parsePhoneNumberFromString(text, { extract: false });
  return phone?.isPossible() && !phone.ext ? phone.number : '';
}

export const emailSchema = asciiInputSchema.toLowerCase().refine(isEmail, failWith('emailInvalid'));

export const phoneSchema = asciiInputSchema
  .regex(PHONE_CHARACTERS, failWith('phoneInvalid'))
  .overwrite((text) => text.replace(/^\(?(\+|00)/, '+'))
  .startsWith('+', failWith('phoneCountryCodeMissing'))
  .overwrite(formatE164)
  .min(1, failWith('phoneInvalid'));

/** An e-mail address or a mobile number, typed into one field. */
export const identifierSchema = asciiInputSchema
  .refine(
    (text) => text.includes('@') || PHONE_CHARACTERS.test(text),
    failWith('identifierInvalid'),
  )
  .transform((text, context) => {
    const schema = getIdentifierKind(text) === 'email' ? emailSchema : phoneSchema;
    const result = schema.safeParse(text);
    if (result.success) return result.data;
    result.error.issues.forEach((issue) => context.addIssue(issue.message));
    return z.NEVER;
  });

/** The schema for a field that takes one kind of identifier, or either. */
export const IDENTIFIER_SCHEMAS: Record<
  IdentifierKind | 'identifier',
  z.ZodType<string, string>
> = {
  email: emailSchema,
  phone: phoneSchema,
  identifier: identifierSchema,
};
