import { StackActions } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetUpQuery, type UpRead } from '@/api/generated';
import { EmptyMessage } from '@/components/EmptyMessage/EmptyMessage';
import { PageHeader } from '@/components/PageHeader/PageHeader';
import { QueryFallback } from '@/components/QueryFallback/QueryFallback';
import { Screen } from '@/components/Screen/Screen';
import { Skeleton } from '@/components/Skeleton/Skeleton';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useRepFloor } from '@/hooks/useRepFloor';
import type { StackScreenProps } from '@/navigation/types';
import { useAppSelector } from '@/store/hooks';
import { selectOutboxOutcome } from '@/store/outboxSlice';

import { OutcomeForm } from './OutcomeForm';

const CLOSED_REASON_ICONS = {
  queued: 'cloud-upload-outline',
  logged: 'clipboard-check-outline',
  cancelled: 'cancel',
  unfinished: 'timer-sand',
} as const;

/** Returns why the form cannot be filled in, or null when it can. */
function getClosedReason(up: UpRead): keyof typeof CLOSED_REASON_ICONS | null {
  switch (up.state) {
    case 'finished':
      return null;
    case 'outcome_logged':
      return 'logged';
    case 'cancelled':
      return 'cancelled';
    default:
      return 'unfinished';
  }
}

function OutcomeLoader({ upId, onClose }: { upId: string; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const userId = useCurrentUser().id;
  const { board } = useRepFloor();
  const outboxOutcome = useAppSelector((state) => selectOutboxOutcome(state, { userId, upId }));
  // Keeps the form on screen while its own submission takes the up off the board.
  const [submittedUp, setSubmittedUp] = useState<UpRead>();
  const localUp = submittedUp ?? board?.pending_outcomes.find(({ id }) => id === upId) ?? outboxOutcome?.up;
  const upQuery = useGetUpQuery(localUp ? skipToken : { upId });
  const up = localUp ?? upQuery.currentData;
  const isQueued = outboxOutcome && !outboxOutcome.refusal && !submittedUp;
  const closedReason = isQueued ? 'queued' : up && getClosedReason(up);

  if (up && !closedReason) {
    return <OutcomeForm up={up} outboxOutcome={outboxOutcome} onSubmit={() => setSubmittedUp(up)} onClose={onClose} />;
  }
  return (
    <Screen width="form">
      <PageHeader title={t('rep.outcome.title')} onBack={onClose} />
      {closedReason ? (
        <EmptyMessage
          icon={CLOSED_REASON_ICONS[closedReason]}
          title={t(`rep.outcome.closed.${closedReason}.title`)}
          message={t(`rep.outcome.closed.${closedReason}.message`)}
          action={{ label: t('common.done'), onPress: onClose }}
        />
      ) : (
        <QueryFallback query={upQuery} skeleton={<Skeleton height={84} count={4} />} />
      )}
    </Screen>
  );
}

export function OutcomeFormScreen({ navigation, route }: StackScreenProps<'OutcomeForm'>): ReactElement {
  const { upId } = route.params;
  // Removes this screen only: while a submission is in flight, the rep can leave it or accept the next customer.
  const closeScreen = () =>
    navigation.dispatch({ ...StackActions.pop(), source: route.key, target: navigation.getState().key });
  return <OutcomeLoader key={upId} upId={upId} onClose={closeScreen} />;
}
