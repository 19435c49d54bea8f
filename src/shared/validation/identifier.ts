import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { z } from 'zod';

import { failWith } from './codes';
import { asciiInputSchema } from './text';

const MAX_EMAIL_LENGTH = 254;
const PHONE_CHARACTERS = /^[\d\s+()./\-\u2010-\u2015]+$/;
/** `Name <address>`, as mail programs copy a contact. */
const NAMED_ADDRESS = /^[^<>]*<([^<>]+)>$/;
/** The HTML pattern allows these dots, but Firebase Authentication and mail servers do not. */
const MISPLACED_DOT = /^\.|\.\.|\.@/;

export type IdentifierKind = 'email' | 'phone';

export function getIdentifierKind(identifier: string): IdentifierKind {
  return identifier.includes('@') ? 'email' : 'phone';
}

function isEmail(text: string): boolean {
  if (text.length > MAX_EMAIL_LENGTH || MISPLACED_DOT.test(text)) return false;
  const hasTopLevelDomain = /@.+\.[a-z][a-z\d-]+$/.test(text);
  return hasTopLevelDomain && z.regexes.html5Email.test(text);
}

/** Returns the E.164 form of an international number, or '' if it cannot be one. */
function formatE164(text: string): string {
  const phone = parsePhoneNumberFromString(text, { extract: false });
  return phone?.isPossible() && !phone.ext ? phone.number : '';
}

function extractAddress(text: string): string {
  return text
    .replace(NAMED_ADDRESS, '$1')
    .replace(/^(mailto|tel):/i, '')
    .trim();
}

const addressTextSchema = asciiInputSchema.overwrite(extractAddress);

export const emailSchema = addressTextSchema
  .toLowerCase()
  .refine(isEmail, failWith('emailInvalid'));

export const phoneSchema = addressTextSchema
  .regex(PHONE_CHARACTERS, failWith('phoneInvalid'))
  .overwrite((text) => text.replace(/^\(?(\+|00)/, '+'))
  .startsWith('+', failWith('phoneCountryCodeMissing'))
  .overwrite(formatE164)
  .regex(z.regexes.e164, failWith('phoneInvalid'));

/** An e-mail address or a mobile number, typed into one field. */
export const identifierSchema = addressTextSchema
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
