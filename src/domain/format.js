import { MINUTE_MS, SECOND_MS } from '../config/limits';
import { getAgencyTimeFields } from './agencyTime';

const METERS_PER_FOOT = 0.3048;
const METERS_PER_MILE = 1609.344;
const WEEKDAY_NAMES = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];
const MONTH_NAMES = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');

function roundToTen(value) {
  return Math.max(10, Math.round(value / 10) * 10);
}

function formatLargeUnit(value, unit) {
  return `${value < 100 ? value.toFixed(1) : Math.round(value)} ${unit}`;
}

export function formatDistanceLabel(meters, units) {
  if (units === 'imperial') {
    const feet = roundToTen(meters / METERS_PER_FOOT);
    return feet < 1000 ? `${feet} ft` : formatLargeUnit(meters / METERS_PER_MILE, 'mi');
  }
  const roundedMeters = roundToTen(meters);
  return roundedMeters < 1000 ? `${roundedMeters} m` : formatLargeUnit(meters / 1000, 'km');
}

/** Formats in whole kilometers or miles, for a position that is too coarse for more. */
export function formatApproximateDistance(meters, units) {
  const [unitMeters, unit] = units === 'imperial' ? [METERS_PER_MILE, 'mi'] : [1000, 'km'];
  return `About ${Math.max(1, Math.round(meters / unitMeters))} ${unit}`;
}

/** Formats a round limit such as the search radius: "2 km", not "2.0 km". */
export function formatRadius(meters, units) {
  return formatDistanceLabel(meters, units).replace('.0 ', ' ');
}

/** Formats in the agency's time zone, as the station clocks do. */
export function formatClockTime(timeMs, { uses24HourClock, omitsPeriod = false }) {
  const { hour, minute } = getAgencyTimeFields(timeMs);
  const minuteText = String(minute).padStart(2, '0');
  if (uses24HourClock) return `${String(hour).padStart(2, '0')}:${minuteText}`;
  const time = `${hour % 12 || 12}:${minuteText}`;
  return omitsPeriod ? time : `${time} ${hour < 12 ? 'AM' : 'PM'}`;
}

export function formatDay(timeMs) {
  const { weekday, month, day } = getAgencyTimeFields(timeMs);
  return `${WEEKDAY_NAMES[weekday]}, ${MONTH_NAMES[month - 1]} ${day}`;
}

export function formatIsoDate(isoDate) {
  const [year, month, day] = isoDate.split('-').map(Number);
  return `${MONTH_NAMES[month - 1]} ${day}, ${year}`;
}

function haveSameDate(firstMs, secondMs) {
  const first = getAgencyTimeFields(firstMs);
  const second = getAgencyTimeFields(secondMs);
  return first.day === second.day && first.month === second.month && first.year === second.year;
}

/** Formats a time, preceded by its day unless that is the day of `nowMs`. */
export function formatDayAndTime(timeMs, nowMs, clockFormat) {
  const time = formatClockTime(timeMs, clockFormat);
  return haveSameDate(timeMs, nowMs) ? time : `${formatDay(timeMs)}, ${time}`;
}

export function formatPeriod({ startMs, endMs }, nowMs, clockFormat) {
  if (startMs === null && endMs === null) return 'Until further notice';
  if (startMs === null) return `Until ${formatDayAndTime(endMs, nowMs, clockFormat)}`;
  const start = formatDayAndTime(startMs, nowMs, clockFormat);
  if (endMs === null) return `${startMs > nowMs ? 'From' : 'Since'} ${start}`;
  // No-break spaces make a long period wrap between its two ends.
  return `${start} to ${formatDayAndTime(endMs, startMs, clockFormat).replaceAll(' ', '\u00a0')}`;
}

export function formatAge(ageMs) {
  if (ageMs < MINUTE_MS) return `${Math.max(0, Math.floor(ageMs / SECOND_MS))} s`;
  return `${Math.floor(ageMs / MINUTE_MS)} min`;
}

export function formatSeconds(totalSeconds) {
  const minutes = Math.floor(totalSeconds / 60);
  const seconds = totalSeconds % 60;
  if (minutes === 0) return `${seconds} s`;
  return seconds === 0 ? `${minutes} min` : `${minutes} min ${seconds} s`;
}

export function formatCount(count, noun) {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

export function formatStepFreeStatus({ wheelchair }) {
  if (wheelchair === null) return 'Step-free access unknown';
  return wheelchair ? 'Step-free' : 'Not step-free';
}

/** An elevator's badge shows an icon, so its sign letter goes in the text. */
export function formatEntranceDetail(entrance) {
  const stepFreeStatus = formatStepFreeStatus(entrance);
  const hasLetterInText = entrance.isElevator && entrance.signLetter;
  return hasLetterInText ? `Exit ${entrance.signLetter} · ${stepFreeStatus}` : stepFreeStatus;
}
