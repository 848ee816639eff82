import { computeDistanceMeters } from '../../domain/distance';
import { compareText, groupBy } from '../../domain/collections';
import { nameEntrances } from './entranceNames';
import { computePlatformSeconds } from './pathways';

// An entrance that is farther from its station has wrong coordinates, such as 0,0.
const MAX_ENTRANCE_DISTANCE_METERS = 1000;

/** Returns the entrances of `stations`, each station's ordered by sign letter and name. */
export async function buildEntrances({ stations, stopsById, edgesByStopId }, yieldControl) {
  const entranceStops = [...stopsById.values()].filter((stop) => stop.type === 'entrance');
  const stopsByStationId = groupBy(entranceStops, (stop) => stop.parentId);
  const entrances = [];
  for (const station of stations) {
    const stops = (stopsByStationId.get(station.id) ?? []).filter(
      (stop) => computeDistanceMeters(station, stop) <= MAX_ENTRANCE_DISTANCE_METERS,
    );
    const names = nameEntrances(stops, station);
    const stationEntrances = stops.map((stop, index) => {
      const pathQuery = {
        edgesByStopId,
        entranceId: stop.id,
        platformIds: station.platformStopIds,
      };
      return {
        id: stop.id,
        stationId: station.id,
        ...names[index],
        lat: stop.lat,
        lon: stop.lon,
        wheelchair: stop.wheelchair,
        platformSeconds: computePlatformSeconds({ ...pathQuery, stepFreeOnly: false }),
        stepFreePlatformSeconds:
          stop.wheelchair === false
            ? null
            : computePlatformSeconds({ ...pathQuery, stepFreeOnly: true }),
      };
    });
    entrances.push(...stationEntrances.sort(compareEntrances));
    await yieldControl();
  }
  return entrances;
}

function compareEntrances(left, right) {
  // The tilde sorts after every letter.
  return (
    compareText(left.signLetter ?? '~', right.signLetter ?? '~') ||
    left.isElevator - right.isElevator ||
    compareText(left.name, right.name)
  );
}
