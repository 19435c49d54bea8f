import type { FirebaseConfig } from '@/shared/health';

import firebaseJson from '../firebase.dev.json' with { type: 'json' };

export const LOOPBACK_HOST = '127.0.0.1';

export const PORTS = {
  app: 8081,
  gateway: 8800,
  bridge: 8801,
  auth: firebaseJson.emulators.auth.port,
  firestore: firebaseJson.emulators.firestore.port,
  functions: firebaseJson.emulators.functions.port,
};

export const APP_URL = `http://localhost:${PORTS.app}`;
export const GATEWAY_URL = `http://${LOOPBACK_HOST}:${PORTS.gateway}`;
export const IDENTITY_TOOLKIT_URL = `http://${LOOPBACK_HOST}:${PORTS.auth}/identitytoolkit.googleapis.com`;

/** The /24 of the browser's simulated Wi-Fi. RFC 5737 reserves it, so no real host is in it. */
export const SIMULATED_SUBNET = '192.0.2';

/** A `demo-` project exists only in the emulators, so no request can reach a real one. */
export const DEV_FIREBASE_CONFIG: FirebaseConfig = {
  projectId: 'demo-panelhand',
  apiKey: 'demo-api-key',
  appId: '1:100000000000:web:0000000000000000',
  region: 'us-central1',
};

export const FUNCTIONS_URL = `http://${LOOPBACK_HOST}:${PORTS.functions}/${DEV_FIREBASE_CONFIG.projectId}/${DEV_FIREBASE_CONFIG.region}`;

/** Stops Expo, the Firebase CLI and Google's auth library from calling external hosts. */
export const OFFLINE_ENV = {
  METADATA_SERVER_DETECTION: 'none',
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  NO_UPDATE_NOTIFIER: '1',
};

/** Points the Admin SDK at the emulators. */
export const EMULATOR_ENV = {
  GCLOUD_PROJECT: DEV_FIREBASE_CONFIG.projectId,
  FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${PORTS.firestore}`,
  FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${PORTS.auth}`,
};
