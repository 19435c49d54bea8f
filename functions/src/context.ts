import type { App } from 'firebase-admin/app';
import { getAuth, type Auth } from 'firebase-admin/auth';
import { getFirestore, Timestamp, type Firestore } from 'firebase-admin/firestore';

import type { BackendAdapters } from './adapters';
import { systemClock, type Clock } from './clock';
import { getCollections, type Collections } from './database/collections';

/** The dependencies of code that uses only Firestore. The operator's scripts build one too. */
export interface DatabaseContext {
  db: Firestore;
  collections: Collections;
  clock: Clock;
}

export interface Context extends DatabaseContext, BackendAdapters {
  auth: Auth;
}

/** The context of a member-only operation. `userId` is the authenticated caller. */
export interface MemberContext extends Context {
  userId: string;
}

export function createDatabaseContext(app: App, clock = systemClock): DatabaseContext {
  const db = getFirestore(app);
  return { db, collections: getCollections(db), clock };
}

export function createContext(app: App, adapters: BackendAdapters, clock = systemClock): Context {
  return { ...createDatabaseContext(app, clock), ...adapters, auth: getAuth(app) };
}

export function getTimestamp({ clock }: DatabaseContext, offsetMs = 0): Timestamp {
  return Timestamp.fromMillis(clock.now() + offsetMs);
}
