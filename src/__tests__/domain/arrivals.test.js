import { buildTrip } from '../../../dev/feedFixtures';
import { getSoonestPredictions, getStationArrivals } from '../../domain/arrivals';
import { buildTripFeed, getStation, NOW_MS } from '../support/realtimeFeeds';

const FARRAGUT_NORTH = getStation('STN_A02');

function buildGlenmontTrip(offsetSeconds, overrides) {
  return buildTrip({
    stops: [
      ['PF_A02_C', offsetSeconds],
      ['PF_B11_C', 7200],
    ],
    ...overrides,
  });
}

function getPredictions({ stationId = 'STN_A02', nowMs = NOW_MS, ...feedOptions }) {
  const tripFeed = buildTripFeed(feedOptions);
  const { directions = [] } = getStationArrivals({
    station: getStation(stationId),
    tripFeed,
    nowMs,
  });
  return directions.flatMap((direction) => direction.predictions);
}

function getLabels(options) {
  return getPredictions(options).map((prediction) => prediction.label);
}

describe('labels', () => {
  test.each([
    [-61, []],
    [-60, ['BRD']],
    [0, ['BRD']],
    [30, ['BRD']],
    [31, ['ARR']],
    [59, ['ARR']],
    [60, ['ARR']],
    [119, ['ARR']],
    [120, ['2 min']],
    [179, ['2 min']],
    [180, ['3 min']],
    [5400, ['90 min']],
    [5401, []],
  ])('an arrival in %i s gives %j', (offsetSeconds, expectedLabels) => {
    const trips = [buildGlenmontTrip(offsetSeconds)];

    expect(getLabels({ trips, timestampMs: NOW_MS - 90000 })).toEqual(expectedLabels);
  });

  test('counts down between polls', () => {
    const trips = [buildGlenmontTrip(310)];

    expect(getLabels({ trips, nowMs: NOW_MS + 120000 })).toEqual(['3 min']);
  });

  test.each([[20], [100], [200]])('a row due in %i s is equal a second later', (offsetSeconds) => {
    const trips = [buildGlenmontTrip(offsetSeconds)];

    expect(getPredictions({ trips, nowMs: NOW_MS + 1000 })).toEqual(getPredictions({ trips }));
  });
});

describe('stop times', () => {
  test.each([
    [-10, ['BRD']],
    [-11, []],
  ])('a stop %i s from the feed timestamp gives %j', (offsetSeconds, expectedLabels) => {
    expect(getLabels({ trips: [buildGlenmontTrip(offsetSeconds)] })).toEqual(expectedLabels);
  });

  test('shows a train that has arrived and has a departure still ahead', () => {
    const trips = [buildGlenmontTrip({ arrival: -40, departure: 5 })];

    expect(getLabels({ trips })).toEqual(['BRD']);
  });

  test('uses the departure of a first stop as its arrival', () => {
    const trips = [buildGlenmontTrip({ departure: 300 })];

    expect(getLabels({ trips })).toEqual(['5 min']);
  });

  test('uses the arrival of a stop that has both times', () => {
    const trips = [buildGlenmontTrip({ arrival: 200, departure: 300 })];

    expect(getLabels({ trips })).toEqual(['3 min']);
  });

  describe.each([
    ['is skipped', ['PF_A02_C', 200, 'SKIPPED']],
    ['has no data', ['PF_A02_C', 200, 'NO_DATA']],
    ['has no time', ['PF_A02_C', null]],
    ['has time 0', ['PF_A02_C', -NOW_MS / 1000]],
    ['has an unknown id', ['PF_Z99_C', 200]],
  ])('a stop that %s', (description, stop) => {
    const trips = [buildTrip({ stops: [stop, ['PF_A01_1', 300], ['PF_B11_C', 1800]] })];

    test('has no row', () => {
      expect(getLabels({ trips })).toEqual([]);
    });

    test('does not affect the next stop', () => {
      expect(getLabels({ trips, stationId: 'STN_A01_C01' })).toEqual(['5 min']);
    });
  });
});

