import { createFakeStorage } from '../../../dev/fakeStorage';
import {
  addFavorite,
  moveFavorite,
  removeFavorite,
  restoreFavorite,
  selectFavorites,
  selectIsFavorite,
} from '../../store/favorites';
import { selectNetworkIndex } from '../../store/schedule';
import { selectSettings } from '../../store/settings';
import { flushWork, installFakeTimers, launchStore, relaunchStore } from '../support/storeHarness';

installFakeTimers();

const BETHESDA = { lat: 38.98328, lon: -77.09365 };
const DEGREES_PER_METER = 1 / 111195;

const getFavoriteIds = (app) => app.select(selectFavorites).map(({ stationId }) => stationId);

async function launchWithFavorites(stationIds) {
  const app = await launchStore();
  stationIds.forEach((stationId) => app.dispatch(addFavorite(stationId)));
  return app;
}

async function launchAtLimit() {
  const app = await launchStore();
  const stationIds = app.select(selectNetworkIndex).stations.map(({ id }) => id);
  stationIds.slice(0, 20).forEach((stationId) => app.dispatch(addFavorite(stationId)));
  return { app, firstId: stationIds[0], spareId: stationIds[20] };
}

function launchWithStoredRider(rider) {
  const text = JSON.stringify({ version: 1, ...rider });
  return launchStore({ storage: createFakeStorage({ 'railcue:rider': text }) });
}

function buildRetiredFavorite(metersFromBethesda) {
  const position = { ...BETHESDA, lat: BETHESDA.lat + metersFromBethesda * DEGREES_PER_METER };
  return { stationId: 'STN_OLD', name: 'Old name', position };
}

test('a station is a favorite only once', async () => {
  const app = await launchWithFavorites(['STN_A03', 'STN_A09', 'STN_A03']);

  expect(getFavoriteIds(app)).toEqual(['STN_A03', 'STN_A09']);
});

test('a 21st favorite is refused', async () => {
  const { app, spareId } = await launchAtLimit();

  expect(app.dispatch(addFavorite(spareId))).toBe('limitReached');
  expect(getFavoriteIds(app)).toHaveLength(20);
});

test('undo returns a favorite to its index', async () => {
  const app = await launchWithFavorites(['STN_A02', 'STN_A03', 'STN_A09']);
  const removal = app.dispatch(removeFavorite('STN_A03'));
  expect(app.select(selectIsFavorite, 'STN_A03')).toBe(false);

  app.dispatch(restoreFavorite(removal));

  expect(getFavoriteIds(app)).toEqual(['STN_A02', 'STN_A03', 'STN_A09']);
});

test('undo does not exceed the limit', async () => {
  const { app, firstId, spareId } = await launchAtLimit();
  const removal = app.dispatch(removeFavorite(firstId));
  app.dispatch(addFavorite(spareId));

  expect(app.dispatch(restoreFavorite(removal))).toBe('limitReached');
});

test('removing a station that is no favorite changes nothing', async () => {
  const app = await launchWithFavorites(['STN_A02']);

  app.dispatch(removeFavorite('STN_A09'));

  expect(getFavoriteIds(app)).toEqual(['STN_A02']);
});

test.each([
  [0, 2, ['STN_A03', 'STN_A09', 'STN_A02']],
  [2, 0, ['STN_A09', 'STN_A02', 'STN_A03']],
  [0, -1, ['STN_A02', 'STN_A03', 'STN_A09']],
  [3, 0, ['STN_A02', 'STN_A03', 'STN_A09']],
])('the order after a move from %i to %i survives a relaunch', async (from, to, expected) => {
  const app = await launchWithFavorites(['STN_A02', 'STN_A03', 'STN_A09']);

  app.dispatch(moveFavorite({ fromIndex: from, toIndex: to }));
  await flushWork();

  expect(getFavoriteIds(await relaunchStore(app))).toEqual(expected);
});

describe('a station id that left the schedule', () => {
  test('is matched by position, with its saved minutes', async () => {
    const app = await launchWithStoredRider({
      favorites: [buildRetiredFavorite(100)],
      settings: { savedMinutesByStationId: { STN_OLD: 7 } },
    });

    expect(app.select(selectFavorites)).toMatchObject([{ stationId: 'STN_A09', name: 'Bethesda' }]);
    expect(app.select(selectSettings).savedMinutesByStationId).toEqual({ STN_A09: 7 });
  });

  test('is kept as unavailable with no station at its position', async () => {
    const app = await launchWithStoredRider({ favorites: [buildRetiredFavorite(200)] });

    expect(app.select(selectFavorites)).toEqual([
      { stationId: 'STN_OLD', name: 'Old name', station: null },
    ]);
  });

  test('does not duplicate a favorite that it was merged into', async () => {
    const favorites = [buildRetiredFavorite(0), { stationId: 'STN_A09' }];

    const app = await launchWithStoredRider({ favorites });

    expect(getFavoriteIds(app)).toEqual(['STN_A09']);
  });
});
