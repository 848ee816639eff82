import { listUnique } from '../../domain/collections';

const DESCRIBED_DIRECTION_PATTERN =
  /\b((?:north|south)?(?:east|west)|north|south) (?:pavilion )?(?:elevator )?entrance/;

/** Returns a distinct word for each stop: its described direction, its position, or a number. */
export function findDistinctions(stops) {
  const offsets = stops.map((stop) => computeOffset(stop, stops));
  return [
    listDescribedDirections(stops, offsets),
    offsets.map(getCompassDirection),
    stops.map((_, index) => `no. ${index + 1}`),
  ].find(areDistinct);
}

export function areDistinct(details) {
  return listUnique(details.filter(Boolean)).length === details.length;
}

// Riders read the directions as relative to each other, so they must be opposites, such as north
// and south, and agree with the coordinates.
function listDescribedDirections(stops, offsets) {
  const directions = stops.map(
    (stop) => DESCRIBED_DIRECTION_PATTERN.exec(stop.description.toLowerCase())?.[1] ?? '',
  );
  const vectors = directions.map((direction) => ({
    north: direction.includes('north') - direction.includes('south'),
    east: direction.includes('east') - direction.includes('west'),
  }));
  const isConsistent = vectors.every(
    ({ north, east }, index) =>
      vectors.some((other) => other.north === -north && other.east === -east) &&
      north * offsets[index].north + east * offsets[index].east >= 0,
  );
  return directions.map((direction) => (isConsistent ? direction : ''));
}

// Returns a vector that points from the centroid of `stops` to `stop`.
function computeOffset(stop, stops) {
  const sumOffsets = (axis) => stops.reduce((sum, other) => sum + (stop[axis] - other[axis]), 0);
  return {
    north: sumOffsets('lat'),
    east: sumOffsets('lon') * Math.cos((stop.lat * Math.PI) / 180),
  };
}

function getCompassDirection({ north, east }) {
  if (Math.abs(north) >= Math.abs(east)) return north >= 0 ? 'north' : 'south';
  return east > 0 ? 'east' : 'west';
}
