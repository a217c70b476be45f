import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { useAnimatedRef } from 'react-native-reanimated';

import type { StoreRead } from '@/api/generated';
import { Button } from '@/components/Button/Button';
import { Columns } from '@/components/Columns/Columns';
import { PageHeader } from '@/components/PageHeader/PageHeader';
import { QueryFallback } from '@/components/QueryFallback/QueryFallback';
import { Screen } from '@/components/Screen/Screen';
import { Skeleton } from '@/components/Skeleton/Skeleton';
import { StaleDataBanner } from '@/components/StaleDataBanner/StaleDataBanner';
import { StoreGate } from '@/components/StoreGate/StoreGate';
import { StorePicker } from '@/components/StorePicker/StorePicker';
import { useBoard } from '@/hooks/useBoard';
import { useCanOperateFloor } from '@/hooks/useCanOperateFloor';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useLayout } from '@/hooks/useLayout';

import { FindRepButton } from './FindRepButton';
import { FloorBoard } from './FloorBoard';
import { TodayCounts } from './TodayCounts';
import { WaitingBanner } from './WaitingBanner';

function DashboardSkeleton(): ReactElement {
  const { columnCount } = useLayout();
  return (
    <>
      <Skeleton height={74} count={columnCount === 1 ? 3 : 5} horizontal />
      <Columns>
        {Array.from({ length: columnCount }, (_, index) => (
          <Skeleton key={index} count={5} />
        ))}
      </Columns>
    </>
  );
}

function Dashboard({ store }: { store: StoreRead }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isCompact } = useLayout();
  const canOperate = useCanOperateFloor();
  const isOffline = useIsOffline();
  const scrollRef = useAnimatedRef<ScrollView>();
  const feed = useBoard(store.id);
  const { board } = feed;
  const isCurrent = feed.isLive && !feed.error && !isOffline;
  const onFloorCount = board?.reps.filter((rep) => rep.state !== 'off').length;

  return (
    <Screen scrollRef={scrollRef} onRefresh={feed.refetch}>
      <PageHeader
        title={t('navigation.dashboard')}
        subtitle={
          board
            ? t(isCurrent ? 'floor.dashboard.live' : 'floor.dashboard.notLive', { count: onFloorCount })
            : store.name
        }
        statusTone={board && (isCurrent ? 'success' : 'warning')}
        actions={
          <>
            {board && <FindRepButton reps={board.reps} />}
            <StorePicker />
            {canOperate && !isCompact && (
              <Button
                size="pill"
                icon="plus"
                label={t('navigation.logCustomer')}
                onPress={() => navigation.navigate('Tabs', { screen: 'LogCustomer' })}
              />
            )}
          </>
        }
      />
      <StaleDataBanner feed={feed} />
      {board ? (
        <>
          <TodayCounts board={board} />
          <WaitingBanner board={board} />
          <FloorBoard key={store.id} board={board} scrollRef={scrollRef} refetchBoard={feed.refetch} />
        </>
      ) : (
        <QueryFallback query={feed} skeleton={<DashboardSkeleton />} />
      )}
    </Screen>
  );
}

export function DashboardScreen(): ReactElement {
  const { t } = useTranslation();
  return <StoreGate title={t('navigation.dashboard')}>{(store) => <Dashboard store={store} />}</StoreGate>;
}
