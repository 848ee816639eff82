import { createFakeStorage } from '../../../dev/fakeStorage';
import { buildAlert } from '../../../dev/feedFixtures';
import { addFavorite, selectFavorites } from '../../store/favorites';
import { selectAlertFeed } from '../../store/feeds';
import { selectLastViewed } from '../../store/lastViewed';
import { changeSettings, saveStationMinutes, selectSettings } from '../../store/settings';
import { selectHasStorageFailure } from '../../store/storageStatus';
import FORMAT_1_SAMPLE from '../fixtures/storageFormat1.json';
import {
  advanceSeconds,
  createTrainSource,
  disconnect,
  flushWork,
  installFakeTimers,
  launchStore,
  relaunchStore,
  startStore,
} from '../support/storeHarness';

installFakeTimers();

const RIDER_KEY = 'railcue:rider';
const SAMPLE_RIDER = FORMAT_1_SAMPLE[RIDER_KEY];
const SAMPLE_NAMES = ['Metro Center', 'Bethesda'];
const DUPONT_CIRCLE_ID = 'STN_A03';

/** Returns a storage with the sample. A string in `overrides` is stored as it is. */
function createSampleStorage(overrides) {
  const entries = Object.entries({ ...FORMAT_1_SAMPLE, ...overrides });
  const toText = (value) => (typeof value === 'string' ? value : JSON.stringify(value));
  return createFakeStorage(Object.fromEntries(entries.map(([key, value]) => [key, toText(value)])));
}

function launchWithRider(changes) {
  return launchStore({
    storage: createSampleStorage({ [RIDER_KEY]: { ...SAMPLE_RIDER, ...changes } }),
  });
}

const getFavoriteNames = (app) => app.select(selectFavorites).map(({ name }) => name);

test('a fresh install has metric units, a 20 s interval, push off and no lines', async () => {
  const app = await launchStore();

  expect(app.select(selectSettings)).toEqual({
    units: 'metric',
    refreshSeconds: 20,
    pushEnabled: false,
    subscribedLineIds: [],
    pushToken: null,
    stepFreeOnly: false,
    savedMinutesByStationId: {},
  });
});

describe('the sample of format 1', () => {
  test("opens with the rider's data", async () => {
    const app = await launchStore({ storage: createSampleStorage() });

    expect(getFavoriteNames(app)).toEqual(SAMPLE_NAMES);
    expect(app.select(selectSettings)).toEqual(SAMPLE_RIDER.settings);
    expect(app.select(selectLastViewed)).toEqual(SAMPLE_RIDER.lastViewed);
  });

  test('opens with the cached feeds', async () => {
    const app = await launchStore({ storage: createSampleStorage(), prepare: disconnect });

    expect(app.getDisplay()).toEqual(['offline', '5 min']);
    expect(app.select(selectAlertFeed).alerts).toHaveLength(1);
  });
});

describe('invalid data', () => {
  test.each([
    ['not JSON', '{"version":1,"payl'],
    ['of another version', { ...FORMAT_1_SAMPLE['railcue:trips'], version: 2 }],
    ['without a payload', { ...FORMAT_1_SAMPLE['railcue:trips'], payload: null }],
    ['not protobuf', { ...FORMAT_1_SAMPLE['railcue:trips'], payload: '<html>' }],
  ])("a feed cache that is %s is dropped, and the rider's data stays", async (name, value) => {
    const storage = createSampleStorage({ 'railcue:trips': value });

    const app = await launchStore({ storage, prepare: disconnect });

    expect([app.getDisplay(), getFavoriteNames(app)]).toEqual([['unavailable'], SAMPLE_NAMES]);
  });

  test("an unreadable feed cache is no failure of the rider's data", async () => {
    const storage = createSampleStorage();
    const getItem = (key) =>
      key === 'railcue:trips' ? Promise.reject(new Error('Row too big')) : storage.getItem(key);

    const app = await launchStore({ storage: { ...storage, getItem } });

    expect(getFavoriteNames(app)).toEqual(SAMPLE_NAMES);
    expect(app.select(selectHasStorageFailure)).toBe(false);
  });

  test.each([
    ['units', 'furlongs', 'metric'],
    ['refreshSeconds', 14, 20],
    ['refreshSeconds', 61, 20],
    ['refreshSeconds', '30', 20],
    ['stepFreeOnly', undefined, false],
    ['stepFreeOnly', 'yes', false],
    ['subscribedLineIds', 'RED', []],
    ['subscribedLineIds', ['RED', 7], ['RED']],
    ['savedMinutesByStationId', { STN_A09: 9, STN_A03: -1 }, { STN_A09: 9 }],
  ])('only the setting %s changes when it holds %j', async (name, value, expected) => {
    const app = await launchWithRider({ settings: { ...SAMPLE_RIDER.settings, [name]: value } });

    expect(app.select(selectSettings)).toEqual({ ...SAMPLE_RIDER.settings, [name]: expected });
  });

  test.each([
    ['settings', null],
    ['lastViewed', { stationId: 'STN_A09', viewedAt: 'yesterday' }],
    ['favorites', [null, { name: 'No id' }, ...SAMPLE_RIDER.favorites, SAMPLE_RIDER.favorites[0]]],
    ['favorites', SAMPLE_RIDER.favorites.map((favorite) => ({ ...favorite, addedAt: 3 }))],
  ])('the valid favorites survive invalid %s', async (name, value) => {
    const app = await launchWithRider({ [name]: value });

    expect(getFavoriteNames(app)).toEqual(SAMPLE_NAMES);
  });

  test('rider data that is not JSON is copied aside before a save replaces it', async () => {
    const firstRun = await launchStore({ storage: createSampleStorage({ [RIDER_KEY]: '{"fav' }) });
    firstRun.dispatch(addFavorite(DUPONT_CIRCLE_ID));
    await flushWork();

    const app = await relaunchStore(firstRun);

    expect(getFavoriteNames(app)).toEqual(['Dupont Circle']);
    expect(app.services.storage.items['railcue:rider.corrupt']).toBe('{"fav');
  });

  test('rider data of a later format is shown, reported and never overwritten', async () => {
    const app = await launchWithRider({ version: 2 });

    app.dispatch(addFavorite(DUPONT_CIRCLE_ID));
    await advanceSeconds(60);

    expect(getFavoriteNames(app)).toEqual([...SAMPLE_NAMES, 'Dupont Circle']);
    expect(app.select(selectHasStorageFailure)).toBe(true);
    expect(app.services.storage.writtenKeys).not.toContain(RIDER_KEY);
  });

  test.each([
    changeSettings({ refreshSeconds: 5 }),
    changeSettings({ unit: 'metric' }),
    saveStationMinutes({ stationId: DUPONT_CIRCLE_ID, minutes: 0 }),
  ])('the change $payload is refused', async (action) => {
    const app = await launchStore();

    expect(() => app.dispatch(action)).toThrow('Invalid');
  });
});

