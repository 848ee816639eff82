import { MINUTE_MS } from '../../src/config/limits';
import { buildFavorites, DELAY_ALERT, FEEDS_DOWN, FOGGY_BOTTOM, METRO_CENTER } from './samples';

const FAVORITES = buildFavorites([FOGGY_BOTTOM, 'STN_A09', METRO_CENTER, 'STN_C10']);

function buildFavoritesState({ favorites = FAVORITES, steps, ...state }) {
  return {
    ...state,
    rider: { favorites },
    steps: async (page) => {
      await page.press('Favorites');
      await steps?.(page);
    },
  };
}

export const FAVORITE_STATES = {
  'favorites-empty': buildFavoritesState({ favorites: [], expectedText: 'Tap the star' }),
  'favorites-list': buildFavoritesState({
    feed: { alerts: [DELAY_ALERT] },
    expectedText: 'Bethesda',
  }),
  'favorites-swiped': buildFavoritesState({
    steps: (page) => page.swipeLeft('Bethesda', { distance: 130 }),
    expectedText: 'Bethesda',
  }),
  'favorites-removed': buildFavoritesState({
    steps: (page) => page.swipeLeft('Bethesda', { distance: 240, shouldRelease: true }),
    expectedText: 'Bethesda removed',
  }),
  'favorites-offline': buildFavoritesState({
    feedModes: FEEDS_DOWN,
    cacheAgeMs: 2 * MINUTE_MS,
    expectedText: 'Bethesda',
  }),
  'favorites-station-unavailable': buildFavoritesState({
    favorites: [FAVORITES[0], { stationId: 'STN_X01', name: 'Monroe Av' }, FAVORITES[1]],
    expectedText: 'Station unavailable',
  }),
};
