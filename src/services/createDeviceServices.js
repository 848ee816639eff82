import Constants from 'expo-constants';
import * as SplashScreen from 'expo-splash-screen';

import { createAlertTask } from './alertTask';
import { createAppState } from './appState';
import { createClock } from './clock';
import { createDataServices } from './createDataServices';
import { createDevicePushRelay } from './devicePushRelay';
import { loadMapComponent } from './loadMapComponent';
import { createLocation } from './location';
import { createLogger } from './logger';
import { createNotifications } from './notifications';
import { createSystemLinks } from './systemLinks';

export function createDeviceServices() {
  const appState = createAppState();
  const clock = createClock({ appState });
  const logger = createLogger();
  const notifications = createNotifications();
  const dataServices = createDataServices({ clock, logger });
  const alertTask = createAlertTask();

  return {
    ...dataServices,
    appState,
    appVersion: Constants.expoConfig.version,
    clock,
    loadMapComponent,
    location: createLocation(),
    logger,
    notifications,
    pushRelay: createDevicePushRelay({ ...dataServices, alertTask, clock, logger, notifications }),
    splashScreen: { hide: SplashScreen.hide },
    systemLinks: createSystemLinks(),
  };
}