describe.each(['slow', 'fail'])('a read in mode %s', (mode) => {
  async function launchUnread() {
    const storage = createSampleStorage();
    storage.setReadMode(mode);
    const app = startStore({ storage });
    await advanceSeconds(3);
    await app.ready;
    return app;
  }

  test('still starts the app, and is reported', async () => {
    const app = await launchUnread();

    expect(app.getDisplay()).toEqual(['live', '5 min']);
    expect(app.select(selectHasStorageFailure)).toBe(true);
  });

  test("never leads to a write over the rider's data", async () => {
    const app = await launchUnread();

    app.dispatch(addFavorite(DUPONT_CIRCLE_ID));
    await advanceSeconds(600);
    app.services.appState.goToBackground();
    await flushWork();

    expect(JSON.parse(app.services.storage.items[RIDER_KEY])).toEqual(SAMPLE_RIDER);
  });

  test('is merged with the changes made meanwhile once it succeeds', async () => {
    const firstRun = await launchUnread();
    firstRun.dispatch(addFavorite(DUPONT_CIRCLE_ID));
    firstRun.dispatch(changeSettings({ refreshSeconds: 45 }));
    firstRun.services.storage.setReadMode('ok');
    await advanceSeconds(11);

    const app = await relaunchStore(firstRun);

    expect(firstRun.select(selectHasStorageFailure)).toBe(false);
    expect(getFavoriteNames(app)).toEqual([...SAMPLE_NAMES, 'Dupont Circle']);
    expect(app.select(selectSettings)).toEqual({ ...SAMPLE_RIDER.settings, refreshSeconds: 45 });
  });

  test('does not replace a newer response with the stored one', async () => {
    const app = await launchUnread();
    await advanceSeconds(300);

    app.services.storage.setReadMode('ok');
    await flushWork();

    expect(app.getDisplay()).toEqual(['live', 'BRD']);
  });
});

describe('saving', () => {
  async function launchWithFailedSave() {
    const app = await launchStore();
    app.services.storage.setWriteMode('fail');
    app.dispatch(addFavorite(DUPONT_CIRCLE_ID));
    await flushWork();
    return app;
  }

  test('a failed save is reported', async () => {
    const app = await launchWithFailedSave();

    expect(app.select(selectHasStorageFailure)).toBe(true);
  });

  test('a failed save is retried without another change', async () => {
    const app = await launchWithFailedSave();
    app.services.storage.setWriteMode('ok');

    await advanceSeconds(10);

    expect(app.select(selectHasStorageFailure)).toBe(false);
    expect(getFavoriteNames(await relaunchStore(app))).toEqual(['Dupont Circle']);
  });

  test('leaving the foreground saves while timers are frozen', async () => {
    const app = await launchStore();
    app.dispatch(addFavorite(DUPONT_CIRCLE_ID));

    app.services.appState.goToBackground();

    expect(getFavoriteNames(await relaunchStore(app))).toEqual(['Dupont Circle']);
  });

  test('a payload too large for one row is used but not stored', async () => {
    const alerts = [buildAlert({ description: 'x'.repeat(1500000) })];

    const app = await launchStore({ source: createTrainSource(330, { alerts }) });

    expect(app.select(selectAlertFeed).alerts).toHaveLength(1);
    expect(app.services.storage.writtenKeys).not.toContain('railcue:alerts');
  });

  test('saved minutes can be cleared', async () => {
    const firstRun = await launchStore({ storage: createSampleStorage() });
    firstRun.dispatch(saveStationMinutes({ stationId: DUPONT_CIRCLE_ID, minutes: 4 }));
    firstRun.dispatch(saveStationMinutes({ stationId: 'STN_A09', minutes: null }));
    await flushWork();

    const app = await relaunchStore(firstRun);

    expect(app.select(selectSettings).savedMinutesByStationId).toEqual({ STN_A03: 4 });
  });
});
