import AsyncStorage from '@react-native-async-storage/async-storage';
import { combineSlices } from '@reduxjs/toolkit';
import { persistReducer } from 'redux-persist';

import { api } from '@/api/generated';

import { authSlice } from './authSlice';
import { connectionSlice } from './connectionSlice';
import { preferencesSlice } from './preferencesSlice';
import { selectedStoreSlice } from './selectedStoreSlice';

/** A persisted slice that holds server data must reset on `sessionEnded`. */
const PERSISTED_SLICES = [authSlice, preferencesSlice, selectedStoreSlice] as const;

const rootReducer = combineSlices(api, connectionSlice, ...PERSISTED_SLICES);

export type RootState = ReturnType<typeof rootReducer>;

export function createPersistedReducer() {
  return persistReducer<RootState>(
    {
      key: 'floorturn',
      // When a persisted slice changes shape, increment `version` and add a `migrate` step.
      version: 1,
      storage: AsyncStorage,
      whitelist: PERSISTED_SLICES.map((slice) => slice.name),
      // With a timeout, a slow storage read starts from the empty state and overwrites the stored one.
      timeout: 0,
    },
    rootReducer,
  );
}
