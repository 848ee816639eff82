import { getOrCreate } from './collections';

const TRIPS_PER_SLICE = 200;

/**
 * Reduces trips to patterns. The trips of a pattern have the same line, direction, stops and
 * running times, and differ only in service and start time.
 */
export async function buildPatterns(trips, yieldControl) {
  const candidatesByKey = new Map();
  const patterns = [];
  for (let index = 0; index < trips.length; index++) {
    if (index % TRIPS_PER_SLICE === 0) await yieldControl();
    const trip = trips[index];
    if (trip.stops.length < 2) continue;
    sortStopTimes(trip);
    interpolateTimes(trip);

    const key = `${trip.lineId} ${trip.directionId} ${trip.stops.length} ${getDuration(trip)}`;
    const candidates = getOrCreate(candidatesByKey, key, () => []);
    const noPickupIndexes = listNoPickupIndexes(trip);
    let pattern = candidates.find((candidate) => followsPattern(trip, noPickupIndexes, candidate));
    if (!pattern) {
      pattern = createPattern(trip, noPickupIndexes);
      candidates.push(pattern);
      patterns.push(pattern);
    }
    addStartTimes(pattern, trip);
  }
  return patterns;
}

function sortStopTimes(trip) {
  const { sequences, stops, seconds } = trip;
  let sortedCount = 1;
  while (sequences[sortedCount] > sequences[sortedCount - 1]) sortedCount++;
  if (sortedCount === sequences.length) return;

  const order = sequences
    .map((_, index) => index)
    .sort((left, right) => sequences[left] - sequences[right])
    .filter((index, rank, sorted) => !repeatsStopTime(trip, index, sorted[rank - 1]));
  trip.sequences = order.map((index) => sequences[index]);
  trip.stops = order.map((index) => stops[index]);
  trip.seconds = order.map((index) => seconds[index]);
}

function repeatsStopTime({ id, sequences, stops, seconds }, index, previousIndex) {
  if (sequences[index] !== sequences[previousIndex]) return false;
  if (stops[index] === stops[previousIndex] && seconds[index] === seconds[previousIndex]) {
    return true;
  }
  throw new Error(`stop_times.txt: trip "${id}" has stop_sequence ${sequences[index]} twice`);
}

// GTFS lets stops between timepoints omit their times.
function interpolateTimes({ id, seconds }) {
  for (let index = seconds.indexOf(null); index !== -1; index = seconds.indexOf(null, index)) {
    let nextIndex = index + 1;
    while (seconds[nextIndex] === null) nextIndex++;
    if (index === 0 || nextIndex === seconds.length) {
      throw new Error(`stop_times.txt: trip "${id}" has no time at its first or last stop`);
    }
    const stepSeconds = (seconds[nextIndex] - seconds[index - 1]) / (nextIndex - index + 1);
    seconds[index] = Math.round(seconds[index - 1] + stepSeconds);
  }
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
    throw new Error(`stop_times.txt: stop_id "${nonPlatform.id}" is not a platform`);
  }
  if (seconds.some((value, index) => value < seconds[index - 1])) {
    throw new Error(`stop_times.txt: the times of trip "${id}" run backwards`);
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
