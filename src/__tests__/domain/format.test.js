import {
  formatAge,
  formatApproximateDistance,
  formatClockTime,
  formatDayAndTime,
  formatDistanceLabel,
  formatSeconds,
  formatPeriod,
  formatRadius,
  formatStepFreeStatus,
} from '../../domain/format';

const TWELVE_HOUR = { uses24HourClock: false };

function parseLocalTime(localTime) {
  return localTime && Date.parse(`2026-10-${localTime}:00-04:00`);
}

test.each([
  [2, 'metric', '10 m'],
  [447, 'metric', '450 m'],
  [996, 'metric', '1.0 km'],
  [1240, 'metric', '1.2 km'],
  [327400, 'metric', '327 km'],
  [100, 'imperial', '330 ft'],
  [450, 'imperial', '0.3 mi'],
])('%i m in %s units is "%s"', (meters, units, expected) => {
  expect(formatDistanceLabel(meters, units)).toBe(expected);
});

test.each([
  [200, 'metric', 'About 1 km'],
  [1600, 'metric', 'About 2 km'],
  [1600, 'imperial', 'About 1 mi'],
])('an approximate %i m in %s units is "%s"', (meters, units, expected) => {
  expect(formatApproximateDistance(meters, units)).toBe(expected);
});

test.each([
  ['metric', '2 km'],
  ['imperial', '1.2 mi'],
])('a radius of 2,000 m in %s units is "%s"', (units, expected) => {
  expect(formatRadius(2000, units)).toBe(expected);
});

test.each([
  ['22T00:05', TWELVE_HOUR, '12:05 AM'],
  ['22T12:00', TWELVE_HOUR, '12:00 PM'],
  ['22T17:03', { ...TWELVE_HOUR, omitsPeriod: true }, '5:03'],
  ['22T00:05', { uses24HourClock: true }, '00:05'],
])('%s with %j is "%s"', (localTime, options, expected) => {
  expect(formatClockTime(parseLocalTime(localTime), options)).toBe(expected);
});

test('a time on another day names that day', () => {
  expect(
    formatDayAndTime(parseLocalTime('21T23:50'), parseLocalTime('22T00:10'), TWELVE_HOUR),
  ).toBe('Wed, Oct 21, 11:50 PM');
});

test.each([
  [null, null, 'Until further notice'],
  [null, '22T20:00', 'Until 8:00 PM'],
  ['22T16:00', null, 'Since 4:00 PM'],
  ['24T07:00', null, 'From Sat, Oct 24, 7:00 AM'],
  ['24T07:00', '24T23:00', 'Sat, Oct 24, 7:00 AM to 11:00\u00a0PM'],
])('at 5 PM on the 22nd, the period from %s to %s is "%s"', (start, end, expected) => {
  const period = { startMs: parseLocalTime(start), endMs: parseLocalTime(end) };

  expect(formatPeriod(period, parseLocalTime('22T17:00'), TWELVE_HOUR)).toBe(expected);
});

test.each([
  [-500, '0 s'],
  [59999, '59 s'],
  [60000, '1 min'],
])('an age of %i ms is "%s"', (ageMs, expected) => {
  expect(formatAge(ageMs)).toBe(expected);
});

test.each([
  [45, '45 s'],
  [120, '2 min'],
  [187, '3 min 7 s'],
])('a duration of %i s is "%s"', (seconds, expected) => {
  expect(formatSeconds(seconds)).toBe(expected);
});

test.each([
  [true, 'Step-free'],
  [false, 'Not step-free'],
  [null, 'Step-free access unknown'],
])('an entrance with wheelchair %s is "%s"', (wheelchair, expected) => {
  expect(formatStepFreeStatus({ wheelchair })).toBe(expected);
});
