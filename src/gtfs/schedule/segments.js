import { getOrCreate } from '../../domain/collections';

/**
 * Returns one segment per pair of adjacent stations, oriented in direction 0, with its lines and
 * the pattern whose shape draws it.
 */
export function listSegments(patterns, lines) {
  const segmentsByKey = new Map();
  for (const line of lines) {
    const sequences = listStationSequences(
      patterns.filter((pattern) => pattern.lineId === line.id),
    );
    for (const { stations, pattern } of sequences) {
      for (let index = 1; index < stations.length; index++) {
        const from = stations[index - 1];
        const to = stations[index];
        if (from === to || sequences.some((sequence) => hasStopBetween(sequence, from, to)))
          continue;
        const key = from.id < to.id ? `${from.id} ${to.id}` : `${to.id} ${from.id}`;
        const segment = getOrCreate(segmentsByKey, key, () => ({ from, to, pattern, lineIds: [] }));
        if (!segment.lineIds.includes(line.id)) segment.lineIds.push(line.id);
      }
    }
  }
  return [...segmentsByKey.values()];
}

// The longest sequence comes first, so that a line is cut from as few shapes as possible.
function listStationSequences(patterns) {
  const sequencesByKey = new Map();
  for (const pattern of [...patterns].sort(comparePatterns)) {
    const stations = pattern.stops.map((stop) => stop.station);
    if (pattern.directionId === 1) stations.reverse();
    const key = stations.map((station) => station.id).join();
    if (!sequencesByKey.has(key)) sequencesByKey.set(key, { stations, pattern });
  }
  return [...sequencesByKey.values()];
}

function comparePatterns(left, right) {
  return (
    left.directionId - right.directionId ||
    right.stops.length - left.stops.length ||
    right.tripCount - left.tripCount
  );
}

// Trains that pass a closed station make its neighbors look adjacent.
function hasStopBetween({ stations }, from, to) {
  const fromIndex = stations.indexOf(from);
  return fromIndex !== -1 && stations.indexOf(to) > fromIndex + 1;
}
