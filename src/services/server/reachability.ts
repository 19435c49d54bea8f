import { AppError } from '@/shared/errors';

import { getConnection, reconnectFirestore } from '../firebase/connection';
import { fetchHealth } from './fetchHealth';
import { synchronizeClock } from './serverClock';

// Their sum bounds the time to detect an outage. A Firestore listener does not report one.
const POLL_INTERVAL_MS = 4000;
const POLL_TIMEOUT_MS = 5000;

let isReachable = true;
/** True after an outage or a time in the background, either of which can silently end the stream. */
let needsReconnect = false;

/** Throws `offline` if the last health check failed. */
export function assertReachable(): void {
  if (!isReachable) throw new AppError('offline');
}

/** Polls /health and calls `onResult` after each check. */
export function watchReachability(onResult: (isReachable: boolean) => void): () => void {
  let isStopped = false;
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function pollHealth(): Promise<void> {
    const health = await fetchHealth(getConnection().server, POLL_TIMEOUT_MS);
    if (isStopped) return;
    timer = setTimeout(pollHealth, POLL_INTERVAL_MS);

    const hasRecovered = health.status === 'ok' && needsReconnect;
    if (health.status === 'ok' && health.serverTime !== null) synchronizeClock(health.serverTime);
    isReachable = health.status === 'ok';
    needsReconnect = !isReachable;
    // A reconnect rejects pending reads, so it precedes the reads that `onResult` causes.
    if (hasRecovered) await reconnectFirestore();
    if (!isStopped) onResult(isReachable);
  }

  void pollHealth();
  return () => {
    isStopped = true;
    isReachable = true;
    needsReconnect = true;
    clearTimeout(timer);
  };
}
