import type { Timestamp } from 'firebase-admin/firestore';

import { getTimestamp, type DatabaseContext } from '../context';
import { getCollection } from '../database/collections';
import { OFFLINE_TIMEOUT_MS } from './deadlines';

/** Runs start 60 s apart, so a longer interval than this means that one was missed. */
const MAX_RUN_INTERVAL_MS = 100_000;

/** `jobs/heartbeatCheck` */
interface CheckState {
  startedAt: Timestamp;
  graceUntil?: Timestamp;
}

function getStateRef({ db }: DatabaseContext) {
  return getCollection<CheckState>(db, 'jobs').doc('heartbeatCheck');
}

/** Gives every panel a full timeout to reach the server again. Returns the end of that period. */
export async function startGracePeriod(context: DatabaseContext): Promise<number> {
  const graceUntil = getTimestamp(context, OFFLINE_TIMEOUT_MS);
  await getStateRef(context).set({ graceUntil }, { merge: true });
  return graceUntil.toMillis();
}

/** Records that a run started, and returns the time before which it must mark no unit offline. */
export async function recordRunStart(context: DatabaseContext): Promise<number> {
  const state = (await getStateRef(context).get()).data();
  const hasGap = state && context.clock.now() - state.startedAt.toMillis() > MAX_RUN_INTERVAL_MS;
  const graceUntil = hasGap ? await startGracePeriod(context) : state?.graceUntil?.toMillis();
  await getStateRef(context).set({ startedAt: getTimestamp(context) }, { merge: true });
  return graceUntil ?? 0;
}
