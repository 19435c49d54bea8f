import { once } from 'es-toolkit';
import { initializeApp } from 'firebase-admin/app';

import { createContext } from '../../functions/src/context';
import { DEV_FIREBASE_CONFIG, EMULATOR_ENV, OFFLINE_ENV } from '../config';
import { createDevAdapters } from './createDevAdapters';

/** Returns the context with which this process runs the functions' code on the emulators. */
export const getDevContext = once(() => {
  Object.assign(process.env, EMULATOR_ENV, OFFLINE_ENV);
  const app = initializeApp({ projectId: DEV_FIREBASE_CONFIG.projectId });
  return createContext(app, createDevAdapters());
});
