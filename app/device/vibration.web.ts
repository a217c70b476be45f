import type { Cleanup } from './types';

const PULSE_DURATION_MS = 400;
const ALERT_PATTERN_MS = [PULSE_DURATION_MS, 200, PULSE_DURATION_MS];
const ALERT_INTERVAL_MS = 2400;

function runVibrationPattern(pattern: VibratePattern): void {
  // Safari has no Vibration API, and Chrome logs an error for a call before the first user gesture.
  if ('vibrate' in navigator && navigator.userActivation?.hasBeenActive) {
    navigator.vibrate(pattern);
  }
}

export function vibrateOnce(): void {
  runVibrationPattern(PULSE_DURATION_MS);
}

/** Ignores `durationMs`: a background tab runs timers, so the caller stops the loop on time. */
export const loopVibration: (durationMs: number) => Cleanup = () => {
  runVibrationPattern(ALERT_PATTERN_MS);
  const intervalId = setInterval(() => runVibrationPattern(ALERT_PATTERN_MS), ALERT_INTERVAL_MS);
  return () => {
    clearInterval(intervalId);
    runVibrationPattern(0);
  };
};
