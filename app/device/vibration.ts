import { Platform, Vibration } from 'react-native';

import type { Cleanup } from './types';

// Android alternates pause and vibration durations. iOS vibrates for a fixed 400 ms and takes only the intervals.
const ALERT_PATTERN_MS = Platform.OS === 'android' ? [0, 400, 200, 400, 1400] : [0, 600, 1800];

export function vibrateOnce(): void {
  Vibration.vibrate();
}

export function loopVibration(): Cleanup {
  Vibration.vibrate(ALERT_PATTERN_MS, true);
  return () => Vibration.cancel();
}
