import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getErrorMessage } from '@/api/errors';
import { useFinishUpMutation, type UpRead } from '@/api/generated';
import { AppText } from '@/components/AppText/AppText';
import { Badge } from '@/components/Badge/Badge';
import { Banner } from '@/components/Banner/Banner';
import { Button } from '@/components/Button/Button';
import { Card } from '@/components/Card/Card';
import { ElapsedTime } from '@/components/ElapsedTime/ElapsedTime';
import { PageHeader } from '@/components/PageHeader/PageHeader';
import { QueryFallback } from '@/components/QueryFallback/QueryFallback';
import { Screen } from '@/components/Screen/Screen';
import { Skeleton } from '@/components/Skeleton/Skeleton';
import { StaleDataBanner } from '@/components/StaleDataBanner/StaleDataBanner';
import { showToast } from '@/components/Toast/showToast';
import { VISIT_TYPE_APPEARANCE } from '@/config/appearance';
import { radius, spacing } from '@/config/layout';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useRepFloor } from '@/hooks/useRepFloor';
import type { StackScreenProps } from '@/navigation/types';
import { formatTimestamp } from '@/utils/formatDate';
import { formatStopwatch } from '@/utils/formatDuration';

import { VisitDetailsFields } from './VisitDetailsFields';

function TimerCard({ up, since }: { up: UpRead; since: string }): ReactElement {
  const { t } = useTranslation();
  const { icon, tone, labelKey } = VISIT_TYPE_APPEARANCE[up.visit_type];
  return (
    <Card style={styles.timerCard}>
      <Badge icon={icon} tone={tone} label={t(labelKey)} />
      <AppText role="timer" variant="heroFigure" numberOfLines={1} adjustsFontSizeToFit>
        <ElapsedTime since={since} format={formatStopwatch} />
      </AppText>
      {!!up.note && (
        <AppText color="secondaryText" align="center">
          {up.note}
        </AppText>
      )}
    </Card>
  );
}

export function InVisitScreen({ navigation, route }: StackScreenProps<'InVisit'>): ReactElement {
  const { t } = useTranslation();
  const { upId } = route.params;
  const isOffline = useIsOffline();
  const isFocused = useIsFocused();
  const floor = useRepFloor();
  const { board, acceptedUp, isLive, refetch } = floor;
  const [finishUp, finishRequest] = useFinishUpMutation();
  const up = acceptedUp?.id === upId ? acceptedUp : undefined;
  const isFinished = !!board?.pending_outcomes.some(({ id }) => id === upId);
  const hasEnded = isLive && !up;

  // The board decides, because a manager can also finish, cancel or reassign the visit.
  useEffect(() => {
    if (isFocused && isFinished) {
      navigation.replace('OutcomeForm', { upId });
    } else if (isFocused && hasEnded) {
      navigation.popTo('Tabs', { screen: 'Home' });
      showToast({ tone: 'info', title: t('rep.visit.ended') });
    }
  }, [hasEnded, isFinished, isFocused, navigation, t, upId]);

  const footer = up && (
    <>
      {finishRequest.error && !isOffline && <Banner tone="danger" title={getErrorMessage(finishRequest.error)} />}
      <Button
        label={t('rep.visit.finish')}
        loading={finishRequest.isLoading}
        disabled={isOffline}
        onPress={() => finishUp({ upId, body: null })}
      />
    </>
  );

  return (
    <Screen width="form" footer={footer} onRefresh={refetch}>
      <PageHeader
        title={t('rep.visit.title')}
        subtitle={
          board && up?.accepted_at && t('rep.visit.since', { time: formatTimestamp(up.accepted_at, board.timezone) })
        }
        onBack={() => navigation.popTo('Tabs', { screen: 'Home' })}
      />
      <StaleDataBanner feed={floor} />
      {up?.accepted_at ? (
        <>
          <TimerCard up={up} since={up.accepted_at} />
          <VisitDetailsFields up={up} />
        </>
      ) : (
        <QueryFallback query={floor} skeleton={<Skeleton height={200} count={2} />} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  timerCard: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.xxl, borderRadius: radius.highlight },
});
