import { Directory, Paths } from 'expo-file-system';
import { DeviceEventEmitter, NativeModules } from 'react-native';
import { createFakeServices } from '../../../dev/createFakeServices';
import { encodeTrips } from '../../../dev/feedFixtures';
import { importSchedule } from '../../gtfs/importSchedule';
import { createDataServices } from '../../services/createDataServices';
import { createAppStore } from '../../store/createAppStore';
import { addFavorite, selectIsFavorite } from '../../store/favorites';
import { refreshFeeds } from '../../store/feedRefresh';
import { selectTripFeed } from '../../store/feeds';
import { START_MS, flushWork, installFakeTimers } from '../support/storeHarness';
import { buildLaterArchive, getDateAfterBundled } from '../support/scheduleFixtures';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

installFakeTimers();

const { NativeRequest, NativeResponse } = globalThis.expo.modules.ExpoFetchModule;
const API_KEY = 'test-key-0123';
let startNativeRequest;

// Expo's own fetch runs here, over a native side that opens no connection.
beforeAll(() => {
  Object.defineProperties(NativeResponse.prototype, {
    status: { get: () => 200 },
    _rawHeaders: { get: () => [] },
  });
  NativeResponse.prototype.startStreaming = async () =>
    encodeTrips({ trips: [], timestampMs: START_MS });
});

beforeEach(() => {
  startNativeRequest = jest.spyOn(NativeRequest.prototype, 'start').mockResolvedValue();
});

afterEach(() => jest.restoreAllMocks());

function createServices({ apiKey = '', baseUrl = '' } = {}) {
  process.env.EXPO_PUBLIC_WMATA_API_KEY = apiKey;
  process.env.EXPO_PUBLIC_FEED_BASE_URL = baseUrl;
  const fakes = createFakeServices();
  return { ...fakes, ...createDataServices(fakes) };
}

describe('the feed client', () => {
  test.each([
    [{ apiKey: ` ${API_KEY}\n` }, 'https://api.wmata.com', { api_key: API_KEY }],
    [{ baseUrl: 'https://proxy.invalid/rail/' }, 'https://proxy.invalid/rail', {}],
    [{ baseUrl: 'https://proxy.invalid', apiKey: API_KEY }, 'https://proxy.invalid', {}],
  ])('with %j it addresses %s', async (settings, expectedBaseUrl, expectedHeaders) => {
    await createServices(settings).feedClient.requestFeed('trips');

    const [[url, { headers }]] = startNativeRequest.mock.calls;
    expect(url).toBe(`${expectedBaseUrl}/gtfs/rail-gtfsrt-tripupdates.pb`);
    expect(Object.fromEntries(headers)).toEqual({
      'Cache-Control': 'no-cache',
      ...expectedHeaders,
    });
  });

  test("the store receives the body that Expo's fetch streams", async () => {
    const { store } = createAppStore(createServices({ baseUrl: 'https://proxy.invalid' }));

    await store.dispatch(refreshFeeds());

    expect(selectTripFeed(store.getState())).toMatchObject({
      connection: 'online',
      dataTimeMs: START_MS,
    });
  });

  test('a timeout cancels the native request', async () => {
    const cancel = jest.spyOn(NativeRequest.prototype, 'cancel');
    startNativeRequest.mockReturnValue(new Promise(() => {}));
    const { feedClient } = createServices({ baseUrl: 'https://proxy.invalid' });
    const outcome = feedClient.requestFeed('trips').catch((error) => error.name);

    await jest.advanceTimersByTimeAsync(8000);

    expect(await outcome).toBe('TimeoutError');
    expect(cancel).toHaveBeenCalledTimes(1);
  });

  test('with neither setting it makes no request, and the log names both', async () => {
    const services = createServices();
    const { store } = createAppStore(services);

    await store.dispatch(refreshFeeds());

    expect(startNativeRequest).not.toHaveBeenCalled();
    expect(selectTripFeed(store.getState()).connection).toBe('offline');
    expect(services.logger.entries[0].message).toMatch(
      /EXPO_PUBLIC_WMATA_API_KEY.*EXPO_PUBLIC_FEED_BASE_URL/,
    );
  });
});

test('a favorite survives in AsyncStorage', async () => {
  const firstRun = createAppStore(createServices());
  await flushWork();
  firstRun.store.dispatch(addFavorite('STN_A09'));
  await firstRun.persistor.flush();

  const { store } = createAppStore(createServices());
  await flushWork();

  expect(selectIsFavorite(store.getState(), 'STN_A09')).toBe(true);
});

test('a second schedule replaces the first in the document directory', async () => {
  for (const dayCount of [7, 14]) {
    const schedule = await importSchedule(buildLaterArchive(dayCount));
    createServices().scheduleRepository.replaceSchedule(schedule);
  }

  const { scheduleRepository } = createServices();

  const fileNames = new Directory(Paths.document, 'schedule').list().map(({ name }) => name);
  expect(fileNames.sort()).toEqual(['2.geometry.json', '2.network.json', '2.timetable.json']);
  expect(scheduleRepository.getTimetable().startDate).toBe(getDateAfterBundled(14));
});

test('connectivity follows NetInfo without its probe, and unknown counts as connected', async () => {
  NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue({ type: 'wifi', isConnected: true });
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockReturnValue(new Promise(() => {}));
  const listener = jest.fn();
  const unsubscribe = createServices().connectivity.subscribe(listener);
  await flushWork();

  const results = [false, null, true].map((isConnected) => {
    DeviceEventEmitter.emit('netInfo.networkStatusDidChange', { type: 'other', isConnected });
    return listener.mock.lastCall[0];
  });
  unsubscribe();

  expect(results).toEqual([false, true, true]);
  expect(fetchSpy).not.toHaveBeenCalled();
});
