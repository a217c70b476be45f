import { skipToken } from '@reduxjs/toolkit/query';
import { useCallback } from 'react';

import type { BoardRead } from '@/api/generated';
import { boardEndpoint, refreshBoard } from '@/store/boardFeed';
import { selectBoardEntry } from '@/store/boardsSlice';
import { selectIsOffline } from '@/store/connectionSlice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

const POLL_INTERVAL_MS = 5_000;

export interface BoardFeed {
  /** The latest board, or the persisted one until the first response. Unchanged parts keep their identity. */
  board: BoardRead | undefined;
  /** False while `board` is the persisted one. */
  isLive: boolean;
  /** Set while the latest request has failed. `board` may be set too. */
  error: unknown;
  /** The device time of the last response. Set only while offline, so that a poll re-renders nothing. */
  lastUpdatedAt: number | undefined;
  /** Never rejects. */
  refetch: () => Promise<void>;
}

/** Follows a store's board. All callers share one poll and one WebSocket per store. */
export function useBoard(storeId: string | undefined): BoardFeed {
  const dispatch = useAppDispatch();
  const argument = storeId ? { store: storeId } : skipToken;

  const { error, isLive } = boardEndpoint.useQuery(argument, {
    pollingInterval: POLL_INTERVAL_MS,
    refetchOnMountOrArgChange: POLL_INTERVAL_MS / 1000,
    selectFromResult: (result) => ({ error: result.error, isLive: result.currentData !== undefined }),
  });
  const board = useAppSelector((state) => selectBoardEntry(state, storeId)?.board);
  const lastUpdatedAt = useAppSelector((state) =>
    selectIsOffline(state) ? selectBoardEntry(state, storeId)?.syncedAt : undefined,
  );
  const refetch = useCallback(async () => (storeId ? dispatch(refreshBoard(storeId)) : undefined), [dispatch, storeId]);

  return { board, isLive, error, lastUpdatedAt, refetch };
}
