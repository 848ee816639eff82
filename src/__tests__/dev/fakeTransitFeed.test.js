import { createFakeTransitFeed } from '../../../dev/fakeTransitFeed';
import { buildTrip } from '../../../dev/feedFixtures';
import { createCannedSource, createSimulatorSource } from '../../../dev/feedSources';
import { FEED_PATHS } from '../../config/agency';
import { getStationArrivals } from '../../domain/arrivals';
import { decodeTripUpdates } from '../../gtfs/decodeTripUpdates';
import { decodeTripFeed, networkIndex, NOW_MS } from '../support/realtimeFeeds';

function createFeed(mode, feedKind) {
  const clock = { getTimeMs: () => NOW_MS };
  const feed = createFakeTransitFeed({ clock, source: createCannedSource() });
  feed.setMode(mode, feedKind);
  return {
    request: (kind, options) => feed.fetch(`https://feed.test${FEED_PATHS[kind]}`, options),
  };
}

describe('modes', () => {
  test.each([
    ['ok', 'trips', 200],
    ['ok', 'schedule', 304],
    ['refuse', 'trips', 401],
  ])('in mode %s the %s feed responds with %i', async (mode, kind, status) => {
    await expect(createFeed(mode).request(kind)).resolves.toMatchObject({ status });
  });

  test('mode down fails only the given feed', async () => {
    const { request } = createFeed('down', 'alerts');

    await expect(request('alerts')).rejects.toThrow('Network request failed');
    await expect(request('trips')).resolves.toMatchObject({ status: 200 });
  });

  test('mode slow settles only when the request is aborted', async () => {
    const controller = new AbortController();
    const response = createFeed('slow').request('trips', { signal: controller.signal });

    controller.abort();

    await expect(response).rejects.toThrow('aborted');
  });
});

test('a canned trip keeps its times while the feed timestamp follows the clock', () => {
  const source = createCannedSource({ trips: [buildTrip({ stops: [['PF_A02_C', 200]] })] });
  source.getTripsBytes(NOW_MS);

  expect(decodeTripUpdates(source.getTripsBytes(NOW_MS + 20000))).toMatchObject({
    timestampMs: NOW_MS + 20000,
    trips: [{ stops: [{ arrivalMs: NOW_MS + 200000 }] }],
  });
});

describe('the simulator at 5 PM', () => {
  function getBytes(nowMs) {
    return createSimulatorSource().getTripsBytes(nowMs);
  }

  test('has trains at every station', () => {
    const tripFeed = decodeTripFeed(getBytes(NOW_MS), { fetchedAtMs: NOW_MS });

    const statuses = networkIndex.stations.map(
      (station) => getStationArrivals({ station, tripFeed, nowMs: NOW_MS }).status,
    );

    expect(new Set(statuses)).toEqual(new Set(['live']));
  });

  test('has trains of 6 and 8 cars, and trips without a vehicle yet', () => {
    const { trips } = decodeTripUpdates(getBytes(NOW_MS));

    expect(new Set(trips.map((trip) => trip.cars))).toEqual(new Set([6, 8, null]));
  });

  test('predicts the same times in the next poll', () => {
    const trip = decodeTripUpdates(getBytes(NOW_MS)).trips.find(({ cars }) => cars === null);

    expect(decodeTripUpdates(getBytes(NOW_MS + 20000)).trips).toContainEqual(trip);
  });
});
