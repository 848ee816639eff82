import { MIN_TOUCH_SIZE } from '../config/theme';
import { projectToWorld, WORLD_SIZE } from './mercator';
import { ENTRANCE_LAYER_ID } from './sources/entranceSource';
import { STATION_LAYER_ID } from './sources/stationSource';
import { TRAIN_LAYER_ID, TRAIN_OFFSET } from './sources/trainSource';

/** In points. Markers draw over trains, so a press this close to one is meant for the marker. */
const MARKER_RADIUS = 10;

export const PRESSABLE_LAYER_IDS = [ENTRANCE_LAYER_ID, STATION_LAYER_ID, TRAIN_LAYER_ID];

/** Returns the corners of a touch target around a screen point. */
export function getHitBox([x, y]) {
  const radius = MIN_TOUCH_SIZE / 2;
  return [
    [x - radius, y - radius],
    [x + radius, y + radius],
  ];
}

/** Returns the distance in points from the press to where the feature is drawn. */
function measureDistance({ geometry, properties }, { coordinates, zoom }) {
  const pressPoint = projectToWorld(coordinates);
  const [x, y] = projectToWorld(geometry.coordinates).map(
    (value, axis) => (value - pressPoint[axis]) * WORLD_SIZE * 2 ** zoom,
  );
  if (properties.kind !== 'train') return Math.hypot(x, y) - MARKER_RADIUS;

  const radians = (properties.bearing * Math.PI) / 180;
  return Math.hypot(x + TRAIN_OFFSET * Math.cos(radians), y + TRAIN_OFFSET * Math.sin(radians));
}

/** Returns `{ kind, id }` of the marker in `press.features` that is nearest to it, or null. */
export function findPressedMarker(press) {
  const [nearest] = [...press.features].sort(
    (first, second) => measureDistance(first, press) - measureDistance(second, press),
  );
  return nearest ? { kind: nearest.properties.kind, id: nearest.properties.id } : null;
}
