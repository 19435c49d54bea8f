import { setImmediate } from 'node:timers/promises';

/** A clock that moves only through `advance` and `sleep`. */
export function createFakeClock(startTime = Date.now()) {
  let time = startTime;
  return {
    now: () => time,
    advance(durationMs: number) {
      time += durationMs;
    },
    async sleep(durationMs: number) {
      time += durationMs;
      await setImmediate();
    },
  };
}
