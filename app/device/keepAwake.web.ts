import { subscribeToForeground } from './foreground';
import type { Cleanup } from './types';

async function requestWakeLock(): Promise<WakeLockSentinel | null> {
  try {
    return await navigator.wakeLock.request('screen');
  } catch {
    // The API is absent on plain HTTP, and refuses on a hidden page or a low battery.
    return null;
  }
}

export function keepScreenAwake(): Cleanup {
  let wakeLockPromise = requestWakeLock();
  // The browser releases the lock whenever the page is hidden.
  const unsubscribe = subscribeToForeground((isForeground) => {
    if (isForeground) {
      wakeLockPromise = requestWakeLock();
    }
  });
  return () => {
    unsubscribe();
    void wakeLockPromise.then((wakeLock) => wakeLock?.release());
  };
}
