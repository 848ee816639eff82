import { createSlice, nanoid } from '@reduxjs/toolkit';

import { PUSH_RELAY_TIMEOUT_MS } from '../config/limits';
import { PushRelayRefusalError } from '../services/PushRelayRefusalError';
import { withTimeout } from '../services/withTimeout';
import { selectIsPromptOpen, showPermissionPrompt } from './lifecycle';
import { changeSettings, selectSettings } from './settings';

// The persisted settings are the rider's choice, and the relay is brought in line with them. A
// `pushToken` that remains while push is off is an unregister call that has not succeeded yet.
const pushSlice = createSlice({
  name: 'push',
  initialState: {
    revertReason: null,
    isRelayUnreachable: false,
    isSyncing: false,
    hasUnsentChange: false,
    registeredToken: null,
  },
  reducers: {
    updatePush: (state, { payload }) => ({ ...state, ...payload }),
  },
});

const { updatePush } = pushSlice.actions;

export const pushReducer = pushSlice.reducer;

/** Returns null, 'permissionDenied', 'relayRefused' or 'relayUnreachable'. */
export function selectPushNotice(state) {
  if (!selectSettings(state).pushEnabled) return state.push.revertReason;
  return state.push.isRelayUnreachable ? 'relayUnreachable' : null;
}

function revertPush(revertReason) {
  return (dispatch, getState) => {
    if (!selectSettings(getState()).pushEnabled) return;
    dispatch(changeSettings({ pushEnabled: false }));
    dispatch(updatePush({ revertReason, hasUnsentChange: true }));
  };
}

function sendSettings() {
  return async (dispatch, getState, { pushRelay }) => {
    const { pushEnabled, pushToken, subscribedLineIds } = selectSettings(getState());
    if (pushToken === null) return;

    const isRegistered = getState().push.registeredToken === pushToken;
    // After a failed call the relay's state is unknown, so the next call must be `register`.
    dispatch(updatePush({ registeredToken: null }));
    if (pushEnabled) {
      if (isRegistered) await pushRelay.updateLines(pushToken, subscribedLineIds);
      else await pushRelay.register(pushToken, subscribedLineIds);
      dispatch(updatePush({ registeredToken: pushToken }));
    } else {
      await pushRelay.unregister(pushToken);
      if (!selectSettings(getState()).pushEnabled) dispatch(changeSettings({ pushToken: null }));
    }
  };
}

// A call starts only after the previous one has settled, even past its timeout. Otherwise a slow
// `register` could reach the relay after the `unregister` that followed it.
function sendUnsentChanges() {
  return async (dispatch, getState, { logger }) => {
    dispatch(updatePush({ isSyncing: true }));
    while (getState().push.hasUnsentChange) {
      dispatch(updatePush({ hasUnsentChange: false }));
      const wasEnabled = selectSettings(getState()).pushEnabled;
      try {
        await dispatch(sendSettings());
        dispatch(updatePush({ isRelayUnreachable: false }));
      } catch (error) {
        logger.warn(`The push relay call failed: ${error.message}`);
        const isRefusal = error instanceof PushRelayRefusalError;
        dispatch(updatePush({ isRelayUnreachable: !isRefusal }));
        if (isRefusal && wasEnabled) dispatch(revertPush('relayRefused'));
      }
    }
    dispatch(updatePush({ isSyncing: false }));
  };
}

function syncRelay() {
  return async (dispatch, getState, { logger }) => {
    dispatch(updatePush({ hasUnsentChange: true }));
    if (getState().push.isSyncing) return;
    try {
      await withTimeout(dispatch(sendUnsentChanges()), PUSH_RELAY_TIMEOUT_MS);
    } catch (error) {
      logger.warn(`The push relay did not answer: ${error.message}`);
      dispatch(updatePush({ isRelayUnreachable: true }));
    }
  };
}

function applyPermission(isPermitted) {
  return (dispatch, getState) => {
    const { pushEnabled, pushToken } = selectSettings(getState());
    if (!isPermitted) dispatch(revertPush('permissionDenied'));
    else if (pushEnabled && pushToken === null) dispatch(changeSettings({ pushToken: nanoid() }));
    return dispatch(syncRelay());
  };
}

export function setPushEnabled(pushEnabled) {
  return async (dispatch, getState, { notifications, logger }) => {
    dispatch(changeSettings({ pushEnabled }));
    dispatch(updatePush({ revertReason: null }));
    if (!pushEnabled) return dispatch(syncRelay());

    const isPermitted = await dispatch(showPermissionPrompt(notifications.requestPermission)).catch(
      (error) => {
        logger.warn(`Requesting the notification permission failed: ${error.message}`);
        return false;
      },
    );
    return dispatch(applyPermission(isPermitted));
  };
}

export function toggleLineSubscription(lineId) {
  return (dispatch, getState) => {
    const { subscribedLineIds } = selectSettings(getState());
    const nextLineIds = subscribedLineIds.includes(lineId)
      ? subscribedLineIds.filter((id) => id !== lineId)
      : [...subscribedLineIds, lineId];
    dispatch(changeSettings({ subscribedLineIds: nextLineIds }));
    return dispatch(syncRelay());
  };
}

// A failed read is no evidence of a revocation, so it must not turn push off.
function readPermission() {
  return (dispatch, getState, { notifications, logger }) =>
    notifications.hasPermission().catch((error) => {
      logger.warn(`Reading the notification permission failed: ${error.message}`);
      return true;
    });
}

/** Runs at every start, and so retries a call that failed or timed out in an earlier run. */
export function restorePush() {
  return async (dispatch) => dispatch(applyPermission(await dispatch(readPermission())));
}

/** Follows a change that the rider made in system settings. */
export function refreshPushPermission() {
  return async (dispatch, getState) => {
    if (selectIsPromptOpen(getState())) return;
    const isPermitted = await dispatch(readPermission());
    if (!isPermitted && selectSettings(getState()).pushEnabled) {
      await dispatch(applyPermission(false));
    } else if (isPermitted && getState().push.revertReason === 'permissionDenied') {
      dispatch(updatePush({ revertReason: null }));
    }
  };
}
