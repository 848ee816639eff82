import { parseArgs } from 'node:util';

import { parseAgencyLocalTime } from '../../src/domain/agencyTime';

const USAGE =
  'Usage: npm run -s print:arrivals -- --trips FILE [--alerts FILE] [--schedule ZIP] ' +
  '[--time ISO_TIME] [--station ID] [--minutes-to-platform N] [--json]';

const OPTIONS = {
  trips: { type: 'string' },
  alerts: { type: 'string' },
  schedule: { type: 'string' },
  time: { type: 'string' },
  station: { type: 'string' },
  'minutes-to-platform': { type: 'string' },
  json: { type: 'boolean', default: false },
};

const ISO_TIME_PATTERN = /^(\d{4}-\d\d-\d\dT\d\d:\d\d)(:\d\d)?(?:\.\d+)?(Z|[+-]\d\d:?\d\d)?$/;
const DECIMAL_PATTERN = /^\d+(\.\d+)?$/;

// A time without an offset is the agency's local time, whatever this machine's zone is.
function parseTime(text) {
  const match = ISO_TIME_PATTERN.exec(text);
  if (!match || Number.isNaN(Date.parse(text))) {
    throw new Error(`--time is "${text}"; expected an ISO time such as 2026-10-23T21:00:00Z.`);
  }
  const [, dateAndMinute, seconds = ':00', offset] = match;
  return offset ? Date.parse(text) : parseAgencyLocalTime(dateAndMinute + seconds);
}

function parseMinutesAsSeconds(text) {
  if (!DECIMAL_PATTERN.test(text)) {
    throw new Error(`--minutes-to-platform is "${text}"; expected a number of 0 or more.`);
  }
  return Math.round(Number(text) * 60);
}

export function parseOptions(args) {
  const { values } = parseArgs({ args, options: OPTIONS });
  if (!values.trips) throw new Error(`--trips is required. ${USAGE}`);
  const minutes = values['minutes-to-platform'];
  return {
    tripsPath: values.trips,
    alertsPath: values.alerts,
    schedulePath: values.schedule,
    timeMs: values.time === undefined ? null : parseTime(values.time),
    stationId: values.station,
    secondsToPlatform: minutes === undefined ? null : parseMinutesAsSeconds(minutes),
    isJson: values.json,
  };
}
