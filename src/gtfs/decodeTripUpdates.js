import { convertPosixTimeToMs, decodeFeedMessage } from './decodeFeedMessage';
import { StopRelationship, TripRelationship } from './realtimeReader.generated';

const { NO_DATA, SKIPPED } = StopRelationship;
const { CANCELED, DELETED, DUPLICATED } = TripRelationship;

const CAR_COUNT_PATTERN = /^[1-9]\d?$/;

function decodeStop({ stop_id, arrival, departure, schedule_relationship }) {
  const isSkipped = schedule_relationship === SKIPPED;
  const hasTimes = !isSkipped && schedule_relationship !== NO_DATA;
  const arrivalMs = hasTimes && arrival ? convertPosixTimeToMs(arrival.time) : null;
  const departureMs = hasTimes && departure ? convertPosixTimeToMs(departure.time) : null;
  return {
    stopId: stop_id,
    arrivalMs: arrivalMs ?? departureMs,
    departureMs: departureMs > arrivalMs ? departureMs : arrivalMs,
    isSkipped,
  };
}

// WMATA publishes the car count as the vehicle's license plate.
function parseCarCount(licensePlate = '') {
  return CAR_COUNT_PATTERN.test(licensePlate) ? Number(licensePlate) : null;
}

function decodeTrip(entity) {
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
    stops: stop_time_update.map(decodeStop),
  };
}

/**
 * Decodes the trip updates feed, or throws an Error that names the cause. A stop with one time has
 * it as both `arrivalMs` and `departureMs`; a stop with none has null for both.
 */
export function decodeTripUpdates(bytes) {
  const { timestampMs, entities } = decodeFeedMessage(bytes);
  const trips = entities.filter((entity) => entity.trip_update?.trip).map(decodeTrip);
  return { timestampMs, trips };
}
