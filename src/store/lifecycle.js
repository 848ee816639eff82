import { createSlice } from '@reduxjs/toolkit';

const lifecycleSlice = createSlice({
  name: 'lifecycle',
  initialState: {
    isForeground: true,
    hasEnteredBackground: false,
    isPromptOpen: false,
    shouldSkipResume: false,
    resumeCount: 0,
    visibleStationId: null,
  },
  reducers: {
    setAppState(state, { payload: appState }) {
      state.isForeground = appState === 'active';
      if (appState === 'background') state.hasEnteredBackground = true;
      if (!state.isForeground) return;
      // Control Center and iOS dialogs stop at 'inactive', so they never count as a resume.
      if (state.hasEnteredBackground && !state.shouldSkipResume) state.resumeCount += 1;
      state.hasEnteredBackground = false;
      state.shouldSkipResume = false;
    },
    setShouldSkipResume(state, { payload }) {
      state.shouldSkipResume = payload;
    },
    openPrompt(state) {
      state.isPromptOpen = true;
      state.shouldSkipResume = true;
    },
    closePrompt(state) {
      state.isPromptOpen = false;
      // The answer can arrive before the 'active' event, which then clears the flag itself.
      if (state.isForeground) state.shouldSkipResume = false;
    },
    setVisibleStation(state, { payload: stationId }) {
      state.visibleStationId = stationId;
    },
  },
});

const { openPrompt, closePrompt } = lifecycleSlice.actions;

export const lifecycleReducer = lifecycleSlice.reducer;
export const { setAppState, setShouldSkipResume, setVisibleStation } = lifecycleSlice.actions;

export const selectIsForeground = (state) => state.lifecycle.isForeground;
export const selectIsInBackground = (state) => state.lifecycle.hasEnteredBackground;
export const selectIsPromptOpen = (state) => state.lifecycle.isPromptOpen;
export const selectVisibleStationId = (state) => state.lifecycle.visibleStationId;

/** Counts the returns from the background that should rerun the launch check. */
export const selectResumeCount = (state) => state.lifecycle.resumeCount;

/**
 * Resolves to the result of `requestPermission`. Android reports its dialog as 'background', which
 * would otherwise count as a resume.
 */
export function showPermissionPrompt(requestPermission) {
  return async (dispatch) => {
    dispatch(openPrompt());
    try {
      return await requestPermission();
    } finally {
      dispatch(closePrompt());
    }
  };
}

function openExternalPage(openPage) {
  return async (dispatch, getState, { systemLinks, logger }) => {
    dispatch(setShouldSkipResume(true));
    try {
      await openPage(systemLinks);
      return true;
    } catch (error) {
      dispatch(setShouldSkipResume(false));
      logger.warn(`Opening an external page failed: ${error.message}`);
      return false;
    }
  };
}

/** Resolves to whether the page opened. */
export function openSystemSettings() {
  return openExternalPage((systemLinks) => systemLinks.openSettings());
}

/** Resolves to whether the page opened. */
export function openWebPage(url) {
  return openExternalPage((systemLinks) => systemLinks.openUrl(url));
}
