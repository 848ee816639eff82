import { SECOND_MS } from '../config/limits';

// While a train boards, the stop's time tracks the feed's timestamp to within this tolerance.
const BOARDING_TOLERANCE_MS = 10 * SECOND_MS;

function resolveStops(decodedStops, stationsByStopId, historyCutoffMs) {
  const stops = [];
  for (let index = 0; index < decodedStops.length; index += 1) {
    const { stopId, arrivalMs, departureMs, isSkipped } = decodedStops[index];
    const station = stationsByStopId.get(stopId);
    if (station === undefined) continue;
    const isHistory = departureMs !== null && departureMs < historyCutoffMs;
    stops.push({ stopId, station, arrivalMs, departureMs, isSkipped, isHistory });
  }
  return stops;
}

// A scheduled trip keeps its key when the feed replaces its placeholder vehicle with a real one.
function createTripKey({ id, vehicleId, isDuplicated }, tripsByKey) {
  return isDuplicated || tripsByKey.has(id) ? `${id}:${vehicleId}` : id;
}

function createTrip(key, decodedTrip, stops) {
  const servedStops = stops.filter((stop) => !stop.isSkipped);
  if (servedStops.length === 0) return null;
  const [firstStop] = servedStops;
  return {
    key,
    lineId: decodedTrip.lineId,
    directionId: decodedTrip.directionId,
    cars: decodedTrip.cars,
    stops,
    terminal: servedStops[servedStops.length - 1].station,
    // A train that joins its trip partway has no time at the leading stops.
    hasStarted: firstStop.isHistory || firstStop.arrivalMs === null,
  };
}

function addBoardings(boardingsByStationId, trip) {
  for (let index = 0; index < trip.stops.length; index += 1) {
    const stop = trip.stops[index];
    if (stop.arrivalMs === null || stop.isHistory || stop.station === trip.terminal) continue;
    const boardings = boardingsByStationId.get(stop.station.id);
    const isRepeatedStop = boardings.length > 0 && boardings[boardings.length - 1].trip === trip;
    if (!isRepeatedStop) boardings.push({ trip, stop });
  }
}

/**
 * Resolves the result of `decodeTripUpdates` against the network, once per payload. A boarding is
 * a `{ trip, stop }` pair at which a rider can still get on.
 */
export function buildTripIndex({ timestampMs, trips }, networkIndex) {
  const historyCutoffMs = timestampMs === null ? -Infinity : timestampMs - BOARDING_TOLERANCE_MS;
  const boardingsByStationId = new Map(networkIndex.stations.map(({ id }) => [id, []]));
  const tripsByKey = new Map();
  const seenAssignments = new Set();

  for (const decodedTrip of trips) {
    if (decodedTrip.isCanceled || !networkIndex.linesById.has(decodedTrip.lineId)) continue;
    const assignment = `${decodedTrip.id}:${decodedTrip.vehicleId}`;
    if (seenAssignments.has(assignment)) continue;

    const stops = resolveStops(decodedTrip.stops, networkIndex.stationsByStopId, historyCutoffMs);
    const trip = createTrip(createTripKey(decodedTrip, tripsByKey), decodedTrip, stops);
    if (trip === null) continue;
    seenAssignments.add(assignment);
    tripsByKey.set(trip.key, trip);
    addBoardings(boardingsByStationId, trip);
  }
  return { tripsByKey, boardingsByStationId };
}
