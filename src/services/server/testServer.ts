import { getDefaultServer } from './defaultServer';
import { evaluateHealth, type ServerTestResult } from './evaluateHealth';
import { fetchHealth } from './fetchHealth';
import type { ServerAddress } from './serverConfig';

/** Leaves time for a cold start of the gateway function. */
const TEST_TIMEOUT_MS = 10_000;

export async function testServer(address: ServerAddress): Promise<ServerTestResult> {
  const health = await fetchHealth(address, TEST_TIMEOUT_MS);
  return evaluateHealth(address, health, getDefaultServer().firebase);
}
