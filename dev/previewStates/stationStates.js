import { HOUR_MS, MAX_FAVORITE_COUNT, MINUTE_MS } from '../../src/config/limits';
import network from '../../src/data/network.generated.json';
import { buildOutage } from '../feedFixtures';
import { PREVIEW_START_MS } from '../preview/previewClock';
import {
  buildFavorites,
  DELAY_ALERT,
  FEEDS_DOWN,
  FEEDS_SLOW,
  FOGGY_BOTTOM,
  METRO_CENTER,
  SINGLE_TRACKING_ALERT,
} from './samples';

const NEAR_FOGGY_BOTTOM = { position: { lat: 38.9035, lon: -77.0512 } };

const OUTAGES = [
  buildOutage({ location: '12th and G St Entrance', returnTime: '2026-10-26T23:59:59' }),
  buildOutage({ unitType: 'ESCALATOR', unitName: 'A01W01', reason: 'Modernization' }),
  buildOutage({ unitType: 'ESCALATOR', unitName: 'C01S02', stationCode: 'C01' }),
];

export function buildStationState(stationId, { location = { permission: 'denied' }, ...state }) {
  return { ...state, services: { location, initialUrl: `railcue://station/${stationId}` } };
}

export const STATION_STATES = {
  'station-loading': buildStationState(FOGGY_BOTTOM, {
    feedModes: FEEDS_SLOW,
    expectedText: 'Updating…',
  }),
  'station-live': buildStationState(FOGGY_BOTTOM, {
    rider: { favorites: buildFavorites([FOGGY_BOTTOM]) },
    expectedText: 'cars',
  }),
  'station-transfer': buildStationState(METRO_CENTER, { expectedText: 'cars' }),
  'station-terminal': buildStationState('STN_A15', { expectedText: 'cars' }),
  'station-one-alert': buildStationState(FOGGY_BOTTOM, {
    feed: { alerts: [DELAY_ALERT] },
    expectedText: 'Delays on Orange and Silver',
  }),
  'station-several-alerts': buildStationState(METRO_CENTER, {
    feed: { alerts: [DELAY_ALERT, SINGLE_TRACKING_ALERT] },
    expectedText: 'Also: Single tracking on Red',
  }),
  'station-leave-time': buildStationState(FOGGY_BOTTOM, {
    location: NEAR_FOGGY_BOTTOM,
    rider: { favorites: buildFavorites([FOGGY_BOTTOM]) },
    expectedText: 'Leave ',
  }),
  'station-leave-breakdown': buildStationState(FOGGY_BOTTOM, {
    location: NEAR_FOGGY_BOTTOM,
    steps: async (page) => {
      await page.press('Leave ');
      await page.scrollToHeading('Toward Franconia', 'end');
    },
    expectedText: 'Entrance to platform',
  }),
  'station-offline': buildStationState(FOGGY_BOTTOM, {
    feedModes: FEEDS_DOWN,
    cacheAgeMs: 2 * MINUTE_MS,
    expectedText: 'Offline – times from',
  }),
  'station-unavailable': buildStationState(METRO_CENTER, {
    feedModes: FEEDS_DOWN,
    cacheAgeMs: 7 * MINUTE_MS,
    expectedText: 'Live times unavailable.',
  }),
  'station-no-predictions': buildStationState('STN_C10', {
    feed: { transformTrips: () => [] },
    expectedText: 'No predictions right now',
  }),
  'station-closed': buildStationState(FOGGY_BOTTOM, {
    startMs: PREVIEW_START_MS + 9 * HOUR_MS,
    expectedText: 'The first train is scheduled',
  }),
  'station-elevator-outage': buildStationState(METRO_CENTER, {
    feed: { outages: OUTAGES },
    steps: async (page) => {
      await page.scrollToHeading('Timetable');
      await page.waitUntil(() => document.body.innerText.includes('escalators out'), 'outages');
      await page.scrollToHeading('Elevators');
    },
    expectedText: 'Elevator out of service',
  }),
  'station-timetable': buildStationState(FOGGY_BOTTOM, {
    feedModes: FEEDS_DOWN,
    steps: (page) => page.scrollToHeading('Timetable'),
    expectedText: 'About every',
  }),
  'station-favorites-limit': buildStationState(METRO_CENTER, {
    rider: {
      favorites: buildFavorites(network.stations.slice(0, MAX_FAVORITE_COUNT).map(({ id }) => id)),
    },
    steps: (page) => page.press('Add to favorites'),
    expectedText: 'Favorites are limited to 20.',
  }),
};
