import * as fc from 'fast-check';

import { buildTrip } from '../../../dev/feedFixtures';
import { getStationArrivals } from '../../domain/arrivals';
import { buildTripFeed, getStation, NOW_MS } from '../support/realtimeFeeds';

const METRO_CENTER = getStation('STN_A01_C01');

const offsetSeconds = fc.oneof(
  fc.integer({ min: -200, max: 500 }),
  fc.integer({ min: 5200, max: 5800 }),
);
const stop = fc.tuple(
  fc.constantFrom('PF_A01_1', 'PF_A01_2', 'PF_C01_C', 'PF_B11_C', 'PF_K08_C', 'PF_Z99_C'),
  fc.option(offsetSeconds),
  fc.constantFrom('SCHEDULED', 'SCHEDULED', 'SCHEDULED', 'SKIPPED', 'NO_DATA'),
);
const trip = fc.record({
  id: fc.nat(30).map(String),
  vehicleId: fc.constantFrom('', '101', '102'),
  lineId: fc.constantFrom('RED', 'RED', 'BLUE', 'ORANGE', 'GREEN', 'NR'),
  directionId: fc.nat(1),
  relationship: fc.constantFrom('SCHEDULED', 'SCHEDULED', 'ADDED', 'DUPLICATED', 'CANCELED'),
  stops: fc.array(stop, { maxLength: 6 }),
});

function assertForEveryDirection(checkPredictions) {
  const trips = fc.array(trip.map(buildTrip), { minLength: 20, maxLength: 60, size: 'max' });
  const property = fc.property(trips, fc.nat(300000), (generatedTrips, elapsedMs) => {
    const nowMs = NOW_MS + elapsedMs;
    const tripFeed = buildTripFeed({ trips: generatedTrips });
    const { directions = [] } = getStationArrivals({ station: METRO_CENTER, tripFeed, nowMs });
    for (const { predictions } of directions) checkPredictions(predictions, nowMs);
  });
  fc.assert(property, { seed: 1, numRuns: 60 });
}

test('every direction is sorted by arrival', () => {
  assertForEveryDirection((predictions) => {
    const times = predictions.map((prediction) => prediction.arrivalMs);
    expect(times).toEqual([...times].sort((left, right) => left - right));
  });
});

test('every direction has at most 4 rows', () => {
  assertForEveryDirection((predictions) => expect(predictions.length).toBeLessThanOrEqual(4));
});

test('every row is from 60 s ago to 90 minutes ahead', () => {
  assertForEveryDirection((predictions, nowMs) => {
    for (const { arrivalMs } of predictions) {
      expect(arrivalMs - nowMs).toBeGreaterThanOrEqual(-60000);
      expect(arrivalMs - nowMs).toBeLessThanOrEqual(5400000);
    }
  });
});

test('the rows of a direction have distinct keys', () => {
  assertForEveryDirection((predictions) => {
    expect(new Set(predictions.map(({ key }) => key)).size).toBe(predictions.length);
  });
});
