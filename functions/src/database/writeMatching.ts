import type { DocumentData, Query, WriteBatch } from 'firebase-admin/firestore';

import { paginateQuery } from './paginateQuery';
import type { Snapshot } from './snapshots';

/** Calls `addWrite` for each result of `query`, and commits the writes page by page. */
export async function writeMatching<Document extends DocumentData>(
  query: Query<Document, Document>,
  addWrite: (batch: WriteBatch, snapshot: Snapshot<Document>) => void,
): Promise<void> {
  for await (const page of paginateQuery(query)) {
    const batch = query.firestore.batch();
    for (const snapshot of page) addWrite(batch, snapshot);
    await batch.commit();
  }
}

export function deleteMatching<Document extends DocumentData>(
  query: Query<Document, Document>,
): Promise<void> {
  return writeMatching(query, (batch, { ref }) => batch.delete(ref));
}
