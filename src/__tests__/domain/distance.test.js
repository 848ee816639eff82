import { computeDistanceMeters, isApproximate } from '../../domain/distance';

test('measures 111,195 m for one degree of latitude', () => {
  expect(computeDistanceMeters({ lat: 38, lon: -77 }, { lat: 39, lon: -77 })).toBeCloseTo(
    111195,
    0,
  );
});

test('measures 55,597 m for one degree of longitude at 60 degrees north', () => {
  expect(computeDistanceMeters({ lat: 60, lon: 0 }, { lat: 60, lon: 1 })).toBeCloseTo(55597, 0);
});

test.each([
  [200, false],
  [201, true],
])('a position with an accuracy of %i m is approximate: %s', (accuracyMeters, expected) => {
  expect(isApproximate({ accuracyMeters })).toBe(expected);
});
