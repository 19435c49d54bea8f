import { createWatchdog } from './watchdog';

const PROBE_INTERVAL_MS = 1000;
const STALE_AFTER_MS = 4000;
const TIMEOUT_AFTER_MS = 8000;

interface LivenessCallbacks {
  sendProbe(): void;
  onStale(): void;
  onTimeout(): void;
}

/**
 * A still screen and a dead link both send nothing, so the panel is probed every second. The probes
 * also keep a long press alive: a panel releases the input of a viewer that is silent for 5 s.
 */
export function startLivenessMonitor({ sendProbe, onStale, onTimeout }: LivenessCallbacks) {
  let lastResponseAt = performance.now();
  const probeTimer = setInterval(sendProbe, PROBE_INTERVAL_MS);
  const watchdog = createWatchdog([
    { delayMs: STALE_AFTER_MS, callback: onStale },
    { delayMs: TIMEOUT_AFTER_MS, callback: onTimeout },
  ]);
  watchdog.restart();

  return {
    recordResponse() {
      lastResponseAt = performance.now();
      watchdog.restart();
    },
    /** Reads the clock, so it is right even if the timers run late. */
    isFresh: () => performance.now() - lastResponseAt < STALE_AFTER_MS,
    stop() {
      clearInterval(probeTimer);
      watchdog.stop();
    },
  };
}

export type LivenessMonitor = ReturnType<typeof startLivenessMonitor>;
