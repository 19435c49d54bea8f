import type { Auth, Persistence } from 'firebase/auth';
import type { Firestore } from 'firebase/firestore';
import type { Functions } from 'firebase/functions';

export interface FirebaseServices {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
}

export interface FirebaseWiring {
  authPersistence: Persistence;
  /** Runs once per Firebase app, before its first request. */
  configureServices?(services: FirebaseServices): void;
}
