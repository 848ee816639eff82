import { buildTrip } from '../../../dev/feedFixtures';
import { computeLeaveTime, getLeaveAdvice, getTimeToPlatform } from '../../domain/leaveTime';
import { buildTripFeed, getStation, NOW_MS } from '../support/realtimeFeeds';

const METERS_PER_DEGREE = 111194.93;

function getPointNorth(meters) {
  return { lat: meters / METERS_PER_DEGREE, lon: 0 };
}

function buildEntrance({ id = 'main', metersNorth = 0, ...overrides } = {}) {
  const fields = { wheelchair: true, platformSeconds: 120, stepFreePlatformSeconds: 200 };
  return { id, ...getPointNorth(metersNorth), ...fields, ...overrides };
}

function buildPosition({ metersNorth = 300, accuracyMeters = 10, ageSeconds = 0 } = {}) {
  return { ...getPointNorth(metersNorth), accuracyMeters, timestampMs: NOW_MS - ageSeconds * 1000 };
}

function getRoute(overrides) {
  return getTimeToPlatform({
    station: getPointNorth(0),
    entrances: [buildEntrance()],
    position: buildPosition(),
    stepFreeOnly: false,
    nowMs: NOW_MS,
    ...overrides,
  });
}

describe('getTimeToPlatform', () => {
  test('adds the walk, 1.3 times the straight line at 1.3 m/s, to the time inside', () => {
    expect(getRoute()).toMatchObject({
      source: 'position',
      walkMeters: 390,
      walkSeconds: 300,
      platformSeconds: 120,
      totalSeconds: 420,
    });
  });

  test('selects the fastest route, not the closest entrance', () => {
    const closest = buildEntrance({ id: 'closest', metersNorth: 50, platformSeconds: 300 });

    expect(getRoute({ entrances: [closest, buildEntrance()] }).entrance.id).toBe('main');
  });

  test('ignores an entrance without a path to the platform', () => {
    const closest = buildEntrance({ id: 'closest', metersNorth: 50, platformSeconds: null });

    expect(getRoute({ entrances: [closest, buildEntrance()] }).entrance.id).toBe('main');
  });

  test('uses the step-free time inside when restricted to step-free routes', () => {
    expect(getRoute({ stepFreeOnly: true }).totalSeconds).toBe(500);
  });

  test.each([{ wheelchair: false }, { wheelchair: null }, { stepFreePlatformSeconds: null }])(
    'has no step-free route through an entrance with %j',
    (overrides) => {
      expect(getRoute({ stepFreeOnly: true, entrances: [buildEntrance(overrides)] })).toBeNull();
    },
  );

  test.each([
    [{ metersNorth: 99 }, false],
    [{ metersNorth: 101 }, true],
    [{ metersNorth: 1999 }, true],
    [{ metersNorth: 2001 }, false],
    [{ ageSeconds: 300 }, true],
    [{ ageSeconds: 301 }, false],
    [{ accuracyMeters: 2000 }, false],
  ])('a position with %j gives a route: %s', (overrides, hasRoute) => {
    expect(getRoute({ position: buildPosition(overrides) }) !== null).toBe(hasRoute);
  });

  test('has no route from an unknown position', () => {
    expect(getRoute({ position: null })).toBeNull();
  });

  test.each([null, buildPosition()])('prefers saved minutes to the position %j', (position) => {
    expect(getRoute({ position, savedMinutes: 9 })).toEqual({ source: 'saved', totalSeconds: 540 });
  });
});

test.each([
  [5, true, 60],
  [10, true, 80],
  [20, true, 120],
  [40, true, 120],
  [10, false, 140],
])(
  'a train %i minutes away, started: %s, has a %i s margin',
  (minutes, hasStarted, marginSeconds) => {
    const arrivalMs = minutes * 60000;

    expect(
      computeLeaveTime({ arrivalMs, predictedAtMs: 0, hasStarted, secondsToPlatform: 200 }),
    ).toEqual({
      marginSeconds,
      leaveMs: arrivalMs - 200000 - marginSeconds * 1000,
    });
  },
);

describe('getLeaveAdvice', () => {
  function buildRunningTrip(seconds) {
    const stops = [
      ['PF_A15_C', -600],
      ['PF_A02_C', seconds],
      ['PF_B11_C', 4000],
    ];
    return buildTrip({ id: `trip-${seconds}`, stops });
  }

  function getAdvice({ trips, secondsToPlatform = 300, elapsedSeconds = 0, connection }) {
    return getLeaveAdvice({
      station: getStation('STN_A02'),
      tripFeed: buildTripFeed({ trips, connection }),
      secondsToPlatform,
      nowMs: NOW_MS + elapsedSeconds * 1000,
    });
  }

  test('advises the first train that leaves room for the walk and the margin', () => {
    expect(getAdvice({ trips: [330, 600, 900].map(buildRunningTrip) })).toEqual({
      'RED:0': {
        leaveMs: NOW_MS + 220000,
        arrivalMs: NOW_MS + 600000,
        tripKey: 'trip-600',
        lineId: 'RED',
        destination: 'Glenmont',
        marginSeconds: 80,
        minutesUntilLeave: 3,
      },
    });
  });

  test.each([
    [160, 'trip-600', 1],
    [161, 'trip-600', 0],
    [220, 'trip-600', 0],
    [221, 'trip-900', 4],
  ])('%i s after the poll, advises %s in %i min', (elapsedSeconds, tripKey, minutesUntilLeave) => {
    const advice = getAdvice({ trips: [600, 900].map(buildRunningTrip), elapsedSeconds });

    expect(advice['RED:0']).toMatchObject({ tripKey, minutesUntilLeave });
  });

  test('looks past the four trains that are shown', () => {
    const trips = [120, 240, 360, 480, 900].map(buildRunningTrip);

    expect(getAdvice({ trips, secondsToPlatform: 600 })['RED:0'].tripKey).toBe('trip-900');
  });

  test('uses the larger margin for a trip that has not started', () => {
    const trips = [
      buildTrip({
        stops: [
          ['PF_A03_1', 500],
          ['PF_A02_C', 600],
          ['PF_B11_C', 4000],
        ],
      }),
    ];

    expect(getAdvice({ trips })['RED:0'].marginSeconds).toBe(140);
  });

  test.each([
    ['no train can be caught', { secondsToPlatform: 900 }],
    ['the data is offline', { connection: 'offline' }],
    ['the data is over 5 minutes old', { elapsedSeconds: 301, secondsToPlatform: 60 }],
  ])('has no advice when %s', (description, options) => {
    expect(getAdvice({ trips: [buildRunningTrip(900)], ...options })).toEqual({});
  });
});
