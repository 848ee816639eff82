import { createSlice } from '@reduxjs/toolkit';

import { LOCATION_TIMEOUT_MS, MINUTE_MS } from '../config/limits';
import { withTimeout } from '../services/withTimeout';
import { selectIsInBackground, selectIsPromptOpen, showPermissionPrompt } from './lifecycle';

const MAX_SHOWN_POSITION_AGE_MS = 5 * MINUTE_MS;

const locationSlice = createSlice({
  name: 'location',
  initialState: { latestRequestId: 0, current: { status: 'unknown', position: null } },
  reducers: {
    startRequest(state) {
      state.latestRequestId += 1;
    },
    setLocation(state, { payload: { requestId, status, position = null } }) {
      if (requestId === state.latestRequestId) state.current = { status, position };
    },
  },
});

const { startRequest, setLocation } = locationSlice.actions;

export const locationReducer = locationSlice.reducer;

/**
 * Returns `{ status, position }`. `position` is null unless `status` is 'ready'; the other
 * statuses are 'unknown', 'needsPermission', 'locating', 'denied' and 'failed'.
 */
export const selectLocation = (state) => state.location.current;

function isRecent(position, timeMs) {
  return position !== null && Math.abs(timeMs - position.timestampMs) <= MAX_SHOWN_POSITION_AGE_MS;
}

/** Rereads the permission and the position, and resolves to the status. Never prompts. */
export function refreshLocation() {
  return async (dispatch, getState, { location, clock, logger }) => {
    dispatch(startRequest());
    const requestId = getState().location.latestRequestId;

    async function readLocation() {
      const permission = await location.getPermission();
      if (permission === 'undetermined') return { status: 'needsPermission' };
      // iOS reports the permission as denied while Location Services is off for the whole phone.
      if (!(await location.isEnabled())) return { status: 'failed' };
      if (permission === 'denied') return { status: 'denied' };

      if (!isRecent(selectLocation(getState()).position, clock.getTimeMs())) {
        dispatch(setLocation({ requestId, status: 'locating' }));
      }
      const position = await location.getPosition();
      return { status: 'ready', position: { ...position, timestampMs: clock.getTimeMs() } };
    }

    const result = await withTimeout(readLocation(), LOCATION_TIMEOUT_MS).catch((error) => {
      logger.warn(`Reading the position failed: ${error.message}`);
      return { status: 'failed' };
    });
    dispatch(setLocation({ requestId, ...result }));
    return result.status;
  };
}

/** Reads the position, and prompts for the permission first if the rider has not been asked. */
export function requestLocation() {
  return async (dispatch, getState, { location, logger }) => {
    const status = await dispatch(refreshLocation());
    const canPrompt = !selectIsPromptOpen(getState()) && !selectIsInBackground(getState());
    if (status !== 'needsPermission' || !canPrompt) return;

    try {
      await dispatch(showPermissionPrompt(location.requestPermission));
    } catch (error) {
      logger.warn(`Requesting the location permission failed: ${error.message}`);
    }
    await dispatch(refreshLocation());
  };
}
