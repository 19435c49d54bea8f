import { z } from 'zod';

import { failWith } from './codes';
import { asciiInputSchema, removeSeparators } from './text';

export const passwordSchema = z
  .string()
  .min(8, failWith('passwordLength'))
  .max(32, failWith('passwordLength'))
  .regex(/\p{L}/u, failWith('passwordComposition'))
  .regex(/\d/, failWith('passwordComposition'));

export const verificationCodeSchema = asciiInputSchema
  .overwrite(removeSeparators)
  .regex(/^\d{6}$/, failWith('codeInvalid'));
