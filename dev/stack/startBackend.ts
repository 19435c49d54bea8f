import { pick, range } from 'es-toolkit';

import { FUNCTIONS_URL, PORTS } from '../config';
import { listen } from '../listen';
import { createGatewayProxy } from './createGatewayProxy';
import { onShutdown } from './lifecycle';
import { assertPortsFree, assertToolsInstalled } from './prerequisites';
import { startEmulators } from './startEmulators';

export const BACKEND_PORTS = pick(PORTS, ['gateway', 'auth', 'firestore', 'functions']);

/** A request that finds no idle worker starts a process, which can outlast the app's timeouts. */
async function startFunctionWorkers(workerCount: number): Promise<void> {
  const urls = [`${FUNCTIONS_URL}/api`, `${FUNCTIONS_URL}/gateway/health`];
  const requestUrls = range(workerCount).flatMap(() => urls);
  await Promise.all(requestUrls.map((url) => fetch(url, { method: 'OPTIONS' })));
}

export async function assertBackendCanStart(): Promise<void> {
  await assertPortsFree(BACKEND_PORTS);
  await assertToolsInstalled();
}

/** Starts the emulators and the gateway proxy, with an empty database. */
export async function startBackend({ workersPerFunction = 1 } = {}): Promise<void> {
  await startEmulators();
  await startFunctionWorkers(workersPerFunction);
  const gateway = await listen(createGatewayProxy(), PORTS.gateway);
  onShutdown(gateway.close);
}
