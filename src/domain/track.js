import { computeDistanceMeters } from './distance';

const DEGREES_PER_RADIAN = 180 / Math.PI;

// Consecutive track points are close enough for a flat projection.
function computeBearingDegrees(from, to) {
  const east = (to.lon - from.lon) * Math.cos(from.lat / DEGREES_PER_RADIAN);
  return (Math.atan2(east, to.lat - from.lat) * DEGREES_PER_RADIAN + 360) % 360;
}

function measureSegment(segment) {
  const points = segment.coordinates.map(([lon, lat]) => ({ lat, lon }));
  const offsetsMeters = [0];
  for (let index = 1; index < points.length; index += 1) {
    const stepMeters = computeDistanceMeters(points[index - 1], points[index]);
    offsetsMeters.push(offsetsMeters[index - 1] + stepMeters);
  }
  return { segment, points, offsetsMeters, lengthMeters: offsetsMeters[points.length - 1] };
}

/** Measures the geometry's segments once, and indexes each in both directions of travel. */
export function indexTrack(geometry) {
  const trackIndex = new Map();
  function addLeg(fromStationId, toStationId, leg) {
    if (!trackIndex.has(fromStationId)) trackIndex.set(fromStationId, new Map());
    trackIndex.get(fromStationId).set(toStationId, leg);
  }
  for (const segment of geometry.segments) {
    const measured = measureSegment(segment);
    addLeg(segment.fromStationId, segment.toStationId, { ...measured, isReversed: false });
    addLeg(segment.toStationId, segment.fromStationId, { ...measured, isReversed: true });
  }
  return trackIndex;
}

/** Returns the track from one station to an adjacent one, or undefined. */
export function findLeg(trackIndex, fromStationId, toStationId) {
  return trackIndex.get(fromStationId)?.get(toStationId);
}

/** Returns the point `traveledMeters` into a leg, with the bearing of travel. */
export function locateOnLeg({ points, offsetsMeters, lengthMeters, isReversed }, traveledMeters) {
  const offsetMeters = isReversed ? lengthMeters - traveledMeters : traveledMeters;
  let index = 1;
  while (index < points.length - 1 && offsetsMeters[index] < offsetMeters) index += 1;

  const from = points[index - 1];
  const to = points[index];
  const stepMeters = offsetsMeters[index] - offsetsMeters[index - 1];
  const fraction = stepMeters > 0 ? (offsetMeters - offsetsMeters[index - 1]) / stepMeters : 0;
  return {
    lat: from.lat + (to.lat - from.lat) * fraction,
    lon: from.lon + (to.lon - from.lon) * fraction,
    bearingDegrees: isReversed ? computeBearingDegrees(to, from) : computeBearingDegrees(from, to),
  };
}