describe('destinations', () => {
  const shortTurn = buildTrip({
    stops: [
      ['PF_A02_C', 200],
      ['PF_A01_1', 300],
      ['PF_B01_1', null, 'SKIPPED'],
      ['PF_B11_C', null, 'SKIPPED'],
    ],
  });

  test('omits a train at its scheduled terminal', () => {
    const trips = [
      buildTrip({
        stops: [
          ['PF_B10_C', 60],
          ['PF_B11_C', 180],
        ],
      }),
    ];

    expect(getPredictions({ trips, stationId: 'STN_B11' })).toEqual([]);
  });

  test('omits a train at the station where it turns short', () => {
    expect(getPredictions({ trips: [shortTurn], stationId: 'STN_A01_C01' })).toEqual([]);
  });

  test('names the last stop served when trailing stops are skipped', () => {
    expect(getPredictions({ trips: [shortTurn] })).toMatchObject([{ destination: 'Metro Center' }]);
  });

  test('names a terminal that has no time', () => {
    const trips = [
      buildTrip({
        stops: [
          ['PF_A02_C', 200],
          ['PF_B11_C', null],
        ],
      }),
    ];

    expect(getPredictions({ trips })).toMatchObject([{ destination: 'Glenmont' }]);
  });
});

describe('trips', () => {
  test.each([
    ['canceled', { relationship: 'CANCELED' }],
    ['deleted', { relationship: 'DELETED' }],
    ['non-revenue', { lineId: 'NR' }],
    ['on an unknown route', { lineId: 'PURPLE' }],
    ['without stops', { stops: [] }],
  ])('omits only the trip that is %s', (description, overrides) => {
    const trips = [buildGlenmontTrip(200, overrides), buildGlenmontTrip(400, { id: 'trip-2' })];

    expect(getLabels({ trips })).toEqual(['6 min']);
  });

  test.each(['DUPLICATED', 'SCHEDULED'])(
    'gives a %s second vehicle its own key',
    (relationship) => {
      const trips = [
        buildGlenmontTrip(200, { vehicleId: '101' }),
        buildGlenmontTrip(400, { vehicleId: '102', relationship }),
      ];

      expect(getPredictions({ trips }).map(({ key }) => key)).toEqual([
        'trip-1:PF_A02_C',
        'trip-1:102:PF_A02_C',
      ]);
    },
  );

  test('shows the same trip and vehicle once', () => {
    expect(getLabels({ trips: [buildGlenmontTrip(200), buildGlenmontTrip(200)] })).toEqual([
      '3 min',
    ]);
  });

  test('keeps the key of a trip when its vehicle is assigned', () => {
    const [before] = getPredictions({ trips: [buildGlenmontTrip(200, { vehicleId: 'A1557960' })] });
    const [after] = getPredictions({ trips: [buildGlenmontTrip(190, { vehicleId: '305' })] });

    expect(after.key).toBe(before.key);
  });

  test('shows a trip that the schedule lacks', () => {
    const trips = [buildGlenmontTrip(200, { id: 'extra', relationship: 'ADDED' })];

    expect(getPredictions({ trips })).toEqual([
      {
        key: 'extra:PF_A02_C',
        tripKey: 'extra',
        stationId: 'STN_A02',
        platformStopId: 'PF_A02_C',
        lineId: 'RED',
        destination: 'Glenmont',
        arrivalMs: NOW_MS + 200000,
        cars: 8,
        label: '3 min',
        minutes: 3,
      },
    ]);
  });

  test('shows the four soonest trains of a direction', () => {
    const trips = [900, 180, 720, 360, 540].map((seconds) =>
      buildGlenmontTrip(seconds, { id: `trip-${seconds}` }),
    );

    expect(getLabels({ trips })).toEqual(['3 min', '6 min', '9 min', '12 min']);
  });
});

describe('status', () => {
  function getArrivals(feedOptions) {
    const tripFeed = buildTripFeed({ trips: [buildGlenmontTrip(200)], ...feedOptions });
    return getStationArrivals({ station: FARRAGUT_NORTH, tripFeed, nowMs: NOW_MS });
  }

  test('is empty for a station that the feed lacks', () => {
    expect(getArrivals({ trips: [] })).toEqual({ status: 'empty' });
  });

  test('is offline, with the cached rows, after a failed request', () => {
    const { status, directions } = getArrivals({ connection: 'offline' });

    expect(status).toBe('offline');
    expect(getSoonestPredictions(directions, 4)).toMatchObject([{ label: '3 min' }]);
  });

  test('is unavailable for a new response with a timestamp 6 minutes old', () => {
    expect(getArrivals({ timestampMs: NOW_MS - 360000 })).toEqual({ status: 'unavailable' });
  });
});

test('getSoonestPredictions merges the directions by time', () => {
  const directions = [
    { predictions: [{ arrivalMs: 20 }, { arrivalMs: 30 }] },
    { predictions: [{ arrivalMs: 10 }, { arrivalMs: 40 }] },
  ];

  expect(getSoonestPredictions(directions, 2)).toEqual([{ arrivalMs: 10 }, { arrivalMs: 20 }]);
});
