import { useEffect, useState } from 'react';

import { subscribeToForeground } from '@/device/foreground';
import { getNotificationPermission, requestNotificationPermission } from '@/device/notifications';
import type { NotificationPermission } from '@/device/types';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { notificationsRequested, selectHasRequestedNotifications } from '@/store/preferencesSlice';

export function useNotificationPermission() {
  const dispatch = useAppDispatch();
  const hasRequested = useAppSelector(selectHasRequestedNotifications);
  const [permission, setPermission] = useState<NotificationPermission | null>(null);

  useEffect(() => {
    const readPermission = () => void getNotificationPermission().then(setPermission);
    readPermission();
    return subscribeToForeground((isForeground) => isForeground && readPermission());
  }, []);

  async function request(): Promise<NotificationPermission> {
    const newPermission = await requestNotificationPermission();
    setPermission(newPermission);
    dispatch(notificationsRequested());
    return newPermission;
  }

  /** Asks only if this device has never been asked. */
  function requestOnce(): void {
    if (!hasRequested) {
      void request();
    }
  }

  return { permission, hasRequested, request, requestOnce };
}
