import { MIN_TOUCH_SIZE } from '../config/theme';
import { computeDistanceMeters } from '../domain/distance';
import { toPoint } from './geojson';
import { ENTRANCE_LAYER_ID } from './sources/entranceSource';
import { STATION_LAYER_ID } from './sources/stationSource';
import { TRAIN_LAYER_ID } from './sources/trainSource';

/** Breaks a tie, such as a train that stands at a station. */
const KIND_ORDER = ['entrance', 'station', 'train'];

export const PRESSABLE_LAYER_IDS = [ENTRANCE_LAYER_ID, STATION_LAYER_ID, TRAIN_LAYER_ID];

/** Returns the corners of a touch target around a screen point. */
export function getHitBox([x, y]) {
  const radius = MIN_TOUCH_SIZE / 2;
  return [
    [x - radius, y - radius],
    [x + radius, y + radius],
  ];
}

/** Returns `{ kind, id }` of the marker among `features` that is nearest to the press, or null. */
export function findPressedMarker({ coordinates, features }) {
  const markers = features.map(({ properties: { kind, id }, geometry }) => ({
    kind,
    id,
    meters: Math.round(computeDistanceMeters(toPoint(coordinates), toPoint(geometry.coordinates))),
  }));
  markers.sort(
    (a, b) => a.meters - b.meters || KIND_ORDER.indexOf(a.kind) - KIND_ORDER.indexOf(b.kind),
  );
  return markers.length > 0 ? { kind: markers[0].kind, id: markers[0].id } : null;
}
