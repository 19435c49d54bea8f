/** Runs the rules and backend tests on the Auth and Firestore emulators. */
import { execa } from 'execa';

import { DEV_FIREBASE_CONFIG, OFFLINE_ENV } from '../../dev/config';

const testArgs = ['test/{rules,backend}/**/*.test.ts', ...process.argv.slice(2)];
const testCommand = `tsx test/runNodeTests.ts ${testArgs.map((arg) => `'${arg}'`).join(' ')}`;

const { exitCode } = await execa({ stdio: 'inherit', env: OFFLINE_ENV, reject: false })`firebase
  emulators:exec --only auth,firestore --config firebase.dev.json
  --project ${DEV_FIREBASE_CONFIG.projectId} ${testCommand}`;
process.exitCode = exitCode ?? 1;
