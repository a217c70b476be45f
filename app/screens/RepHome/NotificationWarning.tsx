import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner/Banner';
import { openNotificationSettings } from '@/device/notifications';

import type { useNotificationPermission } from './useNotificationPermission';

interface NotificationWarningProps {
  notifications: ReturnType<typeof useNotificationPermission>;
  isCheckedIn: boolean;
}

export function NotificationWarning({ notifications, isCheckedIn }: NotificationWarningProps): ReactElement | null {
  const { t } = useTranslation();
  const { permission, hasRequested, request } = notifications;
  // Android reports a denied permission as requestable.
  const isMissing = permission === 'blocked' || (permission === 'requestable' && (hasRequested || isCheckedIn));
  if (!isMissing) {
    return null;
  }

  async function turnOnNotifications(): Promise<void> {
    if ((await request()) === 'blocked') {
      await openNotificationSettings?.();
    }
  }

  const needsSiteSettings = permission === 'blocked' && !openNotificationSettings;
  return (
    <Banner
      tone="warning"
      icon="bell-off"
      title={t('rep.notifications.title')}
      message={t(needsSiteSettings ? 'rep.notifications.browserMessage' : 'rep.notifications.message')}
      action={needsSiteSettings ? undefined : { label: t('rep.notifications.turnOn'), onPress: turnOnNotifications }}
    />
  );
}
