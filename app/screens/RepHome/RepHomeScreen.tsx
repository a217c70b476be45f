import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';

import { getErrorMessage } from '@/api/errors';
import { Columns } from '@/components/Columns/Columns';
import { EmptyMessage } from '@/components/EmptyMessage/EmptyMessage';
import { ErrorMessage } from '@/components/ErrorMessage/ErrorMessage';
import { PendingUpCard } from '@/components/PendingUpCard/PendingUpCard';
import { Screen } from '@/components/Screen/Screen';
import { Skeleton } from '@/components/Skeleton/Skeleton';
import { StaleDataBanner } from '@/components/StaleDataBanner/StaleDataBanner';
import { useLayout } from '@/hooks/useLayout';
import { useRepFloor } from '@/hooks/useRepFloor';
import { useSelectedStore } from '@/hooks/useSelectedStore';

import { HomeHeader } from './HomeHeader';
import { NotificationWarning } from './NotificationWarning';
import { PendingOutcomes } from './PendingOutcomes';
import { QueueSection } from './QueueSection';
import { ReservedUps } from './ReservedUps';
import { ShiftActions } from './ShiftActions';
import { StatusCard } from './StatusCard';
import { TodayTiles } from './TodayTiles';
import { TurnNotice } from './TurnNotice';
import { useNotificationPermission } from './useNotificationPermission';

/** What stands in for a missing board. */
function MissingBoard({ boardError, onRetry }: { boardError: unknown; onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  const { store, isLoading, error: storesError } = useSelectedStore();
  const error = storesError ?? boardError;
  if (error) {
    return <ErrorMessage message={getErrorMessage(error)} onRetry={onRetry} />;
  }
  if (!store && !isLoading) {
    return (
      <EmptyMessage
        icon="store-off"
        title={t('rep.home.noStoreTitle')}
        message={t('rep.home.noStoreMessage')}
        action={{ label: t('rep.home.checkAgain'), icon: 'refresh', onPress: onRetry }}
      />
    );
  }
  return (
    <Columns>
      <>
        <Skeleton height={104} />
        <Skeleton height={94} count={3} horizontal />
      </>
      <Skeleton count={4} />
    </Columns>
  );
}

export function RepHomeScreen(): ReactElement {
  const { isCompact } = useLayout();
  const { refetch: refetchStores } = useSelectedStore();
  const floor = useRepFloor();
  const notifications = useNotificationPermission();
  const scrollRef = useRef<ScrollView>(null);
  const { board, rep, pendingUp, acceptedUp, error } = floor;
  const pendingUpId = pendingUp?.id;

  useEffect(() => {
    if (pendingUpId) {
      scrollRef.current?.scrollTo({ y: 0, animated: false });
    }
  }, [pendingUpId]);

  const refresh = () => Promise.all([refetchStores(), floor.refetch()]);
  const actions = board && rep && !pendingUp && !acceptedUp && (
    <ShiftActions board={board} rep={rep} onCheckIn={notifications.requestOnce} />
  );

  return (
    <Screen footer={isCompact && actions} onRefresh={refresh} scrollRef={scrollRef}>
      <HomeHeader floor={floor} />
      <StaleDataBanner feed={floor} />
      {board && rep ? (
        <Columns>
          <>
            {pendingUp ? <PendingUpCard key={pendingUp.id} up={pendingUp} /> : <StatusCard floor={floor} rep={rep} />}
            {!isCompact && actions}
            <TurnNotice board={board} rep={rep} />
            <ReservedUps board={board} rep={rep} />
            <NotificationWarning notifications={notifications} isCheckedIn={rep.state !== 'off'} />
            <TodayTiles results={board.results} />
            <PendingOutcomes board={board} />
          </>
          <QueueSection board={board} />
        </Columns>
      ) : (
        <>
          <MissingBoard boardError={error} onRetry={refresh} />
          <PendingOutcomes />
        </>
      )}
    </Screen>
  );
}
