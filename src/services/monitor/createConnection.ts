import {
  PanelConnection,
  type ConnectionOptions,
  type PanelSource,
} from '@/monitor/panelConnection';

import { getAdapters } from '../adapters';

/** Some embedded servers answer every request with the whole screen, so requests are paced. */
const DEFAULT_UPDATE_INTERVAL_MS = 50;

export function createConnection(
  source: PanelSource,
  options: Partial<Pick<ConnectionOptions, 'permit' | 'updateIntervalMs'>> = {},
): PanelConnection {
  return new PanelConnection({
    source,
    createClient: getAdapters().createVncClient,
    updateIntervalMs: DEFAULT_UPDATE_INTERVAL_MS,
    ...options,
  });
}
