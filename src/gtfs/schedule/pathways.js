import { getOrCreate } from '../../domain/collections';
import { parseFlag, parseNumber } from './fields';
import { streamRecords } from './table';

const PATHWAYS_TABLE = {
  fileName: 'pathways.txt',
  requiredColumns: ['from_stop_id', 'to_stop_id', 'pathway_mode', 'is_bidirectional'],
  optionalColumns: ['traversal_time', 'length'],
  isOptional: true,
};
const STAIRS_MODE = 2;
const ESCALATOR_MODE = 4;
const INDOOR_METERS_PER_SECOND = 1;

/** Returns the pathways that leave each stop, by stop id. */
export async function readPathways(archive, stopsById) {
  const edgesByStopId = new Map();
  const addEdge = (fromId, toId, seconds, isStepFree) =>
    getOrCreate(edgesByStopId, fromId, () => []).push({ toId, seconds, isStepFree });

  await streamRecords(archive, PATHWAYS_TABLE, (record) => {
    const { from_stop_id: fromId, to_stop_id: toId } = record;
    const seconds = getTraversalSeconds(record);
    if (seconds === null) return;
    const mode = parseNumber('pathway_mode', record.pathway_mode);
    const isStepFree = mode !== STAIRS_MODE && mode !== ESCALATOR_MODE;
    addEdge(fromId, toId, seconds, isStepFree);
    if (parseFlag('is_bidirectional', record.is_bidirectional)) {
      addEdge(toId, fromId, seconds, isStepFree);
    }
  });
  for (const stop of stopsById.values()) {
    if (stop.type === 'boardingArea') addEdge(stop.id, stop.parentId, 0, true);
  }
  return edgesByStopId;
}

// Returns null for a pathway without a usable time or length.
function getTraversalSeconds({ traversal_time: time, length }) {
  if (time === '' && length === '') return null;
  const seconds =
    time === ''
      ? parseNumber('length', length) / INDOOR_METERS_PER_SECOND
      : parseNumber('traversal_time', time);
  return seconds < 0 ? null : seconds;
}

/**
 * Returns the seconds from an entrance to its farthest platform, so that leave times hold on both
 * levels of a transfer station, or null if no path leads to a platform.
 */
export function computePlatformSeconds({ edgesByStopId, entranceId, platformIds, stepFreeOnly }) {
  // Dijkstra's algorithm. A station has a few dozen nodes, so the frontier needs no heap.
  const frontier = [{ stopId: entranceId, seconds: 0 }];
  const settledIds = new Set();
  let platformSeconds = null;
  while (frontier.length > 0) {
    const { stopId, seconds } = frontier.sort((left, right) => right.seconds - left.seconds).pop();
    if (settledIds.has(stopId)) continue;
    settledIds.add(stopId);
    if (platformIds.includes(stopId)) platformSeconds = Math.round(seconds);
    for (const edge of edgesByStopId.get(stopId) ?? []) {
      if (settledIds.has(edge.toId) || (stepFreeOnly && !edge.isStepFree)) continue;
      frontier.push({ stopId: edge.toId, seconds: seconds + edge.seconds });
    }
  }
  return platformSeconds;
}
