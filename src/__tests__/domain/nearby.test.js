import { findNearbyStations } from '../../domain/nearby';

const METERS_PER_DEGREE = 111194.93;

function findAt(distancesMeters) {
  const stations = distancesMeters.map((meters) => ({
    id: meters,
    lat: meters / METERS_PER_DEGREE,
    lon: 0,
  }));
  const { status, entries } = findNearbyStations(stations, { lat: 0, lon: 0 });
  return { status, ids: entries.map(({ station }) => station.id) };
}

test('lists the stations within 2 km, closest first', () => {
  expect(findAt([1999, 2001, 300, 450])).toEqual({ status: 'inRange', ids: [300, 450, 1999] });
});

test('lists the three closest stations when none is within 2 km', () => {
  expect(findAt([9000, 2001, 5000, 3000])).toEqual({
    status: 'outOfRange',
    ids: [2001, 3000, 5000],
  });
});
