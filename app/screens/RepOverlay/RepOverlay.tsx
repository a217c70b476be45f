import { useEffect, type ReactElement } from 'react';

import { keepScreenAwake } from '@/device/keepAwake';
import { useBoard } from '@/hooks/useBoard';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useRepFloor } from '@/hooks/useRepFloor';
import { useSelectedStore } from '@/hooks/useSelectedStore';

import { PendingUpAlert } from './PendingUpAlert';
import { useOutboxSender } from './useOutboxSender';
import { useTurnNotices } from './useTurnNotices';
import { useVisitNavigation } from './useVisitNavigation';

/** Selects `storeId` once the rep is checked in there, by a manager or on another device. */
function CheckInWatcher({ storeId }: { storeId: string }): null {
  const user = useCurrentUser();
  const { selectStore } = useSelectedStore();
  const { board, isLive } = useBoard(storeId);
  const isCheckedIn = isLive && board?.reps.some((rep) => rep.user_id === user.id && rep.state !== 'off');

  useEffect(() => {
    if (isCheckedIn) {
      selectStore(storeId);
    }
  }, [isCheckedIn, selectStore, storeId]);
  return null;
}

/** Its own component, so that typing a note does not re-render the overlay. */
function OutboxSender(): null {
  useOutboxSender();
  return null;
}

/** What follows a rep across all screens: alerts, the current visit and the outbox. */
export function RepOverlay(): ReactElement {
  const { store, stores } = useSelectedStore();
  const floor = useRepFloor();
  const { rep, pendingUp } = floor;
  const isCheckedIn = !!rep && rep.state !== 'off';
  const watchedStores = isCheckedIn ? [] : stores.filter(({ id }) => id !== store?.id);

  useVisitNavigation(floor);
  useTurnNotices(floor);
  useEffect(() => (isCheckedIn ? keepScreenAwake() : undefined), [isCheckedIn]);

  return (
    <>
      <OutboxSender />
      {watchedStores.map(({ id }) => (
        <CheckInWatcher key={id} storeId={id} />
      ))}
      {pendingUp && <PendingUpAlert key={pendingUp.id} up={pendingUp} lastUpdatedAt={floor.lastUpdatedAt} />}
    </>
  );
}
