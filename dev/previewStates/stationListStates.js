import { buildFavorites } from './samples';

function buildStationListState({ query, lineName, expectedText }) {
  return {
    rider: { favorites: buildFavorites(['STN_K04']) },
    steps: async (page) => {
      await page.press('All Stations');
      if (query) await page.typeText('Search stations', query);
      if (lineName) await page.press(`${lineName} line`);
    },
    expectedText,
  };
}

export const STATION_LIST_STATES = {
  'stations-list': buildStationListState({ expectedText: '98 stations' }),
  'stations-search': buildStationListState({ query: 'center', expectedText: 'Medical Center' }),
  'stations-line-filter': buildStationListState({
    lineName: 'Red',
    expectedText: 'on the Red Line',
  }),
  'stations-no-match': buildStationListState({
    query: 'georgetown',
    expectedText: 'No matching stations',
  }),
};
