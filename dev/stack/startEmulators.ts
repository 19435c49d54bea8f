import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import * as esbuild from 'esbuild';

import { DEV_FIREBASE_CONFIG } from '../config';
import { onShutdown } from './lifecycle';
import { startProcess } from './startProcess';

/** The emulators write their debug logs to the working directory. */
const LOG_DIRECTORY = '.cache/emulators';

/** The CLI's status lines, and the SDK's line per call. */
const ROUTINE_PATTERN = /^(?![>⚠⬢])|request verification passed/;

/** The Functions emulator reloads the bundle whenever it changes. */
async function watchFunctions(): Promise<void> {
  const bundler = await esbuild.context({
    entryPoints: ['dev/functions/index.ts'],
    outdir: 'dev/functions/dist',
    bundle: true,
    packages: 'external',
    platform: 'node',
    format: 'esm',
  });
  onShutdown(esbuild.stop);
  await bundler.rebuild();
  await bundler.watch();
}

export async function startEmulators(): Promise<void> {
  await watchFunctions();
  await mkdir(LOG_DIRECTORY, { recursive: true });
  const args = [
    'emulators:start',
    '--only=auth,firestore,functions',
    `--config=${path.resolve('firebase.dev.json')}`,
    `--project=${DEV_FIREBASE_CONFIG.projectId}`,
  ];
  await startProcess('firebase', args, {
    cwd: LOG_DIRECTORY,
    env: {
      // The default of 10 s is too short on a busy machine.
      FUNCTIONS_DISCOVERY_TIMEOUT: '120',
      // Each concurrent invocation is a process, so a burst of alarms would otherwise start 50.
      FUNCTIONS_EMULATOR_PARALLEL: '6',
    },
    readyPattern: /All emulators ready/,
    routinePattern: ROUTINE_PATTERN,
  });
}
