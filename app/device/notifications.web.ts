import type { Cleanup, NotificationContent, NotificationPermission } from './types';

function readPermission(): NotificationPermission {
  // Safari on iOS has no Notification API outside a home-screen app.
  if (!('Notification' in window)) {
    return 'unsupported';
  }
  return ({ granted: 'granted', default: 'requestable', denied: 'blocked' } as const)[Notification.permission];
}

function createNotification({ title, body, tag }: NotificationContent): Notification | null {
  try {
    return new Notification(title, { body, tag, icon: '/app/icon-192.png', requireInteraction: true });
  } catch {
    // Chrome on Android grants the permission, but its constructor always throws.
    return null;
  }
}

export function getNotificationPermission(): Promise<NotificationPermission> {
  return Promise.resolve(readPermission());
}

export async function requestNotificationPermission(): Promise<NotificationPermission> {
  if (readPermission() === 'requestable') {
    await Notification.requestPermission();
  }
  return readPermission();
}

export const openNotificationSettings: (() => Promise<void>) | null = null;

/** Shows nothing while the page has the focus, or without the permission. */
export const showBackgroundNotification: ((content: NotificationContent) => Cleanup) | null = (content) => {
  const notification = readPermission() === 'granted' && !document.hasFocus() ? createNotification(content) : null;
  notification?.addEventListener('click', () => {
    window.focus();
    notification.close();
  });
  return () => notification?.close();
};
