// Every stop id of a station maps to the same list, so that a stop needs only one lookup.
function createBoardingLists({ stations }) {
  const boardingsByStopId = new Map();
  for (const { id, platformStopIds } of stations) {
    const boardings = [];
    boardingsByStopId.set(id, boardings);
    for (const stopId of platformStopIds) boardingsByStopId.set(stopId, boardings);
  }
  return boardingsByStopId;
}

// A scheduled trip keeps its key when the feed replaces its placeholder vehicle with a real one.
function createTripKey({ id, vehicleId, isDuplicated }, tripsByKey) {
  return isDuplicated || tripsByKey.has(id) ? `${id}:${vehicleId}` : id;
}

function findTerminal(stops, stationsByStopId) {
  for (let index = stops.length - 1; index >= 0; index -= 1) {
    const station = stationsByStopId.get(stops[index].stopId);
    if (station && !stops[index].isSkipped) return station;
  }
  return null;
}

// A train that joins its trip partway has no time at the leading stops.
function hasTripStarted(stops) {
  const firstStop = stops.find((stop) => !stop.isSkipped);
  return firstStop.isHistory || firstStop.arrivalMs === null;
}

function addBoardings(boardingsByStopId, trip) {
  const { stops } = trip;
  const terminalBoardings = boardingsByStopId.get(trip.terminal.id);
  for (let index = 0; index < stops.length; index += 1) {
    const stop = stops[index];
    if (stop.isHistory || stop.arrivalMs === null) continue;
    const boardings = boardingsByStopId.get(stop.stopId);
    if (boardings === undefined || boardings === terminalBoardings) continue;
    const isRepeatedStop = boardings.length > 0 && boardings[boardings.length - 1].trip === trip;
    if (!isRepeatedStop) boardings.push({ trip, stop });
  }
}

/**
 * Indexes the result of `decodeTripUpdates`, once per payload. A boarding is a `{ trip, stop }`
 * pair at which a rider can still get on. A trip's `stops` can have ids that the network lacks.
 */
export function indexTripFeed({ trips }, networkIndex) {
  const { linesById, stationsByStopId } = networkIndex;
  const boardingsByStopId = createBoardingLists(networkIndex);
  const tripsByKey = new Map();
  const seenAssignments = new Set();

  for (const decodedTrip of trips) {
    const { id, vehicleId, lineId, directionId, cars, stops, isCanceled } = decodedTrip;
    const assignment = `${id}:${vehicleId}`;
    if (isCanceled || !linesById.has(lineId) || seenAssignments.has(assignment)) continue;
    const terminal = findTerminal(stops, stationsByStopId);
    if (terminal === null) continue;

    const key = createTripKey(decodedTrip, tripsByKey);
    const hasStarted = hasTripStarted(stops);
    const trip = { key, lineId, directionId, cars, stops, terminal, hasStarted };
    seenAssignments.add(assignment);
    tripsByKey.set(key, trip);
    addBoardings(boardingsByStopId, trip);
  }
  return { tripsByKey, boardingsByStopId, stationsByStopId };
}
