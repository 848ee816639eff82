import { MAX_POSITION_AGE_MS, MINUTE_MS, NEARBY_RADIUS_METERS, SECOND_MS } from '../config/limits';
import { getBoardingsByDirection } from './boardings';
import { computeDistanceMeters, isApproximate } from './distance';
import { classifyFeed, isWithinAge } from './freshness';

const WALK_DETOUR_FACTOR = 1.3;
const WALK_METERS_PER_SECOND = 1.3;
// Closer than this, the rider may already be inside the station.
const MIN_STATION_DISTANCE_METERS = 100;

// Fitted to recorded predictions; docs/arrivals.md has the method and the results.
const BASE_MARGIN_SECONDS = 40;
const MARGIN_SECONDS_PER_HORIZON_MINUTE = 4;
const NOT_STARTED_MARGIN_SECONDS = 60;
const MAX_MARGIN_HORIZON_MINUTES = 20;

function isUsablePosition(position, station, nowMs) {
  if (!position || isApproximate(position)) return false;
  if (!isWithinAge(position.timestampMs, MAX_POSITION_AGE_MS, nowMs)) return false;
  const distanceMeters = computeDistanceMeters(position, station);
  return distanceMeters > MIN_STATION_DISTANCE_METERS && distanceMeters <= NEARBY_RADIUS_METERS;
}

function getPlatformSeconds(entrance, stepFreeOnly) {
  if (!stepFreeOnly) return entrance.platformSeconds;
  return entrance.wheelchair ? entrance.stepFreePlatformSeconds : null;
}

function measureRoute(position, entrance, platformSeconds) {
  const walkMeters = Math.round(computeDistanceMeters(position, entrance) * WALK_DETOUR_FACTOR);
  const walkSeconds = Math.round(walkMeters / WALK_METERS_PER_SECOND);
  const totalSeconds = walkSeconds + platformSeconds;
  return { source: 'position', totalSeconds, walkSeconds, walkMeters, platformSeconds, entrance };
}

/**
 * Returns the rider's saved minutes, else the fastest route from `position`, else null. `nowMs`
 * must be on the same clock as `position.timestampMs`.
 */
export function getTimeToPlatform({
  station,
  entrances,
  position,
  savedMinutes,
  stepFreeOnly,
  nowMs,
}) {
  if (savedMinutes) return { source: 'saved', totalSeconds: savedMinutes * 60 };
  if (!isUsablePosition(position, station, nowMs)) return null;

  let fastestRoute = null;
  for (const entrance of entrances) {
    const platformSeconds = getPlatformSeconds(entrance, stepFreeOnly);
    if (platformSeconds === null) continue;
    const route = measureRoute(position, entrance, platformSeconds);
    if (!fastestRoute || route.totalSeconds < fastestRoute.totalSeconds) fastestRoute = route;
  }
  return fastestRoute;
}

/**
 * The margin covers a train that runs ahead of its prediction. The horizon counts from
 * `predictedAtMs`, so that the leave time holds still between polls.
 */
export function computeLeaveTime({ arrivalMs, predictedAtMs, hasStarted, secondsToPlatform }) {
  const horizonMinutes = Math.max(arrivalMs - predictedAtMs, 0) / MINUTE_MS;
  const marginSeconds = Math.round(
    BASE_MARGIN_SECONDS +
      MARGIN_SECONDS_PER_HORIZON_MINUTE * Math.min(horizonMinutes, MAX_MARGIN_HORIZON_MINUTES) +
      (hasStarted ? 0 : NOT_STARTED_MARGIN_SECONDS),
  );
  return { leaveMs: arrivalMs - (secondsToPlatform + marginSeconds) * SECOND_MS, marginSeconds };
}

function findFirstCatchable(boardings, { predictedAtMs, secondsToPlatform, nowMs }) {
  for (const { trip, stop } of boardings) {
    const { leaveMs, marginSeconds } = computeLeaveTime({
      arrivalMs: stop.arrivalMs,
      predictedAtMs,
      hasStarted: trip.hasStarted,
      secondsToPlatform,
    });
    if (leaveMs < nowMs) continue;
    return {
      leaveMs,
      arrivalMs: stop.arrivalMs,
      tripKey: trip.key,
      lineId: trip.lineId,
      destination: trip.terminal.name,
      marginSeconds,
      minutesUntilLeave: Math.floor((leaveMs - nowMs) / MINUTE_MS),
    };
  }
  return null;
}

/** Returns, by direction id, the first train that the rider can catch. Empty unless live. */
export function getLeaveAdvice({ station, tripFeed, secondsToPlatform, nowMs }) {
  if (classifyFeed(tripFeed, nowMs) !== 'live') return {};

  const { tripIndex, dataTimeMs: predictedAtMs } = tripFeed;
  const adviceByDirectionId = {};
  for (const { id, boardings } of getBoardingsByDirection({ station, tripIndex, nowMs })) {
    const advice = findFirstCatchable(boardings, { predictedAtMs, secondsToPlatform, nowMs });
    if (advice) adviceByDirectionId[id] = advice;
  }
  return adviceByDirectionId;
}
