/** Smaller differences are network jitter, and following them would make timers stutter. */
const OFFSET_TOLERANCE_MS = 500;

let offsetMs = 0;

/** Records the server's time, an ISO 8601 timestamp from a response that has just arrived. */
export function setServerTime(serverTime: string): void {
  const measuredOffsetMs = Date.parse(serverTime) - Date.now();
  if (Math.abs(measuredOffsetMs - offsetMs) > OFFSET_TOLERANCE_MS) {
    offsetMs = measuredOffsetMs;
  }
}

/** Returns the server's current time in epoch milliseconds, whatever the device's clock says. */
export function getServerNow(): number {
  return Date.now() + offsetMs;
}

/** Returns the time until the ISO 8601 `deadline` on the server's clock. */
export function getRemainingMs(deadline: string): number {
  return Date.parse(deadline) - getServerNow();
}
