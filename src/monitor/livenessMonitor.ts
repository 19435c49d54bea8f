import { createWatchdog } from './watchdog';

const KEEP_ALIVE_INTERVAL_MS = 1000;
/** Longer than the update interval of a grid tile, which then needs no probes. */
const PROBE_AFTER_MS = 1250;
const OVERDUE_AFTER_MS = 2000;
const STALE_AFTER_MS = 4250;
const TIMEOUT_AFTER_MS = 8000;

interface LivenessCallbacks {
  sendProbe(): void;
  isPressHeld(): boolean;
  onStale(): void;
  onTimeout(): void;
}

/**
 * A still screen and a dead link both send nothing, so a silent panel is probed. Probes also keep a
 * long press alive: a panel releases the input of a viewer that is silent for 5 s.
 */
export function startLivenessMonitor(callbacks: LivenessCallbacks) {
  const { sendProbe, isPressHeld, onStale, onTimeout } = callbacks;
  let lastResponseAt = performance.now();
  // Reads the clock, so it is right even if the timers run late.
  const isFresh = () => performance.now() - lastResponseAt < STALE_AFTER_MS;

  const keepAliveTimer = setInterval(() => {
    if (isPressHeld() || !isFresh()) sendProbe();
  }, KEEP_ALIVE_INTERVAL_MS);
  const freshnessWatchdog = createWatchdog([
    { delayMs: PROBE_AFTER_MS, callback: sendProbe },
    { delayMs: STALE_AFTER_MS, callback: onStale },
  ]);
  const linkWatchdog = createWatchdog([{ delayMs: TIMEOUT_AFTER_MS, callback: onTimeout }]);
  freshnessWatchdog.restart();
  linkWatchdog.restart();

  return {
    /** Part of an update shows that the link works, but not that the picture is current. */
    recordProgress: () => linkWatchdog.restart(),
    recordResponse() {
      lastResponseAt = performance.now();
      freshnessWatchdog.restart();
      linkWatchdog.restart();
    },
    isFresh,
    isResponseOverdue: () => performance.now() - lastResponseAt >= OVERDUE_AFTER_MS,
    stop() {
      clearInterval(keepAliveTimer);
      freshnessWatchdog.stop();
      linkWatchdog.stop();
    },
  };
}

export type LivenessMonitor = ReturnType<typeof startLivenessMonitor>;
