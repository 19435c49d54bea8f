import { createFunctions } from '../../functions/src/createFunctions';
import { DEV_FIREBASE_CONFIG } from '../config';
import { createDevAdapters } from './createDevAdapters';

const { api, gateway, ...backgroundFunctions } = createFunctions(createDevAdapters, {
  region: DEV_FIREBASE_CONFIG.region,
});

// The emulator fires no schedule, so dev/stack/startScheduler.ts runs the scheduled functions.
export { api, gateway, backgroundFunctions };
