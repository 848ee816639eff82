import { MINUTE_MS, SECOND_MS } from '../src/config/limits';
import timetable from '../src/data/timetable.generated.json';
import { buildTrip } from './feedFixtures';
import { getScheduledTrips } from './scheduledTrips';

const LOOKAHEAD_MS = 40 * MINUTE_MS;
const ASSIGNMENT_LEAD_MS = 5 * MINUTE_MS;
const MAX_START_DELAY_SECONDS = 90;
const MAX_DELAY_PER_STOP_SECONDS = 3;
const MAX_TRIP_DELAY_MS = 5 * MINUTE_MS;
const DWELL_SECONDS = 20;

/** Returns a number in [0, 1) that depends only on `seed` (FNV-1a). */
function computeSeededFraction(seed) {
  let hash = 0x811c9dc5;
  for (const character of seed) hash = Math.imul(hash ^ character.charCodeAt(0), 0x01000193);
  return (hash >>> 0) / 2 ** 32;
}

// While a train boards, the real feed moves the stop's time along with its own timestamp.
function addDwell(offsetSeconds) {
  return offsetSeconds < 0 ? Math.min(offsetSeconds + DWELL_SECONDS, 0) : offsetSeconds;
}

function simulateTrip({ id, lineId, directionId, stops }, nowMs) {
  const startDelaySeconds = computeSeededFraction(`${id}:start`) * MAX_START_DELAY_SECONDS;
  const stopDelaySeconds = computeSeededFraction(`${id}:stop`) * MAX_DELAY_PER_STOP_SECONDS;
  const isAssigned = stops[0].timeMs - nowMs <= ASSIGNMENT_LEAD_MS;
  const cars = computeSeededFraction(`${id}:cars`) < 0.5 ? 6 : 8;
  return buildTrip({
    id,
    lineId,
    directionId,
    cars: isAssigned ? cars : null,
    vehicleId: isAssigned ? `vehicle-${id}` : `placeholder-${id}`,
    baseMs: nowMs,
    stops: stops.map(({ stopId, timeMs }, index) => {
      const delaySeconds = Math.round(startDelaySeconds + index * stopDelaySeconds);
      return [stopId, addDwell((timeMs - nowMs) / SECOND_MS + delaySeconds)];
    }),
  });
}

function isUnfinished({ stops }) {
  const [, lastOffsetSeconds] = stops[stops.length - 1];
  return lastOffsetSeconds >= 0;
}

/** Returns the bundled timetable's trips at `nowMs` as fixtures, with small seeded delays. */
export function simulateTrips(nowMs) {
  const wholeSecondMs = nowMs - (nowMs % SECOND_MS);
  const fromMs = wholeSecondMs - MAX_TRIP_DELAY_MS;
  return getScheduledTrips({ timetable, fromMs, toMs: wholeSecondMs + LOOKAHEAD_MS })
    .map((trip) => simulateTrip(trip, wholeSecondMs))
    .filter(isUnfinished);
}
