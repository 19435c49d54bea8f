import { debounce } from 'es-toolkit';

/** Runs each stage's `callback` when `delayMs` has passed since the last `restart`. */
export function createWatchdog(stages: { delayMs: number; callback: () => void }[]) {
  const timers = stages.map(({ delayMs, callback }) => debounce(callback, delayMs));
  return {
    restart: () => timers.forEach((schedule) => schedule()),
    stop: () => timers.forEach((timer) => timer.cancel()),
  };
}
