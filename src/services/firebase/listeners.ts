/**
 * Firestore listeners that emit only what the server has confirmed. Offline, the SDK delivers an
 * empty snapshot from its cache, which would otherwise replace the saved lists.
 */
import { mapValues } from 'es-toolkit';
import {
  onSnapshot,
  onSnapshotsInSync,
  type DocumentReference,
  type DocumentSnapshot,
  type Query,
  type QuerySnapshot,
  type Unsubscribe,
} from 'firebase/firestore';

import type { WithId } from '@/shared/documents/withId';

import { getConnection } from './connection';
import { readDocument } from './documents';

const MIN_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;
const LISTEN_OPTIONS = { includeMetadataChanges: true };

/** An error ends a Firestore listener permanently, so this subscribes again with backoff. */
function subscribeWithRetry(subscribe: (onError: (error: Error) => void) => Unsubscribe) {
  let retryDelayMs = MIN_RETRY_DELAY_MS;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let unsubscribe = subscribe(scheduleRetry);

  function scheduleRetry(error: Error): void {
    console.warn(`Firestore listener failed; retrying in ${retryDelayMs} ms`, error);
    retryTimer = setTimeout(() => {
      unsubscribe = subscribe(scheduleRetry);
    }, retryDelayMs);
    retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
  }

  return () => {
    clearTimeout(retryTimer);
    unsubscribe();
  };
}

/** Emits null while the document does not exist. */
export function watchDocument<Document>(
  ref: DocumentReference<Document>,
  onDocument: (document: WithId<Document> | null) => void,
): Unsubscribe {
  function handleSnapshot(snapshot: DocumentSnapshot<Document>): void {
    if (!snapshot.metadata.fromCache) onDocument(snapshot.exists() ? readDocument(snapshot) : null);
  }
  return subscribeWithRetry((onError) => onSnapshot(ref, LISTEN_OPTIONS, handleSnapshot, onError));
}

/** An unchanged document keeps its object identity, so that its row does not render again. */
export function watchQuery<Document>(
  query: Query<Document>,
  onDocuments: (documents: WithId<Document>[]) => void,
): Unsubscribe {
  return subscribeWithRetry((onError) => {
    const documents: WithId<Document>[] = [];

    function handleSnapshot(snapshot: QuerySnapshot<Document>): void {
      for (const { type, doc, oldIndex, newIndex } of snapshot.docChanges()) {
        if (type !== 'added') documents.splice(oldIndex, 1);
        if (type !== 'removed') documents.splice(newIndex, 0, readDocument(doc));
      }
      if (!snapshot.metadata.fromCache) onDocuments([...documents]);
    }
    return onSnapshot(query, LISTEN_OPTIONS, handleSnapshot, onError);
  });
}

type QueryResults<Documents> = { [Name in keyof Documents]: WithId<Documents[Name]>[] };

/** Emits the results of several queries together, so that a transaction never shows half applied. */
export function watchQueries<Documents extends Record<string, unknown>>(
  queries: { [Name in keyof Documents]: Query<Documents[Name]> },
  onResults: (results: QueryResults<Documents>) => void,
): Unsubscribe {
  const results: Partial<QueryResults<Documents>> = {};
  let hasChanges = false;

  const queryListeners = mapValues(queries, (query, name) =>
    watchQuery(query, (documents) => {
      results[name] = documents;
      hasChanges = true;
    }),
  );
  const syncListener = onSnapshotsInSync(getConnection().firestore, () => {
    if (!hasChanges || Object.keys(results).length < Object.keys(queries).length) return;
    hasChanges = false;
    onResults({ ...results } as QueryResults<Documents>);
  });

  return () => {
    for (const unsubscribe of [...Object.values(queryListeners), syncListener]) unsubscribe();
  };
}
