import { createFakeDataServices } from '../../../dev/createFakeDataServices';
import { createFakeServices } from '../../../dev/createFakeServices';
import { buildTrip } from '../../../dev/feedFixtures';
import { createCannedSource } from '../../../dev/feedSources';
import { getSoonestPredictions, getStationArrivals } from '../../domain/arrivals';
import { createAppStore } from '../../store/createAppStore';
import { selectClockOffsetMs, selectTripFeed } from '../../store/feeds';
import { selectNetworkIndex } from '../../store/schedule';
import { startApp } from '../../store/startApp';

export const START_MS = Date.parse('2026-10-23T21:00:00Z');
export const METRO_CENTER_ID = 'STN_A01_C01';

/** Runs each test of the calling file on fake timers that start at `START_MS`. */
export function installFakeTimers() {
  beforeEach(() =>
    jest.useFakeTimers({ now: START_MS, doNotFake: ['nextTick', 'queueMicrotask'] }),
  );
  afterEach(() => jest.clearAllTimers());
}

export function advanceSeconds(seconds) {
  return jest.advanceTimersByTimeAsync(seconds * 1000);
}

/** Lets pending requests settle and redux-persist write. */
export function flushWork() {
  return jest.advanceTimersByTimeAsync(10);
}

/** Serves one train that reaches Metro Center `arrivalSeconds` after `START_MS`. */
export function createTrainSource(arrivalSeconds, options) {
  const stops = [
    ['PF_A01_1', arrivalSeconds],
    ['PF_B11_C', arrivalSeconds + 1800],
  ];
  return createCannedSource({ trips: [buildTrip({ baseMs: START_MS, stops })], ...options });
}

/**
 * Starts the store without screens. Takes the options of `createFakeServices`, `transitFeed` to
 * replace the fake feed, and `prepare(services)` to set modes before the first request.
 */
export function startStore({ prepare, transitFeed, ...options } = {}) {
  const services = createFakeServices({
    source: createTrainSource(330),
    notificationPermission: 'granted',
    ...options,
  });
  if (transitFeed) {
    Object.assign(services, createFakeDataServices({ ...services, transitFeed }), { transitFeed });
  }
  prepare?.(services);
  const { store, persistor } = createAppStore(services);
  const select = (selector, ...args) => selector(store.getState(), ...args);

  function getArrivals(stationId = METRO_CENTER_ID) {
    return getStationArrivals({
      station: select(selectNetworkIndex).stationsById.get(stationId),
      tripFeed: select(selectTripFeed),
      nowMs: services.clock.getTimeMs() + select(selectClockOffsetMs),
    });
  }

  return {
    ...startApp({ store, persistor, services }),
    services,
    store,
    dispatch: store.dispatch,
    select,
    getArrivals,
    /** Returns Metro Center's status followed by its labels, such as `['live', '5 min']`. */
    getDisplay() {
      const { status, directions = [] } = getArrivals();
      return [status, ...getSoonestPredictions(directions, 4).map(({ label }) => label)];
    },
    getRequestKinds: () => services.transitFeed.requests.map(({ kind }) => kind),
    getLog: () => services.logger.entries.map(({ message }) => message),
  };
}

export async function launchStore(options) {
  const app = startStore(options);
  await app.ready;
  await flushWork();
  return app;
}

/** Kills `app` without a flush, and launches again on the same storage and files. */
export function relaunchStore(app, { afterSeconds = 0, ...options } = {}) {
  const launchTimeMs = Date.now() + afterSeconds * 1000;
  app.stop();
  jest.clearAllTimers();
  jest.setSystemTime(launchTimeMs);
  const { storage, files, clock } = app.services;
  return launchStore({ storage, files, clock, ...options });
}

export const disconnect = (services) => services.connectivity.setConnected(false);
export const stallRequests = (services) => services.transitFeed.setMode('slow');
