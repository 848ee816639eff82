import { NEARBY_RADIUS_METERS } from '../config/limits';
import { computeDistanceMeters } from './distance';

const CLOSEST_STATION_COUNT = 3;

/** Returns the stations within the radius, or else the closest few, sorted by distance. */
export function findNearbyStations(stations, position) {
  const entries = stations
    .map((station) => ({ station, distanceMeters: computeDistanceMeters(position, station) }))
    .sort((first, second) => first.distanceMeters - second.distanceMeters);
  const nearbyEntries = entries.filter((entry) => entry.distanceMeters <= NEARBY_RADIUS_METERS);

  if (nearbyEntries.length > 0) return { status: 'inRange', entries: nearbyEntries };
  return { status: 'outOfRange', entries: entries.slice(0, CLOSEST_STATION_COUNT) };
}
