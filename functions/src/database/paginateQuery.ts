import type { DocumentData, Query } from 'firebase-admin/firestore';

import type { Snapshot } from './snapshots';

const PAGE_SIZE = 500;

/** Yields the results of `query` in pages, so that memory use does not depend on their count. */
export async function* paginateQuery<Document extends DocumentData>(
  query: Query<Document, Document>,
): AsyncGenerator<Snapshot<Document>[]> {
  let page = await query.limit(PAGE_SIZE).get();
  while (!page.empty) {
    yield page.docs;
    if (page.size < PAGE_SIZE) return;
    page = await query.startAfter(page.docs.at(-1)).limit(PAGE_SIZE).get();
  }
}
