import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useIsForeground } from '@/lib/useIsForeground';
import { verifySession } from '@/services/auth/session';
import { startReachabilityChecks } from '@/stores/reachabilityStore';

const SESSION_CHECK_INTERVAL_MS = 60_000;

function verifySessionIfActive(): void {
  if (AppState.currentState === 'active') void verifySession();
}

/** In the foreground, checks that the server is reachable and still accepts the session. */
export function ServerChecks() {
  const isForeground = useIsForeground();

  useEffect(() => {
    if (isForeground) return startReachabilityChecks();
  }, [isForeground]);

  // Not on mount: Firebase Authentication has just checked the session itself.
  useEffect(() => {
    const timer = setInterval(verifySessionIfActive, SESSION_CHECK_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', verifySessionIfActive);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, []);

  return null;
}
