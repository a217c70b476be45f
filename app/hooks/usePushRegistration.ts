import { useEffect } from 'react';

import { subscribeToForeground } from '@/device/foreground';
import { useAppDispatch } from '@/store/hooks';
import { registerPushToken } from '@/store/pushToken';

import { useAppDependencies } from './useAppDependencies';
import { useCurrentUser } from './useCurrentUser';
import { useIsOffline } from './useIsOffline';

/** Registers this device for the user's pushes. A failure is retried on reconnection and in the foreground. */
export function usePushRegistration(): void {
  const dispatch = useAppDispatch();
  const { getPushToken } = useAppDependencies();
  const { role } = useCurrentUser();
  const isOffline = useIsOffline();

  useEffect(() => {
    if (!getPushToken || isOffline || role === 'display') {
      return undefined;
    }
    const register = () =>
      void dispatch(registerPushToken(getPushToken)).catch((error) => console.warn('getPushToken failed', error));
    register();
    return subscribeToForeground((isForeground) => isForeground && register());
  }, [dispatch, getPushToken, isOffline, role]);
}
