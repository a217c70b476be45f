import { useGetRepResultsQuery, type StoreRead } from '@/api/generated';
import { useListUpPagesInfiniteQuery } from '@/api/pagedQueries';
import { useBoard } from '@/hooks/useBoard';
import { useRefetchOnBoardChange } from '@/hooks/useRefetchOnBoardChange';
import { useStoreDate } from '@/hooks/useStoreDate';

/** Loads a rep's figures, visits of today and pending outcomes, and keeps them current with the board. */
export function useRepResults(store: StoreRead, repId: string) {
  const today = useStoreDate(store.timezone);
  const feed = useBoard(store.id);
  const resultsQuery = useGetRepResultsQuery({ store: store.id, repId });
  const visitsQuery = useListUpPagesInfiniteQuery({ store: store.id, repId, date: today });
  const pendingQuery = useListUpPagesInfiniteQuery({ store: store.id, repId, state: 'finished' });
  useRefetchOnBoardChange(resultsQuery, feed.board?.version);
  useRefetchOnBoardChange(visitsQuery, feed.board?.version);
  useRefetchOnBoardChange(pendingQuery, feed.board?.version);

  const refetchAll = () =>
    Promise.all([feed.refetch(), resultsQuery.refetch(), visitsQuery.refetch(), pendingQuery.refetch()]);

  return { today, feed, resultsQuery, visitsQuery, pendingQuery, refetchAll };
}
