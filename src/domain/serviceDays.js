import { DAY_MS } from '../config/limits';
import { getAgencyTimeFields, computeServiceOriginMs } from './agencyTime';

/**
 * Returns the service day that is `dayOffset` days from the agency's date at `timeMs`: its ISO
 * `date`, the `startMs` from which its times count, and the `runs` of all its services.
 */
export function resolveServiceDay(timetable, timeMs, dayOffset) {
  const { year, month, day } = getAgencyTimeFields(timeMs);
  const utcDate = new Date(Date.UTC(year, month - 1, day) + dayOffset * DAY_MS);
  const date = utcDate.toISOString().slice(0, 10);
  const runs = timetable.services
    .filter((service) => runsOnDate(service, date, utcDate.getUTCDay()))
    .flatMap((service) => service.runs);
  return { date, startMs: computeServiceOriginMs(date), runs };
}

function runsOnDate({ weekly, addedDates, removedDates }, date, weekday) {
  if (addedDates.includes(date)) return true;
  if (weekly === null || removedDates.includes(date)) return false;
  return date >= weekly.startDate && date <= weekly.endDate && weekly.runsByWeekday[weekday];
}
