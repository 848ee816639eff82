import { recordStationView } from './lastViewed';
import {
  selectIsForeground,
  selectVisibleStationId,
  setAppState,
  setShouldSkipResume,
} from './lifecycle';
import { refreshLocation } from './location';
import { refreshPushPermission } from './push';

/** Connects the OS's app state to the store. Returns a function that disconnects it. */
export function startLifecycle({ store, persistor, services }) {
  const { dispatch, getState } = store;

  function saveState() {
    const stationId = selectVisibleStationId(getState());
    if (stationId !== null) dispatch(recordStationView(stationId));
    // redux-persist writes from a timer, and Android pauses timers in the background.
    persistor.flush();
  }

  function handleAppStateChange(appState) {
    const wasForeground = selectIsForeground(getState());
    dispatch(setAppState(appState));
    const isForeground = selectIsForeground(getState());
    if (wasForeground && !isForeground) saveState();
    if (!wasForeground && isForeground) {
      dispatch(refreshLocation());
      dispatch(refreshPushPermission());
    }
  }

  // A link or notification can arrive before the 'active' event. The launch check must not then
  // navigate away from its target.
  function handleExternalTarget() {
    if (!selectIsForeground(getState())) dispatch(setShouldSkipResume(true));
  }

  // iOS mounts the whole app when it launches it for a background task, and a launch can precede
  // the first 'active' event. That event is not a resume: the launch has chosen the screen.
  dispatch(setShouldSkipResume(true));
  dispatch(setAppState(services.appState.getState()));

  const unsubscribeFunctions = [
    services.appState.subscribe(handleAppStateChange),
    services.systemLinks.subscribeToUrls(handleExternalTarget),
    services.notifications.subscribeToAlertPresses(handleExternalTarget),
  ];
  return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
}
