import { once } from 'es-toolkit';

const SHUTDOWN_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'];

/** A failure whose message tells the developer what to do, so it needs no stack trace. */
export class SetupError extends Error {}

const cleanups: (() => unknown)[] = [];

/** Registers `cleanup`. Cleanups run one at a time, in reverse order. */
export function onShutdown(cleanup: () => unknown): void {
  cleanups.push(cleanup);
}

/** Runs the cleanups, then exits: with status 1 if there is an `error`. */
export const shutDown = once(async (error?: unknown) => {
  if (error) console.error(error instanceof SetupError ? error.message : error);
  while (cleanups.length > 0) await cleanups.pop()?.();
  process.exit(error ? 1 : 0);
});

/** Runs `start`, and shuts down on a signal or an uncaught error. */
export function runUntilShutdown(start: () => Promise<void>): void {
  for (const signal of SHUTDOWN_SIGNALS) process.on(signal, () => void shutDown());
  process.on('uncaughtException', shutDown);
  start().catch(shutDown);
}
