import { useEffect, useSyncExternalStore, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Keyboard, StyleSheet, View } from 'react-native';

import type { UpRead } from '@/api/generated';
import { closeOpenPanels } from '@/components/ModalPanel/openPanels';
import { OfflineBanner } from '@/components/OfflineBanner/OfflineBanner';
import { PendingUpCard } from '@/components/PendingUpCard/PendingUpCard';
import { Screen } from '@/components/Screen/Screen';
import { showBackgroundNotification } from '@/device/notifications';
import { loopSound } from '@/device/sound';
import type { Cleanup } from '@/device/types';
import { loopVibration } from '@/device/vibration';
import { useIsOffline } from '@/hooks/useIsOffline';
import { navigationRef } from '@/navigation/navigationRef';
import { getRemainingMs } from '@/utils/serverClock';

import { isHomeFocused } from './isHomeFocused';

function subscribeToNavigation(listener: () => void): Cleanup {
  return navigationRef.addListener('state', listener);
}

interface PendingUpAlertProps {
  up: UpRead;
  lastUpdatedAt: number | undefined;
}

/** Rings and vibrates while mounted. It covers every screen but Home, which shows the card itself. */
export function PendingUpAlert({ up, lastUpdatedAt }: PendingUpAlertProps): ReactElement | null {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const isOnHome = useSyncExternalStore(subscribeToNavigation, isHomeFocused);
  const title = t('rep.up.title');
  const body = t('rep.up.notification', { visitType: t(`common.visitType.${up.visit_type}`) });
  const deadline = up.accept_deadline_at;

  useEffect(() => (deadline ? loopSound('upAlert', getRemainingMs(deadline)) : undefined), [deadline]);
  useEffect(() => (deadline ? loopVibration(getRemainingMs(deadline)) : undefined), [deadline]);
  useEffect(() => {
    closeOpenPanels();
    Keyboard.dismiss();
    AccessibilityInfo.announceForAccessibility(`${title} ${body}`);
    return showBackgroundNotification?.({ title, body, tag: 'pending-up' });
  }, [title, body]);

  if (isOnHome) {
    return null;
  }
  return (
    // React Native's View ignores `aria-modal`.
    <View role="alertdialog" aria-modal accessibilityViewIsModal aria-label={title} style={StyleSheet.absoluteFill}>
      <Screen width="form" centered>
        {isOffline && <OfflineBanner lastUpdatedAt={lastUpdatedAt} />}
        <PendingUpCard up={up} />
      </Screen>
    </View>
  );
}
