import { deleteApp, initializeApp, type FirebaseApp } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';
import { disableNetwork, enableNetwork, getFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';

import type { FirebaseServices } from '@/platform/firebaseWiring';

import { getAdapters } from '../adapters';
import { getServerId, type ServerConfig } from '../server/serverConfig';

/** The Firebase app of the selected server. */
export interface Connection extends FirebaseServices {
  app: FirebaseApp;
  server: ServerConfig;
}

let connection: Connection | undefined;

export function getConnection(): Connection {
  if (!connection) throw new Error('getConnection was called before openConnection');
  return connection;
}

/** Starts Firebase for `server` and deletes the previous server's app. Stop all listeners first. */
export async function openConnection(server: ServerConfig): Promise<void> {
  const { firebaseWiring } = getAdapters();
  const { region, ...options } = server.firebase;
  const app = initializeApp(options, getServerId(server));
  const services = {
    auth: initializeAuth(app, { persistence: firebaseWiring.authPersistence }),
    firestore: getFirestore(app),
    functions: getFunctions(app, region),
  };
  firebaseWiring.configureServices?.(services);

  const previousApp = connection?.app;
  connection = { ...services, app, server };
  if (previousApp) await deleteApp(previousApp);
}

/** Makes the listeners reconnect now. After an outage, the SDK's backoff can last 60 s. */
export async function reconnectFirestore(): Promise<void> {
  const { firestore } = getConnection();
  await disableNetwork(firestore);
  await enableNetwork(firestore);
}
