import { useCallback } from 'react';

import { useListStoresQuery } from '@/api/generated';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectActiveStores, selectCurrentStore, selectStores, storeSelected } from '@/store/selectedStoreSlice';

/**
 * Returns the user's active `stores` and the selected `store`, which defaults to the first.
 * `store` is undefined while `isLoading`, on `error`, and for a user who has no active store.
 */
export function useSelectedStore() {
  const dispatch = useAppDispatch();
  const { error, isFetching, refetch } = useListStoresQuery(undefined, { refetchOnMountOrArgChange: false });
  const hasLoaded = useAppSelector((state) => selectStores(state) !== null);
  const stores = useAppSelector(selectActiveStores);
  const store = useAppSelector(selectCurrentStore);
  const selectStore = useCallback((storeId: string) => void dispatch(storeSelected(storeId)), [dispatch]);
  const isLoading = !hasLoaded && (isFetching || !error);

  return { store, stores, selectStore, isLoading, error: hasLoaded || isLoading ? undefined : error, refetch };
}
