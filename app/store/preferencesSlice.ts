import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ThemePreference } from '@/config/theme';

const initialState: { theme: ThemePreference } = { theme: 'system' };

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    themeSelected: (state, action: PayloadAction<ThemePreference>) => {
      state.theme = action.payload;
    },
  },
  selectors: { selectThemePreference: (state) => state.theme },
});

export const { themeSelected } = preferencesSlice.actions;
export const { selectThemePreference } = preferencesSlice.selectors;
