import { pick } from 'es-toolkit';

import { DEFAULT_VNC_PORT } from '@/shared/validation/network';

import { createBridge } from '../bridge/createBridge';
import { createRouteResolver } from '../bridge/createRouteResolver';
import { APP_URL, PORTS, SIMULATED_SUBNET } from '../config';
import { listen } from '../listen';
import { assertPortsFree } from '../stack/prerequisites';
import { startMetro } from './startMetro';
import type { Target } from './target';

const FIRST_HOST_NUMBER = 10;

/** Metro compiles on the first request, which would leave the first visit blank for a minute. */
async function compileEntry(): Promise<void> {
  const html = await (await fetch(APP_URL)).text();
  for (const [, scriptPath] of html.matchAll(/<script src="([^"]+)"/g)) {
    await (await fetch(APP_URL + scriptPath)).arrayBuffer();
  }
}

export const browserTarget: Target = {
  assertPortsFree: () => assertPortsFree(pick(PORTS, ['app', 'bridge'])),
  getPanelAddresses: (panelIndex) => ({
    address: {
      host: `${SIMULATED_SUBNET}.${FIRST_HOST_NUMBER + panelIndex}`,
      port: DEFAULT_VNC_PORT,
    },
  }),
  async start(panels) {
    const bridge = createBridge(createRouteResolver(panels, process.env.BRIDGE_HOSTS));
    await listen(bridge, PORTS.bridge);
    await startMetro(['dev/browser', '--localhost'], { EXPO_NO_METRO_LAZY: '1' });
    await compileEntry();
  },
  formatInstructions: async () => `Open ${APP_URL} in Chromium, at a phone's size.`,
};
