import { useLayoutEffect } from 'react';
import { useStore } from 'zustand';

import { containsSerial } from '@/monitor/connectToPanel';
import type { PanelConnection } from '@/monitor/panelConnection';
import { useDeviceStore } from '@/stores/deviceStore';
import { useIsOffline } from '@/stores/reachabilityStore';

import type { Occupant } from './describeWatcher';
import { useOccupancy } from './useOccupancy';

/**
 * Recognises a local panel as one of the user's cloud panels by the serial in its desktop name, and
 * locks touch when that panel is occupied. Only the user unlocks it again.
 */
export function useOccupancyLock({ store, input }: PanelConnection): Occupant {
  const desktopName = useStore(store, (state) => state.panel?.name ?? '');
  const devices = useDeviceStore((state) => state.devices);
  const device = devices.find(({ serial }) => containsSerial(desktopName, serial));
  const occupancy = useOccupancy(device);
  const isOffline = useIsOffline();
  const isAwaitingOccupancy = !!device && !occupancy && !isOffline;
  const occupantId = occupancy?.occupant?.id;

  useLayoutEffect(() => {
    if (!isAwaitingOccupancy || input.store.getState().isLocked) return;
    input.setLocked(true);
    return () => input.setLocked(false);
  }, [input, isAwaitingOccupancy]);

  useLayoutEffect(() => {
    if (occupantId) input.setLocked(true);
  }, [input, occupantId]);

  return occupancy?.occupant;
}
