import AsyncStorage from '@react-native-async-storage/async-storage';
import { combineSlices, type Reducer } from '@reduxjs/toolkit';
import { persistReducer } from 'redux-persist';

import { api } from '@/api/generated';

import { authSlice } from './authSlice';
import { boardsSlice } from './boardsSlice';
import { connectionSlice } from './connectionSlice';
import { noticeSlice } from './noticeSlice';
import { outboxSlice } from './outboxSlice';
import { preferencesSlice } from './preferencesSlice';
import { selectedStoreSlice } from './selectedStoreSlice';

/** A persisted slice that holds server data must reset on `sessionEnded`. */
const PERSISTED_SLICES = [authSlice, noticeSlice, preferencesSlice, selectedStoreSlice] as const;

function persist<State>(key: string, reducer: Reducer<State>, whitelist?: string[]) {
  // When a persisted slice changes shape, increment `version` and add a `migrate` step.
  // With a timeout, a slow storage read starts from the empty state and overwrites the stored one.
  return persistReducer({ key, whitelist, version: 1, storage: AsyncStorage, timeout: 0 }, reducer);
}

function createRootReducer() {
  // A write replaces a whole storage key, so the slices that change with every poll or keystroke have their own.
  return combineSlices(api, connectionSlice, ...PERSISTED_SLICES, {
    [boardsSlice.name]: persist('floorturn-boards', boardsSlice.reducer),
    [outboxSlice.name]: persist('floorturn-outbox', outboxSlice.reducer),
  });
}

export type RootState = ReturnType<ReturnType<typeof createRootReducer>>;

export function createPersistedReducer() {
  const whitelist = PERSISTED_SLICES.map((slice) => slice.name);
  return persist<RootState>('floorturn', createRootReducer(), whitelist);
}
