import { encodeAlerts, encodeOutages, encodeTrips } from './feedFixtures';
import { simulateTrips } from './simulateTrips';

/**
 * Serves fixtures. The feed timestamp follows the clock unless `timestampMs` is given. Trips
 * without `baseMs` count from the first request, so that they count down across polls.
 */
export function createCannedSource({ trips = [], alerts = [], outages = [], timestampMs } = {}) {
  let baseMs = timestampMs;
  return {
    getTripsBytes(nowMs) {
      baseMs ??= nowMs;
      return encodeTrips({ trips, baseMs, timestampMs: timestampMs ?? nowMs });
    },
    getAlertsBytes: (nowMs) => encodeAlerts({ alerts, timestampMs: timestampMs ?? nowMs }),
    getOutagesBytes: () => encodeOutages(outages),
  };
}

/** Runs the bundled timetable. `transformTrips(trips, nowMs)` edits the `buildTrip` fixtures. */
export function createSimulatorSource({ alerts, outages, transformTrips = (trips) => trips } = {}) {
  return {
    ...createCannedSource({ alerts, outages }),
    getTripsBytes: (nowMs) =>
      encodeTrips({ trips: transformTrips(simulateTrips(nowMs), nowMs), timestampMs: nowMs }),
  };
}

/** Serves recorded payloads. A capture has no outage feed, so that request responds with 404. */
export function createCaptureSource({ tripsBytes, alertsBytes }) {
  return {
    getTripsBytes: () => tripsBytes,
    getAlertsBytes: () => alertsBytes,
    getOutagesBytes: () => null,
  };
}
