import { METRORAIL_TIME_ZONE } from '../config/agency';
import { HOUR_MS } from '../config/limits';

const LOCAL_TIME_PATTERN = /^\d{4}-\d\d-\d\dT\d\d:\d\d(:\d\d(\.\d+)?)?$/;
const MAX_CACHED_OFFSET_COUNT = 256;

// Intl is slow on Hermes. The agency's offset changes only on the hour, so it is read once per hour.
const offsetsByHour = new Map();
let formatter = null;

function getUtcOffsetMs(timeMs) {
  const hourStartMs = Math.floor(timeMs / HOUR_MS) * HOUR_MS;
  if (!offsetsByHour.has(hourStartMs)) {
    if (offsetsByHour.size === MAX_CACHED_OFFSET_COUNT) offsetsByHour.clear();
    offsetsByHour.set(hourStartMs, readUtcOffsetMs(hourStartMs));
  }
  return offsetsByHour.get(hourStartMs);
}

function readUtcOffsetMs(hourStartMs) {
  formatter ??= new Intl.DateTimeFormat('en-US', {
    timeZone: METRORAIL_TIME_ZONE,
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    hour12: false,
  });
  const [month, day, year, hour] = formatter.format(hourStartMs).match(/\d+/g).map(Number);
  // With `hour12: false`, some engines write midnight as 24.
  return Date.UTC(year, month - 1, day, hour % 24) - hourStartMs;
}

/** Returns the agency's wall clock at `timeMs`. `month` is 1 to 12, and `weekday` 0 is Sunday. */
export function getAgencyTimeFields(timeMs) {
  const wallClock = new Date(timeMs + getUtcOffsetMs(timeMs));
  return {
    year: wallClock.getUTCFullYear(),
    month: wallClock.getUTCMonth() + 1,
    day: wallClock.getUTCDate(),
    weekday: wallClock.getUTCDay(),
    hour: wallClock.getUTCHours(),
    minute: wallClock.getUTCMinutes(),
  };
}

/** Converts a wall-clock time such as '2023-01-04T04:27:00' to epoch ms; NaN if it is malformed. */
export function parseAgencyLocalTime(text) {
  const wallClockMs = LOCAL_TIME_PATTERN.test(text) ? Date.parse(`${text}Z`) : NaN;
  if (Number.isNaN(wallClockMs)) return NaN;
  const estimateMs = wallClockMs - getUtcOffsetMs(wallClockMs);
  return wallClockMs - getUtcOffsetMs(estimateMs);
}

/** GTFS times count from noon minus 12 h, which is not midnight when daylight saving changes. */
export function computeServiceOriginMs(isoDate) {
  return parseAgencyLocalTime(`${isoDate}T12:00:00`) - 12 * HOUR_MS;
}
