import { useEffect, useState } from 'react';

import { getServerTime } from '@/services/server/serverClock';

/** Returns the server's time, and renders again every `intervalMs`. */
export function useServerTime(intervalMs: number): number {
  const [time, setTime] = useState(getServerTime);
  useEffect(() => {
    const timer = setInterval(() => setTime(getServerTime()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return time;
}
