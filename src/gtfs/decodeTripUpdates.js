import { SECOND_MS } from '../config/limits';
import { convertPosixTimeToMs, decodeFeedMessage } from './decodeFeedMessage';
import { StopRelationship, TripRelationship } from './realtimeReader.generated';

const { NO_DATA, SKIPPED } = StopRelationship;
const { CANCELED, DELETED, DUPLICATED } = TripRelationship;

const CAR_COUNT_PATTERN = /^[1-9]\d?$/;

// While a train boards, the stop's time tracks the feed's timestamp to within this tolerance.
const BOARDING_TOLERANCE_MS = 10 * SECOND_MS;

function decodeStop({ stop_id, arrival, departure, schedule_relationship }, historyCutoffMs) {
  const isSkipped = schedule_relationship === SKIPPED;
  const hasTimes = !isSkipped && schedule_relationship !== NO_DATA;
  const arrivalMs = hasTimes && arrival ? convertPosixTimeToMs(arrival.time) : null;
  const departureMs = hasTimes && departure ? convertPosixTimeToMs(departure.time) : null;
  const latestMs = (departureMs ?? 0) > (arrivalMs ?? 0) ? departureMs : arrivalMs;
  return {
    stopId: stop_id,
    arrivalMs: arrivalMs ?? departureMs,
    departureMs: latestMs,
    isSkipped,
    isHistory: latestMs !== null && latestMs < historyCutoffMs,
  };
}

// WMATA publishes the car count as the vehicle's license plate.
function parseCarCount(licensePlate = '') {
  return CAR_COUNT_PATTERN.test(licensePlate) ? Number(licensePlate) : null;
}

function decodeTrip(entity, historyCutoffMs) {
  const { trip, vehicle, stop_time_update } = entity.trip_update;
  const relationship = trip.schedule_relationship;
  return {
    id: trip.trip_id || entity.id,
    lineId: trip.route_id,
    directionId: trip.direction_id,
    vehicleId: vehicle?.id ?? '',
    cars: parseCarCount(vehicle?.license_plate),
    isCanceled: relationship === CANCELED || relationship === DELETED,
    isDuplicated: relationship === DUPLICATED,
    stops: stop_time_update.map((update) => decodeStop(update, historyCutoffMs)),
  };
}

/**
 * Decodes the trip updates feed, or throws an Error that names the cause. A stop with one time has
 * it as both `arrivalMs` and `departureMs`; a stop with none has null for both. `isHistory` marks
 * a stop that the train had left at the feed's timestamp.
 */
export function decodeTripUpdates(bytes) {
  const { timestampMs, entities } = decodeFeedMessage(bytes);
  const historyCutoffMs = timestampMs === null ? 0 : timestampMs - BOARDING_TOLERANCE_MS;
  const trips = entities
    .filter((entity) => entity.trip_update?.trip)
    .map((entity) => decodeTrip(entity, historyCutoffMs));
  return { timestampMs, trips };
}
