import { getOrCreate } from '../../domain/collections';
import { normalizeTrip } from './normalizeTrip';

const TRIPS_PER_SLICE = 200;
// A few faulty trips must not block every later refresh. More of them mean a broken export.
const MAX_FAULTY_TRIP_SHARE = 0.01;

/**
 * Reduces trips to patterns. The trips of a pattern have the same line, direction, stops and
 * running times, and differ only in service and start time.
 */
export async function buildPatterns({ trips, faults: referenceFaults }, yieldControl) {
  const faults = [...referenceFaults];
  const patternsByKey = new Map();
  for (let index = 0; index < trips.length; index++) {
    if (index % TRIPS_PER_SLICE === 0) await yieldControl();
    try {
      addTrip(patternsByKey, trips[index]);
    } catch (error) {
      faults.push(`stop_times.txt: ${error.message}`);
    }
  }
  if (faults.length > trips.length * MAX_FAULTY_TRIP_SHARE) {
    throw new Error(`${faults[0]} (faulty trips: ${faults.length})`);
  }
  return [...patternsByKey.values()].flat();
}

function addTrip(patternsByKey, trip) {
  normalizeTrip(trip);
  const key = `${trip.lineId} ${trip.directionId} ${trip.stops.length} ${getDuration(trip)}`;
  const candidates = getOrCreate(patternsByKey, key, () => []);
  const noPickupIndexes = listNoPickupIndexes(trip);
  let pattern = candidates.find((candidate) => followsPattern(trip, noPickupIndexes, candidate));
  if (!pattern) {
    pattern = createPattern(trip, noPickupIndexes);
    candidates.push(pattern);
  }
  pattern.shapeId ||= trip.shapeId;
  addStartTimes(pattern, trip);
}

function getDuration({ seconds }) {
  return seconds[seconds.length - 1] - seconds[0];
}

function listNoPickupIndexes({ sequences, noPickupSequences }) {
  if (noPickupSequences === null) return [];
  return [...sequences.keys()].filter((index) => noPickupSequences.includes(sequences[index]));
}

function followsPattern({ stops, seconds }, noPickupIndexes, pattern) {
  const { stops: patternStops, offsetSeconds } = pattern;
  const startSeconds = seconds[0];
  for (let index = 0; index < stops.length; index++) {
    if (stops[index] !== patternStops[index]) return false;
    if (seconds[index] - startSeconds !== offsetSeconds[index]) return false;
  }
  return noPickupIndexes.join() === pattern.noPickupIndexes.join();
}

function createPattern({ id, lineId, directionId, shapeId, stops, seconds }, noPickupIndexes) {
  const nonPlatform = stops.find((stop) => stop.type !== 'platform');
  if (nonPlatform) {
    throw new Error(`stop_id "${nonPlatform.id}" is not a platform in stops.txt`);
  }
  if (seconds.some((value, index) => value < seconds[index - 1])) {
    throw new Error(`the times of trip "${id}" run backwards`);
  }
  return {
    lineId,
    directionId,
    shapeId,
    stops,
    offsetSeconds: seconds.map((value) => value - seconds[0]),
    noPickupIndexes,
    tripCount: 0,
    startSecondsByServiceId: new Map(),
  };
}

function addStartTimes(pattern, trip) {
  const starts = getOrCreate(pattern.startSecondsByServiceId, trip.serviceId, () => []);
  const previousCount = starts.length;
  if (trip.frequencies === null) {
    starts.push(trip.seconds[0]);
  } else {
    for (const { startSeconds, endSeconds, headwaySeconds } of trip.frequencies) {
      for (let start = startSeconds; start < endSeconds; start += headwaySeconds)
        starts.push(start);
    }
  }
  pattern.tripCount += starts.length - previousCount;
}
