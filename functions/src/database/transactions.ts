import { chunk } from 'es-toolkit';
import type { DocumentData, DocumentReference, Transaction } from 'firebase-admin/firestore';
import pMap from 'p-map';

/** Each commit wakes every listener once, so 50 items cost little more than one. */
const ITEMS_PER_TRANSACTION = 50;
const MAX_CONCURRENT_TRANSACTIONS = 10;

/** Calls `mapChunk` with as many items as suit one transaction. Returns each chunk's result. */
export function mapChunks<Item, Result>(
  items: Item[],
  mapChunk: (chunkItems: Item[]) => Promise<Result>,
): Promise<Result[]> {
  const chunks = chunk(items, ITEMS_PER_TRANSACTION);
  return pMap(chunks, mapChunk, { concurrency: MAX_CONCURRENT_TRANSACTIONS });
}

/** Reads `refs` in one request. Returns the documents that exist, by id. */
export async function readDocuments<Document extends DocumentData>(
  transaction: Transaction,
  refs: DocumentReference<Document, Document>[],
): Promise<Map<string, Document>> {
  const documents = new Map<string, Document>();
  if (refs.length === 0) return documents;
  for (const snapshot of await transaction.getAll(...refs)) {
    const document = snapshot.data();
    if (document) documents.set(snapshot.id, document);
  }
  return documents;
}
