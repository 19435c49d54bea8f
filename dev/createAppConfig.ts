import type { ExpoConfig } from 'expo/config';

import appJson from '../app.json' with { type: 'json' };
import { DEV_FIREBASE_CONFIG, PORTS } from './config';

/** Returns the app config of a dev entry whose default server is the dev backend at `host`. */
export function createAppConfig(host: string, platforms: ExpoConfig['platforms']): ExpoConfig {
  const { name, slug, version, scheme, experiments } = appJson.expo;
  return {
    name,
    slug,
    version,
    scheme,
    platforms,
    experiments: { ...experiments, typedRoutes: false },
    extra: {
      defaultServer: { host, port: PORTS.gateway, useTls: false, firebase: DEV_FIREBASE_CONFIG },
    },
  };
}
