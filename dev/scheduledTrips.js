import { DAY_MS, SECOND_MS } from '../src/config/limits';
import { resolveServiceDay } from '../src/domain/serviceDays';

/** Returns the scheduled trips that are under way at some time from `fromMs` to `toMs`. */
export function getScheduledTrips({ timetable, fromMs, toMs }) {
  const trips = [];
  const lastDayOffset = Math.ceil((toMs - fromMs) / DAY_MS) + 1;
  for (let dayOffset = -1; dayOffset <= lastDayOffset; dayOffset++) {
    const { date, startMs, runs } = resolveServiceDay(timetable, fromMs, dayOffset);
    for (const { patternIndex, startSeconds } of runs) {
      const { lineId, directionId, stopIds, offsetSeconds } = timetable.patterns[patternIndex];
      const durationMs = offsetSeconds[offsetSeconds.length - 1] * SECOND_MS;
      for (const seconds of startSeconds) {
        const departureMs = startMs + seconds * SECOND_MS;
        if (departureMs > toMs || departureMs + durationMs < fromMs) continue;
        const stops = stopIds.map((stopId, index) => ({
          stopId,
          timeMs: departureMs + offsetSeconds[index] * SECOND_MS,
        }));
        trips.push({ id: `${date}_${patternIndex}_${seconds}`, lineId, directionId, stops });
      }
    }
  }
  return trips;
}
