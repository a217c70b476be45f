import { useNavigation } from '@react-navigation/native';
import { useMemo, type ComponentProps, type ReactElement } from 'react';

import type { RepState } from '@/api/generated';
import { Columns } from '@/components/Columns/Columns';
import { TodayTrafficCard } from '@/components/TodayTrafficCard/TodayTrafficCard';
import { useLayout } from '@/hooks/useLayout';

import type { RowContext } from './BoardRepRow';
import { EmptyFloor } from './EmptyFloor';
import { FloorLinks } from './FloorLinks';
import { LatestActivity } from './LatestActivity';
import { QueueSection } from './QueueSection';
import { RepGroup } from './RepGroup';

/** The queue and the other groups of reps, arranged for the window's column count. */
export function FloorBoard(props: Omit<ComponentProps<typeof QueueSection>, 'context'>): ReactElement {
  const { board } = props;
  const navigation = useNavigation();
  const { isCompact, isWide } = useLayout();
  const context = useMemo<RowContext>(
    () => ({
      timeZone: board.timezone,
      businessDate: board.business_date,
      openRep: (repId) => navigation.navigate('RepDetail', { repId }),
    }),
    [board.timezone, board.business_date, navigation],
  );

  const isFloorEmpty = board.reps.every((rep) => rep.state === 'off');
  const renderGroups = (...states: RepState[]) =>
    states
      .filter((state) => !isFloorEmpty || (state === 'off' && board.reps.length > 0))
      .map((state) => <RepGroup key={state} state={state} board={board} context={context} />);

  return (
    <Columns>
      <>
        {isFloorEmpty ? <EmptyFloor hasReps={board.reps.length > 0} /> : <QueueSection {...props} context={context} />}
        {!isCompact && renderGroups('break', 'off')}
      </>
      <>
        {renderGroups('with_customer', 'awaiting_outcome')}
        {isCompact && renderGroups('break', 'off')}
        {!isCompact && (
          <TodayTrafficCard
            storeId={board.store_id}
            businessDate={board.business_date}
            refreshKey={board.results?.traffic_count ?? 0}
          />
        )}
        {!isWide && <FloorLinks board={board} />}
      </>
      {isWide && (
        <>
          <LatestActivity board={board} />
          <FloorLinks board={board} />
        </>
      )}
    </Columns>
  );
}
