import { usePathname } from 'expo-router';
import { useEffect } from 'react';

import { forgetUnconfirmedRequest } from '@/services/firebase/callApi';

/**
 * Limits the retry of an unconfirmed request to the screen that sent it. Another screen may undo
 * what the request did, so that its stored result no longer holds.
 */
export function RetryScope() {
  const pathname = usePathname();
  useEffect(() => forgetUnconfirmedRequest(), [pathname]);
  return null;
}
