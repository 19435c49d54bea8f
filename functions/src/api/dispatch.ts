import { z } from 'zod';

import type { OperationDefinition } from '@/shared/api/defineOperation';
import { operations } from '@/shared/api/operations';
import { AppError } from '@/shared/errors';

import type { Context } from '../context';
import { authenticateMember, type CallerToken } from './authenticate';
import { deduplicateRequest } from './deduplicate';
import type { MemberRequestContext, PublicContext } from './handler';
import { handlers } from './handlers';

export interface Caller {
  token: CallerToken | undefined;
  clientIp: string;
}

/** `Handlers` has checked each handler against its definition, which a union cannot express. */
type UntypedHandler = (
  context: PublicContext | MemberRequestContext,
  input: unknown,
) => Promise<unknown>;

const operationNames = Object.keys(operations) as (keyof typeof operations)[];

const requestSchema = z.object({
  operation: z.enum(operationNames),
  input: z.unknown(),
  requestId: z.uuid(),
});

function parseInput<Output>(schema: z.ZodType<Output>, value: unknown): Output {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  throw new AppError('invalid-input', { reason: z.prettifyError(result.error) });
}

/** Authenticates, validates and runs one `api` request. */
export async function dispatchRequest(
  context: Context,
  caller: Caller,
  body: unknown,
): Promise<unknown> {
  const request = parseInput(requestSchema, body);
  const definition: OperationDefinition = operations[request.operation];
  const handler = handlers[request.operation] as UntypedHandler;

  if (definition.access === 'public') {
    const publicContext = { ...context, clientIp: caller.clientIp };
    return handler(publicContext, parseInput(definition.input, request.input));
  }

  const memberContext = await authenticateMember(context, caller.token);
  const input = parseInput(definition.input, request.input);
  const execute = () => handler({ ...memberContext, requestId: request.requestId }, input);
  if (!definition.deduplicated) return execute();
  return deduplicateRequest(memberContext, `${request.operation}:${request.requestId}`, execute);
}
