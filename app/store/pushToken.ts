import { api } from '@/api/generated';

import type { AppThunk } from './createAppStore';
import type { RootState } from './rootReducer';

const CACHE_KEY = 'pushToken';

const selectRegistration = api.endpoints.updatePushToken.select(CACHE_KEY);

/** Does nothing once this session's registration has succeeded. */
export function registerPushToken(getPushToken: () => Promise<string>): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (!selectRegistration(getState()).isSuccess) {
      const pushTokenUpdate = { token: await getPushToken() };
      await dispatch(api.endpoints.updatePushToken.initiate({ pushTokenUpdate }, { fixedCacheKey: CACHE_KEY }));
    }
  };
}

/** True after any attempt: the server may have saved a token whose response was lost. */
export function selectHasSentPushToken(state: RootState): boolean {
  return !selectRegistration(state).isUninitialized;
}
