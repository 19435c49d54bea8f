import { createBridge } from '../../../dev/bridge/createBridge';
import { LOOPBACK_HOST, SIMULATED_SUBNET } from '../../../dev/config';
import { listen } from '../../../dev/listen';
import { createPanel } from '../../../dev/panels/createPanel';
import { createPanelApiClient } from '../../../dev/panels/panelApiClient';
import { createFaultyLink } from './faultyLink';

const FIRST_HOST_NUMBER = 10;

/** Short, so that a test need not wait 30 s for a panel to learn of a new epoch. */
const HEARTBEAT_INTERVAL_MS = 2000;

/** Starts the simulated Wi-Fi of one test: a bridge of its own, with no host behind it yet. */
export async function startTestLan() {
  const routes = new Map();
  const panels = [];
  const bridge = await listen(createBridge(({ host, port }) => routes.get(`${host}:${port}`)));

  /** Makes the server on `loopbackPort` reachable for the app at `host`:`port`. */
  function addRoute({ host, port }, loopbackPort) {
    routes.set(`${host}:${port}`, { host: LOOPBACK_HOST, port: loopbackPort });
  }

  /** Without a `unit`, the panel has no connection to the server. `options` are `PanelOptions`. */
  async function startPanel(unit, options = {}) {
    const hostNumber = FIRST_HOST_NUMBER + panels.length;
    const inputs = [];
    const panel = {
      inputs,
      link: createFaultyLink(),
      ...createPanel({
        serial: unit?.serial ?? `PHLOCAL${hostNumber}`,
        api: unit && createPanelApiClient(unit),
        address: { host: `${SIMULATED_SUBNET}.${hostNumber}`, port: 5900 },
        kind: 'mixer',
        title: 'Mixing line',
        heartbeatIntervalMs: HEARTBEAT_INTERVAL_MS,
        onInput: (event) => inputs.push(event),
        ...options,
      }),
    };
    panels.push(panel);
    addRoute(panel, await panel.link.openRelay(panel.getBoundPort));
    await panel.start();
    return panel;
  }

  function close() {
    bridge.close();
    for (const panel of panels) {
      panel.stop();
      panel.link.close();
    }
  }

  return { bridgePort: bridge.port, addRoute, startPanel, close };
}
