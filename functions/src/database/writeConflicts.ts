import { GrpcStatus, type DocumentData, type DocumentReference } from 'firebase-admin/firestore';
import pRetry from 'p-retry';

/** The statuses of a `create` or a write with a precondition that lost to a concurrent write. */
const CONFLICT_STATUSES = [
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.NOT_FOUND,
  GrpcStatus.ABORTED,
];

function hasStatus(error: unknown, status: GrpcStatus): boolean {
  return error instanceof Error && 'code' in error && error.code === status;
}

export async function createIfAbsent<Document extends DocumentData>(
  ref: DocumentReference<Document, Document>,
  document: Document,
): Promise<void> {
  try {
    await ref.create(document);
  } catch (error) {
    if (!hasStatus(error, GrpcStatus.ALREADY_EXISTS)) throw error;
  }
}

/** Optimistic concurrency: repeats `readAndWrite` until its preconditions hold. */
export function retryOnConflict<Result>(readAndWrite: () => Promise<Result>): Promise<Result> {
  return pRetry(readAndWrite, {
    retries: 20,
    minTimeout: 10,
    maxTimeout: 300,
    randomize: true,
    shouldRetry: ({ error }) => CONFLICT_STATUSES.some((status) => hasStatus(error, status)),
  });
}
