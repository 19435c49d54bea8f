import Constants from 'expo-constants';

import { serverConfigSchema, type ServerConfig } from './serverConfig';

/** Returns the server of this build, from the app config. */
export function getDefaultServer(): ServerConfig {
  return serverConfigSchema.parse(Constants.expoConfig?.extra?.defaultServer);
}
