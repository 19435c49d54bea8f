import type { EventEmitter } from 'node:events';

import type { Firestore } from 'firebase-admin/firestore';

interface GrpcCall {
  methodDefinition: { path: string };
  argument: { documents?: unknown[]; writes?: unknown[] };
  call: EventEmitter;
}

/**
 * Counts the document reads and writes in the gRPC calls of `db`, as Firestore bills them: a query
 * without results counts as one read. Call it before the first use of `db`.
 */
export function countOperations(db: Firestore) {
  let counts = { reads: 0, writes: 0 };

  function countCall(grpcCall: GrpcCall): GrpcCall {
    const { methodDefinition, argument, call } = grpcCall;
    counts.reads += argument?.documents?.length ?? 0;
    counts.writes += argument?.writes?.length ?? 0;
    if (methodDefinition.path.endsWith('/RunQuery')) {
      let resultCount = 0;
      counts.reads += 1;
      call.on('data', ({ document }) => {
        if (document && ++resultCount > 1) counts.reads += 1;
      });
    }
    return grpcCall;
  }
  db.settings({ 'grpc.callInvocationTransformer': countCall });

  return async function measureOperations(action: () => Promise<unknown>) {
    counts = { reads: 0, writes: 0 };
    await action();
    return { ...counts };
  };
}
