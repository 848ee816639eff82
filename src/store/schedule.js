import { createSlice } from '@reduxjs/toolkit';

export function createScheduleState(networkIndex) {
  return { networkIndex, isRefreshing: false };
}

const slice = createSlice({
  name: 'schedule',
  initialState: createScheduleState(null),
  reducers: {
    setScheduleRefreshing(state, { payload: isRefreshing }) {
      state.isRefreshing = isRefreshing;
    },
    setNetworkIndex(state, { payload: networkIndex }) {
      state.networkIndex = networkIndex;
    },
  },
});

export const scheduleReducer = slice.reducer;
export const { setScheduleRefreshing, setNetworkIndex } = slice.actions;

export const selectNetworkIndex = (state) => state.schedule.networkIndex;
export const selectIsScheduleRefreshing = (state) => state.schedule.isRefreshing;
