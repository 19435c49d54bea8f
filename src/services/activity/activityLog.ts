import { withTimeout } from 'es-toolkit';
import {
  getDocsFromServer,
  limit,
  orderBy,
  query,
  startAfter,
  where,
  type Query,
} from 'firebase/firestore';

import type { Activity } from '@/shared/documents/activity';
import type { WithId } from '@/shared/documents/withId';

import { getCollectionRef, readDocument } from '../firebase/documents';
import { watchQuery } from '../firebase/listeners';
import { prepareRequest, REQUEST_TIMEOUT_MS } from '../firebase/prepareRequest';

const EXPORT_PAGE_SIZE = 500;

function getNewestEntriesQuery(deviceId: string, entryCount: number) {
  return query(
    getCollectionRef('activity'),
    where('deviceId', '==', deviceId),
    orderBy('occurredAt', 'desc'),
    limit(entryCount),
  );
}

/** Emits the newest `entryCount` entries of the device's log, newest first. */
export function watchActivity(
  deviceId: string,
  entryCount: number,
  onEntries: (entries: WithId<Activity>[]) => void,
) {
  return watchQuery(getNewestEntriesQuery(deviceId, entryCount), onEntries);
}

/** Returns the device's whole log, newest first. */
export async function fetchActivity(deviceId: string): Promise<Activity[]> {
  await prepareRequest();
  const firstPageQuery = getNewestEntriesQuery(deviceId, EXPORT_PAGE_SIZE);

  async function fetchPages(pageQuery: Query<Activity>): Promise<Activity[]> {
    const { docs } = await withTimeout(() => getDocsFromServer(pageQuery), REQUEST_TIMEOUT_MS);
    const entries = docs.map(readDocument);
    if (docs.length < EXPORT_PAGE_SIZE) return entries;
    return [...entries, ...(await fetchPages(query(firstPageQuery, startAfter(docs.at(-1)))))];
  }
  return fetchPages(firstPageQuery);
}
