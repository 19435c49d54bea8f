import { useEffect, useState } from 'react';

import type { Occupancy } from '@/monitor/occupancy';
import { watchOccupancy } from '@/services/monitor/watchOccupancy';

/** Returns undefined without a `device`, and until the server has answered. */
export function useOccupancy(device: { id: string; serial: string } | undefined) {
  const [occupancy, setOccupancy] = useState<Occupancy>();
  const deviceId = device?.id;
  const serial = device?.serial;

  useEffect(() => {
    if (!deviceId || !serial) return;
    const unsubscribe = watchOccupancy({ deviceId, serial }, setOccupancy);
    return () => {
      unsubscribe();
      setOccupancy(undefined);
    };
  }, [deviceId, serial]);

  return occupancy;
}
