import type { z } from 'zod';

import { accountOperations } from './accountOperations';
import { alarmOperations } from './alarmOperations';
import { controlOperations } from './controlOperations';
import { deviceOperations } from './deviceOperations';
import { groupOperations } from './groupOperations';
import { messagingOperations } from './messagingOperations';

/** Every operation of the `api` callable. */
export const operations = {
  ...accountOperations,
  ...deviceOperations,
  ...groupOperations,
  ...controlOperations,
  ...alarmOperations,
  ...messagingOperations,
};

export type Operations = typeof operations;
export type OperationName = keyof Operations;
export type OperationInput<Name extends OperationName> = z.input<Operations[Name]['input']>;
export type ParsedInput<Name extends OperationName> = z.output<Operations[Name]['input']>;
export type OperationOutput<Name extends OperationName> = z.output<Operations[Name]['output']>;

export interface ApiRequest<Name extends OperationName = OperationName> {
  operation: Name;
  input: OperationInput<Name>;
  /** A UUID. A retry repeats the id of the first attempt. */
  requestId: string;
}
