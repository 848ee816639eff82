const RADIANS_PER_DEGREE = Math.PI / 180;
const EQUATOR_METERS = 40075017;

/** MapLibre draws the world this many points wide at zoom 0. */
export const WORLD_SIZE = 512;

/** Projects [lon, lat] to Web Mercator [x, y], each from 0 to 1, with the origin in the northwest. */
export function projectToWorld([lon, lat]) {
  const northing = Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE));
  return [0.5 + lon / 360, 0.5 - northing / (2 * Math.PI)];
}

export function computeMetersPerPoint(lat, zoom) {
  return (EQUATOR_METERS * Math.cos(lat * RADIANS_PER_DEGREE)) / (WORLD_SIZE * 2 ** zoom);
}
