import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import type { StoreRead } from '@/api/generated';
import { Button } from '@/components/Button/Button';
import { ConfirmPanel } from '@/components/ConfirmPanel/ConfirmPanel';
import { IconButton } from '@/components/IconButton/IconButton';
import { Logo } from '@/components/Logo/Logo';
import { StorePicker } from '@/components/StorePicker/StorePicker';
import { playSound, unlockAudio } from '@/device/sound';
import { useClockValue } from '@/hooks/useClockValue';
import { useLayout } from '@/hooks/useLayout';
import { useAppDispatch } from '@/store/hooks';
import { signOut } from '@/store/signOut';
import { formatTimestamp } from '@/utils/formatDate';

import { DisplayText } from './DisplayText';
import { useDisplayScale } from './useDisplayScale';

export function DisplayHeader({ store }: { store: StoreRead | undefined }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { scale } = useDisplayScale();
  const { isCompact } = useLayout();
  const time = useClockValue((nowMs) => (store ? formatTimestamp(nowMs, store.timezone) : null));
  // A browser plays no sound until the page has had a user gesture.
  const [isSoundLocked, setIsSoundLocked] = useState(Platform.OS === 'web');
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);

  const enableSound = (): void => {
    unlockAudio();
    playSound('chime');
    setIsSoundLocked(false);
  };
  const soundProps = { icon: 'volume-high', label: t('display.enableSound'), onPress: enableSound } as const;

  return (
    <View style={[styles.header, { gap: 24 * scale }]}>
      <Logo size={64 * scale} />
      <DisplayText role="heading" size={48} variant="title" style={styles.title}>
        {store?.name ?? t('common.appName')}
      </DisplayText>
      {isSoundLocked &&
        (isCompact ? <IconButton {...soundProps} color="primary" filled /> : <Button {...soundProps} size="pill" />)}
      <StorePicker />
      <DisplayText size={48} variant="figure">
        {time}
      </DisplayText>
      <IconButton
        icon="logout"
        color="secondaryText"
        label={t('auth.signOut')}
        onPress={() => setIsConfirmingSignOut(true)}
      />
      <ConfirmPanel
        visible={isConfirmingSignOut}
        title={t('account.signOutTitle')}
        message={t('display.signOutMessage')}
        confirmLabel={t('auth.signOut')}
        destructive
        onConfirm={() => dispatch(signOut())}
        onClose={() => setIsConfirmingSignOut(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'flex-end' },
  title: { flexGrow: 1, flexShrink: 1, flexBasis: 80 },
});
