import { isScheduleRefreshDue } from '../../domain/scheduleAge';

const FEED_DATE = '2026-10-22';
const HOUR_MS = 3600000;
const NO_RECORD = { attemptCount: 0, attemptedAtMs: null, lastCheck: null };

function isDue(isoTime, changes) {
  const record = { ...NO_RECORD, ...changes };
  return isScheduleRefreshDue({ record, feedDate: FEED_DATE, nowMs: Date.parse(isoTime) });
}

test.each([
  ['2026-10-29T03:59:59Z', false],
  ['2026-10-29T04:00:00Z', true],
])('a schedule never checked counts from its feed date: at %s, due is %s', (time, expected) => {
  expect(isDue(time)).toBe(expected);
});

test.each([
  [FEED_DATE, '2026-11-16T23:59:59Z', false],
  [FEED_DATE, '2026-11-17T00:00:00Z', true],
  [FEED_DATE, '2026-11-09T00:00:00Z', true],
  ['2026-11-05', '2026-11-11T00:00:00Z', true],
])('after a check of schedule %s on November 10: at %s, due is %s', (feedDate, time, expected) => {
  const lastCheck = { feedDate, checkedAtMs: Date.parse('2026-11-10T00:00:00Z') };

  expect(isDue(time, { lastCheck })).toBe(expected);
});

test.each([
  [1, 1],
  [2, 2],
  [6, 32],
  [7, 48],
  [5000, 48],
])('after %i failed attempts the backoff is %i h', (attemptCount, hours) => {
  const time = '2026-12-01T00:00:00Z';
  const attemptedAtMs = Date.parse(time) - hours * HOUR_MS;

  expect(isDue(time, { attemptCount, attemptedAtMs })).toBe(true);
  expect(isDue(time, { attemptCount, attemptedAtMs: attemptedAtMs + 1 })).toBe(false);
});
