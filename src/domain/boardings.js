import { MAX_PREDICTION_HORIZON_MS, SECOND_MS } from '../config/limits';
import { compareText } from './collections';

const MAX_OVERDUE_MS = 60 * SECOND_MS;

/** Whether a stop of the trip index is still a prediction at `nowMs`. */
export function isUpcomingStop(stop, nowMs) {
  return stop.arrivalMs !== null && !stop.isHistory && stop.arrivalMs >= nowMs - MAX_OVERDUE_MS;
}

// Single-tracking moves a train to the other platform, and a diversion brings another line.
function findDirectionGroup(directionGroups, { trip, stop }) {
  let lineMatch;
  let platformMatch;
  for (const group of directionGroups) {
    if (group.directionId !== trip.directionId) continue;
    const hasLine = group.lineIds.includes(trip.lineId);
    const hasPlatform = group.platformStopIds.includes(stop.stopId);
    if (hasLine && hasPlatform) return group;
    if (hasLine) lineMatch ??= group;
    if (hasPlatform) platformMatch ??= group;
  }
  return lineMatch ?? platformMatch;
}

function createUnscheduledGroup({ terminal }) {
  return { id: `unscheduled:${terminal.id}`, label: `Toward ${terminal.name}` };
}

function compareBoardings(left, right) {
  return left.stop.arrivalMs - right.stop.arrivalMs || compareText(left.trip.key, right.trip.key);
}

/**
 * Returns `[{ id, label, boardings }]` with every boarding in the prediction window, soonest
 * first: the station's direction groups, then one for each destination that fits none of them.
 */
export function getBoardingsByDirection({ station, tripIndex, nowMs }) {
  const directions = station.directionGroups.map(({ id, label }) => ({ id, label, boardings: [] }));
  const boardings = (tripIndex.boardingsByStopId.get(station.id) ?? [])
    .filter(({ stop }) => isUpcomingStop(stop, nowMs))
    .filter(({ stop }) => stop.arrivalMs - nowMs <= MAX_PREDICTION_HORIZON_MS)
    .sort(compareBoardings);

  for (const boarding of boardings) {
    const group =
      findDirectionGroup(station.directionGroups, boarding) ??
      createUnscheduledGroup(boarding.trip);
    const direction = directions.find(({ id }) => id === group.id);
    if (direction) direction.boardings.push(boarding);
    else directions.push({ ...group, boardings: [boarding] });
  }

  const unscheduledDirections = directions.splice(station.directionGroups.length);
  unscheduledDirections.sort((left, right) => compareText(left.id, right.id));
  return directions.concat(unscheduledDirections);
}
