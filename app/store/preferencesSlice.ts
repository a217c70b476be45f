import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ThemePreference } from '@/config/theme';

interface PreferencesState {
  theme: ThemePreference;
  /** True once this device has shown the notification permission prompt. */
  hasRequestedNotifications: boolean;
}

const initialState: PreferencesState = { theme: 'system', hasRequestedNotifications: false };

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    themeSelected: (state, action: PayloadAction<ThemePreference>) => {
      state.theme = action.payload;
    },
    notificationsRequested: (state) => {
      state.hasRequestedNotifications = true;
    },
  },
  selectors: {
    selectHasRequestedNotifications: (state) => state.hasRequestedNotifications,
    selectThemePreference: (state) => state.theme,
  },
});

export const { themeSelected, notificationsRequested } = preferencesSlice.actions;
export const { selectThemePreference, selectHasRequestedNotifications } = preferencesSlice.selectors;
