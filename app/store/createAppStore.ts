import {
  configureStore,
  createListenerMiddleware,
  SHOULD_AUTOBATCH,
  type Middleware,
  type ThunkAction,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type { AxiosAdapter } from 'axios';
import { FLUSH, PERSIST, REHYDRATE } from 'redux-persist';

import { addAuthInterceptors } from '@/api/authInterceptors';
import type { ApiContext } from '@/api/baseApi';
import { api } from '@/api/generated';
import { createHttpClient } from '@/api/httpClient';
import { resetLocation } from '@/device/location';

import { selectSession, sessionEnded, sessionReceived } from './authSlice';
import { boardsSlice } from './boardsSlice';
import { connectionChanged, selectIsOffline } from './connectionSlice';
import { createPersistedReducer, type RootState } from './rootReducer';

/** A batched action notifies subscribers on the next frame, which a hidden tab delays by up to a second. */
const unbatchBoardResponses: Middleware = () => (next) => (action) =>
  next(
    api.endpoints.getBoard.matchFulfilled(action)
      ? { ...action, meta: { ...action.meta, [SHOULD_AUTOBATCH]: false } }
      : action,
  );

export function createAppStore(apiUrl: string, adapter?: AxiosAdapter) {
  const httpClient = createHttpClient({ apiUrl, adapter, onReachabilityChange: reportReachability });
  const apiContext: ApiContext = { httpClient, responseCache: new Map() };

  const listeners = createListenerMiddleware();
  listeners.startListening({
    actionCreator: sessionEnded,
    effect: (_action, { dispatch }) => {
      apiContext.responseCache.clear();
      dispatch(api.util.resetApiState());
      resetLocation();
    },
  });

  const store = configureStore({
    reducer: createPersistedReducer(),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: apiContext },
        // Immer freezes the state already. The API cache holds parsed JSON, which is slow to traverse on each action.
        immutableCheck: false,
        serializableCheck: {
          ignoredActions: [FLUSH, PERSIST, REHYDRATE],
          ignoredPaths: [api.reducerPath, boardsSlice.name],
          // The check measures wall time, so a busy machine exceeds the default 32 ms and logs a false warning.
          warnAfter: 250,
        },
      })
        .prepend(listeners.middleware)
        .concat(api.middleware, unbatchBoardResponses),
  });

  function reportReachability(isReachable: boolean): void {
    const wasReachable = !selectIsOffline(store.getState());
    if (isReachable !== wasReachable) {
      store.dispatch(connectionChanged(isReachable));
    }
  }

  addAuthInterceptors(httpClient, {
    getSession: () => selectSession(store.getState()),
    onSessionRefresh: (session) => store.dispatch(sessionReceived(session)),
    onSessionExpiry: () => store.dispatch(sessionEnded('expired')),
  });

  return store;
}

export type AppStore = ReturnType<typeof createAppStore>;
export type AppDispatch = AppStore['dispatch'];
export type AppThunk<Result> = ThunkAction<Result, RootState, ApiContext, UnknownAction>;
