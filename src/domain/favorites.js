import { MAX_FAVORITE_COUNT } from '../config/limits';
import { computeDistanceMeters } from './distance';

// Under the distance between the two closest stations, Farragut North and Farragut West.
const MAX_RENUMBERED_DISTANCE_METERS = 150;

/** Keeps the first favorite of each station, up to the limit. */
export function normalizeFavorites(favorites) {
  const stationIds = favorites.map((favorite) => favorite.stationId);
  return favorites
    .filter((favorite, index) => stationIds.indexOf(favorite.stationId) === index)
    .slice(0, MAX_FAVORITE_COUNT);
}

/** Returns the station with the favorite's id, else the one at its position, else null. */
export function findFavoriteStation(favorite, networkIndex) {
  const stationWithId = networkIndex.stationsById.get(favorite.stationId);
  if (stationWithId) return stationWithId;
  if (!favorite.position) return null;

  let nearestStation = null;
  let nearestMeters = MAX_RENUMBERED_DISTANCE_METERS;
  for (const station of networkIndex.stations) {
    const distanceMeters = computeDistanceMeters(favorite.position, station);
    if (distanceMeters <= nearestMeters) {
      nearestStation = station;
      nearestMeters = distanceMeters;
    }
  }
  return nearestStation;
}
