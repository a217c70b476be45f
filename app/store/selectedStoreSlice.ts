import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { api, type StoreRead } from '@/api/generated';

import { sessionEnded } from './authSlice';

interface SelectedStoreState {
  storeId: string | null;
  /** A persisted copy of `GET /stores`, for a cold start offline. Null until the first response. */
  stores: StoreRead[] | null;
}

const initialState: SelectedStoreState = { storeId: null, stores: null };

export const selectedStoreSlice = createSlice({
  name: 'selectedStore',
  initialState,
  reducers: {
    storeSelected: (state, action: PayloadAction<string>) => {
      state.storeId = action.payload;
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(sessionEnded, () => initialState)
      .addMatcher(api.endpoints.listStores.matchFulfilled, (state, action) => {
        state.stores = action.payload;
      });
  },
  selectors: {
    selectStoreId: (state) => state.storeId,
    selectStores: (state) => state.stores,
  },
});

export const { storeSelected } = selectedStoreSlice.actions;
export const { selectStoreId, selectStores } = selectedStoreSlice.selectors;

export const selectActiveStores = createSelector([selectStores], (stores) =>
  (stores ?? []).filter((store) => store.active),
);

export const selectCurrentStore = createSelector(
  [selectActiveStores, selectStoreId],
  (stores, storeId) => stores.find((store) => store.id === storeId) ?? stores[0],
);
