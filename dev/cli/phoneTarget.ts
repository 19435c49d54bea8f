import { createServer } from 'node:net';
import { networkInterfaces } from 'node:os';

import { DEFAULT_VNC_PORT } from '@/shared/validation/network';

import { LOOPBACK_HOST, PORTS } from '../config';
import { listen } from '../listen';
import { relaySocket } from '../relaySocket';
import { FLEET } from '../seed/fleet';
import { SetupError } from '../stack/lifecycle';
import { assertPortsFree } from '../stack/prerequisites';
import { BACKEND_PORTS } from '../stack/startBackend';
import { formatQrCode } from './formatOutput';
import { startMetro } from './startMetro';
import type { Target } from './target';

const PANEL_PORTS = Object.fromEntries(
  FLEET.map(({ serial }, index) => [`panel ${serial}`, DEFAULT_VNC_PORT + index]),
);

function parseLocalAddress(argument: string | undefined): string {
  const addresses = Object.values(networkInterfaces())
    .flatMap((entries) => entries ?? [])
    .filter(({ family, address }) => family === 'IPv4' && address !== LOOPBACK_HOST)
    .map(({ address }) => address);
  if (argument && addresses.includes(argument)) return argument;
  throw new SetupError(
    "Name this computer's address on the phone's network: npm run dev:phone -- ADDRESS " +
      `(available: ${addresses.join(', ') || 'none'}).`,
  );
}

/** Serves a development build at `addressArgument`, which must be an address of this computer. */
export function createPhoneTarget(addressArgument: string | undefined): Target {
  const host = parseLocalAddress(addressArgument);
  const metroUrl = `http://${host}:${PORTS.app}`;

  return {
    assertPortsFree: () =>
      assertPortsFree({ ...BACKEND_PORTS, ...PANEL_PORTS, app: PORTS.app }, host),
    getPanelAddresses(panelIndex) {
      const address = { host, port: DEFAULT_VNC_PORT + panelIndex };
      return { address, bindAddress: address };
    },
    async start() {
      for (const port of Object.values(BACKEND_PORTS)) {
        const relay = createServer((socket) => relaySocket(socket, port));
        await listen(relay, port, host);
      }
      await startMetro(['dev/phone', '--dev-client'], { REACT_NATIVE_PACKAGER_HOSTNAME: host });
    },
    async formatInstructions() {
      const launchUrl = `exp+panelhand://expo-development-client/?url=${encodeURIComponent(metroUrl)}`;
      return [
        `Open ${metroUrl} in the development build, or scan this with the phone's camera.`,
        `Anyone who can reach ${host} can use the emulators without signing in.`,
        await formatQrCode(launchUrl),
      ].join('\n');
    },
  };
}
