import { DAY_MS, HOUR_MS, MAX_SCHEDULE_AGE_MS } from '../config/limits';
import { computeServiceOriginMs } from './agencyTime';
import { isWithinWindow } from './timeWindow';

const FIRST_BACKOFF_MS = HOUR_MS;
const MAX_BACKOFF_MS = 2 * DAY_MS;

/** Returns the last successful check, unless it was made for another schedule than this one. */
export function getApplicableCheck({ lastCheck }, feedDate) {
  return lastCheck?.feedDate === feedDate ? lastCheck : null;
}

export function isScheduleRefreshDue({ record, feedDate, nowMs }) {
  const backoffMs = Math.min(FIRST_BACKOFF_MS * 2 ** (record.attemptCount - 1), MAX_BACKOFF_MS);
  if (isWithinWindow({ startMs: record.attemptedAtMs, durationMs: backoffMs }, nowMs)) return false;

  const check = getApplicableCheck(record, feedDate);
  if (!check) return nowMs - computeServiceOriginMs(feedDate) >= MAX_SCHEDULE_AGE_MS;
  return !isWithinWindow({ startMs: check.checkedAtMs, durationMs: MAX_SCHEDULE_AGE_MS }, nowMs);
}
