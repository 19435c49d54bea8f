import { withTimeout } from 'es-toolkit';
import {
  getDocsFromServer,
  limit,
  orderBy,
  query,
  startAfter,
  where,
  type QueryDocumentSnapshot,
} from 'firebase/firestore';

import type { Activity } from '@/shared/documents/activity';
import type { WithId } from '@/shared/documents/withId';

import { getCollectionRef, readDocument } from '../firebase/documents';
import { prepareRequest, REQUEST_TIMEOUT_MS } from '../firebase/prepareRequest';

const EXPORT_PAGE_SIZE = 500;

/** The newest part of a device's log, newest first. */
export interface ActivityLog {
  entries: WithId<Activity>[];
  /** The last entry's document, or null if no older entry exists. */
  cursor: QueryDocumentSnapshot<Activity> | null;
}

/** Returns `log` extended by the next `pageSize` entries, or the first page if `log` is null. */
export async function fetchActivityPage(
  deviceId: string,
  pageSize: number,
  log: ActivityLog | null,
): Promise<ActivityLog> {
  await prepareRequest();
  const firstPageQuery = query(
    getCollectionRef('activity'),
    where('deviceId', '==', deviceId),
    orderBy('occurredAt', 'desc'),
    limit(pageSize),
  );
  const pageQuery = log ? query(firstPageQuery, startAfter(log.cursor)) : firstPageQuery;
  const { docs } = await withTimeout(() => getDocsFromServer(pageQuery), REQUEST_TIMEOUT_MS);
  return {
    entries: [...(log?.entries ?? []), ...docs.map(readDocument)],
    cursor: docs[pageSize - 1] ?? null,
  };
}

export async function fetchAllActivity(deviceId: string): Promise<Activity[]> {
  let log = await fetchActivityPage(deviceId, EXPORT_PAGE_SIZE, null);
  while (log.cursor) log = await fetchActivityPage(deviceId, EXPORT_PAGE_SIZE, log);
  return log.entries;
}
