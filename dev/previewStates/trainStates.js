import { buildTrip } from '../feedFixtures';
import { createCannedSource } from '../feedSources';
import { METRO_CENTER } from './samples';
import { buildStationState } from './stationStates';

const SHORT_TURN = buildTrip({
  stops: [
    ['PF_B02_1', -120],
    ['PF_B03_C', 100],
    ['PF_B35_C', 220],
    ['PF_B04_C', 400],
    ['PF_B05_C', null, 'SKIPPED'],
    ['PF_B06_C', 700],
    ['PF_B07_C', 880],
    ['PF_B08_C', 1060],
    ['PF_B09_C', null, 'SKIPPED'],
    ['PF_B10_C', null, 'SKIPPED'],
    ['PF_B11_C', null, 'SKIPPED'],
  ],
});

export const TRAIN_STATES = {
  'train-running': buildStationState(METRO_CENTER, {
    steps: (page) => page.press('Glenmont, 8 cars'),
    expectedText: 'Next stop',
  }),
  'train-not-started': buildStationState('STN_A15', {
    steps: (page) => page.press(' minutes'),
    expectedText: 'Hasn’t left',
  }),
  'train-turned-short': buildStationState('STN_B35', {
    feed: { transformTrips: () => [SHORT_TURN] },
    steps: (page) => page.press('Silver Spring'),
    expectedText: 'This train ends early',
  }),
  'train-untracked': buildStationState(METRO_CENTER, {
    steps: async (page, { appState, transitFeed }) => {
      await page.press('Red line to Glenmont');
      transitFeed.setSource(createCannedSource());
      // Any return to the foreground refreshes at once.
      appState.showControlCenter();
      appState.returnToForeground();
    },
    expectedText: 'no longer tracked',
  }),
};
