/** The simulated process. Every displayed value is a function of it. */
export interface Process {
  /** The run time in seconds, weighted by speed. It stands still while the machine does. */
  time: number;
  /** The drive's speed, from 0 to 1. */
  speed: number;
}

/** Returns a sensor-like value between 0.1 and 0.9. Each `channel` follows a different curve. */
export function sampleSignal(time: number, channel: number): number {
  const drift = Math.sin(time / (4 + (channel % 4)) + channel * 2.1);
  const ripple = Math.sin(time * 0.9 + channel);
  return 0.5 + 0.32 * drift + 0.08 * ripple;
}
