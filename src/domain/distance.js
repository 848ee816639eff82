import { MAX_PRECISE_ACCURACY_METERS } from '../config/limits';

const EARTH_RADIUS_METERS = 6371000;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** Returns the haversine distance between two `{ lat, lon }` points. */
export function computeDistanceMeters(from, to) {
  const sinHalfLat = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const sinHalfLon = Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2);
  const cosLats = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  const haversine = sinHalfLat ** 2 + cosLats * sinHalfLon ** 2;
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.sqrt(haversine));
}

export function isApproximate(position) {
  return position.accuracyMeters > MAX_PRECISE_ACCURACY_METERS;
}
