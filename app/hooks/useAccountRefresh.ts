import { useEffect, useRef } from 'react';

import { useGetCurrentUserQuery, useListStoresQuery } from '@/api/generated';
import { selectUser } from '@/store/authSlice';
import { selectBoardEntry } from '@/store/boardsSlice';
import { useAppSelector } from '@/store/hooks';
import type { RootState } from '@/store/rootReducer';
import { selectCurrentStore } from '@/store/selectedStoreSlice';

const POLLING_INTERVAL_MS = 300_000;

function selectOwnPresence(state: RootState): 'unlisted' | 'off' | 'onFloor' | undefined {
  const board = selectBoardEntry(state, selectCurrentStore(state)?.id)?.board;
  const rep = board?.reps.find(({ user_id }) => user_id === selectUser(state)?.id);
  if (!rep) {
    return board && 'unlisted';
  }
  return rep.state === 'off' ? 'off' : 'onFloor';
}

/**
 * Keeps the stored user and store list current in an app that stays open all day. A role change, a store's deactivation
 * and a check-in at a newly assigned store each change the user's row on the board, which refetches both at once.
 */
export function useAccountRefresh(): void {
  const { refetch: refetchUser } = useGetCurrentUserQuery(undefined, { pollingInterval: POLLING_INTERVAL_MS });
  const { refetch: refetchStores } = useListStoresQuery(undefined, { pollingInterval: POLLING_INTERVAL_MS });
  const presence = useAppSelector(selectOwnPresence);
  const previousPresence = useRef(presence);

  useEffect(() => {
    if (presence && previousPresence.current && presence !== previousPresence.current) {
      void refetchUser();
      void refetchStores();
    }
    previousPresence.current = presence;
  }, [presence, refetchStores, refetchUser]);
}
