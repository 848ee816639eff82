import { ALERT_STATES } from './alertStates';
import { APP_STATES } from './appStates';
import { FAVORITE_STATES } from './favoriteStates';
import { MAP_STATES } from './mapStates';
import { NEARBY_STATES } from './nearbyStates';
import { SETTINGS_STATES } from './settingsStates';
import { STATION_LIST_STATES } from './stationListStates';
import { STATION_STATES } from './stationStates';
import { TRAIN_STATES } from './trainStates';

/**
 * Every screen state by name. Each field of a state is optional:
 * - `startMs`: the clock's start
 * - `feed`: options of `createSimulatorSource`
 * - `feedModes`: the fake feed's mode by feed kind
 * - `cacheAgeMs`: the age of stored trips
 * - `rider`: stored favorites and settings
 * - `services`: options of `createFakeServices`
 * - `steps(page, services)`: what the rider does after launch, with dev/preview/page.js
 * - `standaloneScreen`: a screen of dev/preview/standaloneScreens.js that replaces the app
 * - `expectedText`: text that is on screen once the state is reached
 */
export const PREVIEW_STATES = {
  ...NEARBY_STATES,
  ...STATION_STATES,
  ...TRAIN_STATES,
  ...FAVORITE_STATES,
  ...STATION_LIST_STATES,
  ...MAP_STATES,
  ...ALERT_STATES,
  ...SETTINGS_STATES,
  ...APP_STATES,
};
