import { SECOND_MS } from '../config/limits';
import { classifyFeed } from './freshness';
import { findLeg, locateOnLeg } from './track';

// The feed gives a stop's arrival until the train has left, and only then its departure.
const ASSUMED_DWELL_MS = 20 * SECOND_MS;

// Searched from the end, because a few trips have times that run backwards.
function findLastReachedIndex(stops, nowMs) {
  let index = stops.length - 1;
  while (index >= 0 && (stops[index].arrivalMs === null || stops[index].arrivalMs > nowMs)) {
    index -= 1;
  }
  return index;
}

function computeProgress(lastStop, nextStop, nowMs) {
  const departureMs = lastStop.isHistory
    ? lastStop.departureMs
    : Math.max(lastStop.departureMs, lastStop.arrivalMs + ASSUMED_DWELL_MS);
  return nowMs <= departureMs ? 0 : (nowMs - departureMs) / (nextStop.arrivalMs - departureMs);
}

// The way to the next timed stop has several legs when the train skips stations.
function findRun(stops, lastIndex, findLegBetween) {
  const legs = [];
  for (let index = lastIndex + 1; index < stops.length; index += 1) {
    const leg = findLegBetween(stops[index - 1], stops[index]);
    if (!leg) return null;
    legs.push(leg);
    if (stops[index].arrivalMs !== null) return { legs, nextStop: stops[index] };
  }
  return null;
}

function locateTrain(trip, findLegBetween, nowMs) {
  const lastIndex = findLastReachedIndex(trip.stops, nowMs);
  const run = lastIndex === -1 ? null : findRun(trip.stops, lastIndex, findLegBetween);
  if (!run) return null;

  const { legs, nextStop } = run;
  const runMeters = legs.reduce((sum, leg) => sum + leg.lengthMeters, 0);
  let traveledMeters = runMeters * computeProgress(trip.stops[lastIndex], nextStop, nowMs);
  let legIndex = 0;
  while (legIndex < legs.length - 1 && traveledMeters > legs[legIndex].lengthMeters) {
    traveledMeters -= legs[legIndex].lengthMeters;
    legIndex += 1;
  }

  const { lat, lon, bearingDegrees } = locateOnLeg(legs[legIndex], traveledMeters);
  return {
    tripKey: trip.key,
    lineId: trip.lineId,
    directionId: trip.directionId,
    lat,
    lon,
    bearingDegrees,
    segment: legs[legIndex].segment,
  };
}

/** Interpolates each running train between its last and next stop. Empty unless the feed is live. */
export function getTrainPositions({ tripFeed, trackIndex, nowMs }) {
  if (classifyFeed(tripFeed, nowMs) !== 'live') return [];

  const { tripsByKey, stationsByStopId } = tripFeed.tripIndex;
  const getStationId = (stop) => stationsByStopId.get(stop.stopId)?.id;
  const findLegBetween = (from, to) => findLeg(trackIndex, getStationId(from), getStationId(to));
  return [...tripsByKey.values()]
    .map((trip) => locateTrain(trip, findLegBetween, nowMs))
    .filter(Boolean);
}
