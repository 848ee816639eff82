import { longPressMap, moveMap, pressMap, waitForMap } from '../preview/mapPage';
import { METRO_CENTER } from './samples';
import { buildStationState } from './stationStates';

const LENFANT_PLAZA_COORDINATES = [-77.02191, 38.88485];
const DOWNTOWN_COORDINATES = [-77.031, 38.895];
const DESTINATION_COORDINATES = [-77.0293, 38.89655];
const ATTRIBUTION = 'OpenStreetMap contributors';

// Required on use, because Playwright imports this module in Node.
function loadMapWithoutTiles() {
  const loadTiles = () => Promise.reject(new Error('The preview state has no tiles.'));
  return require('../loadPreviewMap').loadPreviewMap({ loadTiles });
}

/** Presses the named control, which opens the map, and then performs `mapSteps`. */
function openMapBy(controlName, mapSteps = waitForMap) {
  return async (page) => {
    await page.press(controlName);
    await mapSteps();
  };
}

export const MAP_STATES = {
  'map-system': {
    services: { location: { permission: 'denied' } },
    steps: openMapBy('Map'),
    expectedText: ATTRIBUTION,
  },
  'map-whole-system': {
    steps: async (page) => {
      await openMapBy('Map')(page);
      await openMapBy('Show the whole system')(page);
    },
    expectedText: ATTRIBUTION,
  },
  'map-station-callout': {
    steps: openMapBy('Map', async () => {
      await moveMap(LENFANT_PLAZA_COORDINATES, 13.5);
      await pressMap(LENFANT_PLAZA_COORDINATES, 'See arrivals');
    }),
    expectedText: 'See arrivals',
  },
  'map-entrances': buildStationState(METRO_CENTER, {
    steps: openMapBy('Show on map'),
    expectedText: 'See arrivals',
  }),
  'map-on-map': buildStationState(METRO_CENTER, {
    steps: openMapBy('12th & G St NW elevator'),
    expectedText: 'See arrivals',
  }),
  'map-best-exit': buildStationState(METRO_CENTER, {
    steps: openMapBy('Find the best exit', () =>
      longPressMap(DESTINATION_COORDINATES, 'from your pin'),
    ),
    expectedText: 'from your pin',
  }),
  'map-trains': {
    steps: openMapBy('Map', () => moveMap(DOWNTOWN_COORDINATES, 12.2)),
    expectedText: ATTRIBUTION,
  },
  'map-tiles-failed': {
    services: { loadMapComponent: loadMapWithoutTiles },
    steps: openMapBy('Map'),
    expectedText: 'Part of the map didn’t load',
  },
};
