import { useEffect } from 'react';
import { useStore } from 'react-redux';

import { api, useGetHealthQuery } from '@/api/generated';
import { subscribeToForeground } from '@/device/foreground';
import { subscribeToNetwork } from '@/device/network';
import { connectionChanged } from '@/store/connectionSlice';
import type { AppStore } from '@/store/createAppStore';
import { shareAcrossTabs } from '@/store/shareAcrossTabs';

import { useAppDependencies } from './useAppDependencies';
import { useIsOffline } from './useIsOffline';

const HEALTH_POLL_INTERVAL_MS = 3_000;

const { onFocus, onFocusLost, onOffline, onOnline } = api.internalActions;

/** Feeds device events to the store, so that queries refetch on return to the foreground and on reconnection. */
export function useStoreSubscriptions(): void {
  const store = useStore() as AppStore;
  const { apiUrl } = useAppDependencies();
  const isOffline = useIsOffline();

  useGetHealthQuery(undefined, { skip: !isOffline, pollingInterval: HEALTH_POLL_INTERVAL_MS });

  useEffect(() => shareAcrossTabs(store), [store]);

  useEffect(
    () => subscribeToForeground((isForeground) => store.dispatch(isForeground ? onFocus() : onFocusLost())),
    [store],
  );

  useEffect(
    () => subscribeToNetwork(apiUrl, (isOnline) => store.dispatch(connectionChanged(isOnline))),
    [apiUrl, store],
  );

  useEffect(() => {
    if (!isOffline) {
      return undefined;
    }
    store.dispatch(onOffline());
    return () => void store.dispatch(onOnline());
  }, [isOffline, store]);
}
