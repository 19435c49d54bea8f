import { createServer } from 'node:net';

import { execa } from 'execa';

import { LOOPBACK_HOST, OFFLINE_ENV } from '../config';
import { listen } from '../listen';
import { SetupError } from './lifecycle';

const REQUIRED_TOOLS = [
  {
    command: 'java',
    message: 'Java is missing. The Firestore emulator needs Java 11 or later on the PATH.',
  },
  {
    command: 'firebase',
    message: 'The Firebase CLI is missing. Install it with: npm install -g firebase-tools@14',
  },
];

export async function assertToolsInstalled(): Promise<void> {
  for (const { command, message } of REQUIRED_TOOLS) {
    const { failed } = await execa(command, ['--version'], { env: OFFLINE_ENV, reject: false });
    if (failed) throw new SetupError(message);
  }
}

/** `ports` maps the name of each service to its port. */
export async function assertPortsFree(ports: Record<string, number>, host = LOOPBACK_HOST) {
  for (const [name, port] of Object.entries(ports)) {
    const listener = await listen(createServer(), port, host).catch((error) => {
      if (error.code !== 'EADDRINUSE') throw error;
      throw new SetupError(`Port ${port} (${name}) is in use. Stop the program that holds it.`);
    });
    listener.close();
  }
}
