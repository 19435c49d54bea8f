import { LOOPBACK_HOST } from '../config';
import { listen, type Endpoint, type Listener } from '../listen';
import { createHmi, type HmiOptions } from './hmi/createHmi';
import type { PanelApiClient } from './panelApiClient';
import { generateCloudPasswords, listCredentials, type PasswordMode } from './passwords';
import { createRfbServer } from './rfb/createRfbServer';
import type { ViewerOptions } from './rfb/serveViewer';

export interface PanelOptions extends HmiOptions, Pick<ViewerOptions, 'onInput'> {
  serial: string;
  /** Omitted for a panel that has no connection to the server. */
  api?: PanelApiClient;
  /** The VNC address that the panel reports. */
  address: Endpoint;
  /** Where the RFB server really listens. The default is a free loopback port. */
  bindAddress?: Endpoint;
  position?: { lat: number; lng: number };
  desktopName?: string;
  passwordMode?: PasswordMode;
  localPassword?: string;
  /** Overrides the interval that the server asks for. */
  heartbeatIntervalMs?: number;
}

/** Creates a simulated panel, switched off: an RFB server and a client of the panel API. */
export function createPanel(options: PanelOptions) {
  const { serial, title, api, address, localPassword, passwordMode = 'both' } = options;
  const { desktopName = `${title} (${serial})` } = options;
  const { bindAddress = { host: LOOPBACK_HOST, port: 0 } } = options;
  let passwords = generateCloudPasswords(passwordMode);
  let epoch = 0;
  let listener: Listener | undefined;
  let heartbeatTimer: ReturnType<typeof setInterval> | undefined;

  const hmi = createHmi(options);
  const { server, getViewers, disconnectViewers } = createRfbServer({
    desktop: hmi,
    desktopName,
    getCredentials: () => listCredentials(passwords, localPassword),
    onInput: options.onInput,
  });

  function getApi(): PanelApiClient {
    if (!api) throw new Error(`Panel ${serial} has no connection to the server`);
    return api;
  }

  /** Reports to the server, applies a new epoch, and resolves to the requested interval in ms. */
  async function sendHeartbeat(): Promise<number> {
    const { host, port } = address;
    const vnc = { hosts: [host], port, name: desktopName, ...passwords, epoch };
    const reply = await getApi().postHeartbeat({ ...options.position, vnc });
    if (reply.epoch === epoch) return reply.intervalSeconds * 1000;

    epoch = reply.epoch;
    passwords = generateCloudPasswords(passwordMode);
    disconnectViewers();
    return sendHeartbeat();
  }

  function stopHeartbeats(): void {
    clearInterval(heartbeatTimer);
  }

  async function startHeartbeats(): Promise<void> {
    const requestedIntervalMs = await sendHeartbeat();
    stopHeartbeats();
    // The panel may have been stopped while it waited for the reply.
    if (!listener) return;
    heartbeatTimer = setInterval(() => {
      sendHeartbeat().catch((error) => console.warn(`Heartbeat of ${serial} failed: ${error}`));
    }, options.heartbeatIntervalMs ?? requestedIntervalMs);
  }

  return {
    serial,
    title,
    desktopName,
    ...address,
    getViewers,
    disconnectViewers,
    sendHeartbeat,
    startHeartbeats,
    stopHeartbeats,
    getMachineState: hmi.getMachineState,
    getFramebuffer: hmi.getFramebuffer,
    getPasswords: () => passwords,
    /** Returns the port that the RFB server listens on, or undefined while the panel is off. */
    getBoundPort: () => listener?.port,
    raiseAlarm: (text: string) => getApi().postAlarm(text),
    /** Switches the panel on. Resolves after the server has accepted its first heartbeat. */
    async start() {
      listener ??= await listen(server, bindAddress.port, bindAddress.host);
      if (api) await startHeartbeats();
    },
    stop() {
      stopHeartbeats();
      listener?.close();
      listener = undefined;
    },
  };
}

export type Panel = ReturnType<typeof createPanel>;
