import { createSlice } from '@reduxjs/toolkit';

const slice = createSlice({
  name: 'lastViewed',
  initialState: null,
  reducers: {
    setLastViewed: (state, { payload }) => payload,
  },
});

export const lastViewedReducer = slice.reducer;

export const selectLastViewed = (state) => state.rider.lastViewed;

/** Uses device time, because a launch compares it before any response has corrected the clock. */
export function recordStationView(stationId) {
  return (dispatch, getState, { clock }) => {
    const viewedAt = new Date(clock.getTimeMs()).toISOString();
    dispatch(slice.actions.setLastViewed({ stationId, viewedAt }));
  };
}
