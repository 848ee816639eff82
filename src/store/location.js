import { createSlice } from '@reduxjs/toolkit';

import { LOCATION_TIMEOUT_MS, MAX_POSITION_AGE_MS } from '../config/limits';
import { isWithinAge } from '../domain/freshness';
import { withTimeout } from '../services/withTimeout';
import { selectIsInBackground, selectIsPromptOpen, showPermissionPrompt } from './lifecycle';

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
 * Returns `{ status, position }`. `status` is 'unknown', 'needsPermission', 'locating',
 * 'ready', 'denied' or 'failed'. A recent `position` outlasts a read that is pending or has failed.
 */
export const selectLocation = (state) => state.location.current;

function selectRecentPosition(state, deviceTimeMs) {
  const { position } = selectLocation(state);
  return position && isWithinAge(position.timestampMs, MAX_POSITION_AGE_MS, deviceTimeMs)
    ? position
    : null;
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

      const recentPosition = selectRecentPosition(getState(), clock.getTimeMs());
      if (!recentPosition || selectLocation(getState()).status !== 'ready') {
        dispatch(setLocation({ requestId, status: 'locating', position: recentPosition }));
      }
      const position = await location.getPosition();
      return { status: 'ready', position: { ...position, timestampMs: clock.getTimeMs() } };
    }

    const result = await withTimeout(readLocation(), LOCATION_TIMEOUT_MS).catch((error) => {
      logger.warn(`Reading the position failed: ${error.message}`);
      return { status: 'failed', position: selectRecentPosition(getState(), clock.getTimeMs()) };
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
