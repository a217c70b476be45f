import { addListener, isAnyOf } from '@reduxjs/toolkit';
import { persistStore, type Persistor } from 'redux-persist';

import { api } from '@/api/generated';

import { sessionEnded, sessionReceived } from './authSlice';
import type { AppStore } from './createAppStore';
import { outcomeQueued } from './outboxSlice';

/**
 * redux-persist writes from a timer, and Android pauses timers in the background, where it may also kill the app.
 * A rotated refresh token, a queued outcome and the state on leaving the app are therefore written at once.
 */
export function createPersistor(store: AppStore): Persistor {
  const persistor = persistStore(store);
  store.dispatch(
    addListener({
      matcher: isAnyOf(sessionReceived, sessionEnded, outcomeQueued, api.internalActions.onFocusLost),
      effect: () => persistor.flush(),
    }),
  );
  return persistor;
}
