import { version } from '../package.json';
import { createFakeDataServices } from './createFakeDataServices';
import { createFakeAppState } from './fakeAppState';
import { createFakeClock } from './fakeClock';
import { createFakeLocation } from './fakeLocation';
import { createFakeLogger } from './fakeLogger';
import { createFakeNotifications } from './fakeNotifications';
import { createFakePushRelay } from './fakePushRelay';
import { createFakeSystemLinks } from './fakeSystemLinks';
import { createFakeTransitFeed } from './fakeTransitFeed';
import { createCannedSource } from './feedSources';

function EmptyMap() {
  return null;
}

function createFakeSplashScreen() {
  let isHidden = false;
  return {
    hide() {
      isHidden = true;
    },
    isHidden: () => isHidden,
  };
}

/**
 * Returns the same services as `createDeviceServices`, each with its controls, and `transitFeed`.
 * To simulate a relaunch, pass the previous run's `storage`, `files` and `pushRelay.registrations`.
 */
export function createFakeServices({
  clock = createFakeClock(),
  source = createCannedSource({ trips: [], alerts: [], outages: [] }),
  storage,
  files,
  appState = createFakeAppState(),
  location,
  notificationPermission,
  notificationPromptAnswer,
  pushRelay,
  initialUrl,
  initialAlertId,
  loadMapComponent = () => EmptyMap,
} = {}) {
  const logger = createFakeLogger();
  const transitFeed = createFakeTransitFeed({ clock, source });
  const notifications = createFakeNotifications({
    appState,
    permission: notificationPermission,
    promptAnswer: notificationPromptAnswer,
    initialAlertId,
  });

  return {
    ...createFakeDataServices({ clock, logger, transitFeed, storage, files }),
    appState,
    appVersion: version,
    clock,
    loadMapComponent,
    location: createFakeLocation({ appState, ...location }),
    logger,
    notifications,
    pushRelay: createFakePushRelay({ clock, notifications, ...pushRelay }),
    splashScreen: createFakeSplashScreen(),
    systemLinks: createFakeSystemLinks({ initialUrl }),
    transitFeed,
  };
}
