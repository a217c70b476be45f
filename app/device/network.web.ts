import NetInfo from '@react-native-community/netinfo';

import { subscribeToReachability } from './reachability';
import type { Cleanup } from './types';

export function subscribeToNetwork(apiUrl: string, listener: (isOnline: boolean) => void): Cleanup {
  const unsubscribe = subscribeToReachability(apiUrl, listener);
  // Where navigator.connection exists, NetInfo ignores the window's online and offline events.
  const refreshState = (): void => void NetInfo.refresh();
  window.addEventListener('online', refreshState);
  window.addEventListener('offline', refreshState);
  return () => {
    window.removeEventListener('online', refreshState);
    window.removeEventListener('offline', refreshState);
    unsubscribe();
  };
}
