import { SECOND_MS } from '../config/limits';
import { relinkFavorites } from './favorites';
import { selectIsForeground } from './lifecycle';
import { restorePush } from './push';
import { startLifecycle } from './startLifecycle';
import { startPoller } from './startPoller';
import {
  selectHasStorageFailure,
  selectIsRiderDataLoaded,
  setStorageFailure,
} from './storageStatus';
import { watchSelector } from './watchSelector';

const STORAGE_READ_TIMEOUT_MS = 3 * SECOND_MS;
const STORAGE_RETRY_INTERVAL_MS = 10 * SECOND_MS;

/** Calls `listener` once, as soon as the selector is true. Returns the unsubscribe. */
function runOnceWhen(store, selector, listener) {
  if (selector(store.getState())) {
    listener();
    return () => {};
  }
  const unsubscribe = watchSelector(store, selector, () => {
    unsubscribe();
    listener();
  });
  return unsubscribe;
}

/**
 * Starts everything that runs outside a screen. `ready` resolves when the stored state has loaded,
 * has failed to, or is too slow. In the last two cases it is merged in when it arrives.
 */
export function startApp({ store, persistor, services }) {
  const { dispatch, getState } = store;
  const cleanups = [];
  let isStopped = false;

  function waitForStoredState() {
    return new Promise((resolve) => {
      const timerId = setTimeout(() => {
        if (!selectIsRiderDataLoaded(getState())) dispatch(setStorageFailure(true));
        resolve();
      }, STORAGE_READ_TIMEOUT_MS);
      const finish = () => {
        clearTimeout(timerId);
        resolve();
      };
      cleanups.push(
        finish,
        runOnceWhen(persistor, (state) => state.bootstrapped, finish),
        runOnceWhen(store, selectHasStorageFailure, finish),
      );
    });
  }

  // Run on the defaults, restorePush would unregister a rider who has push on.
  function applyRiderData() {
    dispatch(relinkFavorites());
    dispatch(restorePush());
  }

  function startTasks() {
    if (isStopped) return;
    const retryTimerId = setInterval(persistor.retryFailedOperation, STORAGE_RETRY_INTERVAL_MS);
    cleanups.push(
      () => clearInterval(retryTimerId),
      watchSelector(store, selectIsForeground, persistor.retryFailedOperation),
      startLifecycle({ store, persistor, services }),
      startPoller({ store, services }),
      runOnceWhen(store, selectIsRiderDataLoaded, applyRiderData),
    );
  }

  return {
    ready: waitForStoredState().then(startTasks),
    stop() {
      isStopped = true;
      cleanups.splice(0).forEach((cleanup) => cleanup());
    },
  };
}
