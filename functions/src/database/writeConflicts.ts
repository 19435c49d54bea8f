import { GrpcStatus } from 'firebase-admin/firestore';
import pRetry from 'p-retry';

const CONFLICT_STATUSES: unknown[] = [
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.NOT_FOUND,
  GrpcStatus.ABORTED,
];

/** Returns true if a `create` or a write with a precondition lost to a concurrent write. */
function isWriteConflict(error: unknown): boolean {
  return error instanceof Error && 'code' in error && CONFLICT_STATUSES.includes(error.code);
}

/** Returns true if a `create` failed because the document exists. */
export function isAlreadyExists(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === GrpcStatus.ALREADY_EXISTS;
}

/** Optimistic concurrency: repeats `readAndWrite` until its preconditions hold. */
export function retryOnConflict<Result>(readAndWrite: () => Promise<Result>): Promise<Result> {
  return pRetry(readAndWrite, {
    retries: 20,
    minTimeout: 10,
    maxTimeout: 300,
    randomize: true,
    shouldRetry: ({ error }) => isWriteConflict(error),
  });
}
