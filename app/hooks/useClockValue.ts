import { useSyncExternalStore } from 'react';

import { getServerNow } from '@/utils/serverClock';

const TICK_INTERVAL_MS = 1000;

const listeners = new Set<() => void>();
let tickTimeout: ReturnType<typeof setTimeout> | undefined;

/** Ticks on the server's second boundary, so that all timers on all devices change together. */
function scheduleTick(): void {
  tickTimeout = setTimeout(
    () => {
      scheduleTick();
      listeners.forEach((listener) => listener());
    },
    TICK_INTERVAL_MS - (getServerNow() % TICK_INTERVAL_MS),
  );
}

function subscribeToTicks(listener: () => void): () => void {
  if (listeners.size === 0) {
    scheduleTick();
  }
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) {
      clearTimeout(tickTimeout);
    }
  };
}

/**
 * Derives a value from the server's time (`nowMs`, truncated to the second) once a second, and re-renders only
 * when that value changes. All callers share one timer.
 */
export function useClockValue<Value extends string | number | boolean | null>(
  selectValue: (nowMs: number) => Value,
): Value {
  return useSyncExternalStore(subscribeToTicks, () =>
    selectValue(Math.floor(getServerNow() / TICK_INTERVAL_MS) * TICK_INTERVAL_MS),
  );
}

/** Returns the whole seconds until the ISO 8601 `deadline` on the server's clock, and never less than 0. */
export function useRemainingSeconds(deadline: string): number {
  return useClockValue((nowMs) => Math.max(0, Math.floor((Date.parse(deadline) - nowMs) / 1000)));
}
