import { setTimeout } from 'node:timers/promises';

const POLL_INTERVAL_MS = 20;

/** Polls `condition` and resolves to its first truthy result. */
export async function waitUntil<Result>(condition: () => Result, timeoutMs = 30_000) {
  const deadline = performance.now() + timeoutMs;
  while (performance.now() < deadline) {
    const result = await condition();
    if (result) return result;
    await setTimeout(POLL_INTERVAL_MS);
  }
  throw new Error(`The condition was not met within ${timeoutMs} ms: ${condition}`);
}
