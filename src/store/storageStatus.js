import { createSlice } from '@reduxjs/toolkit';

const slice = createSlice({
  name: 'storageStatus',
  initialState: { hasFailure: false },
  reducers: {
    setStorageFailure(state, { payload: hasFailure }) {
      state.hasFailure = hasFailure;
    },
  },
});

export const storageStatusReducer = slice.reducer;
export const { setStorageFailure } = slice.actions;

/** True while the rider's data cannot be read or saved. */
export const selectHasStorageFailure = (state) => state.storageStatus.hasFailure;

/** False while favorites and settings are defaults that stand in for data not yet read. */
export const selectIsRiderDataLoaded = (state) => state.rider._persist.rehydrated;
