import { addListener, isAnyOf } from '@reduxjs/toolkit';

import type { ApiContext } from '@/api/baseApi';
import { openBoardSocket } from '@/api/boardSocket';
import { getApiError } from '@/api/errors';
import { api } from '@/api/generated';

import { selectSession } from './authSlice';
import type { AppDispatch, AppThunk } from './createAppStore';
import type { RootState } from './rootReducer';

const { onFocus, onOnline } = api.internalActions;

/** Resolves after a request that started after this call has succeeded or failed. */
export function refreshBoard(storeId: string): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const argument = { store: storeId };
    // RTK Query drops a refetch while a request is running, and that request may have read the board too early.
    await dispatch(api.util.getRunningQueryThunk('getBoard', argument));
    await dispatch(api.endpoints.getBoard.initiate(argument, { subscribe: false, forceRefetch: true }));
  };
}

/** A store's socket lives as long as its cache entry, which all subscribers share. */
export const boardEndpoint = api.enhanceEndpoints({
  endpoints: {
    getBoard: {
      keepUnusedDataFor: 0,
      async onQueryStarted(_argument, { dispatch, queryFulfilled }) {
        await queryFulfilled.catch(({ error }: { error: unknown }) => {
          // The user has lost access to this store, so the store list is out of date.
          if (getApiError(error).status === 404) {
            dispatch(api.util.invalidateTags(['stores']));
          }
        });
      },
      async onCacheEntryAdded({ store: storeId }, lifecycle) {
        const dispatch = lifecycle.dispatch as AppDispatch;
        let isRemoved = false;
        const refresh = async () => (isRemoved ? undefined : dispatch(refreshBoard(storeId)));
        const openSocket = () =>
          openBoardSocket({
            apiUrl: (lifecycle.extra as ApiContext).httpClient.getUri(),
            storeId,
            getAccessToken: () => selectSession(lifecycle.getState() as RootState)?.access_token,
            onBoardChange: refresh,
            // The request gets a 401, which refreshes the token or ends the session.
            refreshAccessToken: refresh,
          });

        let closeSocket = openSocket();
        // A socket can die without a close event while the phone sleeps or changes networks.
        const removeListener = dispatch(
          addListener({
            matcher: isAnyOf(onFocus, onOnline),
            effect: () => {
              closeSocket();
              closeSocket = openSocket();
            },
          }),
        );

        await lifecycle.cacheEntryRemoved;
        isRemoved = true;
        removeListener();
        closeSocket();
      },
    },
  },
}).endpoints.getBoard;
