import { useEffect } from 'react';

import { useIsForeground } from '@/lib/useIsForeground';
import { verifySession } from '@/services/auth/session';
import { startReachabilityChecks } from '@/stores/reachabilityStore';

const SESSION_CHECK_INTERVAL_MS = 60_000;

/** In the foreground, checks that the server is reachable and still accepts the session. */
export function ServerChecks() {
  const isForeground = useIsForeground();

  useEffect(() => {
    if (isForeground) return startReachabilityChecks();
  }, [isForeground]);

  useEffect(() => {
    if (!isForeground) return;
    void verifySession();
    const timer = setInterval(verifySession, SESSION_CHECK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isForeground]);

  return null;
}
