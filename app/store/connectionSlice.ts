import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: { isOnline: true },
  reducers: {
    /** The device's network monitor and every API response report here; the latest report wins. */
    connectionChanged: (state, action: PayloadAction<boolean>) => {
      state.isOnline = action.payload;
    },
  },
  selectors: { selectIsOffline: (state) => !state.isOnline },
});

export const { connectionChanged } = connectionSlice.actions;
export const { selectIsOffline } = connectionSlice.selectors;
