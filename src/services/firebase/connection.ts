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
  // The new app may have the previous one's name, which must be free by then.
  if (connection) await deleteApp(connection.app);

  const { firebaseWiring } = getAdapters();
  const { region, ...options } = server.firebase;
  const app = initializeApp(options, getServerId(server));
  const services = {
    auth: initializeAuth(app, { persistence: firebaseWiring.authPersistence }),
    firestore: getFirestore(app),
    functions: getFunctions(app, region),
  };
  firebaseWiring.configureServices?.(services);
  connection = { ...services, app, server };
}

/** Makes the listeners reconnect now. After an outage, the SDK's backoff can last 60 s. */
export async function reconnectFirestore(): Promise<void> {
  const { firestore } = getConnection();
  await disableNetwork(firestore);
  await enableNetwork(firestore);
}
