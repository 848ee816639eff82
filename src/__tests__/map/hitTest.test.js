import { createPointFeature } from '../../map/geojson';
import { findPressedMarker, getHitBox } from '../../map/hitTest';

const PRESS_COORDINATES = [-77, 38.9];

function buildMarker(kind, latOffset) {
  return createPointFeature({ lon: -77, lat: 38.9 + latOffset }, { kind, id: `${kind}-1` });
}

test('the touch target is 44 points square', () => {
  expect(getHitBox([100, 200])).toEqual([
    [78, 178],
    [122, 222],
  ]);
});

test('the marker nearest to the press wins', () => {
  const features = [buildMarker('station', 0.002), buildMarker('train', 0.001)];

  expect(findPressedMarker({ coordinates: PRESS_COORDINATES, features })).toEqual({
    kind: 'train',
    id: 'train-1',
  });
});

test('a station wins over a train that stands at it', () => {
  const features = [buildMarker('train', 0.001), buildMarker('station', 0.001)];

  expect(findPressedMarker({ coordinates: PRESS_COORDINATES, features }).kind).toBe('station');
});

test('a press on the background finds no marker', () => {
  expect(findPressedMarker({ coordinates: PRESS_COORDINATES, features: [] })).toBeNull();
});
