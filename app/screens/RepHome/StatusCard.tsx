import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { BoardRepRead } from '@/api/generated';
import { AppText } from '@/components/AppText/AppText';
import { Avatar } from '@/components/Avatar/Avatar';
import { Button } from '@/components/Button/Button';
import { Card } from '@/components/Card/Card';
import { ElapsedTime } from '@/components/ElapsedTime/ElapsedTime';
import { FadeIn } from '@/components/FadeIn/FadeIn';
import { HighlightCard } from '@/components/HighlightCard/HighlightCard';
import type { Tone } from '@/config/colors';
import type { IconName } from '@/config/icons';
import { radius, spacing } from '@/config/layout';
import type { RepFloor } from '@/hooks/useRepFloor';
import { useAppSelector } from '@/store/hooks';
import { selectOutboxOutcomes } from '@/store/outboxSlice';
import { formatDuration } from '@/utils/formatDuration';

interface StatusCardProps {
  floor: RepFloor;
  rep: BoardRepRead;
}

interface NeutralCardProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: ReactNode;
}

/** For the states in which no customer can come and nothing is asked of the rep. */
function NeutralCard({ icon, tone = 'neutral', title, message }: NeutralCardProps): ReactElement {
  return (
    <Card style={styles.neutralCard}>
      <Avatar icon={icon} tone={tone} size={56} />
      <View style={styles.text}>
        <AppText variant="heading">{title}</AppText>
        <AppText color="secondaryText">{message}</AppText>
      </View>
    </Card>
  );
}

function OutcomeNeededCard({ floor: { board, finishedUp }, rep }: StatusCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const outboxOutcomes = useAppSelector((state) => selectOutboxOutcomes(state, rep.user_id));
  const blockingUps = rep.is_blocked ? board?.pending_outcomes : finishedUp && [finishedUp];
  const up = blockingUps?.find(({ id }) => !outboxOutcomes.some(({ upId, refusal }) => upId === id && !refusal));

  if (!up) {
    const message = t('rep.status.sendingMessage');
    return <NeutralCard icon="cloud-upload-outline" tone="accent" title={t('rep.status.sending')} message={message} />;
  }
  return (
    <HighlightCard
      icon="clipboard-alert-outline"
      title={t('rep.status.outcomeNeeded')}
      message={
        rep.queue_position
          ? t('rep.status.blockedMessage', { position: rep.queue_position })
          : t('rep.status.outcomeNeededMessage')
      }
    >
      <Button
        variant="onPrimary"
        label={t('rep.status.logOutcome')}
        onPress={() => navigation.navigate('OutcomeForm', { upId: up.id })}
      />
    </HighlightCard>
  );
}

function PositionCard({ rep }: { rep: BoardRepRead }): ReactElement {
  const { t } = useTranslation();
  const aheadCount = rep.customers_ahead_count ?? 0;
  const titleKey = (['rep.status.next', 'rep.status.onDeck'] as const)[aheadCount] ?? 'rep.status.inLine';
  return (
    <HighlightCard
      figure={`#${rep.queue_position}`}
      title={t(titleKey)}
      message={aheadCount > 0 ? t('rep.status.customersAhead', { count: aheadCount }) : t('rep.status.nextMessage')}
    />
  );
}

function StatusContent({ floor, rep }: StatusCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { acceptedUp } = floor;

  if (acceptedUp) {
    return (
      <HighlightCard
        icon="handshake"
        title={acceptedUp.customer_label ?? t('rep.status.withCustomer')}
        message={
          rep.is_turn_held
            ? t('rep.status.turnHeld', { position: rep.queue_position })
            : t('rep.status.withCustomerMessage')
        }
      >
        <Button
          variant="onPrimary"
          label={t('rep.status.openVisit')}
          onPress={() => navigation.navigate('InVisit', { upId: acceptedUp.id })}
        />
      </HighlightCard>
    );
  }
  switch (rep.state) {
    case 'off':
      return <NeutralCard icon="store" title={t('rep.status.off')} message={t('rep.status.offMessage')} />;
    case 'break': {
      const formatMessage = (seconds: number) => t('rep.status.breakMessage', { duration: formatDuration(seconds) });
      const message = <ElapsedTime since={rep.state_changed_at} format={formatMessage} />;
      return <NeutralCard icon="coffee-outline" title={t('rep.status.break')} message={message} />;
    }
    case 'available':
      return rep.is_blocked ? <OutcomeNeededCard floor={floor} rep={rep} /> : <PositionCard rep={rep} />;
    case 'pending_accept': {
      const message = t('rep.status.expiredMessage');
      return <NeutralCard icon="timer-off-outline" tone="warning" title={t('rep.status.expired')} message={message} />;
    }
    case 'with_customer':
    case 'awaiting_outcome':
      return <OutcomeNeededCard floor={floor} rep={rep} />;
  }
}

/** Where the rep stands, and the one thing to do next. */
export function StatusCard({ floor, rep }: StatusCardProps): ReactElement {
  return (
    <FadeIn key={`${rep.state}:${rep.queue_position}`} offsetY={6}>
      <StatusContent floor={floor} rep={rep} />
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  neutralCard: {
    minHeight: 104,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    borderRadius: radius.highlight,
  },
  text: { flex: 1 },
});
