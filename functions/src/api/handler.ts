import type {
  OperationName,
  OperationOutput,
  Operations,
  ParsedInput,
} from '@/shared/api/operations';

import type { Context, MemberContext } from '../context';

/** The context of a public operation, whose caller is known only by IP address. */
export interface PublicContext extends Context {
  clientIp: string;
}

export interface MemberRequestContext extends MemberContext {
  /** A retry repeats the id of the first attempt. */
  requestId: string;
}

export type Handler<Name extends OperationName> = (
  context: Operations[Name]['access'] extends 'member' ? MemberRequestContext : PublicContext,
  input: ParsedInput<Name>,
) => Promise<OperationOutput<Name>>;

/** One handler for each operation in `Definitions`. */
export type Handlers<Definitions> = { [Name in keyof Definitions & OperationName]: Handler<Name> };
