import type { z } from 'zod';

export interface OperationDefinition {
  /** `member` requires a valid sign-in with the `member` claim. */
  access: 'public' | 'member';
  /** If true, a repeated request id returns the first result. Member operations only. */
  deduplicated?: boolean;
  input: z.ZodType;
  output: z.ZodType;
}

export function defineOperation<const Definition extends OperationDefinition>(
  definition: Definition,
): Definition {
  return definition;
}
