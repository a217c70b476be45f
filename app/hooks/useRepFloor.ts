import { useBoard } from './useBoard';
import { useClockValue } from './useClockValue';
import { useCurrentUser } from './useCurrentUser';
import { useSelectedStore } from './useSelectedStore';

/** The selected store's board feed, with the signed-in rep's own part of it. */
export function useRepFloor() {
  const user = useCurrentUser();
  const feed = useBoard(useSelectedStore().store?.id);
  const rep = feed.board?.reps.find(({ user_id }) => user_id === user.id);
  const assignedUp = feed.board?.ups.find(({ assigned_rep_id }) => assigned_rep_id === user.id);
  const deadline = assignedUp?.accept_deadline_at;
  const isBeforeDeadline = useClockValue((nowMs) => !!deadline && nowMs < Date.parse(deadline));

  return {
    ...feed,
    rep,
    /** Offered to the rep, and not past its deadline. */
    pendingUp: assignedUp?.state === 'pending' && isBeforeDeadline ? assignedUp : undefined,
    /** The visit in progress. */
    acceptedUp: assignedUp?.state === 'accepted' ? assignedUp : undefined,
    /** The visit whose outcome keeps the rep out of the queue. */
    finishedUp: feed.board?.pending_outcomes.find(({ id }) => id === rep?.current_up_id),
  };
}

export type RepFloor = ReturnType<typeof useRepFloor>;
