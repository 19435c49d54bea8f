import { withTimeout } from 'es-toolkit';
import { getDocsFromServer, limit, query } from 'firebase/firestore';

import { AppError } from '@/shared/errors';

import { reconnectFirestore } from '../firebase/connection';
import { prepareRequest, REQUEST_TIMEOUT_MS } from '../firebase/prepareRequest';
import { createAlarmQuery } from './watchAlarmFeed';

/** Reconnects the listeners, which do not notice a stalled connection, and waits for the server. */
export async function refreshAlarms(userId: string): Promise<void> {
  await prepareRequest();
  await reconnectFirestore();
  const newestAlarmQuery = query(createAlarmQuery(userId), limit(1));
  try {
    await withTimeout(() => getDocsFromServer(newestAlarmQuery), REQUEST_TIMEOUT_MS);
  } catch (cause) {
    throw new AppError('offline', {}, { cause });
  }
}
