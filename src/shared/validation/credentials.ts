import { z } from 'zod';

import { failWith } from './codes';
import { asciiInputSchema, removeSeparators } from './text';

const MAX_CURRENT_PASSWORD_LENGTH = 256;

export const passwordSchema = z
  .string()
  .min(8, failWith('passwordLength'))
  .max(32, failWith('passwordLength'))
  .regex(/\p{L}/u, failWith('passwordComposition'))
  .regex(/\d/, failWith('passwordComposition'));

/** A password that is checked, not set. One that breaks the rules is simply wrong. */
export const currentPasswordSchema = z
  .string()
  .min(1, failWith('required'))
  .max(MAX_CURRENT_PASSWORD_LENGTH, failWith('tooLong'));

export const verificationCodeSchema = asciiInputSchema
  .overwrite(removeSeparators)
  .regex(/^\d{6}$/, failWith('codeInvalid'));
