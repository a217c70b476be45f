import { useSyncExternalStore } from 'react';
import { AccessibilityInfo } from 'react-native';

const listeners = new Set<() => void>();
let isMotionReduced = false;

function setMotionReduced(isEnabled: boolean): void {
  isMotionReduced = isEnabled;
  listeners.forEach((listener) => listener());
}

// The setting is read asynchronously, so it is read once here to be known on a component's first render.
void AccessibilityInfo.isReduceMotionEnabled().then(setMotionReduced);
AccessibilityInfo.addEventListener('reduceMotionChanged', setMotionReduced);

function subscribeToSetting(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function useReducedMotion(): boolean {
  return useSyncExternalStore(subscribeToSetting, () => isMotionReduced);
}
