import { buildTrip, encodeFeed, encodeTrips } from '../../../dev/feedFixtures';
import { decodeTripUpdates } from '../../gtfs/decodeTripUpdates';

const TIMESTAMP_MS = 1793221200000;

function decodeTripUpdate(tripUpdate) {
  const entities = [{ id: '7', trip_update: tripUpdate }];
  return decodeTripUpdates(encodeFeed({ entities, timestampMs: TIMESTAMP_MS })).trips;
}

test('decodes a trip with its stops', () => {
  const trips = [
    buildTrip({
      directionId: 1,
      stops: [
        ['PF_A02_C', 60],
        ['PF_A03_2', null, 'SKIPPED'],
      ],
    }),
  ];

  expect(decodeTripUpdates(encodeTrips({ trips, timestampMs: TIMESTAMP_MS }))).toEqual({
    timestampMs: TIMESTAMP_MS,
    trips: [
      {
        id: 'trip-1',
        lineId: 'RED',
        directionId: 1,
        vehicleId: 'vehicle-trip-1',
        cars: 8,
        isCanceled: false,
        isDuplicated: false,
        stops: [
          {
            stopId: 'PF_A02_C',
            arrivalMs: 1793221260000,
            departureMs: 1793221260000,
            isSkipped: false,
            isHistory: false,
          },
          {
            stopId: 'PF_A03_2',
            arrivalMs: null,
            departureMs: null,
            isSkipped: true,
            isHistory: false,
          },
        ],
      },
    ],
  });
});

test.each([
  [{ license_plate: '8' }, 8],
  [{ license_plate: '6' }, 6],
  [{ license_plate: '' }, null],
  [{ license_plate: '0' }, null],
  [{ license_plate: '-' }, null],
  [{ license_plate: '7042' }, null],
  [undefined, null],
])('the vehicle %j has the car count %s', (vehicle, cars) => {
  expect(decodeTripUpdate({ trip: { trip_id: '1' }, vehicle })).toMatchObject([{ cars }]);
});

test('identifies a trip without a trip_id by its entity', () => {
  expect(decodeTripUpdate({ trip: { route_id: 'RED' } })).toMatchObject([{ id: '7' }]);
});

test('omits an update without a trip descriptor', () => {
  expect(decodeTripUpdate({ vehicle: { id: '101' } })).toEqual([]);
});

test('reports an absent feed timestamp as null', () => {
  expect(decodeTripUpdates(encodeFeed({ entities: [] }))).toEqual({ timestampMs: null, trips: [] });
});

test('refuses a differential feed', () => {
  const bytes = encodeFeed({ entities: [], header: { incrementality: 1 } });

  expect(() => decodeTripUpdates(bytes)).toThrow('DIFFERENTIAL');
});

test('refuses a message without a header', () => {
  const emptyEntity = Uint8Array.from([18, 0]);

  expect(() => decodeTripUpdates(emptyEntity)).toThrow('the header is missing');
});
