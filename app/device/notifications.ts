import {
  checkNotifications,
  openSettings,
  requestNotifications,
  type PermissionStatus,
} from 'react-native-permissions';

import type { Cleanup, NotificationContent, NotificationPermission } from './types';

const PERMISSION_BY_STATUS: Record<PermissionStatus, NotificationPermission> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'requestable',
  blocked: 'blocked',
  unavailable: 'unsupported',
};

export async function getNotificationPermission(): Promise<NotificationPermission> {
  const { status } = await checkNotifications();
  return PERMISSION_BY_STATUS[status];
}

export async function requestNotificationPermission(): Promise<NotificationPermission> {
  const { status } = await requestNotifications(['alert', 'sound']);
  return PERMISSION_BY_STATUS[status];
}

/** Null in a browser, where a page cannot open the settings. */
export const openNotificationSettings: (() => Promise<void>) | null = () => openSettings('notifications');

/** Null on a phone: a suspended app runs no code, so only a push can notify it. */
export const showBackgroundNotification: ((content: NotificationContent) => Cleanup) | null = null;
