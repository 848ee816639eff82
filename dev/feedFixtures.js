import { PbfWriter } from 'pbf';

import { SECOND_MS } from '../src/config/limits';
import {
  Effect,
  StopRelationship,
  TripRelationship,
  writeFeedMessage,
} from './realtimeWriter.generated';

const EFFECTS = { ...Effect, DELAY: Effect.SIGNIFICANT_DELAYS, OTHER: Effect.OTHER_EFFECT };

function convertToPosixTime(timeMs) {
  return timeMs ? Math.floor(timeMs / SECOND_MS) : 0;
}

/**
 * `stops` are `[stopId, offsetSeconds, relationship?]`. The offset counts from `baseMs`; it is null
 * for a stop without a time, or `{ arrival, departure }` for a stop with both.
 */
export function buildTrip({
  id = 'trip-1',
  lineId = 'RED',
  directionId = 0,
  cars = 8,
  vehicleId = `vehicle-${id}`,
  relationship = 'SCHEDULED',
  baseMs,
  stops,
}) {
  return { id, lineId, directionId, cars, vehicleId, relationship, baseMs, stops };
}

/** A text is a string or `[{ text, language }]`. `selectors` adds raw EntitySelector messages. */
export function buildAlert({
  id = 'alert-1',
  header = 'Delays',
  description = 'Trains are single tracking due to a signal problem.',
  stopIds = [],
  selectors = [],
  lineIds = stopIds.length + selectors.length > 0 ? [] : ['RED'],
  periods = [],
  effect = 'DELAY',
  url = '',
} = {}) {
  return { id, header, description, lineIds, stopIds, selectors, periods, effect, url };
}

/** `returnTime` is in the agency's local time: '2026-11-02T23:59:59'. */
export function buildOutage({
  stationCode = 'A01',
  unitType = 'ELEVATOR',
  unitName = `${stationCode}X01`,
  location = '',
  description = `${unitType === 'ELEVATOR' ? 'Elevator' : 'Escalator'} between street and mezzanine`,
  reason = 'Minor Repair',
  returnTime = null,
} = {}) {
  return {
    UnitName: unitName,
    UnitType: unitType,
    StationCode: stationCode,
    StationName: location ? `${stationCode}, ${location}` : stationCode,
    LocationDescription: description,
    SymptomDescription: reason,
    EstimatedReturnToService: returnTime,
  };
}

function createStopTimeUpdate([stopId, offsetSeconds, relationship = 'SCHEDULED'], index, baseMs) {
  // Like WMATA's feed, the first stop has only a departure and the others only an arrival.
  const offsets =
    typeof offsetSeconds === 'number'
      ? { [index === 0 ? 'departure' : 'arrival']: offsetSeconds }
      : { ...offsetSeconds };
  const update = { stop_id: stopId, schedule_relationship: StopRelationship[relationship] };
  for (const [eventName, seconds] of Object.entries(offsets)) {
    update[eventName] = { time: convertToPosixTime(baseMs + seconds * SECOND_MS) };
  }
  return update;
}

function createTripUpdate(trip, defaultBaseMs) {
  const baseMs = trip.baseMs ?? defaultBaseMs;
  return {
    trip: {
      trip_id: trip.id,
      route_id: trip.lineId,
      direction_id: trip.directionId,
      schedule_relationship: TripRelationship[trip.relationship],
    },
    vehicle: { id: trip.vehicleId, license_plate: String(trip.cars ?? '') },
    stop_time_update: trip.stops.map((stop, index) => createStopTimeUpdate(stop, index, baseMs)),
  };
}

function createTranslatedString(text) {
  return { translation: Array.isArray(text) ? text : [{ text, language: 'en' }] };
}

function createAlertMessage(alert) {
  const timeRanges = alert.periods.map(({ startMs, endMs }) => ({
    start: convertToPosixTime(startMs),
    end: convertToPosixTime(endMs),
  }));
  return {
    active_period: timeRanges,
    impact_period: timeRanges,
    informed_entity: [
      ...alert.lineIds.map((lineId) => ({ route_id: lineId })),
      ...alert.stopIds.map((stopId) => ({ stop_id: stopId })),
      ...alert.selectors,
    ],
    effect: EFFECTS[alert.effect],
    url: createTranslatedString(alert.url),
    header_text: createTranslatedString(alert.header),
    description_text: createTranslatedString(alert.description),
  };
}

/** Encodes raw FeedEntity messages; `header` overrides fields of the FeedHeader. */
export function encodeFeed({ entities, timestampMs, header }) {
  const writer = new PbfWriter();
  const timestamp = convertToPosixTime(timestampMs);
  writeFeedMessage(
    { header: { gtfs_realtime_version: '2.0', timestamp, ...header }, entity: entities },
    writer,
  );
  return writer.finish().slice();
}

/** Trips without their own `baseMs` count from `baseMs`, which defaults to the timestamp. */
export function encodeTrips({ trips, timestampMs, baseMs = timestampMs }) {
  const entities = trips.map((trip, index) => ({
    id: String(index),
    trip_update: createTripUpdate(trip, baseMs),
  }));
  return encodeFeed({ entities, timestampMs });
}

export function encodeAlerts({ alerts, timestampMs }) {
  const entities = alerts.map((alert) => ({ id: alert.id, alert: createAlertMessage(alert) }));
  return encodeFeed({ entities, timestampMs });
}

export function encodeOutages(outages) {
  return new TextEncoder().encode(JSON.stringify({ ElevatorIncidents: outages }));
}
