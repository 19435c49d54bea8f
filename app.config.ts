import type { ConfigContext, ExpoConfig } from 'expo/config';
import { withGradleProperties } from 'expo/config-plugins';

/** .env.example describes each variable. */
const REQUIRED_VARIABLES = [
  'SERVER_URL',
  'FIREBASE_PROJECT_ID',
  'FIREBASE_API_KEY',
  'FIREBASE_APP_ID',
  'FIREBASE_REGION',
  'GOOGLE_MAPS_ANDROID_API_KEY',
  'GOOGLE_MAPS_IOS_API_KEY',
] as const;

/** Android's default of 6 MB is too small for the saved lists of a large fleet. */
const STORAGE_LIMIT = { type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '64' } as const;

type BuildEnv = Record<(typeof REQUIRED_VARIABLES)[number], string>;

function readBuildEnv(env: NodeJS.ProcessEnv): BuildEnv {
  const entries = REQUIRED_VARIABLES.map((name) => [name, env[name]?.trim()]);
  const missingNames = entries.filter(([, value]) => !value).map(([name]) => name);
  if (missingNames.length > 0) {
    throw new Error(`Missing environment variables: ${missingNames.join(', ')}. See .env.example.`);
  }
  return Object.fromEntries(entries) as BuildEnv;
}

function parseServerUrl(serverUrl: string) {
  const url = URL.parse(serverUrl.includes('://') ? serverUrl : `https://${serverUrl}`);
  if (!url) throw new Error(`SERVER_URL is not a URL: "${serverUrl}"`);
  const useTls = url.protocol === 'https:';
  const defaultPort = useTls ? 443 : 80;
  return { host: url.hostname, port: Number(url.port || defaultPort), useTls };
}

function addStorageLimit(config: Partial<ExpoConfig>): ExpoConfig {
  return withGradleProperties(config as ExpoConfig, (gradleConfig) => {
    const otherItems = gradleConfig.modResults.filter(
      (item) => item.type !== 'property' || item.key !== STORAGE_LIMIT.key,
    );
    return { ...gradleConfig, modResults: [...otherItems, STORAGE_LIMIT] };
  });
}

/** Adds the maker's server and keys to the static settings in app.json. */
export default function createAppConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  const env = readBuildEnv(process.env);
  const mapKeys = {
    androidGoogleMapsApiKey: env.GOOGLE_MAPS_ANDROID_API_KEY,
    iosGoogleMapsApiKey: env.GOOGLE_MAPS_IOS_API_KEY,
  };
  const firebase = {
    projectId: env.FIREBASE_PROJECT_ID,
    apiKey: env.FIREBASE_API_KEY,
    appId: env.FIREBASE_APP_ID,
    region: env.FIREBASE_REGION,
  };
  return {
    ...addStorageLimit(config),
    plugins: [...(config.plugins ?? []), ['react-native-maps', mapKeys]],
    extra: { defaultServer: { ...parseServerUrl(env.SERVER_URL), firebase } },
  };
}
