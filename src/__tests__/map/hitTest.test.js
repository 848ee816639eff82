import { createPointFeature } from '../../map/geojson';
import { findPressedMarker, getHitBox } from '../../map/hitTest';

const ZOOM = 14;
const DEGREES_PER_POINT = 360 / (512 * 2 ** ZOOM);

function buildMarker(kind, pointsEast, properties) {
  const point = { lon: -77 + pointsEast * DEGREES_PER_POINT, lat: 38.9 };
  return createPointFeature(point, { kind, id: `${kind}-1`, ...properties });
}

function pressAt(pointsEast, features) {
  const coordinates = [-77 + pointsEast * DEGREES_PER_POINT, 38.9];
  return findPressedMarker({ coordinates, zoom: ZOOM, features });
}

test('the touch target is 44 points square', () => {
  expect(getHitBox([100, 200])).toEqual([
    [78, 178],
    [122, 222],
  ]);
});

test('the marker nearest to the press wins', () => {
  const features = [buildMarker('station', 0), buildMarker('entrance', 20)];

  expect(pressAt(12, features)).toEqual({ kind: 'entrance', id: 'entrance-1' });
});

test.each([
  [-14, 'station'],
  [0, 'station'],
  [9, 'station'],
  [14, 'train'],
])(
  'with a northbound train drawn 13 points east of a station, a press %i points east finds the %s',
  (pointsEast, kind) => {
    const features = [buildMarker('train', 8, { bearing: 0 }), buildMarker('station', 0)];

    expect(pressAt(pointsEast, features).kind).toBe(kind);
  },
);

test('a train that stands under a station marker leaves the press to the station', () => {
  const features = [buildMarker('train', 0, { bearing: 0 }), buildMarker('station', 0)];

  expect(pressAt(5, features).kind).toBe('station');
});

test('a press on the background finds no marker', () => {
  expect(pressAt(0, [])).toBeNull();
});
