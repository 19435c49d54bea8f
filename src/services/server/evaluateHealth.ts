import type { FirebaseConfig } from '@/shared/health';

import type { HealthResult } from './fetchHealth';
import type { ServerAddress, ServerConfig } from './serverConfig';

export type ServerTestResult =
  | { status: 'ok'; server: ServerConfig; isOtherProject: boolean }
  | { status: 'no-response' | 'not-panelhand' | 'tls-required' };

/** Decides whether the app may use the server at `address`, and with which Firebase project. */
export function evaluateHealth(
  address: ServerAddress,
  health: HealthResult,
  builtInConfig: FirebaseConfig,
): ServerTestResult {
  if (health.status !== 'ok') return health;
  const { firebase } = health;

  // The API key alone selects the project that receives passwords, so the two are never mixed.
  if (firebase.projectId === builtInConfig.projectId || firebase.apiKey === builtInConfig.apiKey) {
    return { status: 'ok', server: { ...address, firebase: builtInConfig }, isOtherProject: false };
  }
  if (!address.useTls) return { status: 'tls-required' };
  return { status: 'ok', server: { ...address, firebase }, isOtherProject: true };
}
