import { SECOND_MS } from '../config/limits';
import { getLaunchTarget } from '../domain/launchTarget';
import { withTimeout } from '../services/withTimeout';
import { selectLastViewed } from '../store/lastViewed';
import { selectNetworkIndex } from '../store/schedule';

// React Native's getInitialURL can stay pending on Android, which must not hold the splash screen.
const INITIAL_REQUEST_TIMEOUT_MS = SECOND_MS;

function readInitialRequest(pendingValue, logger) {
  return withTimeout(pendingValue, INITIAL_REQUEST_TIMEOUT_MS).catch((error) => {
    logger.warn(`Reading the launch link or notification failed: ${error.message}`);
    return null;
  });
}

/** iOS also mounts the app for a background task, possibly hours before the rider opens it. */
function waitUntilOpened(appState) {
  if (appState.getState() !== 'background') return Promise.resolve();
  return new Promise((resolve) => {
    const unsubscribe = appState.subscribe(() => {
      unsubscribe();
      resolve();
    });
  });
}

/** Resolves to the first screen once `ready` has resolved and the rider has opened the app. */
export async function resolveLaunchTarget({ store, services, ready }) {
  const { appState, clock, logger, notifications, systemLinks } = services;

  // The navigator is not mounted yet, so it would miss a link or notification that arrives now.
  let laterRequest = null;
  const unsubscribeFunctions = [
    systemLinks.subscribeToUrls((url) => (laterRequest = { url })),
    notifications.subscribeToAlertPresses((alertId) => (laterRequest = { alertId })),
  ];
  const [url, alertId] = await Promise.all([
    readInitialRequest(systemLinks.getInitialUrl(), logger),
    readInitialRequest(notifications.getInitialAlertId(), logger),
    ready,
  ]);
  await waitUntilOpened(appState);
  unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());

  return getLaunchTarget({
    ...(laterRequest ?? { url, alertId }),
    lastViewed: selectLastViewed(store.getState()),
    networkIndex: selectNetworkIndex(store.getState()),
    deviceTimeMs: clock.getTimeMs(),
  });
}
