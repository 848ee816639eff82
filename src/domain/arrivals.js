import { MAX_PREDICTIONS_PER_DIRECTION, MINUTE_MS, SECOND_MS } from '../config/limits';
import { getBoardingsByDirection } from './boardings';
import { classifyFeed, hasUsableData } from './freshness';

const MAX_BOARDING_MS = 30 * SECOND_MS;
const MIN_COUNTDOWN_MS = 2 * MINUTE_MS;

function getCountdown(remainingMs) {
  if (remainingMs <= MAX_BOARDING_MS) return { label: 'BRD', minutes: null };
  if (remainingMs < MIN_COUNTDOWN_MS) return { label: 'ARR', minutes: null };
  const minutes = Math.floor(remainingMs / MINUTE_MS);
  return { label: `${minutes} min`, minutes };
}

function createPrediction({ trip, stop }, stationId, nowMs) {
  const { label, minutes } = getCountdown(stop.arrivalMs - nowMs);
  return {
    key: `${trip.key}:${stop.stopId}`,
    tripKey: trip.key,
    stationId,
    platformStopId: stop.stopId,
    lineId: trip.lineId,
    destination: trip.terminal.name,
    arrivalMs: stop.arrivalMs,
    cars: trip.cars,
    label,
    minutes,
  };
}

/**
 * Returns `{ status: 'live' | 'offline', directions }` or
 * `{ status: 'loading' | 'unavailable' | 'empty' }`. As `nowMs` advances, the result stays
 * deep-equal until a label or a row changes.
 */
export function getStationArrivals({ station, tripFeed, nowMs }) {
  const status = classifyFeed(tripFeed, nowMs);
  if (!hasUsableData(status)) return { status };

  const directions = getBoardingsByDirection({ station, tripIndex: tripFeed.tripIndex, nowMs }).map(
    ({ id, label, boardings }) => ({
      id,
      label,
      predictions: boardings
        .slice(0, MAX_PREDICTIONS_PER_DIRECTION)
        .map((boarding) => createPrediction(boarding, station.id, nowMs)),
    }),
  );
  const hasPredictions = directions.some(({ predictions }) => predictions.length > 0);
  return hasPredictions ? { status, directions } : { status: 'empty' };
}

export function getSoonestPredictions(directions, count) {
  return directions
    .flatMap((direction) => direction.predictions)
    .sort((left, right) => left.arrivalMs - right.arrivalMs)
    .slice(0, count);
}
