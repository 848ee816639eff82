import { parseChoice, parseNumber, parseTime } from './fields';
import { isBlankRow, streamRecords, streamRows } from './table';

const TRIPS_TABLE = {
  fileName: 'trips.txt',
  requiredColumns: ['route_id', 'service_id', 'trip_id', 'direction_id'],
  optionalColumns: ['shape_id'],
};
const STOP_TIMES_TABLE = {
  fileName: 'stop_times.txt',
  requiredColumns: ['trip_id', 'arrival_time', 'departure_time', 'stop_id', 'stop_sequence'],
  isAscii: true,
};
const FREQUENCIES_TABLE = {
  fileName: 'frequencies.txt',
  requiredColumns: ['trip_id', 'start_time', 'end_time', 'headway_secs'],
  isOptional: true,
};
const DIRECTION_IDS = { 0: 0, 1: 1 };
const NO_PICKUP = 1;
const MIN_HEADWAY_SECONDS = 30;

/**
 * Returns the rail `trips`, each with its stop times in file order as the parallel arrays
 * `sequences`, `stops` and `seconds` (null where the feed gives no time), and `faults`, one message
 * for each trip that has an unknown id or no valid `direction_id`.
 */
export async function readTrips(archive, { lines, routeIds, stopsById, calendarsById }) {
  const lineIds = new Set(lines.map((line) => line.id));
  // Trips that are skipped, such as shuttle buses, map to null.
  const tripsById = new Map();
  const faults = [];

  function findTrip(fileName, idText = '') {
    const tripId = idText.trim();
    if (!tripsById.has(tripId)) {
      faults.push(`${fileName}: unknown trip_id "${tripId}"`);
      tripsById.set(tripId, null);
    }
    return tripsById.get(tripId);
  }

  await streamRecords(archive, TRIPS_TABLE, (record) => {
    const { route_id: routeId, service_id: serviceId } = record;
    let trip = null;
    try {
      if (lineIds.has(routeId)) {
        if (!calendarsById.has(serviceId)) throw new Error(`unknown service_id "${serviceId}"`);
        trip = createTrip(record);
      } else if (!routeIds.has(routeId)) {
        throw new Error(`unknown route_id "${routeId}"`);
      }
    } catch (error) {
      faults.push(`trips.txt: ${error.message}`);
    }
    tripsById.set(record.trip_id, trip);
  });
  await readStopTimes(archive, findTrip, stopsById);
  await readFrequencies(archive, findTrip);
  return { trips: [...tripsById.values()].filter((trip) => trip !== null), faults };
}

function createTrip(record) {
  return {
    id: record.trip_id,
    lineId: record.route_id,
    serviceId: record.service_id,
    directionId: parseChoice('direction_id', record.direction_id, DIRECTION_IDS),
    shapeId: record.shape_id,
    sequences: [],
    stops: [],
    seconds: [],
    noPickupSequences: null,
    frequencies: null,
  };
}

// The import's hot path, at 345,000 rows: values are trimmed and parsed only on a cache miss.
function readStopTimes(archive, findTrip, stopsById) {
  const secondsByText = new Map();
  const findStop = (idText = '') => stopsById.get(idText.trim()) ?? { id: idText, type: 'unknown' };

  function readSeconds(text = '') {
    let seconds = secondsByText.get(text);
    if (seconds === undefined) {
      seconds = text.trim() === '' ? null : parseTime(text.trim());
      secondsByText.set(text, seconds);
    }
    return seconds;
  }

  return streamRows(archive, STOP_TIMES_TABLE, (rows, columns) => {
    const { trip_id: tripColumn, stop_id: stopColumn, stop_sequence: sequenceColumn } = columns;
    const { arrival_time: arrivalColumn, departure_time: departureColumn } = columns;
    const pickupColumn = columns.pickup_type;
    let tripId = null;
    let trip = null;
    for (let index = 0; index < rows.length; index++) {
      const row = rows[index];
      if (row[tripColumn] !== tripId) {
        if (isBlankRow(row)) continue;
        tripId = row[tripColumn];
        trip = findTrip(STOP_TIMES_TABLE.fileName, tripId);
      }
      if (trip === null) continue;
      const stopId = row[stopColumn];
      const sequenceText = row[sequenceColumn];
      // Assignment by index and unary plus avoid the native calls of push and Number.
      const callIndex = trip.stops.length;
      const sequence = +sequenceText || parseNumber('stop_sequence', sequenceText);
      trip.sequences[callIndex] = sequence;
      trip.stops[callIndex] = stopsById.get(stopId) ?? findStop(stopId);
      trip.seconds[callIndex] =
        readSeconds(row[departureColumn]) ?? readSeconds(row[arrivalColumn]);
      if (+row[pickupColumn] === NO_PICKUP) (trip.noPickupSequences ??= []).push(sequence);
    }
  });
}

function readFrequencies(archive, findTrip) {
  return streamRecords(archive, FREQUENCIES_TABLE, (record) => {
    const trip = findTrip(FREQUENCIES_TABLE.fileName, record.trip_id);
    if (trip === null) return;
    const headwaySeconds = parseNumber('headway_secs', record.headway_secs);
    if (headwaySeconds < MIN_HEADWAY_SECONDS) {
      throw new Error(`headway_secs ${headwaySeconds} is under ${MIN_HEADWAY_SECONDS}`);
    }
    (trip.frequencies ??= []).push({
      startSeconds: parseTime(record.start_time),
      endSeconds: parseTime(record.end_time),
      headwaySeconds,
    });
  });
}
