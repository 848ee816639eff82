import geometry from '../../data/geometry.generated.json';
import { getAlertTitle, partitionAlerts, resolveAlerts } from '../../domain/alerts';
import { getStationArrivals } from '../../domain/arrivals';
import { getStationOutages } from '../../domain/outages';
import { getTrain } from '../../domain/train';
import { indexTrack } from '../../domain/track';
import { getTrainPositions } from '../../domain/trainPositions';
import { decodeAlerts } from '../../gtfs/decodeAlerts';
import { decodeOutages } from '../../gtfs/decodeOutages';
import { decodeTripUpdates } from '../../gtfs/decodeTripUpdates';
import { decodeTripFeed, getStation, networkIndex } from '../support/realtimeFeeds';
import { readFeedFile, readRecording, readScenarios } from './readFeeds';

const scenarios = readScenarios();

function findScenario(name) {
  return scenarios.find((scenario) => scenario.name.endsWith(name));
}

/** Returns the feed as the app sees it at the feed's own timestamp. */
function loadTrips({ tripsBytes }) {
  const tripFeed = decodeTripFeed(tripsBytes, { fetchedAtMs: Infinity });
  return { tripFeed, nowMs: tripFeed.dataTimeMs };
}

function getPredictions(capture, stations = networkIndex.stations) {
  const feedAndTime = loadTrips(capture);
  return stations
    .flatMap((station) => getStationArrivals({ station, ...feedAndTime }).directions ?? [])
    .flatMap((direction) => direction.predictions);
}

function getTripPredictions(scenarioName, tripKey) {
  return getPredictions(findScenario(scenarioName)).filter((row) => row.tripKey === tripKey);
}

function getActiveAlerts(alertsBytes) {
  const decoded = decodeAlerts(alertsBytes);
  return partitionAlerts(resolveAlerts(decoded, networkIndex), decoded.timestampMs).active;
}

describe('every capture', () => {
  const captures = [...scenarios, ...readRecording()];

  test('decodes to trips and alerts from within a minute of its time', () => {
    for (const { timeMs, tripsBytes, alertsBytes } of captures) {
      expect(Math.abs(decodeTripUpdates(tripsBytes).timestampMs - timeMs)).toBeLessThan(60000);
      expect(Math.abs(decodeAlerts(alertsBytes).timestampMs - timeMs)).toBeLessThan(60000);
    }
  });

  test('names only stops that the bundled network has', () => {
    const stopIds = captures
      .flatMap(({ tripsBytes }) => decodeTripUpdates(tripsBytes).trips)
      .flatMap((trip) => trip.stops.map((stop) => stop.stopId));

    expect([...new Set(stopIds)].filter((id) => !networkIndex.stationsByStopId.has(id))).toEqual(
      [],
    );
  });
});

describe('scenarios', () => {
  test.each([
    ['yellow-short-turn', '14549809_20749', 'Mt Vernon Sq', 'STN_E01'],
    ['silver-short-turn', '14550387_20749:170', 'Stadium-Armory', 'STN_D08'],
  ])('%s ends trip %s at %s', (name, tripKey, destination, terminalId) => {
    const predictions = getTripPredictions(name, tripKey);

    expect(new Set(predictions.map((row) => row.destination))).toEqual(new Set([destination]));
    expect(predictions.map((row) => row.stationId)).not.toContain(terminalId);
  });

  test('arlington-cemetery-skipped has no predictions at that station', () => {
    const feedAndTime = loadTrips(findScenario('arlington-cemetery-skipped'));

    expect(getStationArrivals({ station: getStation('STN_C06'), ...feedAndTime })).toEqual({
      status: 'empty',
    });
  });

  test('duplicated-trip tracks both vehicles of one trip_id', () => {
    const feedAndTime = loadTrips(findScenario('duplicated-trip'));

    const trains = ['14549896_20749', '14549896_20749:125'].map((tripKey) =>
      getTrain({ tripKey, ...feedAndTime }),
    );

    expect(trains).toMatchObject([
      { status: 'running', cars: 6 },
      { status: 'running', cars: 8 },
    ]);
  });

  test('added-trip shows the added train', () => {
    expect(getTripPredictions('added-trip', '14549962_20749')).toContainEqual(
      expect.objectContaining({ stationId: 'STN_F08', destination: 'Greenbelt', label: '2 min' }),
    );
  });

  test.each([
    ['canceled-trip', '14550077_20749'],
    ['after-midnight-canceled', '14550954_20749'],
  ])('%s does not show trip %s', (name, tripId) => {
    const { trips } = decodeTripUpdates(findScenario(name).tripsBytes);

    expect(trips).toContainEqual(expect.objectContaining({ id: tripId, isCanceled: true }));
    expect(getTripPredictions(name, tripId)).toEqual([]);
  });

  test('end-of-service has predictions only ahead of the last trains', () => {
    const predictions = getPredictions(findScenario('end-of-service'));

    expect(new Set(predictions.map((row) => row.stationId)).size).toBe(36);
  });

  test.each([
    ['maintenance-alert', 'Orange Line Maintenance', ['ORANGE', 'SILVER']],
    ['peak-directional-alert', 'Delays on Orange and Silver', ['ORANGE', 'SILVER']],
    ['mechanical-alert', 'Delays on Orange and Silver', ['ORANGE', 'SILVER']],
    ['single-tracking-alert', 'Delays on Silver', ['SILVER']],
  ])('%s has one open-ended alert, "%s"', (name, title, lineIds) => {
    const alerts = getActiveAlerts(findScenario(name).alertsBytes);

    expect(alerts).toMatchObject([{ lineIds, endMs: null }]);
    expect(getAlertTitle(alerts[0], networkIndex)).toBe(title);
  });

  test('the peak has a map position for at least 95% of the running trains', () => {
    const { tripFeed, nowMs } = loadTrips(findScenario('peak-directional-alert'));
    const runningTripKeys = [...tripFeed.tripIndex.tripsByKey.keys()].filter((tripKey) => {
      const train = getTrain({ tripKey, tripFeed, nowMs });
      return train.status === 'running' && train.stops.at(-1).timeMs > nowMs;
    });

    const positions = getTrainPositions({ tripFeed, trackIndex: indexTrack(geometry), nowMs });

    const positionedCount = positions.filter(({ tripKey }) =>
      runningTripKeys.includes(tripKey),
    ).length;
    expect(positionedCount / runningTripKeys.length).toBeGreaterThanOrEqual(0.95);
  });
});

describe('other captures', () => {
  test('trips from another schedule version show at every station', () => {
    const tripsBytes = readFeedFile('other', 'tripupdates-2026-10-21.pb');

    expect(new Set(getPredictions({ tripsBytes }).map((row) => row.stationId)).size).toBe(98);
  });

  test('six alerts without periods are active', () => {
    expect(getActiveAlerts(readFeedFile('other', 'alerts-2021-12-12.pb'))).toHaveLength(6);
  });

  test('each of 34 outages belongs to one station', () => {
    const outages = decodeOutages(readFeedFile('other', 'elevator-incidents-2023-04.json'));
    const outageFeed = { outages, fetchedAtMs: 0, connection: 'online' };

    const stationOutages = networkIndex.stations.map((station) =>
      getStationOutages({ outageFeed, station, nowMs: 0 }),
    );

    expect(stationOutages.flatMap(({ elevators }) => elevators)).toHaveLength(2);
    expect(stationOutages.flatMap(({ escalators }) => escalators)).toHaveLength(32);
  });
});
