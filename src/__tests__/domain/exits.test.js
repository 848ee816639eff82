import { findBestExit } from '../../domain/exits';

const DESTINATION = { lat: 38.9, lon: -77 };
const METERS_PER_DEGREE_LAT = 111195;

function buildEntrance(id, metersNorth, overrides) {
  return {
    id,
    stationId: 'station-1',
    lat: DESTINATION.lat + metersNorth / METERS_PER_DEGREE_LAT,
    lon: DESTINATION.lon,
    wheelchair: false,
    signLetter: null,
    ...overrides,
  };
}

function findExit(entrances, stepFreeOnly = false) {
  return findBestExit({ entrances, destination: DESTINATION, stepFreeOnly });
}

test('returns the closest exit and its distance', () => {
  const exit = findExit([buildEntrance('far', 220), buildEntrance('near', -90)]);

  expect(exit).toMatchObject({ status: 'found', entrance: { id: 'near' } });
  expect(exit.distanceMeters).toBeCloseTo(90, 1);
});

test('chooses the station whose exit is closest', () => {
  const entrances = [buildEntrance('a', 150), buildEntrance('b', 140, { stationId: 'station-2' })];

  expect(findExit(entrances).entrance.stationId).toBe('station-2');
});

test.each([false, null])('skips an exit with wheelchair=%s when step-free only', (wheelchair) => {
  const entrances = [
    buildEntrance('near', 50, { wheelchair }),
    buildEntrance('elevator', 200, { wheelchair: true }),
  ];

  expect(findExit(entrances, true).entrance.id).toBe('elevator');
});

test('moves on to another station when the nearest has no step-free exit', () => {
  const entrances = [
    buildEntrance('near', 50),
    buildEntrance('elevator', 600, { stationId: 'station-2', wheelchair: true }),
  ];

  expect(findExit(entrances, true).entrance.stationId).toBe('station-2');
});

test('finds none when no exit is step-free', () => {
  expect(findExit([buildEntrance('stairs', 50)], true)).toEqual({ status: 'none' });
});

test.each([
  [119, undefined],
  [121, 'next'],
])('with exits at 100 m and %i m, the next exit is %s', (meters, expectedId) => {
  const { nextExit } = findExit([buildEntrance('best', 100), buildEntrance('next', meters)]);

  expect(nextExit?.entrance.id).toBe(expectedId);
});

test('does not compare an exit with another under the same sign letter', () => {
  const { nextExit } = findExit([
    buildEntrance('escalator', 100, { signLetter: 'A' }),
    buildEntrance('elevator', 150, { signLetter: 'A' }),
    buildEntrance('other', 230, { signLetter: 'B' }),
  ]);

  expect(nextExit.entrance.id).toBe('other');
  expect(nextExit.extraMeters).toBeCloseTo(130, 1);
});

test('does not compare an exit with that of another station', () => {
  const entrances = [buildEntrance('a', 100), buildEntrance('b', 300, { stationId: 'station-2' })];

  expect(findExit(entrances).nextExit).toBeNull();
});
