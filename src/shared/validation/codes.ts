/** The message of every failed field rule is one of these codes; the app localises it. */
export const VALIDATION_CODES = [
  'required',
  'tooLong',
  'emailInvalid',
  'phoneInvalid',
  'phoneCountryCodeMissing',
  'identifierInvalid',
  'passwordLength',
  'passwordComposition',
  'codeInvalid',
  'hostInvalid',
  'ipInvalid',
  'portInvalid',
  'httpsUrlInvalid',
  'serialInvalid',
  'keyInvalid',
] as const;

export type ValidationCode = (typeof VALIDATION_CODES)[number];

/** Returns the zod parameters of a rule that fails with `code`. */
export function failWith(code: ValidationCode): { error: ValidationCode; abort: true } {
  return { error: code, abort: true };
}
