/** Sorts a trip's stop times and fills in omitted times. Throws if they are inconsistent. */
export function normalizeTrip(trip) {
  if (trip.stops.length < 2) throw new Error(`trip "${trip.id}" has fewer than 2 stops`);
  sortStopTimes(trip);
  interpolateTimes(trip);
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
  throw new Error(`trip "${id}" has stop_sequence ${sequences[index]} twice`);
}

// GTFS lets stops between timepoints omit their times.
function interpolateTimes({ id, seconds }) {
  for (let index = seconds.indexOf(null); index !== -1; index = seconds.indexOf(null, index)) {
    let nextIndex = index + 1;
    while (seconds[nextIndex] === null) nextIndex++;
    if (index === 0 || nextIndex === seconds.length) {
      throw new Error(`trip "${id}" has no time at its first or last stop`);
    }
    const stepSeconds = (seconds[nextIndex] - seconds[index - 1]) / (nextIndex - index + 1);
    seconds[index] = Math.round(seconds[index - 1] + stepSeconds);
  }
}
