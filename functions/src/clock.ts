import { setTimeout } from 'node:timers/promises';

export interface Clock {
  /** Returns milliseconds since the Unix epoch. */
  now(): number;
  sleep(durationMs: number): Promise<void>;
}

export const systemClock: Clock = {
  now: () => Date.now(),
  sleep: (durationMs) => setTimeout(durationMs),
};
