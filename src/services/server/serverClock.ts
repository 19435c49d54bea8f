/** An HTTP Date header has a resolution of 1 s, so a smaller change of the offset is noise. */
const OFFSET_TOLERANCE_MS = 2000;

let clockOffsetMs = 0;

export function synchronizeClock(serverTime: number): void {
  const measuredOffsetMs = serverTime - Date.now();
  if (Math.abs(measuredOffsetMs - clockOffsetMs) > OFFSET_TOLERANCE_MS) {
    clockOffsetMs = measuredOffsetMs;
  }
}

/** Use this, not `Date.now()`, to compare with a time from the server: phone clocks can be wrong. */
export function getServerTime(): number {
  return Date.now() + clockOffsetMs;
}
