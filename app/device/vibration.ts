import { Platform, Vibration } from 'react-native';

import type { Cleanup } from './types';

// Android alternates vibration and pause durations. iOS vibrates for a fixed 400 ms and takes only the intervals.
const CYCLE_PATTERN_MS = Platform.OS === 'android' ? [400, 200, 400, 1400] : [600, 1800];
const CYCLE_DURATION_MS = 2400;

export function vibrateOnce(): void {
  Vibration.vibrate();
}

/** Ends by itself after `durationMs`: Android pauses timers in the background, so the caller may never stop it. */
export function loopVibration(durationMs: number): Cleanup {
  const cycles = Array.from({ length: Math.ceil(durationMs / CYCLE_DURATION_MS) }, () => CYCLE_PATTERN_MS);
  // A pattern starts with a delay.
  Vibration.vibrate([0, ...cycles.flat()]);
  return () => Vibration.cancel();
}
