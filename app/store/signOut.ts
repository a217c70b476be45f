import { createAsyncThunk } from '@reduxjs/toolkit';
import type { AxiosInstance } from 'axios';

import type { ApiContext } from '@/api/baseApi';
import type { SessionRead } from '@/api/generated';

import { selectSession, sessionEnded } from './authSlice';
import { selectHasSentPushToken } from './pushToken';
import type { RootState } from './rootReducer';

function revokeSession(httpClient: AxiosInstance, { refresh_token }: SessionRead): Promise<unknown> {
  return httpClient.post('/auth/logout', { refresh_token });
}

/** Refreshes first, because no interceptor renews the expired access token of a session that has ended. */
async function unregisterAndRevoke(httpClient: AxiosInstance, endedSession: SessionRead): Promise<void> {
  let session = endedSession;
  try {
    session = (await httpClient.post<SessionRead>('/auth/refresh', { refresh_token: session.refresh_token })).data;
    await httpClient.put('/users/me/push-token', { token: null }, { accessToken: session.access_token });
  } finally {
    await revokeSession(httpClient, session);
  }
}

/** Ends the session on this device at once, also offline, and then asks the server to revoke it. */
export const signOut = createAsyncThunk<void, void, { state: RootState; extra: ApiContext }>(
  'auth/signOut',
  async (_argument, { dispatch, getState, extra }) => {
    const session = selectSession(getState());
    const hasSentPushToken = selectHasSentPushToken(getState());
    dispatch(sessionEnded('signedOut'));
    // An RTK Query mutation would be aborted by the cache reset that follows `sessionEnded`.
    if (session) {
      await (hasSentPushToken ? unregisterAndRevoke : revokeSession)(extra.httpClient, session);
    }
  },
);
