import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { api, type SessionRead } from '@/api/generated';

interface AuthState {
  session: SessionRead | null;
  /** True when the server ended the last session. */
  hasSessionExpired: boolean;
}

const initialState: AuthState = { session: null, hasSessionExpired: false };

export const authSlice = createSlice({
  name: 'auth',
  initialState,
  reducers: {
    sessionReceived: (_state, action: PayloadAction<SessionRead>) => ({ ...initialState, session: action.payload }),
    sessionEnded: (_state, action: PayloadAction<'signedOut' | 'expired'>) => ({
      session: null,
      hasSessionExpired: action.payload === 'expired',
    }),
  },
  extraReducers: (builder) => {
    builder.addMatcher(api.endpoints.getCurrentUser.matchFulfilled, (state, { payload: user }) => {
      if (state.session?.user.id === user.id) {
        state.session.user = user;
      }
    });
  },
  selectors: {
    selectSession: (state) => state.session,
    selectUser: (state) => state.session?.user,
    selectHasSessionExpired: (state) => state.hasSessionExpired,
  },
});

export const { sessionReceived, sessionEnded } = authSlice.actions;
export const { selectSession, selectUser, selectHasSessionExpired } = authSlice.selectors;
