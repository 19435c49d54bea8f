import { isServerOutage } from '@/monitor/connectionFailure';
import type { PanelAccess } from '@/monitor/connectToPanel';
import type { PanelSource } from '@/monitor/panelConnection';

import { callApi } from '../firebase/callApi';

/** Shorter than the default, for a reconnect that can fall back on the last access. */
const REFRESH_TIMEOUT_MS = 5000;

export interface BoundUnit {
  deviceId: string;
  serial: string;
}

/** The last access stays in memory only, for a phone that reaches the panel but not the server. */
export function createCloudSource(unit: BoundUnit): PanelSource {
  let lastAccess: PanelAccess | undefined;

  async function getAccess(): Promise<PanelAccess> {
    try {
      const options = lastAccess && { timeoutMs: REFRESH_TIMEOUT_MS };
      const { name, ...access } = await callApi('getVncAccess', unit, options);
      lastAccess = { ...access, identity: { name, serial: unit.serial } };
    } catch (error) {
      if (!isServerOutage(error)) lastAccess = undefined;
      if (!lastAccess) throw error;
    }
    return lastAccess;
  }

  return { getAccess, rotatesPassword: true };
}
