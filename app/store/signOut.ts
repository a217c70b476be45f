import { createAsyncThunk } from '@reduxjs/toolkit';

import type { ApiContext } from '@/api/baseApi';

import { selectSession, sessionEnded } from './authSlice';
import type { RootState } from './rootReducer';

/** Ends the session on this device at once, also offline, and then asks the server to revoke it. */
export const signOut = createAsyncThunk<void, void, { state: RootState; extra: ApiContext }>(
  'auth/signOut',
  async (_argument, { dispatch, getState, extra }) => {
    const session = selectSession(getState());
    dispatch(sessionEnded('signedOut'));
    // An RTK Query mutation would be aborted by the cache reset that follows `sessionEnded`.
    await extra.httpClient.post('/auth/logout', { refresh_token: session?.refresh_token });
  },
);
