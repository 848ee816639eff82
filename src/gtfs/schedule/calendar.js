import { getOrCreate } from '../../domain/collections';
import { parseChoice, parseDate, parseFlag } from './fields';
import { streamRecords } from './table';

const WEEKDAYS = ['sunday', 'monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday'];
const CALENDAR_TABLE = {
  fileName: 'calendar.txt',
  requiredColumns: ['service_id', 'start_date', 'end_date', ...WEEKDAYS],
  isOptional: true,
};
const CALENDAR_DATES_TABLE = {
  fileName: 'calendar_dates.txt',
  requiredColumns: ['service_id', 'date', 'exception_type'],
  isOptional: true,
};
const FEED_INFO_TABLE = {
  fileName: 'feed_info.txt',
  requiredColumns: [],
  optionalColumns: ['feed_start_date'],
  isOptional: true,
};
const EXCEPTION_LISTS = { 1: 'addedDates', 2: 'removedDates' };

/** Returns each service's `{ weekly, addedDates, removedDates }` by id. */
export async function readCalendars(archive) {
  const calendarsById = new Map();
  const getCalendar = (id) =>
    getOrCreate(calendarsById, id, () => ({ weekly: null, addedDates: [], removedDates: [] }));

  await streamRecords(archive, CALENDAR_TABLE, (record) => {
    getCalendar(record.service_id).weekly = {
      startDate: parseDate(record.start_date),
      endDate: parseDate(record.end_date),
      runsByWeekday: WEEKDAYS.map((weekday) => parseFlag(weekday, record[weekday])),
    };
  });
  await streamRecords(archive, CALENDAR_DATES_TABLE, (record) => {
    const listName = parseChoice('exception_type', record.exception_type, EXCEPTION_LISTS);
    getCalendar(record.service_id)[listName].push(parseDate(record.date));
  });
  if (calendarsById.size === 0) {
    throw new Error('Schedule has no service in calendar.txt or calendar_dates.txt');
  }
  return calendarsById;
}

/** Returns `feed_start_date` as an ISO date, or null. */
export async function readFeedStartDate(archive) {
  let startDate = null;
  await streamRecords(archive, FEED_INFO_TABLE, (record) => {
    if (record.feed_start_date !== '') startDate = parseDate(record.feed_start_date);
  });
  return startDate;
}
