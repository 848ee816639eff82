import { SECOND_MS } from '../config/limits';
import { resumePolling, setConnected } from './feedReducers';
import { refreshFeeds } from './feedRefresh';
import { selectIsConnected } from './feeds';
import { selectIsForeground } from './lifecycle';
import { refreshScheduleIfDue } from './scheduleRefresh';
import { selectSettings } from './settings';
import { watchSelector } from './watchSelector';

const selectRefreshSeconds = (state) => selectSettings(state).refreshSeconds;

/** Polls for the whole app while it is in the foreground. Returns the function that stops it. */
export function startPoller({ store, services }) {
  const { dispatch, getState } = store;
  let timerId = null;

  function restartTimer() {
    clearInterval(timerId);
    if (!selectIsForeground(getState())) return;
    const intervalMs = selectRefreshSeconds(getState()) * SECOND_MS;
    timerId = setInterval(() => dispatch(refreshFeeds()), intervalMs);
  }

  async function pollNow() {
    restartTimer();
    if (selectIsForeground(getState())) await dispatch(refreshFeeds());
  }

  async function handleForegroundChange(isForeground) {
    if (!isForeground) {
      clearInterval(timerId);
      return;
    }
    dispatch(resumePolling({ isConnected: selectIsConnected(getState()) }));
    await pollNow();
    // The process can live for weeks. Live times go first, so the download never delays them.
    dispatch(refreshScheduleIfDue());
  }

  function handleConnectivityChange(isConnected) {
    if (isConnected === selectIsConnected(getState())) return;
    dispatch(setConnected(isConnected));
    if (isConnected) pollNow();
  }

  const unsubscribes = [
    services.connectivity.subscribe(handleConnectivityChange),
    watchSelector(store, selectIsForeground, handleForegroundChange),
    watchSelector(store, selectRefreshSeconds, restartTimer),
  ];
  pollNow();

  return () => {
    clearInterval(timerId);
    unsubscribes.forEach((unsubscribe) => unsubscribe());
  };
}
