import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { UpRead } from '@/api/generated';
import { AppText } from '@/components/AppText/AppText';
import { Button } from '@/components/Button/Button';
import { ElapsedTime } from '@/components/ElapsedTime/ElapsedTime';
import { FadeIn } from '@/components/FadeIn/FadeIn';
import { Icon } from '@/components/Icon/Icon';
import { IconButton } from '@/components/IconButton/IconButton';
import { WaitingCustomersPanel } from '@/components/WaitingCustomersPanel/WaitingCustomersPanel';
import { spacing } from '@/config/layout';
import { createStyles } from '@/config/theme';
import { showBackgroundNotification } from '@/device/notifications';
import { playSound } from '@/device/sound';
import { vibrateOnce } from '@/device/vibration';
import { useBoard } from '@/hooks/useBoard';
import { useSelectedStore } from '@/hooks/useSelectedStore';
import { formatDuration } from '@/utils/formatDuration';
import { joinDetails } from '@/utils/joinDetails';

const ALERT_REPEAT_INTERVAL_MS = 10_000;

function playAlert(): void {
  playSound('upAlert');
  vibrateOnce();
}

interface AlertBarProps {
  /** Oldest first. */
  ups: UpRead[];
  oldestUp: UpRead;
  /** False for a board that was restored from storage, which may no longer be true. */
  isLive: boolean;
  onReview: () => void;
}

function AlertBar({ ups, oldestUp, isLive, onReview }: AlertBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [silencedUpIds, setSilencedUpIds] = useState<string[]>([]);
  const upIds = ups.map((up) => up.id);
  // An up that leaves the alert is forgotten, so that its next timeout sounds again.
  if (silencedUpIds.some((id) => !upIds.includes(id))) {
    setSilencedUpIds(silencedUpIds.filter((id) => upIds.includes(id)));
  }
  const isSounding = isLive && upIds.some((id) => !silencedUpIds.includes(id));
  const title = t('floor.alert.title', { count: ups.length });
  const message = t('floor.alert.message');

  useEffect(() => {
    if (!isSounding) {
      return undefined;
    }
    playAlert();
    // A repeat, unlike a loop, also starts to sound in a reloaded browser tab once it has had a user gesture.
    const interval = setInterval(playAlert, ALERT_REPEAT_INTERVAL_MS);
    const closeNotification = showBackgroundNotification?.({ title, body: message, tag: 'manager-alert' });
    return () => {
      clearInterval(interval);
      closeNotification?.();
    };
  }, [isSounding, message, title]);

  const reviewUps = (): void => {
    setSilencedUpIds(upIds);
    onReview();
  };

  return (
    <View style={[styles.bar, { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }]}>
      <FadeIn offsetY={-8} style={styles.content}>
        <Icon name="bell-ring" size={24} color="onFill" />
        <View style={styles.text}>
          <AppText role="alert" aria-live="assertive" variant="bodyBold" color="onFill">
            {title}
          </AppText>
          <AppText variant="caption" color="onFill">
            <ElapsedTime
              since={oldestUp.created_at}
              format={(seconds) => joinDetails(message, formatDuration(seconds))}
            />
          </AppText>
        </View>
        {isSounding && (
          <IconButton
            icon="volume-off"
            color="onFill"
            label={t('floor.alert.silence')}
            onPress={() => setSilencedUpIds(upIds)}
          />
        )}
        <Button variant="onPrimary" size="pill" label={t('floor.waiting.review')} onPress={reviewUps} />
      </FadeIn>
    </View>
  );
}

/** Stays above every screen while an up of the selected store needs a manager. */
export function ManagerAlert(): ReactElement {
  const { store } = useSelectedStore();
  const { board, isLive } = useBoard(store?.id);
  const [isReviewing, setIsReviewing] = useState(false);
  const ups = board?.ups.filter((up) => up.needs_manager) ?? [];
  return (
    <>
      {ups[0] && <AlertBar ups={ups} oldestUp={ups[0]} isLive={isLive} onReview={() => setIsReviewing(true)} />}
      {isReviewing && board && <WaitingCustomersPanel board={board} onClose={() => setIsReviewing(false)} />}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: { backgroundColor: colors.primaryFill },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1, marginLeft: spacing.xs },
}));
