import { useSyncExternalStore } from 'react';

import type { Cleanup } from '@/device/types';

const listeners = new Set<() => void>();
let isSuspended = false;

function setSuspended(value: boolean): void {
  isSuspended = value;
  listeners.forEach((listener) => listener());
}

function subscribe(listener: () => void): Cleanup {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Hides every panel until the cleanup runs. A native modal covers all views, and iOS cannot show a second one. */
export function suspendPanels(): Cleanup {
  setSuspended(true);
  return () => setSuspended(false);
}

export function useArePanelsSuspended(): boolean {
  return useSyncExternalStore(subscribe, () => isSuspended);
}
