import { isUpcomingStop } from './boardings';
import { classifyFeed, hasUsableData } from './freshness';

// Skipped stops between the last stop and the next one are still ahead of the rider.
function getRemainingStops(stops, nextIndex, nowMs) {
  let startIndex = nextIndex;
  while (startIndex > 0 && stops[startIndex - 1].isSkipped) startIndex -= 1;
  const isFirstServedStop = startIndex === 0;
  return stops
    .slice(isFirstServedStop ? nextIndex : startIndex)
    .filter((stop) => stop.arrivalMs === null || isUpcomingStop(stop, nowMs));
}

/**
 * Returns `{ status: 'running' | 'notStarted', ... }` with the train's remaining stops, or
 * `{ status: 'loading' | 'unavailable' | 'untracked' }`.
 */
export function getTrain({ tripKey, tripFeed, nowMs }) {
  const feedStatus = classifyFeed(tripFeed, nowMs);
  if (!hasUsableData(feedStatus)) return { status: feedStatus };

  const { tripsByKey, stationsByStopId } = tripFeed.tripIndex;
  const trip = tripsByKey.get(tripKey);
  const stops = trip ? trip.stops.filter((stop) => stationsByStopId.has(stop.stopId)) : [];
  const nextIndex = stops.findIndex((stop) => isUpcomingStop(stop, nowMs));
  if (nextIndex === -1) return { status: 'untracked' };

  const hasPassedStop = stops.slice(0, nextIndex).some((stop) => !stop.isSkipped);
  return {
    status: hasPassedStop ? 'running' : 'notStarted',
    lineId: trip.lineId,
    destination: trip.terminal.name,
    cars: trip.cars,
    isTurnedShort: stops[stops.length - 1].isSkipped,
    stops: getRemainingStops(stops, nextIndex, nowMs).map((stop) => ({
      key: stop.stopId,
      stationId: stationsByStopId.get(stop.stopId).id,
      timeMs: stop.arrivalMs,
      isSkipped: stop.isSkipped,
    })),
  };
}
