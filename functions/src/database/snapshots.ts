import type {
  DocumentData,
  DocumentReference,
  DocumentSnapshot,
  Firestore,
  QueryDocumentSnapshot,
} from 'firebase-admin/firestore';

/** The snapshot of a document that exists. */
export type Snapshot<Document extends DocumentData> = QueryDocumentSnapshot<Document, Document>;

export function isExisting<Document extends DocumentData>(
  snapshot: DocumentSnapshot<Document, Document>,
): snapshot is Snapshot<Document> {
  return snapshot.exists;
}

/** Reads `refs` in one request and omits the documents that do not exist. */
export async function getExisting<Document extends DocumentData>(
  db: Firestore,
  refs: DocumentReference<Document, Document>[],
): Promise<Snapshot<Document>[]> {
  if (refs.length === 0) return [];
  const snapshots = (await db.getAll(...refs)) as DocumentSnapshot<Document, Document>[];
  return snapshots.filter(isExisting);
}
