import { encodeAlerts, encodeTrips } from '../../../dev/feedFixtures';
import network from '../../data/network.generated.json';
import { resolveAlerts } from '../../domain/alerts';
import { getDataTimeMs } from '../../domain/freshness';
import { indexNetwork } from '../../domain/networkIndex';
import { indexTripFeed } from '../../domain/tripIndex';
import { decodeAlerts } from '../../gtfs/decodeAlerts';
import { decodeTripUpdates } from '../../gtfs/decodeTripUpdates';

/** A Wednesday, 5 PM in Washington. */
export const NOW_MS = Date.parse('2026-10-28T21:00:00Z');

export const networkIndex = indexNetwork(network);

export function getStation(stationId) {
  return networkIndex.stationsById.get(stationId);
}

export function decodeTripFeed(bytes, { fetchedAtMs, connection = 'online' }) {
  const decodedTrips = decodeTripUpdates(bytes);
  return {
    tripIndex: indexTripFeed(decodedTrips, networkIndex),
    dataTimeMs: getDataTimeMs({ fetchedAtMs, timestampMs: decodedTrips.timestampMs }),
    connection,
  };
}

/** Passes `buildTrip` fixtures through the encoder and the decoder. Offsets count from NOW_MS. */
export function buildTripFeed({ trips, timestampMs = NOW_MS, fetchedAtMs = NOW_MS, connection }) {
  const bytes = encodeTrips({ trips, timestampMs, baseMs: NOW_MS });
  return decodeTripFeed(bytes, { fetchedAtMs, connection });
}

export function buildAlertFeed({ alerts, dataTimeMs = NOW_MS, connection = 'online' }) {
  const decodedAlerts = decodeAlerts(encodeAlerts({ alerts, timestampMs: dataTimeMs }));
  return { alerts: resolveAlerts(decodedAlerts, networkIndex), dataTimeMs, connection };
}
