import NetInfo from '@react-native-community/netinfo';

import type { Cleanup } from './types';

const REQUEST_TIMEOUT_MS = 10_000;
const UNREACHABLE_INTERVAL_MS = 3_000;
const REACHABLE_INTERVAL_MS = 30_000;

/** Supports one subscriber at a time, because NetInfo.configure removes earlier listeners. */
export function subscribeToReachability(apiUrl: string, listener: (isOnline: boolean) => void): Cleanup {
  // Must precede every other NetInfo call: the default reachabilityUrl is a third party's.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: (response) => Promise.resolve(response.ok),
    reachabilityRequestTimeout: REQUEST_TIMEOUT_MS,
    reachabilityShortTimeout: UNREACHABLE_INTERVAL_MS,
    reachabilityLongTimeout: REACHABLE_INTERVAL_MS,
    useNativeReachability: false,
  });
  return NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    if (isConnected === false) {
      listener(false);
    } else if (typeof isInternetReachable === 'boolean') {
      listener(isInternetReachable);
    }
  });
}
