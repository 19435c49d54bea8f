import { setImmediate } from 'node:timers/promises';

const MIN_STEP_MS = 10;
const MAX_STEP_COUNT = 100;

/** Mocks the timers and the monotonic clock for one test. Returns a function that advances both. */
export function mockTime(testContext) {
  let now = 0;
  testContext.mock.timers.enable({ apis: ['setTimeout', 'setInterval'] });
  testContext.mock.method(performance, 'now', () => now);

  /** Advances in steps, so that promises settle between timers. */
  return async function advanceTime(durationMs = MIN_STEP_MS, { runsTimers = true } = {}) {
    const endTime = now + durationMs;
    await setImmediate();
    while (now < endTime) {
      const stepMs = Math.min(Math.max(MIN_STEP_MS, durationMs / MAX_STEP_COUNT), endTime - now);
      now += stepMs;
      if (runsTimers) testContext.mock.timers.tick(stepMs);
      await setImmediate();
    }
  };
}
